import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '@/services/camera';

export const deviceCamera: Camera = {
  getPermissionStatus: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  Viewfinder,
};

function Viewfinder({ ref, isFlashEnabled, onReady, onMountError }: ViewfinderProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);
  const isReadyRef = useRef(false);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!isReadyRef.current || cameraViewRef.current === null) {
        throw new Error('takePicture was called before onReady or after unmount');
      }
      const picture = await cameraViewRef.current.takePictureAsync();
      return picture.uri;
    },
  }));

  function handleCameraReady(): void {
    isReadyRef.current = true;
    onReady();
  }

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      flash={isFlashEnabled ? 'on' : 'off'}
      // Keeps a landscape photo upright on iOS while the interface stays in portrait.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={handleCameraReady}
      onMountError={onMountError}
    />
  );
}
