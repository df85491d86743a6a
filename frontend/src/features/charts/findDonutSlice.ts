export const OUTER_RADIUS = 110;
export const INNER_RADIUS = 82;
/** Widens the ring to a touch target, on both of its edges. */
const HIT_SLOP = 10;

/** `x` and `y` are from the donut's top left corner. The slices run clockwise from the top. */
export function findDonutSlice<Slice extends { fraction: number }>(
  slices: Slice[],
  x: number,
  y: number,
): Slice | undefined {
  const distance = Math.hypot(x - OUTER_RADIUS, y - OUTER_RADIUS);
  if (distance < INNER_RADIUS - HIT_SLOP || distance > OUTER_RADIUS + HIT_SLOP) return undefined;

  const angle = Math.atan2(x - OUTER_RADIUS, OUTER_RADIUS - y);
  const pointFraction = (angle / (2 * Math.PI) + 1) % 1;
  let endFraction = 0;
  for (const slice of slices) {
    endFraction += slice.fraction;
    if (pointFraction < endFraction) return slice;
  }
  return undefined;
}
