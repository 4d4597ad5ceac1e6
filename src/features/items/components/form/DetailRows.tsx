import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedRow } from '@/shared/ui/GroupedRow';
import { RowGroup } from '@/shared/ui/RowGroup';

import type { DraftPhoto } from '../../hooks/useDraftPhoto';
import type { ItemForm } from '../../hooks/useItemForm';
import { RowError } from '../RowError';

import { BorrowedDateRow } from './BorrowedDateRow';
import { DraftPhotoThumbnail } from './DraftPhotoThumbnail';
import { QuantityRow } from './QuantityRow';
import { ReminderRow } from './ReminderRow';

interface DetailRowsProps {
  form: ItemForm;
  photo: DraftPhoto;
}

export function DetailRows({
  form: { draft, errors, updateDraft },
  photo,
}: DetailRowsProps): ReactNode {
  const { t } = useTranslation();
  const hasPhoto = photo.imageUri !== null || photo.isImporting;

  return (
    <RowGroup>
      <ReminderRow
        dueOn={draft.dueOn}
        reminderKind={draft.reminderKind}
        customReminderAt={draft.customReminderAt}
        updateDraft={updateDraft}
      />
      <RowError message={errors.reminderKind} />
      <BorrowedDateRow
        borrowedOn={draft.borrowedOn}
        direction={draft.direction}
        updateDraft={updateDraft}
      />
      <RowError message={errors.borrowedOn} />
      {draft.category !== 'money' && (
        <QuantityRow value={draft.quantityText} updateDraft={updateDraft} />
      )}
      <RowError message={errors.quantityText} />
      <GroupedRow
        icon="camera-outline"
        label={t('photo.title')}
        value={t(hasPhoto ? 'photo.changeValue' : 'common.add')}
        accessory={hasPhoto ? <DraftPhotoThumbnail photo={photo} /> : undefined}
        isDisabled={photo.isImporting}
        onPress={photo.openMenu}
      />
    </RowGroup>
  );
}
