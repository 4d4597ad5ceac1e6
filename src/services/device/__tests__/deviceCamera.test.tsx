import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, PermissionStatus } from 'expo-camera';
import { createRef, type RefObject } from 'react';

import type { ViewfinderHandle, ViewfinderProps } from '@/services/camera';

import { deviceCamera } from '../deviceCamera';

function renderViewfinder(
  props: Partial<ViewfinderProps> = {},
): RefObject<ViewfinderHandle | null> {
  const ref = createRef<ViewfinderHandle>();
  render(
    <deviceCamera.Viewfinder
      ref={ref}
      isFlashEnabled={false}
      onReady={jest.fn()}
      onMountError={jest.fn()}
      {...props}
    />,
  );
  return ref;
}

describe.each([
  ['getPermissionStatus', 'getCameraPermissionsAsync'],
  ['requestPermission', 'requestCameraPermissionsAsync'],
] as const)('%s', (methodName, libraryMethodName) => {
  test.each([
    ['undetermined', PermissionStatus.UNDETERMINED],
    ['granted', PermissionStatus.GRANTED],
    ['denied', PermissionStatus.DENIED],
  ])('resolves to %s although canAskAgain is true', async (expected, status) => {
    jest.spyOn(Camera, libraryMethodName).mockResolvedValueOnce({
      status,
      granted: status === PermissionStatus.GRANTED,
      canAskAgain: true,
      expires: 'never',
    });

    await expect(deviceCamera[methodName]()).resolves.toBe(expected);
  });
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('isFlashEnabled %s sets the flash of the back camera to %s', (isFlashEnabled, flash) => {
  renderViewfinder({ isFlashEnabled });

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({ facing: 'back', flash });
});

test.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onMountError'],
])('the native %s event calls %s', (eventName, propName) => {
  const handler = jest.fn();
  renderViewfinder({ [propName]: handler });

  fireEvent(screen.root, eventName, { nativeEvent: {} });

  expect(handler).toHaveBeenCalledTimes(1);
});

test('takePicture rejects before the camera is ready', async () => {
  const ref = renderViewfinder();

  await expect(ref.current?.takePicture()).rejects.toThrow('before onReady');
});

test('takePicture resolves to the URI of the picture', async () => {
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri: 'file:///Camera/a.jpg', width: 4000, height: 3000, format: 'jpg' });
  const ref = renderViewfinder();
  fireEvent(screen.root, 'cameraReady');

  await expect(ref.current?.takePicture()).resolves.toBe('file:///Camera/a.jpg');
});
