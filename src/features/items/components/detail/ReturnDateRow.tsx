import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/calendarDate';
import type { Item } from '@/domain/item';
import { correctReturnDate, validateFinalReturnDate } from '@/domain/partialReturn';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { useDatePicker } from '@/shared/ui/overlay/useDatePicker';
import { useDialog } from '@/shared/ui/overlay/useDialog';
import { useAppDispatch, useAppSelector, useFormatters } from '@/store/hooks';
import { updateItems } from '@/store/itemThunks';
import { selectToday } from '@/store/selectors';

interface ReturnDateRowProps {
  item: Item;
  returnedOn: CalendarDate;
}

export function ReturnDateRow({ item, returnedOn }: ReturnDateRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const { formatDateWithWeekday } = useFormatters();
  const { pickCalendarDate } = useDatePicker();
  const { showAlert } = useDialog();
  const label = t('itemDetail.returnedOn');

  async function changeReturnDate(): Promise<void> {
    const date = await pickCalendarDate({ title: label, value: returnedOn, maximum: today });
    if (date === null) {
      return;
    }
    const error = validateFinalReturnDate(item, date, today);
    if (error === null) {
      dispatch(updateItems([item.id], (storedItem) => correctReturnDate(storedItem, date)));
    } else {
      await showAlert({
        title: t('itemDetail.returnDateError.title'),
        message: t(`itemDetail.returnDateError.${error}`),
      });
    }
  }

  return (
    <GroupedRow
      icon="checkmark-circle-outline"
      label={label}
      value={formatDateWithWeekday(returnedOn)}
      onPress={() => void changeReturnDate()}
    />
  );
}
