import notifee, { AlarmType, TriggerType, type TimestampTrigger } from '@notifee/react-native';
import { z } from 'zod';

import { createNotificationId } from '@/domain/notificationId';
import type { PermissionStatus } from '@/services/permissionStatus';
import type { ExactAlarmStatus, ScheduledNotification, Scheduler } from '@/services/scheduler';

import { REMINDER_CHANNEL } from './notificationChannel';
import { createNotificationContent } from './notificationContent';
import {
  getNotificationPermissions,
  openNotificationSettings,
  requestNotificationPermission,
} from './notificationPermission';
import { listenForNotificationTaps } from './notificationTaps';

/** `data` repeats `title` and `body` as plain text, because Android stores the displayed HTML. */
const pendingEntrySchema = z.object({
  notification: z.object({
    id: z.string(),
    data: z.object({ itemId: z.string(), title: z.string(), body: z.string() }),
  }),
  trigger: z.object({ timestamp: z.number() }),
});

/** Must be called while the bundle loads: Notifee drops an event that has no handler. */
export function createDeviceScheduler(): Scheduler {
  let isChannelCreated = false;

  async function ensureChannel(): Promise<void> {
    if (!isChannelCreated) {
      await notifee.createChannel(REMINDER_CHANNEL);
      isChannelCreated = true;
    }
  }

  return {
    async schedule(itemId, fireAt, title, body) {
      const { displayStatus, exactAlarmStatus } = await getNotificationPermissions();
      if (displayStatus !== 'granted') {
        return null;
      }
      await ensureChannel();
      const notification = {
        ...createNotificationContent(title, body),
        id: createNotificationId(itemId, fireAt),
        data: { itemId, title, body },
      };
      const trigger = createTrigger(fireAt, exactAlarmStatus);
      try {
        return await notifee.createTriggerNotification(notification, trigger);
      } catch (error) {
        // Notifee throws for a past timestamp. A check before the call would race with its own.
        if (trigger.timestamp <= Date.now()) {
          return null;
        }
        throw error;
      }
    },
    cancel: (notificationId) => notifee.cancelTriggerNotification(notificationId),
    cancelAll: () => notifee.cancelAllNotifications(),
    listScheduled,
    getPermissionStatus,
    async requestPermission() {
      await requestNotificationPermission();
      return getPermissionStatus();
    },
    onOpen: listenForNotificationTaps(),
    getExactAlarmStatus: async () => (await getNotificationPermissions()).exactAlarmStatus,
    async displayTestNotification(title, body) {
      await ensureChannel();
      await notifee.displayNotification(createNotificationContent(title, body));
    },
    openNotificationSettings,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}

function createTrigger(fireAt: Date, exactAlarmStatus: ExactAlarmStatus): TimestampTrigger {
  // Without the permission, Notifee stores an exact alarm and resolves, but never sets it.
  const alarmType =
    exactAlarmStatus === 'granted'
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: fireAt.getTime(),
    alarmManager: { type: alarmType },
  };
}

async function listScheduled(): Promise<ScheduledNotification[]> {
  const entries = await notifee.getTriggerNotifications();
  return entries
    .flatMap((entry) => pendingEntrySchema.safeParse(entry).data ?? [])
    .map(({ notification, trigger }) => ({
      ...notification.data,
      notificationId: notification.id,
      fireAt: new Date(trigger.timestamp),
    }));
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  return (await getNotificationPermissions()).displayStatus;
}
