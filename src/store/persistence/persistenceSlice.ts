import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { datasetLoaded } from '../datasetSlice';

export type LoadFailure = 'unreadable' | 'newerFormat';

export interface PersistenceState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  loadFailure: LoadFailure | null;
  hasSaveFailed: boolean;
}

const initialState: PersistenceState = {
  loadStatus: 'loading',
  loadFailure: null,
  hasSaveFailed: false,
};

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    loadFailed(state, action: PayloadAction<LoadFailure>) {
      state.loadStatus = 'failed';
      state.loadFailure = action.payload;
    },
    saveSucceeded(state) {
      state.hasSaveFailed = false;
    },
    saveFailed(state) {
      state.hasSaveFailed = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(datasetLoaded, (state) => {
      state.loadStatus = 'loaded';
      state.loadFailure = null;
    });
  },
});

export const { loadFailed, saveSucceeded, saveFailed } = persistenceSlice.actions;
