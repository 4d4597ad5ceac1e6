import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';

import type { Scheduler } from '@/services/scheduler';

/**
 * Subscribes to the three sources of taps and returns `Scheduler.onOpen`. Which source reports a
 * tap depends on the platform and the app state, and two of them can report the same tap.
 */
export function listenForNotificationTaps(): Scheduler['onOpen'] {
  const handlers = new Set<(itemId: string) => void>();
  const pendingItemIds: string[] = [];
  // A tap dismisses its notification, so a repeated id is always a duplicate report.
  const tappedNotificationIds = new Set<string>();

  function handleTap({ id, data }: Notification): void {
    const itemId = data?.itemId;
    if (id === undefined || typeof itemId !== 'string' || tappedNotificationIds.has(id)) {
      return;
    }
    tappedNotificationIds.add(id);
    if (handlers.size === 0) {
      pendingItemIds.push(itemId);
    }
    // The copy excludes a handler that subscribes during the iteration.
    [...handlers].forEach((handler) => handler(itemId));
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  void notifee.getInitialNotification().then((initialNotification) => {
    // When Android restores the app from Recents, Notifee reports the tap that first created the
    // task again. It reads that one from the activity's intent, and omits `pressAction` only then.
    if (initialNotification?.pressAction) {
      handleTap(initialNotification.notification);
    }
  });

  return (handler) => {
    handlers.add(handler);
    pendingItemIds.splice(0).forEach((itemId) => handler(itemId));
    return () => {
      handlers.delete(handler);
    };
  };
}
