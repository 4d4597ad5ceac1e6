import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '@/features/items/hooks/useNotificationPermission';
import { useServices } from '@/services/useServices';
import { Badge } from '@/shared/ui/Badge';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { useAsyncAction } from '@/shared/ui/useAsyncAction';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectExactAlarmStatus } from '@/store/reminders/reminderSelectors';

import { sendTestNotification } from '../model/sendTestNotification';

const STATUS_TONES = { undetermined: 'neutral', granted: 'accent', denied: 'warning' } as const;

export function NotificationRows(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scheduler } = useServices();
  const { status, changePermission } = useNotificationPermission();
  const exactAlarmStatus = useAppSelector(selectExactAlarmStatus);
  const runAction = useAsyncAction();
  const showSnackbar = useSnackbar();
  const label = t('settings.notifications.label');
  const badge = status && {
    label: t(`settings.notifications.status.${status}`),
    tone: STATUS_TONES[status],
  };

  async function sendTest(): Promise<void> {
    const wasSent = await dispatch(sendTestNotification());
    showSnackbar({ message: t(`settings.notifications.${wasSent ? 'testSent' : 'testBlocked'}`) });
  }

  return (
    <>
      <GroupedRow
        icon="shield-checkmark-outline"
        label={label}
        aria-label={badge ? `${label}, ${badge.label}` : label}
        valueElement={badge && <Badge {...badge} />}
        accessory={null}
        description={
          status === 'undetermined'
            ? t('settings.notifications.undeterminedDescription')
            : undefined
        }
        onPress={changePermission}
      />
      {exactAlarmStatus === 'denied' && (
        <GroupedRow
          icon="alarm-outline"
          label={t('settings.notifications.inexactAlarms')}
          description={t('settings.notifications.inexactAlarmsDescription')}
          onPress={() => runAction(() => scheduler.openExactAlarmSettings())}
        />
      )}
      <GroupedRow
        icon="paper-plane-outline"
        label={t('settings.notifications.sendTest')}
        accessory={null}
        onPress={() => runAction(sendTest, t('settings.notifications.testFailed'))}
      />
    </>
  );
}
