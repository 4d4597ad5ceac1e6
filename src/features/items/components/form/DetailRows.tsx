import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QUANTITY } from '@/domain/item';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { useDatePicker } from '@/shared/ui/overlay/useDatePicker';
import { RowGroup } from '@/shared/ui/RowGroup';
import { useAppSelector, useFormatters } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import type { DraftPhoto } from '../../hooks/useDraftPhoto';
import type { ItemForm } from '../../hooks/useItemForm';
import { useReminderPicker } from '../../hooks/useReminderPicker';
import { QuantityStepper } from '../QuantityStepper';
import { RowError } from '../RowError';

import { DraftPhotoThumbnail } from './DraftPhotoThumbnail';

interface DetailRowsProps {
  form: ItemForm;
  photo: DraftPhoto;
}

export function DetailRows({
  form: { draft, errors, updateDraft },
  photo,
}: DetailRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useFormatters();
  const { pickCalendarDate } = useDatePicker();
  const { pickReminder } = useReminderPicker(updateDraft);
  const today = useAppSelector(selectToday);
  const borrowedOnLabel = t(`common.direction.${draft.direction}.date`);
  const hasPhoto = photo.imageUri !== null || photo.isImporting;

  async function pickBorrowedDate(): Promise<void> {
    const borrowedOn = await pickCalendarDate({ title: borrowedOnLabel, value: draft.borrowedOn });
    if (borrowedOn !== null) {
      updateDraft((current) => ({ ...current, borrowedOn }));
    }
  }

  return (
    <RowGroup>
      <GroupedRow
        icon="notifications-outline"
        label={t('itemForm.reminder')}
        value={
          draft.dueOn === null
            ? t('itemForm.reminderNeedsDueDate')
            : t(`common.reminderKind.${draft.reminderKind}`)
        }
        isDisabled={draft.dueOn === null}
        onPress={() => void pickReminder(draft)}
      />
      <RowError message={errors.reminderKind} />
      <GroupedRow
        icon="calendar-outline"
        label={borrowedOnLabel}
        value={
          draft.borrowedOn === today ? t('common.today') : formatDateWithWeekday(draft.borrowedOn)
        }
        onPress={() => void pickBorrowedDate()}
      />
      <RowError message={errors.borrowedOn} />
      {draft.category !== 'money' && (
        <GroupedRow
          icon="layers-outline"
          label={t('itemForm.quantity')}
          valueElement={
            <QuantityStepper
              value={draft.quantityText}
              maximum={MAX_QUANTITY}
              onChangeText={(quantityText) =>
                updateDraft((current) => ({ ...current, quantityText }))
              }
            />
          }
        />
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
