import { useState } from 'react';

import { useServices } from '@/services/useServices';

interface PhotoSource {
  /** Null when there is no photo, or when its file failed to load. */
  uri: string | null;
  handleError: () => void;
}

export function usePhotoSource(photoUri: string | null): PhotoSource {
  const { photoStore } = useServices();
  // A URI instead of a flag, so that the failure does not carry over to a recycled row's next item.
  const [failedPhotoUri, setFailedPhotoUri] = useState<string | null>(null);
  const isAvailable = photoUri !== null && photoUri !== failedPhotoUri;

  return {
    uri: isAvailable ? photoStore.resolveUri(photoUri) : null,
    handleError: () => setFailedPhotoUri(photoUri),
  };
}
