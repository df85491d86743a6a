import {
  type MouseEvent,
  type PointerEvent,
  type ReactNode,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CENTER,
  clampTransform,
  MIN_SCALE,
  type Point,
  scaleTransform,
  toggleZoom,
} from './zoomTransform';
import type { ZoomViewportProps } from './zoomViewportProps';

function getEventPoint({ clientX, clientY, currentTarget }: MouseEvent): Point {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
}

/** Returns at least 1, because the pinch factor divides by it. */
function getDistance(from: Point, to: Point): number {
  return Math.max(1, Math.hypot(to.x - from.x, to.y - from.y));
}

/** Fills its parent, and zooms and pans its children from the browser's pointer events. */
export function ZoomViewport({ ref, layout, children }: ZoomViewportProps): ReactNode {
  const [{ scale, x, y }, setTransform] = useState({ scale: MIN_SCALE, ...CENTER });
  const [pointsByPointerId] = useState(() => new Map<number, Point>());

  function multiplyScale(factor: number, focalPoint = CENTER): void {
    setTransform((current) => scaleTransform(current, factor, focalPoint, layout));
  }

  function moveContent(changeX: number, changeY: number): void {
    setTransform((current) =>
      clampTransform({ ...current, x: current.x + changeX, y: current.y + changeY }, layout),
    );
  }

  function handlePointerDown(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    pointsByPointerId.set(event.pointerId, getEventPoint(event));
  }

  function handlePointerMove(event: PointerEvent): void {
    const previous = pointsByPointerId.get(event.pointerId);
    if (!previous) return;
    const point = getEventPoint(event);
    pointsByPointerId.set(event.pointerId, point);
    const other = [...pointsByPointerId.values()].find((candidate) => candidate !== point);
    if (other) multiplyScale(getDistance(other, point) / getDistance(other, previous), other);
    else moveContent(point.x - previous.x, point.y - previous.y);
  }

  useImperativeHandle(ref, () => ({ multiplyScale }));

  return (
    <div
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onLostPointerCapture={({ pointerId }) => pointsByPointerId.delete(pointerId)}
      onDoubleClick={(event) =>
        setTransform(toggleZoom({ scale, x, y }, getEventPoint(event), layout))
      }
      style={{ position: 'absolute', inset: 0, touchAction: 'none', userSelect: 'none' }}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          { transform: [{ translateX: x }, { translateY: y }, { scale }] },
        ]}
      >
        {children}
      </View>
    </div>
  );
}
