import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirstPendingFollowUpDate, listFollowUpTimes } from '@/domain/followUp';
import type { Item } from '@/domain/item';
import { isRemindable } from '@/domain/reminderPlan';
import { useServices } from '@/services/useServices';
import { GroupedRow, type GroupedRowProps } from '@/shared/ui/GroupedRow';
import { useAppSelector, useFormatters } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';

interface ReminderSummaryRowProps {
  item: Item;
}

export function ReminderSummaryRow({ item }: ReminderSummaryRowProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDateTime } = useFormatters();
  const settings = useAppSelector(selectSettings);

  function getSummary(): Pick<GroupedRowProps, 'value' | 'description'> {
    if (item.reminderKind === 'none') {
      return { value: t('common.reminderKind.none') };
    }
    if (!isRemindable(item)) {
      return { value: t('itemDetail.reminder.off') };
    }
    const now = clock.getNow();
    const reminderAt = new Date(item.reminderAt);
    if (reminderAt > now) {
      return { value: formatDateTime(reminderAt) };
    }
    const startDate = getFirstPendingFollowUpDate(settings, now);
    const [followUpAt] = listFollowUpTimes(item.dueOn, startDate, settings);
    return settings.overdueFollowUpsEnabled && followUpAt !== undefined
      ? { value: formatDateTime(followUpAt), description: t('itemDetail.reminder.followUp') }
      : { value: formatDateTime(reminderAt), description: t('itemDetail.reminder.passed') };
  }

  return (
    <GroupedRow
      icon="notifications-outline"
      label={t('itemDetail.reminder.label')}
      {...getSummary()}
    />
  );
}
