import { useTranslation } from 'react-i18next';

import type { Item } from '@/domain/item';
import { useServices } from '@/services/useServices';
import { useDialog } from '@/shared/ui/overlay/useDialog';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { itemDeleted } from '@/store/datasetSlice';
import { useAppDispatch, useFormatters } from '@/store/hooks';
import { markItemsReturned, reopenItems } from '@/store/itemThunks';

interface ItemActions {
  returnItem: () => void;
  /** Confirms that `item` was just closed and offers Undo. */
  showReturnedNotice: () => void;
  /** Asks for confirmation first, and resolves to whether the item was deleted. */
  deleteItem: () => Promise<boolean>;
}

/** The actions that an item row and Item detail share. */
export function useItemActions(item: Item): ItemActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { systemUi } = useServices();
  const { formatItemTitle } = useFormatters();
  const { showConfirmation } = useDialog();
  const showSnackbar = useSnackbar();

  function showReturnedNotice(): void {
    systemUi.playLightHaptic();
    showSnackbar({
      message: t('item.markedReturned', { title: formatItemTitle(item) }),
      action: { label: t('common.undo'), onPress: () => dispatch(reopenItems([item.id])) },
    });
  }

  function returnItem(): void {
    dispatch(markItemsReturned([item.id]));
    showReturnedNotice();
  }

  async function deleteItem(): Promise<boolean> {
    const title = formatItemTitle(item);
    const answer = await showConfirmation({
      title: t('item.deleteConfirmation.title', { title }),
      message: t('item.deleteConfirmation.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (answer !== 'confirmed') {
      return false;
    }
    dispatch(itemDeleted(item.id));
    showSnackbar({ message: t('item.deleted', { title }) });
    return true;
  }

  return { returnItem, showReturnedNotice, deleteItem };
}
