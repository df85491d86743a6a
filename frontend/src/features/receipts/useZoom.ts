import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import {
  CENTER,
  clampTransform,
  MIN_SCALE,
  scaleTransform,
  toggleZoom,
  type ZoomLayout,
} from './zoomTransform';

interface Zoom {
  /** Pinch, pan and double tap. Attach it to the viewport, which does not move. */
  gesture: ComposedGesture;
  imageStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  multiplyScale: (factor: number) => void;
}

export function useZoom(layout: ZoomLayout): Zoom {
  const transform = useSharedValue({ scale: MIN_SCALE, x: 0, y: 0 });
  const centerX = layout.viewport.width / 2;
  const centerY = layout.viewport.height / 2;

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focalPoint = { x: focalX - centerX, y: focalY - centerY };
    transform.set(scaleTransform(transform.get(), scaleChange, focalPoint, layout));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, layout));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const focalPoint = { x: x - centerX, y: y - centerY };
      transform.set(withTiming({ ...toggleZoom(transform.get(), focalPoint, layout) }));
    });

  const imageStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function multiplyScale(factor: number): void {
    transform.set(withTiming({ ...scaleTransform(transform.get(), factor, CENTER, layout) }));
  }

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    imageStyle,
    multiplyScale,
  };
}
