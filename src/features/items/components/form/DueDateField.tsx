import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/calendarDate';
import { changeDueDate } from '@/domain/draftReminder';
import { listDueDatePresets } from '@/domain/dueDatePresets';
import type { ItemDraft } from '@/domain/itemDraft';
import { useServices } from '@/services/useServices';
import { Chip } from '@/shared/ui/Chip';
import { Icon } from '@/shared/ui/Icon';
import { useDatePicker } from '@/shared/ui/overlay/useDatePicker';
import { useAppSelector, useFormatters } from '@/store/hooks';
import { selectSettings, selectToday } from '@/store/selectors';

import type { UpdateDraft } from '../../hooks/useItemForm';
import { useReminderPicker } from '../../hooks/useReminderPicker';

import { ChipField } from './ChipField';

interface DueDateFieldProps extends Pick<ItemDraft, 'dueOn' | 'isReminderChosen'> {
  error: string | undefined;
  updateDraft: UpdateDraft;
}

export const DueDateField = memo(function DueDateField({
  dueOn,
  isReminderChosen,
  error,
  updateDraft,
}: DueDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate, formatDateWithWeekday } = useFormatters();
  const { pickCalendarDate } = useDatePicker();
  const { pickCustomReminder } = useReminderPicker(updateDraft);
  const settings = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const presets = listDueDatePresets(today);
  const isPickedDate = dueOn !== null && presets.every((preset) => preset.dueOn !== dueOn);

  function setDueDate(newDueOn: CalendarDate | null): void {
    updateDraft((draft) => changeDueDate(draft, newDueOn, settings, clock.getNow()));
    const needsCustomTime = settings.defaultReminderKind === 'custom' && !isReminderChosen;
    if (needsCustomTime && newDueOn !== null && newDueOn >= today) {
      void pickCustomReminder(newDueOn, null);
    }
  }

  async function pickDueDate(): Promise<void> {
    const pickedDate = await pickCalendarDate({
      title: t('itemForm.dueBack'),
      value: dueOn ?? today,
    });
    if (pickedDate !== null) {
      setDueDate(pickedDate);
    }
  }

  return (
    <ChipField
      label={t('itemForm.dueBack')}
      value={dueOn === null ? undefined : formatDateWithWeekday(dueOn)}
      error={error}
    >
      <Chip
        label={t('itemForm.pick')}
        accessibleName={t('itemForm.pickDueDate')}
        leading={<Icon name="calendar-outline" size="sm" />}
        onPress={() => void pickDueDate()}
      />
      {isPickedDate && (
        <Chip label={formatDate(dueOn)} isSelected onPress={() => void pickDueDate()} />
      )}
      {presets.map((preset) => (
        <Chip
          key={preset.name}
          label={t(`itemForm.dueDatePreset.${preset.name}`)}
          isSelected={preset.dueOn === dueOn}
          onPress={() => setDueDate(preset.dueOn)}
        />
      ))}
      <Chip
        label={t('common.noDueDate')}
        isSelected={dueOn === null}
        onPress={() => setDueDate(null)}
      />
    </ChipField>
  );
});
