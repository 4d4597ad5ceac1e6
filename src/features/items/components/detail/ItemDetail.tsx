import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Item } from '@/domain/item';
import { reopenItem } from '@/domain/itemStatus';
import { useRootNavigation } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { Footer } from '@/shared/ui/Footer';
import { ScreenScrollView } from '@/shared/ui/ScreenScrollView';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { useAppDispatch, useFormatters } from '@/store/hooks';
import { reopenItems } from '@/store/itemThunks';

import { useItemActions } from '../../hooks/useItemActions';

import { ItemActionBar } from './ItemActionBar';
import { ItemFields } from './ItemFields';
import { ItemPhoto } from './ItemPhoto';
import { ItemSummaryCard } from './ItemSummaryCard';
import { PersonLink } from './PersonLink';
import { ReminderBanner } from './ReminderBanner';
import { ReturnHistory } from './ReturnHistory';

interface ItemDetailProps {
  item: Item;
}

export function ItemDetail({ item }: ItemDetailProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { returnItem, deleteItem } = useItemActions(item);
  const { formatItemTitle } = useFormatters();
  const showSnackbar = useSnackbar();

  // The notice also replaces a "marked returned" snackbar that is still visible.
  function reopenWithNotice(): void {
    dispatch(reopenItems([item.id]));
    const title = formatItemTitle(reopenItem(item));
    showSnackbar({ message: t('itemDetail.reopened', { title }) });
  }

  async function deleteAndGoBack(): Promise<void> {
    if (await deleteItem()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <ScreenScrollView>
        <ItemPhoto item={item} />
        <ItemSummaryCard item={item} />
        <ItemActionBar item={item} />
        <ReminderBanner item={item} />
        <PersonLink item={item} />
        <ItemFields item={item} />
        {item.partialReturns.length > 0 && <ReturnHistory item={item} />}
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => void deleteAndGoBack()}
        />
      </ScreenScrollView>
      <Footer>
        {item.status === 'outstanding' ? (
          <Button
            icon="checkmark-outline"
            label={t('item.markReturned')}
            onPress={returnItem}
            style={styles.footerButton}
          />
        ) : (
          <Button
            variant="outline"
            icon="arrow-undo-outline"
            label={t('item.reopen')}
            onPress={reopenWithNotice}
            style={styles.footerButton}
          />
        )}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  footerButton: { flexGrow: 1 },
});
