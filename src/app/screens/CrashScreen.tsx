import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        title={t('ui.crash.title')}
        message={t('ui.crash.message')}
        action={{ label: t('common.tryAgain'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
