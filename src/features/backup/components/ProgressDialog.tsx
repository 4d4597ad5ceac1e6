import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';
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
  const styles = useStyles(createStyles);

  return (
    <Dialog
      title={title}
      message={t('backup.keepOpen')}
      secondaryAction={{
        label: t('common.cancel'),
        isBusy: isCancelling,
        // What follows the last step, such as the system's directory picker, cannot be aborted.
        isDisabled: percentage === 100,
        onPress: onCancel,
      }}
    >
      <View style={styles.progress}>
        <ProgressBar label={title} progress={percentage / 100} />
        <Text variant="label" color="textMuted" isTabular style={styles.percentage}>
          {t('backup.percentage', { percentage })}
        </Text>
      </View>
    </Dialog>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  progress: { gap: spacing.sm, marginTop: spacing.sm },
  percentage: { alignSelf: 'flex-end' },
}));
