import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/calendarDate';
import { computeExtendedDueDate, extendDueDate, revertExtension } from '@/domain/dueDateExtension';
import type { Item } from '@/domain/item';
import { getReminderTimeOfDay } from '@/domain/settings';
import { useDatePicker } from '@/shared/ui/overlay/useDatePicker';
import { useOptionSheet } from '@/shared/ui/overlay/useOptionSheet';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { useAppDispatch, useAppSelector, useFormatters } from '@/store/hooks';
import { updateItems } from '@/store/itemThunks';
import { selectSettings, selectToday } from '@/store/selectors';

/** Returns the function that asks for a later due date and applies it. */
export function useDueDateExtension(item: Item): (dueOn: CalendarDate) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const settings = useAppSelector(selectSettings);
  const { formatDateWithWeekday, formatItemTitle } = useFormatters();
  const pickOption = useOptionSheet();
  const { pickCalendarDate } = useDatePicker();
  const showSnackbar = useSnackbar();

  async function pickExtendedDueDate(dueOn: CalendarDate): Promise<CalendarDate | null> {
    const title = t('itemDetail.extend.title');
    const dates = {
      day: computeExtendedDueDate(dueOn, 1, today),
      week: computeExtendedDueDate(dueOn, 7, today),
    };
    const option = await pickOption({
      title,
      options: [
        {
          value: 'day',
          icon: 'today-outline',
          label: t('itemDetail.extend.day'),
          description: formatDateWithWeekday(dates.day),
        },
        {
          value: 'week',
          icon: 'calendar-clear-outline',
          label: t('itemDetail.extend.week'),
          description: formatDateWithWeekday(dates.week),
        },
        { value: 'custom', icon: 'calendar-outline', label: t('itemDetail.extend.pick') },
      ],
    });
    if (option === 'custom') {
      return pickCalendarDate({ title, value: dates.day, minimum: dates.day });
    }
    return option === null ? null : dates[option];
  }

  function undoExtension(): void {
    dispatch(updateItems([item.id], (storedItem) => revertExtension(storedItem, item)));
  }

  return async (dueOn) => {
    const newDueOn = await pickExtendedDueDate(dueOn);
    if (newDueOn === null) {
      return;
    }
    const timeOfDay = getReminderTimeOfDay(settings);
    dispatch(
      updateItems([item.id], (storedItem, now) =>
        extendDueDate(storedItem, newDueOn, timeOfDay, now),
      ),
    );
    showSnackbar({
      message: t('itemDetail.extend.extended', {
        title: formatItemTitle(item),
        date: formatDateWithWeekday(newDueOn),
      }),
      action: { label: t('common.undo'), onPress: undoExtension },
    });
  };
}
