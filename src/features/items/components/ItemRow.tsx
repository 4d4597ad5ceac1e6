import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/domain/item';
import { useRootNavigation } from '@/shared/navigation/routes';
import { CardCell } from '@/shared/ui/CardCell';
import type { SwipeAction } from '@/shared/ui/SwipeActionPanel';
import { SwipeRow } from '@/shared/ui/SwipeRow';

import { useItemActions } from '../hooks/useItemActions';

import { ItemRowContent } from './ItemRowContent';

interface ItemRowProps {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
  /** Omits the name, in a list of one person's items. */
  isPersonHidden?: boolean;
}

/** A list cell that opens Item detail, with swipe and accessibility actions to return and delete. */
export const ItemRow = memo(function ItemRow({
  item,
  isFirst,
  isLast,
  isPersonHidden = false,
}: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { returnItem, deleteItem } = useItemActions(item);

  const returnAction: SwipeAction = {
    label: t('item.markReturned'),
    icon: 'checkmark-outline',
    fill: 'primary',
    onTrigger: returnItem,
  };
  const deleteAction: SwipeAction = {
    label: t('common.delete'),
    icon: 'trash-outline',
    fill: 'danger',
    onTrigger: () => void deleteItem(),
  };
  const isOutstanding = item.status === 'outstanding';
  const actions = isOutstanding ? [returnAction, deleteAction] : [deleteAction];

  return (
    <CardCell isFirst={isFirst} isLast={isLast}>
      <SwipeRow
        rightSwipeAction={isOutstanding ? returnAction : undefined}
        leftSwipeAction={deleteAction}
      >
        <ItemRowContent
          item={item}
          isPersonHidden={isPersonHidden}
          onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onTrigger()
          }
        />
      </SwipeRow>
    </CardCell>
  );
});
