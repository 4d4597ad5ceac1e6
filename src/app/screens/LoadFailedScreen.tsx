import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';
import { useAppDispatch } from '@/store/hooks';
import { loadData } from '@/store/persistence/persistenceThunks';

export function LoadFailedScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('ui.loadFailed.title')}
        message={t('ui.loadFailed.message')}
        action={{ label: t('common.tryAgain'), onPress: () => void dispatch(loadData()) }}
      />
    </Screen>
  );
}
