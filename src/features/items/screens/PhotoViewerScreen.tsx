import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootScreenProps } from '@/shared/navigation/routes';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { IconButton } from '@/shared/ui/IconButton';
import { Photo } from '@/shared/ui/Photo';
import { ZoomableView } from '@/shared/ui/ZoomableView';
import { useAppSelector, useFormatters } from '@/store/hooks';
import { selectItemById } from '@/store/selectors';

import { usePhotoSource } from '../hooks/usePhotoSource';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { formatItemTitle } = useFormatters();
  const item = useAppSelector((state) => selectItemById(state, route.params.itemId));
  const { uri } = usePhotoSource(item?.photoUri ?? null);

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {item && uri !== null && (
        <ZoomableView>
          <Photo
            uri={uri}
            label={t('itemDetail.photoDescription', { title: formatItemTitle(item) })}
            contentFit="contain"
            style={styles.photo}
          />
        </ZoomableView>
      )}
      <View style={[styles.closeButton, { marginTop: insets.top }]}>
        <IconButton
          icon="close-outline"
          variant="media"
          label={t('ui.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.media },
  photo: { flex: 1 },
  closeButton: { position: 'absolute', top: spacing.sm, start: spacing.gutter },
}));
