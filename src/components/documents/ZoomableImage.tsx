import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { spacing } from '../../utils/theme/metrics';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps the edges of the scaled view outside a frame of `frameLength`. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  'worklet';
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps) {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
    offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            onError={onError}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, margin: spacing.md },
  fill: { flex: 1 },
  // An image is decoded at its layout size. Twice the frame, scaled down, stays sharp when zoomed.
  image: {
    position: 'absolute',
    left: '-50%',
    top: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
