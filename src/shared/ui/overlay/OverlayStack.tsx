import { type ReactNode, useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { FADE_OUT } from '../animations';

import type { OverlayLayer } from './overlayContext';

interface OverlayStackProps {
  layers: OverlayLayer[];
  children: ReactNode;
}

/** Draws `layers` over `children`. Only the top one is accessible and receives Android's Back. */
export function OverlayStack({ layers, children }: OverlayStackProps): ReactNode {
  const topLayer = layers.at(-1);

  useEffect(() => {
    if (Platform.OS !== 'android' || topLayer === undefined) {
      return undefined;
    }
    // The newest listener runs first, so this one precedes the navigator's.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topLayer.onDismiss?.();
      return true;
    });
    return () => subscription.remove();
  }, [topLayer]);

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
