import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '@/domain/item';
import { canReturnPartially } from '@/domain/partialReturn';
import { useRootNavigation } from '@/shared/navigation/routes';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useAsyncAction } from '@/shared/ui/useAsyncAction';
import { useAppDispatch } from '@/store/hooks';

import { useDueDateExtension } from '../../hooks/useDueDateExtension';
import { shareReminderMessage } from '../../model/reminderMessage';

import { ActionTile } from './ActionTile';
import { PartialReturnSheet } from './PartialReturnSheet';

interface ItemActionBarProps {
  item: Item;
}

export function ItemActionBar({ item }: ItemActionBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const runAction = useAsyncAction();
  const extendItem = useDueDateExtension(item);
  const [isPartialReturnOpen, setIsPartialReturnOpen] = useState(false);
  const { id, direction, dueOn } = item;
  const isOutstanding = item.status === 'outstanding';

  return (
    <View style={styles.bar}>
      {isOutstanding && direction === 'lent' && (
        <ActionTile
          icon="chatbubble-outline"
          label={t('itemDetail.reminderMessage.action')}
          onPress={() => runAction(() => dispatch(shareReminderMessage(item)))}
        />
      )}
      {isOutstanding && dueOn !== null && (
        <ActionTile
          icon="time-outline"
          label={t('itemDetail.extend.action')}
          onPress={() => void extendItem(dueOn)}
        />
      )}
      {canReturnPartially(item) && (
        <ActionTile
          icon="pie-chart-outline"
          label={t('itemDetail.partialReturn.action')}
          onPress={() => setIsPartialReturnOpen(true)}
        />
      )}
      {!isOutstanding && (
        <ActionTile
          icon="repeat-outline"
          label={t(`itemDetail.repeat.${direction}`)}
          onPress={() => navigation.navigate('ItemForm', { sourceItemId: id })}
        />
      )}
      <ActionTile
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ItemForm', { itemId: id })}
      />
      {isPartialReturnOpen && (
        <PartialReturnSheet item={item} onClose={() => setIsPartialReturnOpen(false)} />
      )}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
