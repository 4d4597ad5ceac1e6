import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
  const { overdueFollowUpsEnabled } = useAppSelector(selectSettings);

  function getSummary(): Pick<GroupedRowProps, 'value' | 'description'> {
    if (item.reminderKind === 'none') {
      return { value: t('common.reminderKind.none') };
    }
    if (!isRemindable(item)) {
      return { value: t('itemDetail.reminder.off') };
    }
    const reminderAt = new Date(item.reminderAt);
    const value = formatDateTime(reminderAt);
    if (reminderAt > clock.getNow()) {
      return { value };
    }
    return {
      value,
      description: t(`itemDetail.reminder.${overdueFollowUpsEnabled ? 'followUp' : 'passed'}`),
    };
  }

  return (
    <GroupedRow
      icon="notifications-outline"
      label={t('itemDetail.reminder.label')}
      {...getSummary()}
    />
  );
}
