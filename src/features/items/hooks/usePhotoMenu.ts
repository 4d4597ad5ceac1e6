import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/useServices';
import { useRootNavigation } from '@/shared/navigation/routes';
import { useDialog } from '@/shared/ui/overlay/useDialog';
import { useOptionSheet } from '@/shared/ui/overlay/useOptionSheet';
import { useAsyncAction } from '@/shared/ui/useAsyncAction';

interface PhotoMenuOptions {
  hasPhoto: boolean;
  /** Receives a library photo. The camera screen returns its photo as a route parameter. */
  onPick: (cacheUri: string) => void;
  onRemove: () => void;
}

/** Returns the function that opens the choice of camera, library and removal. */
export function usePhotoMenu({ hasPhoto, onPick, onRemove }: PhotoMenuOptions): () => void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { photoPicker, systemSettings } = useServices();
  const { showConfirmation } = useDialog();
  const pickOption = useOptionSheet();
  const runAction = useAsyncAction();

  async function showLibraryDenied(): Promise<void> {
    const result = await showConfirmation({
      title: t('photo.libraryDenied.title'),
      message: t('photo.libraryDenied.message'),
      confirmLabel: t('common.openSettings'),
    });
    if (result === 'confirmed') {
      runAction(() => systemSettings.openAppSettings());
    }
  }

  async function pickFromLibrary(): Promise<void> {
    const result = await photoPicker.pickPhoto();
    if (result.status === 'picked') onPick(result.cacheUri);
    if (result.status === 'denied') await showLibraryDenied();
  }

  async function openMenu(): Promise<void> {
    const sourceOptions = [
      { value: 'camera', label: t('photo.take'), icon: 'camera-outline' },
      { value: 'library', label: t('photo.chooseFromLibrary'), icon: 'images-outline' },
    ] as const;
    const removeOption = {
      value: 'remove',
      label: t('photo.remove'),
      icon: 'trash-outline',
      color: 'danger',
    } as const;
    const choice = await pickOption({
      title: t('photo.title'),
      options: hasPhoto ? [...sourceOptions, removeOption] : sourceOptions,
    });
    if (choice === 'camera') navigation.navigate('Camera');
    if (choice === 'library') runAction(pickFromLibrary, t('photo.libraryFailed'));
    if (choice === 'remove') onRemove();
  }

  return () => runAction(openMenu);
}
