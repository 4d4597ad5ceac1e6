import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getOriginalQuantity, getPartiallyReturnedQuantity, type Item } from '@/domain/item';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { useFormatters } from '@/store/hooks';

import { formatQuantity } from '../../model/itemText';

import { PartialReturnRow } from './PartialReturnRow';

interface ReturnHistoryProps {
  item: Item;
}

export function ReturnHistory({ item }: ReturnHistoryProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const finalQuantity = getOriginalQuantity(item) - getPartiallyReturnedQuantity(item);

  return (
    <RowGroup title={t('itemDetail.history.title')}>
      {item.partialReturns.map((partialReturn) => (
        <PartialReturnRow key={partialReturn.id} item={item} partialReturn={partialReturn} />
      ))}
      {item.returnedOn !== null && (
        <GroupedRow
          icon="checkmark-circle-outline"
          label={t('itemDetail.history.entry', {
            quantity: formatQuantity(item, finalQuantity, formatters),
          })}
          description={formatters.formatDateWithWeekday(item.returnedOn)}
        />
      )}
    </RowGroup>
  );
}
