import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { toCalendarDate } from '@/domain/calendarDate';
import type { DatePicker, DatePickerRequest, InlineDatePickerProps } from '@/services/datePicker';

import { assertValidLimits, computePickedValue, toTimeText } from './datePickerValue';

const DATE_PATTERN = /\d{4}-\d{2}-\d{2}/;
const TIME_PATTERN = /\d{2}:\d{2}/;

function formatValue({ mode, value }: DatePickerRequest): string {
  const date = toCalendarDate(value);
  const time = toTimeText(value);
  return { date, time, datetime: `${date} ${time}` }[mode];
}

function TextDatePicker({ onValueChange, ...request }: InlineDatePickerProps): ReactElement {
  assertValidLimits(request);

  function handleChangeText(text: string): void {
    const date = DATE_PATTERN.exec(text)?.[0];
    const time = TIME_PATTERN.exec(text)?.[0];
    onValueChange(computePickedValue(request, { date, time }));
  }

  return (
    <TextInput
      aria-label="Date picker"
      value={formatValue(request)}
      onChangeText={handleChangeText}
    />
  );
}

/** A test types `2027-05-10`, `18:30` or `2027-05-10 18:30` into the input "Date picker". */
export function createFakeDatePicker(): DatePicker {
  return { presentation: 'inline', InlinePicker: TextDatePicker };
}
