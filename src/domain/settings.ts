import { z } from 'zod';

import type { TimeOfDay } from './calendarDate';
import { currencyCodeSchema, REMINDER_KINDS } from './item';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  defaultReminderKind: z.enum(REMINDER_KINDS),
  reminderHour: z.int().min(0).max(23),
  reminderMinute: z.int().min(0).max(59),
  overdueFollowUpsEnabled: z.boolean(),
  /** When follow-ups fire on the day on which the time of day or the time zone last changed. */
  followUpOverrideAt: z.iso.datetime().nullable(),
  /** Identifies the time zone in which follow-ups were scheduled. Null while they are off. */
  timeZoneSample: z.object({ sampledAt: z.iso.datetime(), offsetMinutes: z.int() }).nullable(),
  appearance: z.enum(APPEARANCES),
  /** Null selects the device's currency. */
  defaultCurrency: currencyCodeSchema.nullable(),
  lastBackupAt: z.iso.datetime().nullable(),
  /** Android reports a permission that was never requested as denied; this flag separates them. */
  notificationPermissionRequested: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Appearance = Settings['appearance'];

export const DEFAULT_SETTINGS: Settings = {
  defaultReminderKind: 'day1',
  reminderHour: 9,
  reminderMinute: 0,
  overdueFollowUpsEnabled: false,
  followUpOverrideAt: null,
  timeZoneSample: null,
  appearance: 'system',
  defaultCurrency: null,
  lastBackupAt: null,
  notificationPermissionRequested: false,
};

export function getReminderTimeOfDay(settings: Settings): TimeOfDay {
  return { hour: settings.reminderHour, minute: settings.reminderMinute };
}
