import { i18n } from '@/shared/i18n/i18n';
import { requestNotificationPermissionOnce } from '@/store/reminders/reminderThunks';
import type { AppThunk } from '@/store/storeTypes';

/** Requests permission first if that has never happened. Resolves to false when it is denied. */
export function sendTestNotification(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { scheduler } }) => {
    await dispatch(requestNotificationPermissionOnce());
    if ((await scheduler.getPermissionStatus()) !== 'granted') {
      return false;
    }
    await scheduler.displayTestNotification(
      i18n.t('settings.notifications.testTitle'),
      i18n.t('settings.notifications.testBody'),
    );
    return true;
  };
}
