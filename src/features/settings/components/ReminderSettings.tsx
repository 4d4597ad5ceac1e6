import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { REMINDER_KINDS } from '@/domain/item';
import { getReminderTimeOfDay } from '@/domain/settings';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { useDatePicker } from '@/shared/ui/overlay/useDatePicker';
import { useOptionSheet } from '@/shared/ui/overlay/useOptionSheet';
import { RowGroup } from '@/shared/ui/RowGroup';
import { SwitchRow } from '@/shared/ui/SwitchRow';
import { settingsUpdated } from '@/store/datasetSlice';
import { useAppDispatch, useAppSelector, useFormatters } from '@/store/hooks';
import { changeReminderTimeOfDay, setFollowUpsEnabled } from '@/store/reminders/reminderThunks';
import { selectSettings } from '@/store/selectors';

import { NotificationRows } from './NotificationRows';

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const { formatTime } = useFormatters();
  const pickOption = useOptionSheet();
  const { pickTimeOfDay } = useDatePicker();
  const timeOfDay = getReminderTimeOfDay(settings);

  async function editDefaultReminder(): Promise<void> {
    const defaultReminderKind = await pickOption({
      title: t('settings.reminders.defaultReminder'),
      options: REMINDER_KINDS.map((value) => ({
        value,
        label: t(`common.reminderKind.${value}`),
        description: value === 'custom' ? t('settings.reminders.customDescription') : undefined,
      })),
      selectedValue: settings.defaultReminderKind,
    });
    if (defaultReminderKind !== null) {
      dispatch(settingsUpdated({ defaultReminderKind }));
    }
  }

  async function editTimeOfDay(): Promise<void> {
    const pickedTime = await pickTimeOfDay({
      title: t('settings.reminders.timeOfDay'),
      value: timeOfDay,
    });
    if (pickedTime !== null) {
      dispatch(changeReminderTimeOfDay(pickedTime));
    }
  }

  return (
    <RowGroup title={t('settings.reminders.title')}>
      <GroupedRow
        icon="notifications-outline"
        label={t('settings.reminders.defaultReminder')}
        value={t(`common.reminderKind.${settings.defaultReminderKind}`)}
        onPress={() => void editDefaultReminder()}
      />
      <GroupedRow
        icon="time-outline"
        label={t('settings.reminders.timeOfDay')}
        value={formatTime(timeOfDay)}
        onPress={() => void editTimeOfDay()}
      />
      <SwitchRow
        icon="repeat-outline"
        label={t('settings.reminders.followUps')}
        description={t('settings.reminders.followUpsDescription')}
        value={settings.overdueFollowUpsEnabled}
        onValueChange={(isEnabled) => dispatch(setFollowUpsEnabled(isEnabled))}
      />
      <NotificationRows />
    </RowGroup>
  );
}
