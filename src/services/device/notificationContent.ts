import { AndroidCategory, AndroidStyle, type Notification } from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';

import { REMINDER_CHANNEL } from './notificationChannel';

const SMALL_ICON_DRAWABLE = 'ic_notification';
const SMALL_ICON_COLOR = '#15803D';

/** Returns a notification that displays the plain text `title` and `body` unchanged. */
export function createNotificationContent(title: string, body: string): Notification {
  // Notifee parses every text field as HTML on Android only.
  return Platform.OS === 'android'
    ? createAndroidContent(escapeHtml(title), escapeHtml(body))
    : createIosContent(title, body);
}

function createAndroidContent(titleHtml: string, bodyHtml: string): Notification {
  return {
    title: titleHtml,
    body: bodyHtml,
    android: {
      channelId: REMINDER_CHANNEL.id,
      // Android 7 has no channels and reads `importance` and `sound` from the notification.
      importance: REMINDER_CHANNEL.importance,
      sound: REMINDER_CHANNEL.sound,
      category: AndroidCategory.REMINDER,
      smallIcon: SMALL_ICON_DRAWABLE,
      color: SMALL_ICON_COLOR,
      style: { type: AndroidStyle.BIGTEXT, text: bodyHtml },
      // The text is relative ("tomorrow"), so it is ambiguous without the delivery time.
      showTimestamp: true,
      // Without `pressAction`, a tap does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

function createIosContent(title: string, body: string): Notification {
  return {
    title,
    body,
    ios: {
      sound: 'default',
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
    },
  };
}
