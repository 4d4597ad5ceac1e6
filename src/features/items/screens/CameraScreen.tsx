import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/useServices';
import { useAsyncAction } from '@/shared/ui/useAsyncAction';

import { CameraLayout } from '../components/camera/CameraLayout';
import { CameraMessage } from '../components/camera/CameraMessage';
import { CaptureView } from '../components/camera/CaptureView';
import { ReviewView } from '../components/camera/ReviewView';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { usePhotoCapture } from '../hooks/usePhotoCapture';

export function CameraScreen(): ReactNode {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const runAction = useAsyncAction();
  const permissionStatus = useCameraPermission();
  const { capturedUri, reviewPhoto, retakePhoto, acceptPhoto } = usePhotoCapture();

  if (permissionStatus === 'undetermined') {
    return <CameraLayout />;
  }
  if (permissionStatus === 'denied') {
    return (
      <CameraMessage
        title={t('photo.camera.deniedTitle')}
        message={t('photo.camera.deniedMessage')}
        action={{
          label: t('common.openSettings'),
          onPress: () => runAction(() => systemSettings.openAppSettings()),
        }}
      />
    );
  }
  if (capturedUri === null) {
    return <CaptureView onCapture={reviewPhoto} />;
  }
  return <ReviewView imageUri={capturedUri} onRetake={retakePhoto} onAccept={acceptPhoto} />;
}
