import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Photo } from '@/shared/ui/Photo';

import type { DraftPhoto } from '../../hooks/useDraftPhoto';

/** Shows a camera icon without a photo, and a spinner while one is compressed. */
export function DraftPhotoThumbnail({ photo }: { photo: DraftPhoto }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  if (photo.isImporting) {
    return <ActivityIndicator aria-label={t('photo.preparing')} color={colors.accent} />;
  }
  if (photo.imageUri === null) {
    return <Icon name="camera-outline" size="lg" color="textMuted" />;
  }
  return <Photo uri={photo.imageUri} onError={photo.handleLoadError} style={styles.image} />;
}

const createStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  image: {
    width: sizes.chip,
    height: sizes.chip,
    borderRadius: radii.input - spacing.xs,
    backgroundColor: colors.surfaceVariant,
  },
}));
