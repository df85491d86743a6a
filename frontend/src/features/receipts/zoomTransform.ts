export const MIN_SCALE = 1;
const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
export const CENTER: Point = { x: 0, y: 0 };

export interface Size {
  width: number;
  height: number;
}

/** An offset from the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The image's intrinsic size. At scale 1 it is fitted inside the viewport. */
  image: Size;
}

// These are worklets, because gestures call them on the UI thread.

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (contentLength - viewportLength) / 2;
  return maxOffset > 0 ? Math.min(maxOffset, Math.max(-maxOffset, offset)) : 0;
}

/** Keeps the image's edges outside the viewport, or centres it along an axis where it fits. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  { viewport, image }: ZoomLayout,
): ZoomTransform {
  'worklet';
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  return {
    scale,
    x: clampOffset(x, image.width * fitScale * scale, viewport.width),
    y: clampOffset(y, image.height * fitScale * scale, viewport.height),
  };
}

/** Multiplies the scale by `factor`, keeping the part of the image under `focalPoint` in place. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, transform.scale * factor));
  const appliedFactor = scale / transform.scale;
  const x = focalPoint.x + (transform.x - focalPoint.x) * appliedFactor;
  const y = focalPoint.y + (transform.y - focalPoint.y) * appliedFactor;
  return clampTransform({ scale, x, y }, layout);
}

/** Zooms in on `focalPoint`, or returns a zoomed image to its fitted size. */
export function toggleZoom(
  transform: ZoomTransform,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const factor = transform.scale > MIN_SCALE ? 0 : DOUBLE_TAP_SCALE;
  return scaleTransform(transform, factor, focalPoint, layout);
}
