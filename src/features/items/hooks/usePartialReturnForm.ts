import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { CalendarDate } from '@/domain/calendarDate';
import { isMoneyItem, type Item } from '@/domain/item';
import { isFinalReturn, recordPartialReturn } from '@/domain/partialReturn';
import { useServices } from '@/services/useServices';
import { useDatePicker } from '@/shared/ui/overlay/useDatePicker';
import { useAppDispatch, useAppSelector, useFormatters } from '@/store/hooks';
import { updateItems } from '@/store/itemThunks';
import { selectLocale, selectToday } from '@/store/selectors';

import { parsePartialReturnInput } from '../model/partialReturnInput';

import { useItemActions } from './useItemActions';

interface PartialReturnForm {
  quantityText: string;
  returnedOn: CalendarDate;
  errorMessage: string | undefined;
  changeQuantityText: (text: string) => void;
  pickReturnDate: () => Promise<void>;
  submitForm: () => void;
}

export function usePartialReturnForm(item: Item, onSaved: () => void): PartialReturnForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { idGenerator } = useServices();
  const today = useAppSelector(selectToday);
  const separators = useAppSelector(selectLocale);
  const formatters = useFormatters();
  const { pickCalendarDate } = useDatePicker();
  const { showReturnedNotice } = useItemActions(item);

  // One id for the lifetime of the form, so that a second tap on Save records nothing twice.
  const [id] = useState(() => idGenerator.createId());
  const [quantityText, setQuantityText] = useState(isMoneyItem(item) ? '' : '1');
  const [returnedOn, setReturnedOn] = useState(today);
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeQuantityText(text: string): void {
    setQuantityText(text);
    setErrorMessage(undefined);
  }

  async function pickReturnDate(): Promise<void> {
    const date = await pickCalendarDate({
      title: t('itemDetail.returnedOn'),
      value: returnedOn,
      maximum: today,
    });
    if (date !== null) {
      setReturnedOn(date);
      setErrorMessage(undefined);
    }
  }

  function submitForm(): void {
    const result = parsePartialReturnInput(
      item,
      { quantityText, returnedOn },
      { today, separators, formatters },
    );
    if (!result.isValid) {
      setErrorMessage(result.message);
      AccessibilityInfo.announceForAccessibility(result.message);
      return;
    }
    const partialReturn = { id, quantity: result.quantity, returnedOn };
    dispatch(
      updateItems([item.id], (storedItem) => recordPartialReturn(storedItem, partialReturn)),
    );
    if (isFinalReturn(item, result.quantity)) {
      showReturnedNotice();
    }
    onSaved();
  }

  return { quantityText, returnedOn, errorMessage, changeQuantityText, pickReturnDate, submitForm };
}
