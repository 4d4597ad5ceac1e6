import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '@/services/photoPicker';

import { hasErrorCode } from './nativeError';

/** The Android code and the iOS code. The iOS one also covers the photo library. */
const PERMISSION_ERROR_CODES = ['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION'];

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    try {
      // The system picker grants access to the chosen image, so no permission is requested.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      const asset = assets?.[0];
      return asset ? { status: 'picked', cacheUri: asset.uri } : { status: 'cancelled' };
    } catch (error) {
      if (hasErrorCode(error, PERMISSION_ERROR_CODES)) {
        return { status: 'denied' };
      }
      throw error;
    }
  },
};
