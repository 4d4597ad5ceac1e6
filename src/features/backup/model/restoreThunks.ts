import { addPlaceholderPeople } from '@/domain/dataset';
import { planReminders } from '@/domain/reminderPlan';
import type { ReadableFile } from '@/services/documentStore';
import { i18n } from '@/shared/i18n/i18n';
import { recordsUpserted, settingsUpdated } from '@/store/datasetSlice';
import { waitForSave } from '@/store/persistence/persistenceThunks';
import {
  refreshReminderTimes,
  requestNotificationPermissionOnce,
} from '@/store/reminders/reminderThunks';
import { selectDataset, selectSettings } from '@/store/selectors';
import type { AppThunk } from '@/store/storeTypes';

import { planRestore, type RestorePlan } from './planRestore';
import type { ReportProgress } from './progress';
import { readBackup } from './readBackup';
import { restorePhotos } from './restorePhotos';

/**
 * Lets the user pick a file, validates it and plans its restore without changing anything. Resolves
 * to null when the picker is cancelled. Otherwise the caller must close `file`.
 */
export function pickBackup(
  reportProgress: ReportProgress,
): AppThunk<Promise<{ file: ReadableFile; plan: RestorePlan } | null>> {
  return async (_dispatch, getState, { services }) => {
    const file = await services.documentStore.pickFile();
    if (file === null) {
      return null;
    }
    try {
      const backup = await readBackup(file, reportProgress);
      const { people } = addPlaceholderPeople(backup, i18n.t('common.unknownPerson'));
      const storedPhotoUris = new Set(await services.photoStore.listPhotos());
      const plan = planRestore({ ...backup, people }, selectDataset(getState()), storedPhotoUris);
      return { file, plan };
    } catch (error) {
      await file.close();
      throw error;
    }
  };
}

/**
 * Writes the photos, then the records. A rejection means that nothing changed. When the records
 * cannot be saved they stay in memory for a retry, as any other change does.
 */
export function applyRestore(
  file: ReadableFile,
  plan: RestorePlan,
  reportProgress: ReportProgress,
): AppThunk<Promise<{ isSaved: boolean }>> {
  return async (dispatch, getState, { services }) => {
    const items = await restorePhotos(file, plan.items, services.photoStore, reportProgress);

    dispatch(recordsUpserted({ items, people: plan.people }));
    if (plan.settings !== null) {
      dispatch(settingsUpdated(plan.settings));
    }
    dispatch(refreshReminderTimes());

    if (planReminders(items, selectSettings(getState()), services.clock.getNow()).length > 0) {
      await dispatch(requestNotificationPermissionOnce());
    }
    return { isSaved: await dispatch(waitForSave()) };
  };
}
