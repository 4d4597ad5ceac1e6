import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { Camera, ViewfinderProps } from '@/services/camera';

import { createFailureInjector, type FailureControls } from './failureInjector';
import { createFakePermission, type FakePermission, type PermissionAnswer } from './fakePermission';
import { FAKE_JPEG_BYTES, type FakePhotoStore } from './fakePhotoStore';

/** With `pending`, the viewfinder calls neither `onReady` nor `onMountError`. */
type MountResult = 'ready' | 'error' | 'pending';

export type FakeCamera = Camera &
  FakePermission &
  FailureControls<'takePicture'> & { setMountResult(result: MountResult): void };

export function createFakeCamera(
  photoStore: FakePhotoStore,
  permissionAnswer: PermissionAnswer = 'granted',
): FakeCamera {
  const permission = createFakePermission(permissionAnswer);
  const failures = createFailureInjector<'takePicture'>();
  let configuredMountResult: MountResult = 'ready';

  function getMountResult(): MountResult {
    return permission.peekPermissionStatus() === 'granted' ? configuredMountResult : 'error';
  }

  async function takePicture(): Promise<string> {
    failures.throwIfInjected('takePicture');
    if (getMountResult() !== 'ready') {
      throw new Error('takePicture was called before onReady');
    }
    return photoStore.addCacheFile(FAKE_JPEG_BYTES);
  }

  function Viewfinder({ ref, onReady, onMountError }: ViewfinderProps): ReactElement {
    const reportMountResult = useEffectEvent(() => {
      if (getMountResult() === 'ready') onReady();
      if (getMountResult() === 'error') onMountError();
    });

    useImperativeHandle(ref, () => ({ takePicture }), []);
    useEffect(() => reportMountResult(), []);

    return <View testID="viewfinder" />;
  }

  return {
    ...permission,
    ...failures.controls,
    Viewfinder,
    setMountResult(result) {
      configuredMountResult = result;
    },
  };
}
