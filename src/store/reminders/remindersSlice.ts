import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionStatus } from '@/services/permissionStatus';
import type { ExactAlarmStatus } from '@/services/scheduler';

interface SchedulerStatus {
  /** Null until the status has been read from the scheduler. */
  permissionStatus: PermissionStatus | null;
  exactAlarmStatus: ExactAlarmStatus;
}

export interface RemindersState extends SchedulerStatus {
  /** The items whose reminder could not be scheduled or cancelled in the last sync. */
  failedItemIds: string[];
}

const initialState: RemindersState = {
  permissionStatus: null,
  exactAlarmStatus: 'granted',
  failedItemIds: [],
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    schedulerStatusRead(state, action: PayloadAction<Partial<SchedulerStatus>>) {
      Object.assign(state, action.payload);
    },
    syncFinished(state, action: PayloadAction<{ failedItemIds: string[] }>) {
      state.failedItemIds = action.payload.failedItemIds;
    },
  },
});

export const { schedulerStatusRead, syncFinished } = remindersSlice.actions;
