import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ItemFilter } from '@/domain/itemFilter';

import { datasetCleared } from './datasetSlice';

export interface HomeFilter extends ItemFilter {
  /** Null while the search field is closed. */
  searchText: string | null;
}

const initialState: HomeFilter = { direction: 'all', status: 'outstanding', searchText: null };

export const homeFilterSlice = createSlice({
  name: 'homeFilter',
  initialState,
  reducers: {
    homeFilterChanged(state, action: PayloadAction<Partial<HomeFilter>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(datasetCleared, () => initialState);
  },
  selectors: {
    selectHomeFilter: (state) => state,
  },
});

export const { homeFilterChanged } = homeFilterSlice.actions;
export const { selectHomeFilter } = homeFilterSlice.selectors;
