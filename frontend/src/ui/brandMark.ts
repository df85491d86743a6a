/** The Tallygrove mark on a 100 × 100 canvas. The app icons are generated from these paths. */
export const BRAND_MARK = {
  /** Four upright tally strokes and the fifth that crosses them. */
  strokePath: 'M23 31V75M35 31V75M47 31V75M59 31V75M13 67L69 41',
  strokeWidth: 5.5,
  leafPath: 'M67 42C66 30 75 22 90 23C91 37 81 46 67 42Z',
};
