import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/ui/Button';

import { CameraLayout } from './CameraLayout';

interface ReviewViewProps {
  imageUri: string;
  onRetake: () => void;
  onAccept: () => void;
}

export function ReviewView({ imageUri, onRetake, onAccept }: ReviewViewProps): ReactNode {
  const { t } = useTranslation();

  return (
    <CameraLayout
      footerControls={
        <>
          <Button
            label={t('photo.camera.retake')}
            variant="neutral"
            onPress={onRetake}
            style={styles.button}
          />
          <Button label={t('photo.camera.use')} onPress={onAccept} style={styles.button} />
        </>
      }
    >
      <Image
        accessible
        accessibilityLabel={t('photo.camera.preview')}
        source={{ uri: imageUri }}
        cachePolicy="none"
        contentFit="contain"
        style={styles.image}
      />
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  button: { flexGrow: 1, minWidth: '45%' },
});
