import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemDraft } from '@/domain/itemDraft';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { useDatePicker } from '@/shared/ui/overlay/useDatePicker';
import { useAppSelector, useFormatters } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import type { UpdateDraft } from '../../hooks/useItemForm';

interface BorrowedDateRowProps extends Pick<ItemDraft, 'borrowedOn' | 'direction'> {
  updateDraft: UpdateDraft;
}

export const BorrowedDateRow = memo(function BorrowedDateRow({
  borrowedOn,
  direction,
  updateDraft,
}: BorrowedDateRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useFormatters();
  const { pickCalendarDate } = useDatePicker();
  const today = useAppSelector(selectToday);
  const label = t(`common.direction.${direction}.date`);

  async function pickBorrowedDate(): Promise<void> {
    const pickedDate = await pickCalendarDate({ title: label, value: borrowedOn });
    if (pickedDate !== null) {
      updateDraft((draft) => ({ ...draft, borrowedOn: pickedDate }));
    }
  }

  return (
    <GroupedRow
      icon="calendar-outline"
      label={label}
      value={borrowedOn === today ? t('common.today') : formatDateWithWeekday(borrowedOn)}
      onPress={() => void pickBorrowedDate()}
    />
  );
});
