import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import type { Item } from '@/domain/item';
import { adjustFilterToInclude } from '@/domain/itemFilter';
import { useRootNavigation } from '@/shared/navigation/routes';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { homeFilterChanged, selectHomeFilter } from '@/store/homeFilterSlice';
import { useFormatters } from '@/store/hooks';
import type { RootState } from '@/store/storeTypes';

import { selectVisibleItems } from '../model/homeSelectors';

/** Returns the function that confirms a save. When Home's filter hides the item, it offers to show it. */
export function useSavedItemNotice(): (item: Item) => void {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const navigation = useRootNavigation();
  const { formatItemTitle } = useFormatters();
  const showSnackbar = useSnackbar();

  function showOnHome(item: Item): void {
    const filter = adjustFilterToInclude(selectHomeFilter(store.getState()), item);
    store.dispatch(homeFilterChanged({ ...filter, searchText: null }));
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (item) => {
    const title = formatItemTitle(item);
    if (selectVisibleItems(store.getState()).some(({ id }) => id === item.id)) {
      showSnackbar({ message: t('home.saved.message', { title }) });
      return;
    }
    showSnackbar({
      message: t('home.saved.hiddenMessage', { title }),
      action: { label: t('home.saved.show'), onPress: () => showOnHome(item) },
    });
  };
}
