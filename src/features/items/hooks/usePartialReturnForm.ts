import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { CalendarDate } from '@/domain/calendarDate';
import { isMoneyItem, type Item } from '@/domain/item';
import { isFinalReturn, recordPartialReturn } from '@/domain/partialReturn';
import { useServices } from '@/services/useServices';
import { useDatePicker } from '@/shared/ui/overlay/useDatePicker';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { useAppDispatch, useAppSelector, useFormatters } from '@/store/hooks';
import { updateItems } from '@/store/itemThunks';
import { selectLocale, selectToday } from '@/store/selectors';

import { formatRemainder } from '../model/itemText';
import { parsePartialReturnInput, type InputError } from '../model/partialReturnInput';

import { useItemActions } from './useItemActions';

interface PartialReturnForm {
  quantityText: string;
  returnedOn: CalendarDate;
  error: InputError | null;
  changeQuantityText: (text: string) => void;
  pickReturnDate: () => Promise<void>;
  submitForm: () => void;
}

export function usePartialReturnForm(item: Item, onSaved: () => void): PartialReturnForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { idGenerator, systemUi } = useServices();
  const today = useAppSelector(selectToday);
  const separators = useAppSelector(selectLocale);
  const formatters = useFormatters();
  const { pickCalendarDate } = useDatePicker();
  const showSnackbar = useSnackbar();
  const { showReturnedNotice } = useItemActions(item);

  // One id for the lifetime of the form, so that a second tap on Save records nothing twice.
  const [id] = useState(() => idGenerator.createId());
  const [quantityText, setQuantityText] = useState(isMoneyItem(item) ? '' : '1');
  const [returnedOn, setReturnedOn] = useState(today);
  const [error, setError] = useState<InputError | null>(null);

  function changeQuantityText(text: string): void {
    setQuantityText(text);
    setError(null);
  }

  async function pickReturnDate(): Promise<void> {
    const date = await pickCalendarDate({
      title: t('itemDetail.returnedOn'),
      value: returnedOn,
      minimum: item.borrowedOn,
      maximum: today,
    });
    if (date !== null) {
      setReturnedOn(date);
      setError(null);
    }
  }

  function showRemainderNotice(updatedItem: Item): void {
    systemUi.playLightHaptic();
    showSnackbar({
      message: t('itemDetail.partialReturn.saved', {
        remainder: formatRemainder(updatedItem, formatters),
      }),
    });
  }

  function submitForm(): void {
    const result = parsePartialReturnInput(
      item,
      { quantityText, returnedOn },
      { today, separators, formatters },
    );
    if (!result.isValid) {
      setError(result.error);
      AccessibilityInfo.announceForAccessibility(result.error.message);
      return;
    }
    const partialReturn = { id, quantity: result.quantity, returnedOn };
    dispatch(
      updateItems([item.id], (storedItem) => recordPartialReturn(storedItem, partialReturn)),
    );
    if (isFinalReturn(item, result.quantity)) {
      showReturnedNotice();
    } else {
      showRemainderNotice(recordPartialReturn(item, partialReturn));
    }
    onSaved();
  }

  return { quantityText, returnedOn, error, changeQuantityText, pickReturnDate, submitForm };
}
