import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Dataset } from '@/domain/dataset';
import type { Services } from '@/services/services';

import type { Environment } from './environmentSlice';
import type { HomeFilter } from './homeFilterSlice';
import type { PendingPersonState } from './pendingPersonSlice';
import type { DatasetRepository } from './persistence/datasetRepository';
import type { PersistenceState } from './persistence/persistenceSlice';
import type { PhotoCleanup } from './persistence/photoCleanup';
import type { RemindersState } from './reminders/remindersSlice';
import type { ScheduleReconciler } from './reminders/scheduleReconciler';
import type { TaskQueue } from './taskQueue';

/** Only `dataset` is persisted. */
export interface RootState {
  dataset: Dataset;
  environment: Environment;
  homeFilter: HomeFilter;
  pendingPerson: PendingPersonState;
  persistence: PersistenceState;
  reminders: RemindersState;
}

/** The third argument of every thunk. Each store has its own instances. */
export interface StoreDependencies {
  services: Services;
  repository: DatasetRepository;
  storageQueue: TaskQueue;
  photoCleanup: PhotoCleanup;
  scheduleReconciler: ScheduleReconciler;
  reminderQueue: TaskQueue;
}

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
