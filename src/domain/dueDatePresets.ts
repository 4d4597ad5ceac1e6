import { addDays, addMonths, type CalendarDate } from './calendarDate';

interface DueDatePreset {
  name: 'today' | 'tomorrow' | 'oneWeek' | 'twoWeeks' | 'oneMonth';
  dueOn: CalendarDate;
}

export function listDueDatePresets(today: CalendarDate): DueDatePreset[] {
  return [
    { name: 'today', dueOn: today },
    { name: 'tomorrow', dueOn: addDays(today, 1) },
    { name: 'oneWeek', dueOn: addDays(today, 7) },
    { name: 'twoWeeks', dueOn: addDays(today, 14) },
    { name: 'oneMonth', dueOn: addMonths(today, 1) },
  ];
}
