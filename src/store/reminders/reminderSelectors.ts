import type { PermissionStatus } from '@/services/permissionStatus';
import type { ExactAlarmStatus } from '@/services/scheduler';

import { selectSettings } from '../selectors';
import type { RootState } from '../storeTypes';

/**
 * Returns null until the status has been read. Android reports `denied` before the first request,
 * which this corrects to `undetermined`.
 */
export function selectNotificationPermission(state: RootState): PermissionStatus | null {
  const { permissionStatus } = state.reminders;
  const wasRequested = selectSettings(state).notificationPermissionRequested;
  return permissionStatus === 'denied' && !wasRequested ? 'undetermined' : permissionStatus;
}

export function selectExactAlarmStatus(state: RootState): ExactAlarmStatus {
  return state.reminders.exactAlarmStatus;
}

export function selectHasReminderFailed(state: RootState, itemId: string): boolean {
  return state.reminders.failedItemIds.includes(itemId);
}
