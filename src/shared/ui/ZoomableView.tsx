import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS } from '@/shared/theme/metrics';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_TIMING = { duration: DURATIONS.enter };

/** `x` and `y` are the offset of the content's centre from the view's centre. */
type Zoom = { scale: number; x: number; y: number };

/** Fills its parent. A pinch or a double tap zooms `children`, and a drag pans them. */
export function ZoomableView({ children }: PropsWithChildren): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });

  function constrainToBounds({ scale, x, y }: Zoom): Zoom {
    'worklet';
    const maxX = ((scale - 1) * width) / 2;
    const maxY = ((scale - 1) * height) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the content under the point (`focalX`, `focalY`) stationary. */
  function computeZoom(requestedScale: number, focalX: number, focalY: number): Zoom {
    'worklet';
    const current = zoom.get();
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const growth = scale / current.scale - 1;
    return constrainToBounds({
      scale,
      x: current.x - (focalX - width / 2 - current.x) * growth,
      y: current.y - (focalY - height / 2 - current.y) * growth,
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(computeZoom(zoom.get().scale * scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(constrainToBounds({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(computeZoom(scale, x, y), DOUBLE_TAP_TIMING));
    });

  const transform = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
