import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/shared/ui/overlay/Dialog';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';

import type { ProgressTask } from '../hooks/useProgressTask';

/** Only Cancel closes it, so a stray tap stops nothing and no record changes during the task. */
export function ProgressDialog({
  title,
  percentage,
  isCancelling,
  onCancel,
}: ProgressTask): ReactNode {
  const { t } = useTranslation();

  return (
    <Dialog
      title={title}
      message={t('backup.keepOpen')}
      secondaryAction={{ label: t('common.cancel'), isBusy: isCancelling, onPress: onCancel }}
    >
      <ProgressBar label={title} progress={percentage / 100} />
      <Text variant="label" color="textMuted" isTabular>
        {t('backup.percentage', { percentage })}
      </Text>
    </Dialog>
  );
}
