import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Person } from '@/domain/person';

export interface PendingPersonState {
  /** The Person picker's choice until the form reads it. A new person is stored only at Save. */
  person: Person | null;
}

const initialState: PendingPersonState = { person: null };

export const pendingPersonSlice = createSlice({
  name: 'pendingPerson',
  initialState,
  reducers: {
    personPicked: (_state, action: PayloadAction<Person>) => ({ person: action.payload }),
    pendingPersonCleared: () => initialState,
  },
  selectors: {
    selectPendingPerson: (state) => state.person,
  },
});

export const { personPicked, pendingPersonCleared } = pendingPersonSlice.actions;
export const { selectPendingPerson } = pendingPersonSlice.selectors;
