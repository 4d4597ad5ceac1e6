import { type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { useSnackbarOffset } from './snackbar/useSnackbarOffset';

/** The surface of the tab bar and of a footer: it covers the bottom safe area. */
export function BottomBar(contentProps: Omit<ViewProps, 'onLayout'>): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [contentHeight, setContentHeight] = useState(0);
  useSnackbarOffset(contentHeight);

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View
        {...contentProps}
        onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
      />
    </View>
  );
}

const createStyles = defineStyles(({ borderWidths, colors }) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    borderTopWidth: borderWidths.thin,
  },
}));
