import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { WaveBackground } from './WaveBackground';

/** Leaves the bottom safe area to the tab bar, the `Footer` or the scrolling content. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: top, paddingHorizontal: Math.max(left, right) }]}>
      <WaveBackground />
      {children}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
