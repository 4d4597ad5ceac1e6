import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDueState } from '@/domain/dueState';
import { isMoneyItem, type Item } from '@/domain/item';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { useAppSelector, useFormatters } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { ReminderSummaryRow } from './ReminderSummaryRow';
import { ReturnDateRow } from './ReturnDateRow';

interface ItemFieldsProps {
  item: Item;
}

export function ItemFields({ item }: ItemFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useFormatters();
  const today = useAppSelector(selectToday);

  function formatDueDate(): string {
    if (item.dueOn === null) {
      return t('common.noDueDate');
    }
    const date = formatDateWithWeekday(item.dueOn);
    const { kind, dayCount } = getDueState(item.dueOn, today);
    return item.status === 'returned'
      ? date
      : t(`itemDetail.dueDate.${kind}`, { date, count: dayCount });
  }

  return (
    <RowGroup>
      <GroupedRow
        icon="calendar-outline"
        label={t(`common.direction.${item.direction}.date`)}
        value={formatDateWithWeekday(item.borrowedOn)}
      />
      <GroupedRow icon="flag-outline" label={t('itemDetail.dueBack')} value={formatDueDate()} />
      {item.returnedOn !== null && <ReturnDateRow item={item} returnedOn={item.returnedOn} />}
      <ReminderSummaryRow item={item} />
      {!isMoneyItem(item) && (
        <GroupedRow
          icon="layers-outline"
          label={t('itemDetail.quantity')}
          value={String(item.quantity)}
        />
      )}
      {item.note !== '' && (
        <GroupedRow icon="document-text-outline" label={item.note} isLabelSelectable />
      )}
    </RowGroup>
  );
}
