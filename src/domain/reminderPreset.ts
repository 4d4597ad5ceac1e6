import type { CalendarDate, TimeOfDay } from './calendarDate';
import { computeReminderAt, type PresetReminderKind } from './reminder';

const PRESETS_IN_FIRE_ORDER: PresetReminderKind[] = ['day7', 'day3', 'day1', 'day0'];

/**
 * Returns `preferredKind` or, if its time has passed, the next preset that fires after `now`. When
 * every preset has passed, the result is `preferredKind`.
 */
export function choosePendingPreset(
  preferredKind: PresetReminderKind,
  dueOn: CalendarDate,
  timeOfDay: TimeOfDay,
  now: Date,
): PresetReminderKind {
  const candidates = PRESETS_IN_FIRE_ORDER.slice(PRESETS_IN_FIRE_ORDER.indexOf(preferredKind));
  return (
    candidates.find((kind) => computeReminderAt(dueOn, kind, timeOfDay) > now) ?? preferredKind
  );
}
