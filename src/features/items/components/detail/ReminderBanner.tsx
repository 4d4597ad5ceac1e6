import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isOverdue, type Item } from '@/domain/item';
import { isRemindable } from '@/domain/reminderPlan';
import { Banner } from '@/shared/ui/Banner';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  selectHasReminderFailed,
  selectNotificationPermission,
} from '@/store/reminders/reminderSelectors';
import { setFollowUpsEnabled } from '@/store/reminders/reminderThunks';
import { syncReminders } from '@/store/reminders/syncReminders';
import { selectSettings, selectToday } from '@/store/selectors';

import { NotificationPermissionBanner } from '../NotificationPermissionBanner';

interface ReminderBannerProps {
  item: Item;
}

/** Shows at most one of: a scheduler failure, a missing permission, the offer of follow-ups. */
export function ReminderBanner({ item }: ReminderBannerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const today = useAppSelector(selectToday);
  const hasFailed = useAppSelector((state) => selectHasReminderFailed(state, item.id));
  const permissionStatus = useAppSelector(selectNotificationPermission);
  const { overdueFollowUpsEnabled } = useAppSelector(selectSettings);

  function enableFollowUps(): void {
    dispatch(setFollowUpsEnabled(true));
    showSnackbar({ message: t('itemDetail.reminder.followUpsEnabled') });
  }

  if (hasFailed) {
    return (
      <Banner
        tone="danger"
        message={t('itemDetail.reminder.failed')}
        action={{ label: t('common.tryAgain'), onPress: () => void dispatch(syncReminders()) }}
      />
    );
  }
  if (!isRemindable(item)) {
    return null;
  }
  if (permissionStatus !== 'granted') {
    return <NotificationPermissionBanner />;
  }
  if (isOverdue(item, today) && !overdueFollowUpsEnabled) {
    return (
      <Banner
        tone="accent"
        icon="repeat-outline"
        message={t('itemDetail.reminder.followUpOffer')}
        action={{ label: t('itemDetail.reminder.enableFollowUps'), onPress: enableFollowUps }}
      />
    );
  }
  return null;
}
