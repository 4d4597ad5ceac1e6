import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header title={t('ui.tabs.people')} />
    </Screen>
  );
}
