import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ItemDraft } from '@/domain/itemDraft';
import { useServices } from '@/services/useServices';
import { useRootNavigation } from '@/shared/navigation/routes';
import { useDialog } from '@/shared/ui/overlay/useDialog';
import { useAppDispatch } from '@/store/hooks';

import type { ItemFormParams } from '../model/draftSelectors';
import { saveDraft } from '../model/saveDraft';

import { useSavedItemNotice } from './useSavedItemNotice';

/**
 * Returns the `saveAndClose` function. While `isDirty` is true, every other way to leave the form
 * needs a confirmation: Close, Android's Back and the iOS swipe.
 */
export function useSaveOrDiscard(
  { itemId, sourceItemId }: ItemFormParams,
  isDirty: boolean,
): (draft: ItemDraft) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { systemUi } = useServices();
  const { showAlert, showConfirmation } = useDialog();
  const showSavedItemNotice = useSavedItemNotice();
  // A ref, because a second tap can arrive before the render that follows the first.
  const saveStatusRef = useRef<'unsaved' | 'saving' | 'saved'>('unsaved');

  async function confirmDiscard(leaveAction: NavigationAction): Promise<void> {
    const result = await showConfirmation({
      title: t('itemForm.discard.title'),
      message: t('itemForm.discard.message'),
      confirmLabel: t('itemForm.discard.confirm'),
      declineLabel: t('itemForm.discard.decline'),
      isDestructive: true,
    });
    if (result === 'confirmed') {
      navigation.dispatch(leaveAction);
    }
  }

  usePreventRemove(isDirty, ({ data }) => {
    if (saveStatusRef.current === 'saved') {
      navigation.dispatch(data.action);
    } else if (saveStatusRef.current === 'unsaved') {
      void confirmDiscard(data.action);
    }
  });

  return async function saveAndClose(draft) {
    if (saveStatusRef.current !== 'unsaved') {
      return;
    }
    saveStatusRef.current = 'saving';
    const result = await dispatch(saveDraft(draft, itemId)).finally(() => {
      saveStatusRef.current = 'unsaved';
    });
    if (result.status !== 'saved') {
      await showAlert({
        title: t(`itemForm.saveFailure.${result.status}.title`),
        message: t(`itemForm.saveFailure.${result.status}.message`),
      });
      return;
    }
    saveStatusRef.current = 'saved';
    systemUi.playLightHaptic();
    Keyboard.dismiss();
    if (sourceItemId === undefined) {
      navigation.goBack();
    } else {
      // The previous screen shows the returned source item, which resembles the saved one.
      navigation.popTo('ItemDetail', { itemId: result.item.id });
    }
    showSavedItemNotice(result.item);
  };
}
