import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  type CalendarDate,
  type TimeOfDay,
  toCalendarDate,
  toLocalInstant,
} from '@/domain/calendarDate';
import type { DatePickerRequest } from '@/services/datePicker';
import { useServices } from '@/services/useServices';

import { useSnackbar } from '../snackbar/useSnackbar';

import { constrainDatePickerRequest } from './constrainDatePickerRequest';
import { DatePickerSheet } from './DatePickerSheet';
import { useOverlay } from './useOverlay';

const FIRST_MINUTE: TimeOfDay = { hour: 0, minute: 0 };
const LAST_MINUTE: TimeOfDay = { hour: 23, minute: 59 };
// A daylight saving transition cannot move noon to another date.
const NOON: TimeOfDay = { hour: 12, minute: 0 };
// The time picker needs a date on which every time exists, which excludes a transition day.
const TIME_PICKER_DATE: CalendarDate = '2026-01-01';

interface PickRequest<Value> {
  title: string;
  value: Value;
}

interface RangePickRequest<Value> extends PickRequest<Value> {
  minimum?: Value;
  maximum?: Value;
}

/** Each function resolves to null when the user cancels or the picker fails to open. */
interface DatePickerFunctions {
  pickCalendarDate: (request: RangePickRequest<CalendarDate>) => Promise<CalendarDate | null>;
  /** Android applies the limits to the date only, so the caller must validate the result. */
  pickDateTime: (request: RangePickRequest<Date>) => Promise<Date | null>;
  pickTimeOfDay: (request: PickRequest<TimeOfDay>) => Promise<TimeOfDay | null>;
}

export function useDatePicker(): DatePickerFunctions {
  const { t } = useTranslation();
  const { datePicker } = useServices();
  const showOverlay = useOverlay();
  const showSnackbar = useSnackbar();

  async function openPicker(
    title: string,
    unconstrainedRequest: DatePickerRequest,
  ): Promise<Date | null> {
    const request = constrainDatePickerRequest(unconstrainedRequest);
    if (datePicker.presentation === 'inline') {
      return showOverlay<Date>((close) => (
        <DatePickerSheet
          title={title}
          request={request}
          InlinePicker={datePicker.InlinePicker}
          onClose={close}
        />
      ));
    }
    Keyboard.dismiss();
    try {
      return await datePicker.openDialog(request);
    } catch {
      showSnackbar({ message: t('ui.datePickerFailed') });
      return null;
    }
  }

  return {
    async pickCalendarDate({ title, value, minimum, maximum }) {
      const instant = await openPicker(title, {
        mode: 'date',
        value: toLocalInstant(value, NOON),
        minimumDate: minimum === undefined ? undefined : toLocalInstant(minimum, FIRST_MINUTE),
        maximumDate: maximum === undefined ? undefined : toLocalInstant(maximum, LAST_MINUTE),
      });
      return instant && toCalendarDate(instant);
    },
    pickDateTime({ title, value, minimum, maximum }) {
      return openPicker(title, {
        mode: 'datetime',
        value,
        minimumDate: minimum,
        maximumDate: maximum,
      });
    },
    async pickTimeOfDay({ title, value }) {
      const instant = await openPicker(title, {
        mode: 'time',
        value: toLocalInstant(TIME_PICKER_DATE, value),
      });
      return instant && { hour: instant.getHours(), minute: instant.getMinutes() };
    },
  };
}
