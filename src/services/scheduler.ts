import type { PermissionStatus } from './permissionStatus';

export interface ScheduledNotification {
  notificationId: string;
  itemId: string;
  fireAt: Date;
  title: string;
  body: string;
}

/** `denied` means that Android may deliver late. iOS and Android 11 or lower report `granted`. */
export type ExactAlarmStatus = 'granted' | 'denied';

/** Local notifications. Every `title` and `body` is plain text. */
export interface Scheduler {
  /**
   * Resolves to `createNotificationId(itemId, fireAt)` and overwrites an entry with that id.
   * Resolves to null, scheduling nothing, without permission or when `fireAt` is not in the future.
   */
  schedule(itemId: string, fireAt: Date, title: string, body: string): Promise<string | null>;
  /** Removes a pending entry. An unknown `notificationId` is ignored. */
  cancel(notificationId: string): Promise<void>;
  /** Removes every pending entry and every delivered notification. */
  cancelAll(): Promise<void>;
  /** Lists the entries that were not delivered yet, which can include a late inexact alarm. */
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Android never reports `undetermined`, and reports a blocked channel as `denied`. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Calls `handler` once for each tap and returns the unsubscribe function. A tap that occurs while
   * there is no handler, such as the one that launched the app, is delivered to the next handler.
   */
  onOpen(handler: (itemId: string) => void): () => void;
  getExactAlarmStatus(): Promise<ExactAlarmStatus>;
  /** Displays a notification immediately. A tap on it does not reach `onOpen`. */
  displayTestNotification(title: string, body: string): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}
