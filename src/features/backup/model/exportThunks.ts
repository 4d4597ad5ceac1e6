import { toCalendarDate } from '@/domain/calendarDate';
import type { WritableFile } from '@/services/documentStore';
import type { Services } from '@/services/services';
import { settingsUpdated } from '@/store/datasetSlice';
import { selectDataset, selectLocale, selectToday } from '@/store/selectors';
import type { AppThunk } from '@/store/storeTypes';

import type { ReportProgress } from './progress';
import { writeBackup } from './writeBackup';
import { writeCsv } from './writeCsv';

export type ExportFormat = 'zip' | 'csv';
export type ExportDestination = 'directory' | 'share';

export interface ExportOptions {
  destination: ExportDestination;
  /** True when an earlier export was shared since launch, so its file can still be in use. */
  hasSharedFile: boolean;
  reportProgress: ReportProgress;
}

export interface ExportResult {
  /** `cancelled` means that the user closed the directory picker. */
  status: 'saved' | 'shared' | 'cancelled';
  missingPhotoCount: number;
}

interface ExportContent {
  fileName: string;
  mimeType: string;
  writeContent: (file: WritableFile) => Promise<void>;
}

export function exportBackup(options: ExportOptions): AppThunk<Promise<ExportResult>> {
  return async (dispatch, getState, { services }) => {
    const createdAt = services.clock.getNow();
    const source = {
      dataset: selectDataset(getState()),
      createdAt,
      photoStore: services.photoStore,
    };
    let missingPhotoCount = 0;
    const status = await exportFile(services, options, {
      fileName: `backby-backup-${toCalendarDate(createdAt)}.zip`,
      mimeType: 'application/zip',
      async writeContent(file) {
        ({ missingPhotoCount } = await writeBackup(file, source, options.reportProgress));
      },
    });
    if (status !== 'cancelled') {
      dispatch(settingsUpdated({ lastBackupAt: createdAt.toISOString() }));
    }
    return { status, missingPhotoCount };
  };
}

export function exportCsv(options: ExportOptions): AppThunk<Promise<ExportResult>> {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    const { decimalSeparator } = selectLocale(state);
    const status = await exportFile(services, options, {
      fileName: `backby-records-${selectToday(state)}.csv`,
      mimeType: 'text/csv',
      writeContent: (file) =>
        writeCsv(file, selectDataset(state), decimalSeparator, options.reportProgress),
    });
    return { status, missingPhotoCount: 0 };
  };
}

/** Writes a temporary file and passes it to the directory picker or the share sheet. */
async function exportFile(
  { documentStore, shareService }: Services,
  { destination, hasSharedFile }: ExportOptions,
  { fileName, mimeType, writeContent }: ExportContent,
): Promise<ExportResult['status']> {
  let isFileInUse = hasSharedFile;
  try {
    const file = await documentStore.createTemporaryFile(fileName);
    await writeContent(file).finally(() => file.close());
    if (destination === 'directory') {
      return await documentStore.saveToDirectory(file, mimeType);
    }
    await shareService.shareFile(file, mimeType);
    isFileInUse = true;
    return 'shared';
  } finally {
    // On Android the receiving app reads a shared file after `shareFile` resolves, so its deletion
    // is left to the next launch. So is a deletion that fails, which must not fail the export.
    if (!isFileInUse) {
      await Promise.allSettled([documentStore.deleteTemporaryFiles()]);
    }
  }
}
