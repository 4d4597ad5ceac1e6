import { type ReactElement, useState } from 'react';

import { toCalendarDate } from '@/domain/calendarDate';
import type { InlineDatePickerProps } from '@/services/datePicker';
import { assertValidLimits, computePickedValue, toTimeText } from '@dev/fakes/datePickerValue';

import { MonthGrid } from './MonthGrid';

export function PreviewDatePicker({
  onValueChange,
  ...request
}: InlineDatePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, colorScheme } = request;
  // While the user types, the field can be incomplete or outside the limits.
  const [draftTime, setDraftTime] = useState<string | null>(null);
  assertValidLimits(request);

  function handleTimeChange(time: string): void {
    setDraftTime(time);
    if (time !== '') {
      onValueChange(computePickedValue(request, { time }));
    }
  }

  return (
    <div className="date-picker" style={{ colorScheme }}>
      {mode !== 'time' && (
        <MonthGrid
          selectedDate={toCalendarDate(value)}
          minimumDate={minimumDate && toCalendarDate(minimumDate)}
          maximumDate={maximumDate && toCalendarDate(maximumDate)}
          onSelect={(date) => onValueChange(computePickedValue(request, { date }))}
        />
      )}
      {mode !== 'date' && (
        <label className="time-field">
          Time
          <input
            type="time"
            required
            value={draftTime ?? toTimeText(value)}
            onChange={(event) => handleTimeChange(event.target.value)}
            onBlur={() => setDraftTime(null)}
          />
        </label>
      )}
    </div>
  );
}
