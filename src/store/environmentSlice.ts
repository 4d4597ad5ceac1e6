import { createAction, createReducer, type Reducer } from '@reduxjs/toolkit';

import { toCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import type { DeviceLocale } from '@/services/localeSource';
import type { Services } from '@/services/services';

/** Device state that can change while the app runs. */
export interface Environment {
  today: CalendarDate;
  locale: DeviceLocale;
}

export const environmentRead = createAction<Environment>('environment/environmentRead');

export function readEnvironment({ clock, localeSource }: Services): Environment {
  return { today: toCalendarDate(clock.getNow()), locale: { ...localeSource.getLocale() } };
}

export function createEnvironmentReducer(initialState: Environment): Reducer<Environment> {
  return createReducer(initialState, (builder) => {
    builder.addCase(environmentRead, (state, action) => {
      state.today = action.payload.today;
      // Assigning fields keeps the identity of an unchanged locale, and the formatters cached on it.
      Object.assign(state.locale, action.payload.locale);
    });
  });
}
