import type { PhotoPicker } from '@/services/photoPicker';
import {
  createFakePermission,
  type FakePermission,
  type PermissionAnswer,
} from '@dev/fakes/fakePermission';

import { openFileChooser } from './browserFiles';
import type { PreviewPhotoStore } from './previewPhotoStore';

export function createPreviewPhotoPicker(
  photoStore: PreviewPhotoStore,
  permissionAnswer: PermissionAnswer,
): PhotoPicker & FakePermission {
  const permission = createFakePermission(permissionAnswer);

  return {
    ...permission,
    async pickPhoto() {
      if ((await permission.requestPermission()) === 'denied') {
        return { status: 'denied' };
      }
      const file = await openFileChooser('image/*');
      return file === null
        ? { status: 'cancelled' }
        : { status: 'picked', cacheUri: photoStore.addCacheFile(file) };
    },
  };
}
