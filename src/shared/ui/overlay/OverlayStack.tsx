import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { FADE_OUT } from '../animations';
import { useAndroidBackHandler } from '../useAndroidBackHandler';

import type { OverlayLayer } from './overlayContext';

interface OverlayStackProps {
  layers: OverlayLayer[];
  children: ReactNode;
}

/** Draws `layers` over `children`. Only the top one is accessible and receives Android's Back. */
export function OverlayStack({ layers, children }: OverlayStackProps): ReactNode {
  const topLayer = layers.at(-1);
  // A layer without `onDismiss` still consumes Back, so that the screen below it stays open.
  const dismissTopLayer = useCallback(() => topLayer?.onDismiss?.(), [topLayer]);
  useAndroidBackHandler(topLayer === undefined ? null : dismissTopLayer);

  return (
    <>
      <View aria-hidden={topLayer !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {layers.map((layer) => (
        <Animated.View
          key={layer.id}
          aria-hidden={layer !== topLayer}
          exiting={FADE_OUT}
          style={StyleSheet.absoluteFill}
        >
          {layer.content}
        </Animated.View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
