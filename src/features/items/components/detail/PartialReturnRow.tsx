import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item, PartialReturn } from '@/domain/item';
import { removePartialReturn } from '@/domain/partialReturn';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { IconButton } from '@/shared/ui/IconButton';
import { useDialog } from '@/shared/ui/overlay/useDialog';
import { useAppDispatch, useFormatters } from '@/store/hooks';
import { updateItems } from '@/store/itemThunks';

import { formatQuantity } from '../../model/itemText';

interface PartialReturnRowProps {
  item: Item;
  partialReturn: PartialReturn;
}

export function PartialReturnRow({ item, partialReturn }: PartialReturnRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const { showConfirmation } = useDialog();
  const quantity = formatQuantity(item, partialReturn.quantity, formatters);
  const date = formatters.formatDateWithWeekday(partialReturn.returnedOn);

  async function removeEntry(): Promise<void> {
    const answer = await showConfirmation({
      title: t('itemDetail.history.removeTitle'),
      message: t(`itemDetail.history.removeMessage.${item.status}`, { quantity }),
      confirmLabel: t('itemDetail.history.remove'),
      isDestructive: true,
    });
    if (answer === 'confirmed') {
      dispatch(
        updateItems([item.id], (storedItem) => removePartialReturn(storedItem, partialReturn.id)),
      );
    }
  }

  return (
    <GroupedRow
      icon="pie-chart-outline"
      label={t('itemDetail.history.entry', { quantity })}
      description={date}
      accessory={
        <IconButton
          icon="close-outline"
          variant="plain"
          label={t('itemDetail.history.removeEntry', { quantity, date })}
          onPress={() => void removeEntry()}
        />
      }
    />
  );
}
