import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedRow } from '@/shared/ui/GroupedRow';

import type { UpdateDraft } from '../../hooks/useItemForm';
import { useReminderPicker, type DraftReminder } from '../../hooks/useReminderPicker';

interface ReminderRowProps extends DraftReminder {
  updateDraft: UpdateDraft;
}

export const ReminderRow = memo(function ReminderRow({
  updateDraft,
  ...reminder
}: ReminderRowProps): ReactNode {
  const { t } = useTranslation();
  const { pickReminder } = useReminderPicker(updateDraft);
  const hasDueDate = reminder.dueOn !== null;

  return (
    <GroupedRow
      icon="notifications-outline"
      label={t('itemForm.reminder')}
      value={
        hasDueDate
          ? t(`common.reminderKind.${reminder.reminderKind}`)
          : t('itemForm.reminderNeedsDueDate')
      }
      isDisabled={!hasDueDate}
      onPress={() => void pickReminder(reminder)}
    />
  );
});
