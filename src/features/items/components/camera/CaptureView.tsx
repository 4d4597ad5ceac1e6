import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ViewfinderHandle } from '@/services/camera';
import { useServices } from '@/services/useServices';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useAsyncAction } from '@/shared/ui/useAsyncAction';

import { CameraLayout } from './CameraLayout';
import { CameraMessage } from './CameraMessage';

interface CaptureViewProps {
  onCapture: (cacheUri: string) => void;
}

export function CaptureView({ onCapture }: CaptureViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { Viewfinder } = useServices().camera;
  const runAction = useAsyncAction();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const [isFlashEnabled, setIsFlashEnabled] = useState(false);

  async function capturePhoto(): Promise<void> {
    if (viewfinderRef.current === null) {
      return;
    }
    setStatus('capturing');
    try {
      onCapture(await viewfinderRef.current.takePicture());
    } finally {
      setStatus('ready');
    }
  }

  if (status === 'failed') {
    return (
      <CameraMessage
        title={t('photo.camera.unavailableTitle')}
        message={t('photo.camera.unavailableMessage')}
        action={{ label: t('common.tryAgain'), onPress: () => setStatus('starting') }}
      />
    );
  }

  return (
    <CameraLayout
      headerControl={
        <Touchable
          role="switch"
          aria-label={t('photo.camera.flash')}
          aria-checked={isFlashEnabled}
          onPress={() => setIsFlashEnabled(!isFlashEnabled)}
          style={[styles.flash, isFlashEnabled && styles.flashEnabled]}
        >
          <Icon
            name={isFlashEnabled ? 'flash-outline' : 'flash-off-outline'}
            color={isFlashEnabled ? 'media' : 'onMedia'}
          />
          <Text variant="controlStrong" color={isFlashEnabled ? 'media' : 'onMedia'}>
            {t('photo.camera.flash')}
          </Text>
        </Touchable>
      }
      footerControls={
        <Touchable
          aria-label={t('photo.take')}
          disabled={status !== 'ready'}
          onPress={() => runAction(capturePhoto, t('photo.camera.captureFailed'))}
          style={styles.shutter}
        >
          <View style={styles.shutterCenter} />
        </Touchable>
      }
    >
      <Viewfinder
        ref={viewfinderRef}
        isFlashEnabled={isFlashEnabled}
        onReady={() => setStatus('ready')}
        onMountError={() => setStatus('failed')}
      />
    </CameraLayout>
  );
}

const createStyles = defineStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  flash: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  flashEnabled: { backgroundColor: colors.onMedia },
  shutter: {
    width: sizes.shutterButton,
    height: sizes.shutterButton,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thick,
    borderColor: colors.onMedia,
  },
  shutterCenter: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.onMedia },
}));
