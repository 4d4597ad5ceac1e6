import { createNotificationId } from '@/domain/notificationId';
import type { Clock } from '@/services/clock';
import type { ExactAlarmStatus, ScheduledNotification, Scheduler } from '@/services/scheduler';

import { createEmitter } from './emitter';
import { createFailureInjector, type FailureControls } from './failureInjector';
import { createFakePermission, type FakePermission, type PermissionAnswer } from './fakePermission';

type Operation = Exclude<keyof Scheduler, 'onOpen' | 'getPermissionStatus' | 'getExactAlarmStatus'>;

export interface DisplayedNotification {
  /** Null for a test notification. */
  itemId: string | null;
  title: string;
  body: string;
}

interface SchedulerControls {
  /** `argument` is the `itemId` of `schedule` and the `notificationId` of `cancel`. */
  callLog: { operation: Operation; argument?: string }[];
  testNotifications: { title: string; body: string }[];
  /** Returns the pending entries, soonest first. */
  getScheduled(): ScheduledNotification[];
  /** Returns the reminders that were displayed, in order. `cancelAll` removes them. */
  getDelivered(): ScheduledNotification[];
  /** Delivers a pending entry regardless of its `fireAt`. */
  fireNotification(notificationId: string): void;
  tapNotification(itemId: string): void;
  setExactAlarmStatus(status: ExactAlarmStatus): void;
  /** Removes every pending entry. */
  dropAlarms(): void;
  /** Simulates a force stop on Android: entries stay listed but fire only if scheduled again. */
  disarmAlarms(): void;
  /** Simulates late inexact alarms: due entries stay pending until `resumeDelivery`. */
  suspendDelivery(): void;
  resumeDelivery(): void;
  onDisplay(handler: (notification: DisplayedNotification) => void): () => void;
}

export type FakeScheduler = Scheduler &
  SchedulerControls &
  FakePermission &
  FailureControls<Operation>;

export function createFakeScheduler(
  clock: Clock,
  permissionAnswer: PermissionAnswer = 'granted',
): FakeScheduler {
  const permission = createFakePermission(permissionAnswer);
  const failures = createFailureInjector<Operation>();
  const tapEvents = createEmitter<string>();
  const displayEvents = createEmitter<DisplayedNotification>();
  const alarms = new Map<string, { entry: ScheduledNotification; cancelTimer: () => void }>();
  const queuedTapItemIds: string[] = [];
  const callLog: FakeScheduler['callLog'] = [];
  const testNotifications: FakeScheduler['testNotifications'] = [];
  let deliveredEntries: ScheduledNotification[] = [];
  let exactAlarmStatus: ExactAlarmStatus = 'granted';
  let isDeliverySuspended = false;

  function recordCall(operation: Operation, argument?: string): void {
    callLog.push({ operation, argument });
    failures.throwIfInjected(operation, argument);
  }

  function hasPermission(): boolean {
    return permission.peekPermissionStatus() === 'granted';
  }

  function getScheduled(): ScheduledNotification[] {
    return [...alarms.values()]
      .map((alarm) => alarm.entry)
      .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
  }

  function removeAlarm(notificationId: string): void {
    alarms.get(notificationId)?.cancelTimer();
    alarms.delete(notificationId);
  }

  function dropAlarms(): void {
    [...alarms.keys()].forEach(removeAlarm);
  }

  function fireNotification(notificationId: string): void {
    const entry = alarms.get(notificationId)?.entry;
    if (entry === undefined) {
      throw new Error(`No pending entry has notificationId "${notificationId}"`);
    }
    removeAlarm(notificationId);
    if (hasPermission()) {
      deliveredEntries = [...deliveredEntries, entry];
      displayEvents.emit(entry);
    }
  }

  return {
    ...permission,
    ...failures.controls,
    async schedule(itemId, fireAt, title, body) {
      recordCall('schedule', itemId);
      if (!hasPermission() || fireAt <= clock.getNow()) {
        return null;
      }
      const notificationId = createNotificationId(itemId, fireAt);
      removeAlarm(notificationId);
      alarms.set(notificationId, {
        entry: { notificationId, itemId, fireAt, title, body },
        cancelTimer: clock.setTimer(fireAt, () => {
          if (!isDeliverySuspended) fireNotification(notificationId);
        }),
      });
      return notificationId;
    },
    async cancel(notificationId) {
      recordCall('cancel', notificationId);
      removeAlarm(notificationId);
    },
    async cancelAll() {
      recordCall('cancelAll');
      dropAlarms();
      deliveredEntries = [];
    },
    async listScheduled() {
      recordCall('listScheduled');
      return getScheduled();
    },
    async requestPermission() {
      recordCall('requestPermission');
      return permission.requestPermission();
    },
    onOpen(handler) {
      const unsubscribe = tapEvents.subscribe(handler);
      queuedTapItemIds.splice(0).forEach(tapEvents.emit);
      return unsubscribe;
    },
    getExactAlarmStatus: async () => exactAlarmStatus,
    async displayTestNotification(title, body) {
      recordCall('displayTestNotification');
      if (hasPermission()) {
        testNotifications.push({ title, body });
        displayEvents.emit({ itemId: null, title, body });
      }
    },
    openNotificationSettings: async () => recordCall('openNotificationSettings'),
    openExactAlarmSettings: async () => recordCall('openExactAlarmSettings'),

    callLog,
    testNotifications,
    getScheduled,
    getDelivered: () => deliveredEntries,
    fireNotification,
    tapNotification(itemId) {
      if (tapEvents.hasHandlers()) {
        tapEvents.emit(itemId);
      } else {
        queuedTapItemIds.push(itemId);
      }
    },
    setExactAlarmStatus(status) {
      exactAlarmStatus = status;
    },
    dropAlarms,
    disarmAlarms: () => alarms.forEach((alarm) => alarm.cancelTimer()),
    suspendDelivery() {
      isDeliverySuspended = true;
    },
    resumeDelivery() {
      isDeliverySuspended = false;
      getScheduled()
        .filter((entry) => entry.fireAt <= clock.getNow())
        .forEach((entry) => fireNotification(entry.notificationId));
    },
    onDisplay: displayEvents.subscribe,
  };
}
