import {
  getStartOfNextDay,
  toCalendarDate,
  toLocalInstant,
  type CalendarDate,
  type TimeOfDay,
} from './calendarDate';
import type { ReminderKind } from './item';
import type { DraftContext, ItemDraft } from './itemDraft';
import { computeReminderAt, isPresetReminderKind } from './reminder';
import { choosePendingPreset } from './reminderPreset';
import { getReminderTimeOfDay, type Settings } from './settings';

const SAME_DAY_TIMES: TimeOfDay[] = [
  { hour: 18, minute: 0 },
  { hour: 20, minute: 0 },
  { hour: 22, minute: 0 },
  { hour: 23, minute: 30 },
];
const MIN_SAME_DAY_DELAY_MILLISECONDS = 30 * 60_000;

export type ReminderStatus =
  'noDueDate' | 'none' | 'returned' | 'afterDueDate' | 'passed' | 'pending';

export type ReminderError = 'reminderNotInFuture' | 'reminderAfterDueDate';

/**
 * Sets `dueOn`, and the default reminder unless the user chose one. As in an extension, a custom
 * reminder whose time has passed is replaced with `day0`.
 */
export function changeDueDate(
  draft: ItemDraft,
  dueOn: CalendarDate | null,
  settings: Settings,
  now: Date,
): ItemDraft {
  if (dueOn === null || dueOn === draft.dueOn) {
    return { ...draft, dueOn };
  }
  if (!draft.isReminderChosen) {
    return { ...draft, dueOn, reminderKind: getDefaultReminderKind(dueOn, settings, now) };
  }
  const hasCustomTimePassed =
    draft.customReminderAt !== null && new Date(draft.customReminderAt) <= now;
  return { ...(hasCustomTimePassed ? chooseReminder(draft, 'day0') : draft), dueOn };
}

function getDefaultReminderKind(dueOn: CalendarDate, settings: Settings, now: Date): ReminderKind {
  const { defaultReminderKind } = settings;
  return isPresetReminderKind(defaultReminderKind)
    ? choosePendingPreset(defaultReminderKind, dueOn, getReminderTimeOfDay(settings), now)
    : 'none';
}

/** A `Date` selects a custom reminder at that time. */
export function chooseReminder(
  draft: ItemDraft,
  choice: Exclude<ReminderKind, 'custom'> | Date,
): ItemDraft {
  return {
    ...draft,
    isReminderChosen: true,
    reminderKind: choice instanceof Date ? 'custom' : choice,
    customReminderAt: choice instanceof Date ? choice.toISOString() : null,
  };
}

/** Returns an evening time for an item that is due today, or null when none is far enough ahead. */
export function suggestSameDayReminderAt(dueOn: CalendarDate | null, now: Date): Date | null {
  if (dueOn !== toCalendarDate(now)) {
    return null;
  }
  const earliestTime = now.getTime() + MIN_SAME_DAY_DELAY_MILLISECONDS;
  const instants = SAME_DAY_TIMES.map((timeOfDay) => toLocalInstant(dueOn, timeOfDay));
  return instants.find((instant) => instant.getTime() >= earliestTime) ?? null;
}

/** Returns a replacement for a passed reminder: `day0`, a time later today, or null without one. */
export function suggestPendingReminder(
  { dueOn, reminderKind }: ItemDraft,
  { settings, now }: DraftContext,
): 'day0' | Date | null {
  const isDay0Pending =
    dueOn !== null && computeReminderAt(dueOn, 'day0', getReminderTimeOfDay(settings)) > now;
  // A stored `day0` keeps its passed time after a change to a later time of day.
  return isDay0Pending && reminderKind !== 'day0' ? 'day0' : suggestSameDayReminderAt(dueOn, now);
}

/**
 * Returns the `reminderAt` to store. An unchanged reminder keeps its stored time, which can differ
 * from the computed one after a change of time zone or time of day.
 */
export function resolveReminderAt(draft: ItemDraft, context: DraftContext): string | null {
  const { dueOn, reminderKind } = draft;
  if (dueOn === null || reminderKind === 'none') {
    return null;
  }
  if (isReminderUnchanged(draft, context)) {
    return context.storedItem?.reminderAt ?? null;
  }
  return reminderKind === 'custom'
    ? draft.customReminderAt
    : computeReminderAt(dueOn, reminderKind, getReminderTimeOfDay(context.settings)).toISOString();
}

export function getReminderStatus(draft: ItemDraft, context: DraftContext): ReminderStatus {
  const reminderAt = resolveReminderAt(draft, context);
  if (context.storedItem?.status === 'returned') return 'returned';
  if (draft.dueOn === null) return 'noDueDate';
  if (reminderAt === null) return 'none';
  if (validateReminder(draft, context) === 'reminderAfterDueDate') return 'afterDueDate';
  return new Date(reminderAt) > context.now ? 'pending' : 'passed';
}

/** An unchanged custom reminder is valid even after it has fired. A preset is always valid. */
export function validateReminder(
  draft: ItemDraft,
  context: DraftContext,
): ReminderError | undefined {
  const { dueOn, customReminderAt } = draft;
  if (dueOn === null || customReminderAt === null || isReminderUnchanged(draft, context)) {
    return undefined;
  }
  const fireAt = new Date(customReminderAt);
  if (fireAt >= getStartOfNextDay(dueOn)) {
    return 'reminderAfterDueDate';
  }
  return fireAt > context.now ? undefined : 'reminderNotInFuture';
}

function isReminderUnchanged(draft: ItemDraft, { storedItem }: DraftContext): boolean {
  return (
    draft.dueOn === storedItem?.dueOn &&
    draft.reminderKind === storedItem.reminderKind &&
    (draft.reminderKind !== 'custom' || draft.customReminderAt === storedItem.reminderAt)
  );
}
