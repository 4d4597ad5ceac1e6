import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/services/useServices';
import { useRootNavigation } from '@/shared/navigation/routes';

import { discardCacheFile } from '../model/photoFiles';

interface PhotoCapture {
  /** The photo under review, or null while the viewfinder is shown. */
  capturedUri: string | null;
  reviewPhoto: (cacheUri: string) => void;
  retakePhoto: () => void;
  acceptPhoto: () => void;
}

/** Deletes each captured file unless it is accepted, which transfers it to the item form. */
export function usePhotoCapture(): PhotoCapture {
  const navigation = useRootNavigation();
  const { photoStore } = useServices();
  const [capturedUri, setCapturedUri] = useState<string | null>(null);
  const isAcceptedRef = useRef(false);

  useEffect(() => {
    return () => {
      if (capturedUri !== null && !isAcceptedRef.current) {
        void discardCacheFile(photoStore, capturedUri);
      }
    };
  }, [capturedUri, photoStore]);

  return {
    capturedUri,
    reviewPhoto(cacheUri) {
      // The user can close the screen before a capture completes.
      if (navigation.isFocused()) {
        setCapturedUri(cacheUri);
      } else {
        void discardCacheFile(photoStore, cacheUri);
      }
    },
    retakePhoto: () => setCapturedUri(null),
    acceptPhoto() {
      if (capturedUri !== null) {
        isAcceptedRef.current = true;
        navigation.popTo('ItemForm', { capturedPhotoUri: capturedUri }, { merge: true });
      }
    },
  };
}
