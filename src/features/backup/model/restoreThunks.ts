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

/** Validates `file` and resolves to what restoring it would change. It changes nothing itself. */
export function prepareRestore(
  file: ReadableFile,
  reportProgress: ReportProgress,
): AppThunk<Promise<RestorePlan>> {
  return async (_dispatch, getState, { services }) => {
    const backup = await readBackup(file, reportProgress);
    const { people } = addPlaceholderPeople(backup, i18n.t('common.unknownPerson'));
    const storedPhotoUris = new Set(await services.photoStore.listPhotos());
    return planRestore({ ...backup, people }, selectDataset(getState()), storedPhotoUris);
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
