import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRootNavigation } from '@/shared/navigation/routes';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { IconButton } from '@/shared/ui/IconButton';

interface CameraLayoutProps {
  headerControl?: ReactNode;
  footerControls?: ReactNode;
  /** The viewfinder or the captured photo. */
  children?: ReactNode;
}

export function CameraLayout({
  headerControl,
  footerControls,
  children,
}: CameraLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton
          icon="close-outline"
          label={t('ui.close')}
          variant="media"
          onPress={() => navigation.goBack()}
        />
        {headerControl}
      </View>
      {/* Unmounting releases the camera while another screen covers this one. */}
      <View style={styles.content}>{isFocused && children}</View>
      <View style={styles.footer}>{footerControls}</View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.media },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  content: { flex: 1, overflow: 'hidden', borderRadius: radii.summary },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.shutterButton,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xl,
  },
}));
