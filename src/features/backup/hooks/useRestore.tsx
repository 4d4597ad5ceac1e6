import { useTranslation } from 'react-i18next';

import type { ReadableFile } from '@/services/documentStore';
import { useDialog } from '@/shared/ui/overlay/useDialog';
import { useOverlay } from '@/shared/ui/overlay/useOverlay';
import { useAppDispatch } from '@/store/hooks';

import { RestoreSheet, type RestoreStage } from '../components/RestoreSheet';
import { describeRestoreError } from '../model/describeRestoreError';
import type { RestorePlan } from '../model/planRestore';
import { applyRestore, pickBackup } from '../model/restoreThunks';

import type { RunTask } from './useProgressTask';

/** Returns the function that leads the user through a restore. It shows its own failures. */
export function useRestore(runTask: RunTask): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showOverlay = useOverlay();
  const { showAlert } = useDialog();

  async function confirmAndRestore(file: ReadableFile, plan: RestorePlan): Promise<void> {
    function showSheet(stage: RestoreStage): Promise<'confirmed' | null> {
      return showOverlay((close) => (
        <RestoreSheet stage={stage} fileName={file.name} summary={plan.summary} onClose={close} />
      ));
    }

    if ((await showSheet(getPreviewStage(plan))) !== 'confirmed') {
      return;
    }
    const result = await runTask(t('backup.restore.applying'), (reportProgress) =>
      dispatch(applyRestore(file, plan, reportProgress)),
    );
    if (result !== null) {
      // Not awaited: closing `file` deletes its temporary copy, which frees space for a retry.
      void showSheet(result.isSaved ? 'saved' : 'unsaved');
    }
  }

  return async () => {
    try {
      const picked = await runTask(t('backup.restore.validating'), (reportProgress) =>
        dispatch(pickBackup(reportProgress)),
      );
      if (picked !== null) {
        await confirmAndRestore(picked.file, picked.plan).finally(() => closeFile(picked.file));
      }
    } catch (error) {
      await showAlert(describeRestoreError(error));
    }
  };
}

/** A failure must not be reported as a failed restore. The next launch deletes the copy. */
async function closeFile(file: ReadableFile): Promise<void> {
  await Promise.allSettled([file.close()]);
}

function getPreviewStage(plan: RestorePlan): RestoreStage {
  if (plan.settings !== null) {
    return 'full';
  }
  return plan.items.length > 0 ? 'merge' : 'upToDate';
}
