import type { TimeOfDay } from '@/domain/calendarDate';
import { computeFollowUpOverrideAt } from '@/domain/followUp';
import { recomputePendingReminders } from '@/domain/reminder';
import { getReminderTimeOfDay } from '@/domain/settings';
import { computeTimeZoneUpdate } from '@/domain/timeZoneChange';

import { recordsUpserted, settingsUpdated } from '../datasetSlice';
import { selectDataset, selectSettings } from '../selectors';
import type { AppThunk } from '../storeTypes';

import { selectNotificationPermission } from './reminderSelectors';
import { schedulerStatusRead } from './remindersSlice';
import { syncReminders } from './syncReminders';

/** Moves pending presets and follow-ups to the current time of day in the current time zone. */
export function refreshReminderTimes(): AppThunk {
  return (dispatch, getState, { services }) => {
    const { items, settings } = selectDataset(getState());
    const now = services.clock.getNow();
    const movedItems = recomputePendingReminders(items, getReminderTimeOfDay(settings), now);
    dispatch(recordsUpserted({ items: movedItems }));
    dispatch(settingsUpdated(computeTimeZoneUpdate(settings, now)));
  };
}

export function setFollowUpsEnabled(overdueFollowUpsEnabled: boolean): AppThunk {
  return (dispatch) => {
    dispatch(settingsUpdated({ overdueFollowUpsEnabled }));
    dispatch(refreshReminderTimes());
  };
}

export function changeReminderTimeOfDay(timeOfDay: TimeOfDay): AppThunk {
  return (dispatch, getState, { services }) => {
    const settings = selectSettings(getState());
    dispatch(
      settingsUpdated({
        reminderHour: timeOfDay.hour,
        reminderMinute: timeOfDay.minute,
        followUpOverrideAt: computeFollowUpOverrideAt(settings, timeOfDay, services.clock.getNow()),
      }),
    );
    dispatch(refreshReminderTimes());
  };
}

/** Requests permission unless the user has answered before. Never rejects. */
export function requestNotificationPermissionOnce(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    // A system backup can restore the flag on a device that has never shown the prompt.
    const wasAnswered =
      selectSettings(state).notificationPermissionRequested &&
      selectNotificationPermission(state) !== 'undetermined';
    if (wasAnswered) {
      return;
    }
    // After a failed request, the blocked banner offers the system settings instead.
    const permissionStatus = await services.scheduler
      .requestPermission()
      .catch(() => 'denied' as const);
    dispatch(schedulerStatusRead({ permissionStatus }));
    dispatch(settingsUpdated({ notificationPermissionRequested: true }));
    await dispatch(syncReminders());
  };
}
