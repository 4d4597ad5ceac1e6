import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Calendar, type DateData } from 'react-native-calendars';

import { type CalendarDate, toCalendarDate, toUtcMidnight } from '@/domain/calendarDate';
import { useServices } from '@/services/useServices';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const monthFormat = new Intl.DateTimeFormat('en-US', { month: 'long', year: 'numeric' });
const dayFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'long', timeZone: 'UTC' });

interface MonthHeaderProps {
  month: Pick<Date, 'getFullYear' | 'getMonth'>;
  addMonth: (monthCount: number) => void;
}

/** Replaces the library's header, whose arrows have no accessible name. */
function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  return (
    <>
      <div className="month-header">
        <strong aria-live="polite">
          {monthFormat.format(new Date(month.getFullYear(), month.getMonth()))}
        </strong>
        <button className="icon-button" aria-label="Previous month" onClick={() => addMonth(-1)}>
          <Ionicons name="chevron-back-outline" size={22} color="currentColor" />
        </button>
        <button className="icon-button" aria-label="Next month" onClick={() => addMonth(1)}>
          <Ionicons name="chevron-forward-outline" size={22} color="currentColor" />
        </button>
      </div>
      <div className="weekday-row" aria-hidden>
        {WEEKDAY_NAMES.map((name) => (
          <span key={name}>{name}</span>
        ))}
      </div>
    </>
  );
}

interface DayButtonProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

/** Replaces the library's day, which takes today from the browser instead of the preview's clock. */
function DayButton({ date, state, marking, onPress }: DayButtonProps): ReactElement | null {
  const { clock } = useServices();

  if (date === undefined) {
    return null;
  }
  return (
    <button
      className="icon-button day-button"
      aria-label={dayFormat.format(toUtcMidnight(date.dateString))}
      aria-pressed={marking?.selected === true}
      aria-current={date.dateString === toCalendarDate(clock.getNow()) && 'date'}
      disabled={state === 'disabled'}
      onClick={() => onPress?.(date)}
    >
      {date.day}
    </button>
  );
}

interface MonthGridProps {
  selectedDate: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function MonthGrid({
  selectedDate,
  minimumDate,
  maximumDate,
  onSelect,
}: MonthGridProps): ReactElement {
  return (
    <div className="month-grid">
      <Calendar
        initialDate={selectedDate}
        minDate={minimumDate}
        maxDate={maximumDate}
        markedDates={{ [selectedDate]: { selected: true } }}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={MonthHeader}
        dayComponent={DayButton}
        onDayPress={(day) => onSelect(day.dateString)}
      />
    </div>
  );
}
