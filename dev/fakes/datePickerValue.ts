import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate';
import type { DatePickerRequest } from '@/services/datePicker';

/** Returns the local time of `instant` as `HH:MM`. */
export function toTimeText(instant: Date): string {
  return instant.toTimeString().slice(0, 5);
}

/** Throws for the limits that the native picker rejects. */
export function assertValidLimits({ minimumDate, maximumDate }: DatePickerRequest): void {
  if (minimumDate && maximumDate && minimumDate > maximumDate) {
    throw new Error(
      `minimumDate ${minimumDate.toISOString()} is after maximumDate ${maximumDate.toISOString()}`,
    );
  }
}

/** Replaces the date or the `HH:MM` time of `request.value`, and clamps to the limits as iOS does. */
export function computePickedValue(
  { value, minimumDate, maximumDate }: DatePickerRequest,
  selection: { date?: CalendarDate; time?: string },
): Date {
  const { date = toCalendarDate(value), time = toTimeText(value) } = selection;
  const pickedValue = new Date(`${date}T${time}`);
  if (minimumDate && pickedValue < minimumDate) return minimumDate;
  if (maximumDate && pickedValue > maximumDate) return maximumDate;
  return pickedValue;
}
