import type { Item } from '@/domain/item';
import { createNotificationId } from '@/domain/notificationId';
import { isAwaitingLateDelivery, planReminders } from '@/domain/reminderPlan';
import type { ScheduledNotification } from '@/services/scheduler';

import { notificationIdsUpdated } from '../datasetSlice';
import {
  selectFormatters,
  selectItemById,
  selectItems,
  selectLoadStatus,
  selectPersonName,
  selectSettings,
} from '../selectors';
import type { AppThunk, RootState } from '../storeTypes';

import { buildNotification } from './buildNotification';
import { schedulerStatusRead, syncFinished } from './remindersSlice';

/**
 * Makes the scheduler match the plan that the records derive. Calls run one at a time. A scheduler
 * failure is recorded for Item detail and retried by the next call.
 */
export function syncReminders(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services, reminderQueue, scheduleReconciler }) =>
    reminderQueue.enqueueTask(async () => {
      const state = getState();
      if (selectLoadStatus(state) !== 'loaded') {
        return;
      }
      const { clock, scheduler } = services;
      const now = clock.getNow();
      const plannedEntries = planNotifications(state, now);
      try {
        const permissionStatus = await scheduler.getPermissionStatus();
        const exactAlarmStatus = await scheduler.getExactAlarmStatus();
        dispatch(schedulerStatusRead({ permissionStatus, exactAlarmStatus }));

        const { pendingEntries, failedItemIds } = await scheduleReconciler.reconcileSchedule({
          plannedEntries,
          permissionStatus,
          exactAlarmStatus,
          shouldKeepUnplanned: (entry) => isLateEntry(state, entry, now),
        });
        dispatch(updateNotificationIds(pendingEntries));
        dispatch(syncFinished({ failedItemIds }));
      } catch {
        dispatch(syncFinished({ failedItemIds: plannedEntries.map((entry) => entry.itemId) }));
      }
    });
}

function planNotifications(state: RootState, now: Date): ScheduledNotification[] {
  return planReminders(selectItems(state), selectSettings(state), now).map((reminder) =>
    buildNotification(
      reminder,
      selectPersonName(state, reminder.item.personId),
      selectFormatters(state),
    ),
  );
}

function isLateEntry(state: RootState, entry: ScheduledNotification, now: Date): boolean {
  const item = entry.fireAt <= now ? selectItemById(state, entry.itemId) : undefined;
  return (
    item !== undefined && isAwaitingLateDelivery(item, entry.fireAt, selectSettings(state), now)
  );
}

/** Sets each `notificationId` to the id of the item's pending due-date reminder, or to null. */
function updateNotificationIds(pendingEntries: ScheduledNotification[]): AppThunk {
  const pendingItemIds = new Set(pendingEntries.map((entry) => entry.itemId));
  const pendingNotificationIds = new Set(pendingEntries.map((entry) => entry.notificationId));

  function findNotificationId(item: Item): string | null {
    if (item.reminderAt === null || !pendingItemIds.has(item.id)) {
      return null;
    }
    const notificationId = createNotificationId(item.id, new Date(item.reminderAt));
    return pendingNotificationIds.has(notificationId) ? notificationId : null;
  }

  return (dispatch, getState) => {
    const updatedItems = selectItems(getState())
      .filter((item) => item.notificationId !== findNotificationId(item))
      .map((item) => ({ ...item, notificationId: findNotificationId(item) }));
    if (updatedItems.length > 0) {
      dispatch(notificationIdsUpdated(updatedItems));
    }
  };
}
