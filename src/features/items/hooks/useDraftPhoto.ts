import { useEffect, useEffectEvent, useRef, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/useServices';
import { useDialog } from '@/shared/ui/overlay/useDialog';

import { discardCacheFile, importPhoto } from '../model/photoFiles';

import type { ItemForm } from './useItemForm';
import { usePhotoMenu } from './usePhotoMenu';
import { usePhotoSource } from './usePhotoSource';

export interface DraftPhoto {
  /** An absolute URI for display, or null without a photo. */
  imageUri: string | null;
  isImporting: boolean;
  openMenu: () => void;
  handleLoadError: () => void;
}

/** Owns the draft's cache file. `capturedPhotoUri` is the camera screen's latest result. */
export function useDraftPhoto(
  { draft, updateDraft }: ItemForm,
  capturedPhotoUri: string | undefined,
): DraftPhoto {
  const { t } = useTranslation();
  const { photoStore } = useServices();
  const { showAlert } = useDialog();
  const [isImporting, startImport] = useTransition();
  const isMountedRef = useRef(false);
  const { photoUri, photoCacheUri } = draft;
  const storedPhoto = usePhotoSource(photoUri);
  const imageUri = photoCacheUri ?? storedPhoto.uri;

  function replacePhoto(cacheUri: string | null): void {
    updateDraft((current) => ({ ...current, photoUri: null, photoCacheUri: cacheUri }));
  }

  function attachPhoto(sourceUri: string): void {
    startImport(async () => {
      try {
        const cacheUri = await importPhoto(photoStore, sourceUri);
        if (isMountedRef.current) {
          replacePhoto(cacheUri);
        } else {
          await discardCacheFile(photoStore, cacheUri);
        }
      } catch {
        void showAlert({
          title: t('photo.importFailed.title'),
          message: t('photo.importFailed.message'),
        });
      }
    });
  }

  const attachCapturedPhoto = useEffectEvent(attachPhoto);
  useEffect(() => {
    if (capturedPhotoUri !== undefined) {
      attachCapturedPhoto(capturedPhotoUri);
    }
  }, [capturedPhotoUri]);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // Save copies the file, so it is deleted whether it is replaced, removed, saved or abandoned.
  useEffect(() => {
    return () => {
      if (photoCacheUri !== null) {
        void discardCacheFile(photoStore, photoCacheUri);
      }
    };
  }, [photoStore, photoCacheUri]);

  const openMenu = usePhotoMenu({
    hasPhoto: imageUri !== null,
    onPick: attachPhoto,
    onRemove: () => replacePhoto(null),
  });
  return { imageUri, isImporting, openMenu, handleLoadError: storedPhoto.handleError };
}
