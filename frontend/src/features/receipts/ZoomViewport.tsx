import { type ReactNode, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useZoom } from './useZoom';
import type { ZoomViewportProps } from './zoomViewportProps';

/** Fills its parent, and zooms and pans its children on the UI thread. */
export function ZoomViewport({ ref, layout, children }: ZoomViewportProps): ReactNode {
  const { gesture, imageStyle, multiplyScale } = useZoom(layout);
  useImperativeHandle(ref, () => ({ multiplyScale }));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, imageStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
