import type { PhotoPicker } from '@/services/photoPicker';

import { createFailureInjector, type FailureControls } from './failureInjector';
import { createFakePermission, type FakePermission, type PermissionAnswer } from './fakePermission';
import { FAKE_JPEG_BYTES, type FakePhotoStore } from './fakePhotoStore';

export interface FakePhotoPicker extends PhotoPicker, FakePermission, FailureControls<'pickPhoto'> {
  /** Sets the content of the photo that the user picks. With null, the user cancels. */
  setPickedPhoto(bytes: Uint8Array | null): void;
}

export function createFakePhotoPicker(
  photoStore: FakePhotoStore,
  permissionAnswer: PermissionAnswer = 'granted',
): FakePhotoPicker {
  const permission = createFakePermission(permissionAnswer);
  const failures = createFailureInjector<'pickPhoto'>();
  let pickedBytes: Uint8Array | null = FAKE_JPEG_BYTES;

  return {
    ...permission,
    ...failures.controls,
    async pickPhoto() {
      failures.throwIfInjected('pickPhoto');
      if ((await permission.requestPermission()) === 'denied') {
        return { status: 'denied' };
      }
      if (pickedBytes === null) {
        return { status: 'cancelled' };
      }
      return { status: 'picked', cacheUri: photoStore.addCacheFile(pickedBytes) };
    },
    setPickedPhoto(bytes) {
      pickedBytes = bytes;
    },
  };
}
