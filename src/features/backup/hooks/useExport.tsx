import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/shared/ui/overlay/useDialog';
import { useOverlay } from '@/shared/ui/overlay/useOverlay';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/selectors';

import { ExportSheet } from '../components/ExportSheet';
import {
  exportBackup,
  exportCsv,
  type ExportDestination,
  type ExportFormat,
  type ExportResult,
} from '../model/exportThunks';

import type { RunTask } from './useProgressTask';

const EXPORT_THUNKS = { zip: exportBackup, csv: exportCsv };

/** Returns the function that leads the user through an export. It shows its own failures. */
export function useExport(runTask: RunTask): (format: ExportFormat) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showOverlay = useOverlay();
  const showSnackbar = useSnackbar();
  const { showAlert } = useDialog();
  const hasItems = useAppSelector((state) => selectItems(state).length > 0);
  const hasSharedFileRef = useRef(false);

  async function showResult(format: ExportFormat, result: ExportResult): Promise<void> {
    if (result.status !== 'cancelled' && result.missingPhotoCount > 0) {
      await showAlert({
        title: t('backup.incompleteBackup.title'),
        message: t('backup.incompleteBackup.message', { count: result.missingPhotoCount }),
      });
    } else if (result.status === 'saved') {
      showSnackbar({ message: t(`backup.${format}.saved`) });
    }
  }

  return async (format) => {
    if (!hasItems) {
      await showAlert({
        title: t(`backup.${format}.empty`),
        message: t('backup.exportEmptyMessage'),
      });
      return;
    }
    const destination = await showOverlay<ExportDestination>((close) => (
      <ExportSheet format={format} onClose={close} />
    ));
    if (destination === null) {
      return;
    }

    const hasSharedFile = hasSharedFileRef.current;
    try {
      const result = await runTask(t(`backup.${format}.progress`), (reportProgress) =>
        dispatch(EXPORT_THUNKS[format]({ destination, hasSharedFile, reportProgress })),
      );
      if (result !== null) {
        hasSharedFileRef.current = hasSharedFile || result.status === 'shared';
        await showResult(format, result);
      }
    } catch {
      await showAlert({
        title: t(`backup.${format}.failed`),
        message: t('backup.exportFailedMessage'),
      });
    }
  };
}
