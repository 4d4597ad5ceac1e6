import type { PermissionStatus } from '@/services/permissionStatus';
import type { ExactAlarmStatus, ScheduledNotification, Scheduler } from '@/services/scheduler';

interface ReconcileRequest {
  plannedEntries: ScheduledNotification[];
  permissionStatus: PermissionStatus;
  exactAlarmStatus: ExactAlarmStatus;
  shouldKeepUnplanned: (entry: ScheduledNotification) => boolean;
}

interface ReconcileResult {
  pendingEntries: ScheduledNotification[];
  failedItemIds: string[];
}

export interface ScheduleReconciler {
  /**
   * Cancels obsolete entries and overwrites missing or outdated ones. It never cancels an id that
   * it then schedules: on Android the late database delete can remove the new entry.
   */
  reconcileSchedule(request: ReconcileRequest): Promise<ReconcileResult>;
}

export function createScheduleReconciler(scheduler: Scheduler): ScheduleReconciler {
  // Android can list an entry whose alarm the system has dropped. An entry counts as current only
  // if this process scheduled it, with the same text and under the same exact-alarm status.
  let signaturesById = new Map<string, string>();

  return {
    async reconcileSchedule(request) {
      const { plannedEntries, permissionStatus, exactAlarmStatus, shouldKeepUnplanned } = request;
      const listedEntries = await scheduler.listScheduled();
      const listedIds = new Set(listedEntries.map((entry) => entry.notificationId));
      const plannedIds = new Set(plannedEntries.map((entry) => entry.notificationId));
      const previousSignaturesById = signaturesById;
      signaturesById = new Map();
      const result: ReconcileResult = { pendingEntries: [], failedItemIds: [] };

      async function removeIfObsolete(entry: ScheduledNotification): Promise<void> {
        if (shouldKeepUnplanned(entry)) {
          result.pendingEntries.push(entry);
        } else {
          await scheduler.cancel(entry.notificationId);
        }
      }

      async function scheduleIfOutdated(entry: ScheduledNotification): Promise<void> {
        const { notificationId, itemId, fireAt, title, body } = entry;
        const signature = JSON.stringify([title, body, exactAlarmStatus]);
        const isCurrent =
          listedIds.has(notificationId) && previousSignaturesById.get(notificationId) === signature;
        if (isCurrent || (await scheduler.schedule(itemId, fireAt, title, body)) !== null) {
          signaturesById.set(notificationId, signature);
          result.pendingEntries.push(entry);
        }
      }

      const unplannedEntries = listedEntries.filter(
        (entry) => !plannedIds.has(entry.notificationId),
      );
      for (const entry of unplannedEntries) {
        await removeIfObsolete(entry).catch(() => result.failedItemIds.push(entry.itemId));
      }
      if (permissionStatus === 'granted') {
        for (const entry of plannedEntries) {
          await scheduleIfOutdated(entry).catch(() => result.failedItemIds.push(entry.itemId));
        }
      }
      return result;
    },
  };
}
