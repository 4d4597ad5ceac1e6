import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/domain/calendarDate';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { useAppSelector, useFormatters } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';

import { useExport } from '../hooks/useExport';
import { useProgressTask } from '../hooks/useProgressTask';
import { useRestore } from '../hooks/useRestore';

import { FORMAT_ICONS } from './FileSummary';
import { ProgressDialog } from './ProgressDialog';

/** The Back up, Restore and Export spreadsheet rows, for use inside a `RowGroup`. */
export function BackupRows(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lastBackupAt = useAppSelector((state) => selectSettings(state).lastBackupAt);
  const { task, runTask } = useProgressTask();
  const startExport = useExport(runTask);
  const startRestore = useRestore(runTask);

  const lastBackupText =
    lastBackupAt === null ? t('backup.never') : formatDate(toCalendarDate(new Date(lastBackupAt)));

  return (
    <>
      <GroupedRow
        icon={FORMAT_ICONS.zip}
        label={t('backup.zip.title')}
        value={lastBackupText}
        onPress={() => void startExport('zip')}
      />
      <GroupedRow
        icon="refresh-outline"
        label={t('backup.restore.action')}
        onPress={() => void startRestore()}
      />
      <GroupedRow
        icon={FORMAT_ICONS.csv}
        label={t('backup.csv.title')}
        onPress={() => void startExport('csv')}
      />
      {task !== null && <ProgressDialog {...task} />}
    </>
  );
}
