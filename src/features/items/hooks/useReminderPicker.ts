import { useTranslation } from 'react-i18next';

import { toCalendarDate, toLocalInstant, type CalendarDate } from '@/domain/calendarDate';
import { chooseReminder, suggestSameDayReminderAt } from '@/domain/draftReminder';
import { REMINDER_KINDS, type ReminderKind } from '@/domain/item';
import type { ItemDraft } from '@/domain/itemDraft';
import { computeReminderAt, isPresetReminderKind } from '@/domain/reminder';
import { getReminderTimeOfDay } from '@/domain/settings';
import { useServices } from '@/services/useServices';
import { useDatePicker } from '@/shared/ui/overlay/useDatePicker';
import { useOptionSheet } from '@/shared/ui/overlay/useOptionSheet';
import { useAppSelector, useFormatters } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';

import type { UpdateDraft } from './useItemForm';

export type DraftReminder = Pick<ItemDraft, 'dueOn' | 'reminderKind' | 'customReminderAt'>;

interface ReminderPicker {
  pickReminder: (reminder: DraftReminder) => Promise<void>;
  pickCustomReminder: (dueOn: CalendarDate, currentReminderAt: string | null) => Promise<void>;
}

export function useReminderPicker(updateDraft: UpdateDraft): ReminderPicker {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDateTime } = useFormatters();
  const { pickDateTime } = useDatePicker();
  const pickOption = useOptionSheet();
  const timeOfDay = getReminderTimeOfDay(useAppSelector(selectSettings));

  function describeReminder(dueOn: CalendarDate, kind: ReminderKind): string | undefined {
    if (!isPresetReminderKind(kind)) {
      return undefined;
    }
    const fireAt = computeReminderAt(dueOn, kind, timeOfDay);
    return fireAt > clock.getNow() ? formatDateTime(fireAt) : t('itemForm.presetPassed');
  }

  async function pickCustomReminder(
    dueOn: CalendarDate,
    currentReminderAt: string | null,
  ): Promise<void> {
    const now = clock.getNow();
    const suggestedAt = suggestSameDayReminderAt(dueOn, now) ?? toLocalInstant(dueOn, timeOfDay);
    const fireAt = await pickDateTime({
      title: t('itemForm.customReminder'),
      value: currentReminderAt === null ? suggestedAt : new Date(currentReminderAt),
      minimum: now,
      maximum: toLocalInstant(dueOn, { hour: 23, minute: 59 }),
    });
    if (fireAt !== null) {
      updateDraft((draft) => chooseReminder(draft, fireAt));
    }
  }

  async function pickReminder({
    dueOn,
    reminderKind,
    customReminderAt,
  }: DraftReminder): Promise<void> {
    if (dueOn === null) {
      return;
    }
    const isOverdue = dueOn < toCalendarDate(clock.getNow());
    const kind = await pickOption({
      title: t('itemForm.reminder'),
      selectedValue: reminderKind,
      options: REMINDER_KINDS.map((value) => ({
        value,
        label: t(`common.reminderKind.${value}`),
        description: describeReminder(dueOn, value),
        isDisabled: value === 'custom' && isOverdue,
      })),
    });
    if (kind === 'custom') {
      await pickCustomReminder(dueOn, customReminderAt);
    } else if (kind !== null) {
      updateDraft((draft) => chooseReminder(draft, kind));
    }
  }

  return { pickReminder, pickCustomReminder };
}
