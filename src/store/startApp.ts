import { getStartOfNextDay } from '@/domain/calendarDate';

import { environmentRead, readEnvironment } from './environmentSlice';
import { loadData, saveData } from './persistence/persistenceThunks';
import { refreshReminderTimes } from './reminders/reminderThunks';
import { syncReminders } from './reminders/syncReminders';
import { selectHasSaveFailed, selectToday } from './selectors';
import type { AppThunk } from './storeTypes';

/**
 * Loads the data, and refreshes whatever depends on the device on each return to the foreground and
 * at midnight. Returns the function that stops refreshing.
 */
export function startApp(): AppThunk<() => void> {
  return (dispatch, getState, { services }) => {
    let cancelMidnightTimer = setMidnightTimer();
    const unsubscribeFromForeground = services.appLifecycle.onForeground(refreshDeviceState);

    function setMidnightTimer(): () => void {
      return services.clock.setTimer(
        getStartOfNextDay(selectToday(getState())),
        refreshDeviceState,
      );
    }

    function refreshDeviceState(): void {
      dispatch(environmentRead(readEnvironment(services)));
      dispatch(refreshReminderTimes());
      void dispatch(syncReminders());
      // The user may have left the app in order to free disk space.
      if (selectHasSaveFailed(getState())) {
        void dispatch(saveData());
      }
      cancelMidnightTimer();
      cancelMidnightTimer = setMidnightTimer();
    }

    void dispatch(loadData());

    return () => {
      unsubscribeFromForeground();
      cancelMidnightTimer();
    };
  };
}
