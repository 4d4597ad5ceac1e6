import { createSelector } from '@reduxjs/toolkit';

import type { CalendarDate } from '@/domain/calendarDate';
import type { Dataset } from '@/domain/dataset';
import type { Item } from '@/domain/item';
import type { Person } from '@/domain/person';
import { formatPersonName } from '@/domain/personName';
import { sortPeopleByRecency } from '@/domain/personRecency';
import type { Settings } from '@/domain/settings';
import { computeTotals } from '@/domain/totals';
import type { DeviceLocale } from '@/services/localeSource';
import { createFormatters } from '@/shared/i18n/formatters';
import { i18n } from '@/shared/i18n/i18n';

import type { LoadFailure, PersistenceState } from './persistence/persistenceSlice';
import type { RootState } from './storeTypes';

export const selectDataset = (state: RootState): Dataset => state.dataset;
/** In due-date order, soonest first. */
export const selectItems = (state: RootState): Item[] => state.dataset.items;
export const selectPeople = (state: RootState): Person[] => state.dataset.people;
export const selectSettings = (state: RootState): Settings => state.dataset.settings;

export const selectToday = (state: RootState): CalendarDate => state.environment.today;
export const selectLocale = (state: RootState): DeviceLocale => state.environment.locale;

export const selectLoadStatus = (state: RootState): PersistenceState['loadStatus'] =>
  state.persistence.loadStatus;
export const selectLoadFailure = (state: RootState): LoadFailure | null =>
  state.persistence.loadFailure;
export const selectHasSaveFailed = (state: RootState): boolean => state.persistence.hasSaveFailed;

export const selectFormatters = createSelector([selectLocale, selectToday], createFormatters);
export const selectTotals = createSelector([selectItems, selectToday], computeTotals);
export const selectPeopleByRecency = createSelector(
  [selectPeople, selectItems],
  sortPeopleByRecency,
);

export const selectPeopleById = createSelector(
  [selectPeople],
  (people): ReadonlyMap<string, Person> => new Map(people.map((person) => [person.id, person])),
);

export const selectItemById = createSelector(
  [selectItems, (_state: RootState, itemId: string) => itemId],
  (items, itemId) => items.find((item) => item.id === itemId),
);

export function selectPersonById(state: RootState, personId: string): Person | undefined {
  return selectPeopleById(state).get(personId);
}

/** Includes the phone suffix of a person whose name is not unique. */
export function selectPersonName(state: RootState, personId: string): string {
  const person = selectPersonById(state, personId);
  return person === undefined ? i18n.t('common.unknownPerson') : formatPersonName(person);
}

export function selectDefaultCurrency(state: RootState): string {
  return selectSettings(state).defaultCurrency ?? selectLocale(state).currencyCode;
}
