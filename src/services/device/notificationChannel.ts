import { AndroidImportance, type AndroidChannel } from '@notifee/react-native';

/** Android fixes `importance` and `sound` at creation, and a channel without `sound` is silent. */
export const REMINDER_CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
} satisfies AndroidChannel;
