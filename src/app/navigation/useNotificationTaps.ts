import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';

import { useServices } from '@/services/useServices';
import type { RootStackParamList } from '@/shared/navigation/routes';
import { useOverlayController } from '@/shared/ui/overlay/overlayContext';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { selectItemById } from '@/store/selectors';
import type { RootState } from '@/store/storeTypes';

type RootNavigation = NavigationContainerRef<RootStackParamList>;

/** The scheduler queues taps, so one that launched the app arrives once `isReady` is true. */
export function useNotificationTaps(navigation: RootNavigation, isReady: boolean): void {
  const { t } = useTranslation();
  const { scheduler } = useServices();
  const store = useStore<RootState>();
  const { dismissAll } = useOverlayController();
  const showSnackbar = useSnackbar();

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return scheduler.onOpen((itemId) => {
      dismissAll();
      Keyboard.dismiss();
      if (selectItemById(store.getState(), itemId) === undefined) {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
        showSnackbar({ message: t('ui.itemDeleted') });
      } else if (!isItemDetailOpen(navigation, itemId)) {
        // A push keeps the screens beneath, including a form with unsaved changes.
        navigation.dispatch(StackActions.push('ItemDetail', { itemId }));
      }
    });
  }, [dismissAll, isReady, navigation, scheduler, showSnackbar, store, t]);
}

function isItemDetailOpen(navigation: RootNavigation, itemId: string): boolean {
  const route = navigation.getCurrentRoute();
  return route?.name === 'ItemDetail' && route.params.itemId === itemId;
}
