import { countDaysBetween, type CalendarDate } from './calendarDate';

export interface DueState {
  kind: 'overdue' | 'today' | 'upcoming';
  /** The number of days before or after the due date. Never negative. */
  dayCount: number;
}

export function getDueState(dueOn: CalendarDate, today: CalendarDate): DueState {
  const dayCount = Math.abs(countDaysBetween(today, dueOn));
  if (dueOn === today) {
    return { kind: 'today', dayCount };
  }
  return { kind: dueOn > today ? 'upcoming' : 'overdue', dayCount };
}
