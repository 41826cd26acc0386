import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '@/constants/motion';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;
const TIMING = { duration: DURATION_MS.row };

/** Pinch, double tap and pan for a view that fills the window. A drag at scale 1 dismisses. */
export function useZoomGesture(onDismiss: () => void) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateTransform(targetScale: number, targetX: number, targetY: number) {
    'worklet';
    const maxX = ((targetScale - 1) * width) / 2;
    const maxY = ((targetScale - 1) * height) / 2;
    scale.set(withTiming(targetScale, TIMING));
    offsetX.set(withTiming(clamp(targetX, -maxX, maxX), TIMING));
    offsetY.set(withTiming(clamp(targetY, -maxY, maxY), TIMING));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      // Keeps the point between the fingers still.
      offsetX.set(offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio));
      offsetY.set(offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio));
      scale.set(nextScale);
    })
    .onEnd(() => animateTransform(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationY }) => {
      if (scale.get() === 1 && Math.abs(translationY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else animateTransform(scale.get(), offsetX.get(), offsetY.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onEnd(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      animateTransform(
        targetScale,
        (width / 2 - x) * (targetScale - 1),
        (height / 2 - y) * (targetScale - 1)
      );
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
