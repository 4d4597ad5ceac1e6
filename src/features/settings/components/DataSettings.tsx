import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupRows } from '@/features/backup/components/BackupRows';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { RowGroup } from '@/shared/ui/RowGroup';

import { DeleteAllDataDialog } from './DeleteAllDataDialog';

export function DataSettings(): ReactNode {
  const { t } = useTranslation();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <RowGroup title={t('settings.dataTitle')}>
      <BackupRows />
      <GroupedRow
        icon="trash-outline"
        color="danger"
        label={t('settings.deleteAll.action')}
        accessory={null}
        onPress={() => setIsDeleteDialogOpen(true)}
      />
      {isDeleteDialogOpen && <DeleteAllDataDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </RowGroup>
  );
}
