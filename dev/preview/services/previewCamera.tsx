import { type ReactElement, useImperativeHandle } from 'react';

import type { Camera, ViewfinderProps } from '@/services/camera';
import {
  createFakePermission,
  type FakePermission,
  type PermissionAnswer,
} from '@dev/fakes/fakePermission';

import { getPictureUrl, renderPicture } from './pictures';
import type { PreviewPhotoStore } from './previewPhotoStore';

/** The viewfinder shows a drawing, and `takePicture` captures that drawing. */
export function createPreviewCamera(
  photoStore: PreviewPhotoStore,
  permissionAnswer: PermissionAnswer,
): Camera & FakePermission {
  async function takePicture(): Promise<string> {
    return photoStore.addCacheFile(await renderPicture('bicycle'));
  }

  function Viewfinder({ ref, onReady, onMountError }: ViewfinderProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePicture }), []);

    return (
      <img
        className="viewfinder"
        src={getPictureUrl('bicycle')}
        alt="A bicycle against a wall"
        onLoad={() => onReady()}
        onError={() => onMountError()}
      />
    );
  }

  return { ...createFakePermission(permissionAnswer), Viewfinder };
}
