import { clampTransform, scaleTransform } from './zoomTransform';

/** At scale 1 the image is 200 × 600. */
const LAYOUT = { viewport: { width: 400, height: 600 }, image: { width: 1000, height: 3000 } };
const CENTER = { x: 0, y: 0 };

it('keeps the focal point in place while zooming', () => {
  expect(scaleTransform({ scale: 1, ...CENTER }, 2, { x: 0, y: 100 }, LAYOUT)).toEqual({
    scale: 2,
    x: 0,
    y: -100,
  });
});

it('limits the scale to 8', () => {
  expect(scaleTransform({ scale: 6, ...CENTER }, 2, CENTER, LAYOUT).scale).toBe(8);
});

it('centres the image when it is zoomed out fully', () => {
  expect(scaleTransform({ scale: 4, x: 150, y: -800 }, 0.1, CENTER, LAYOUT)).toEqual({
    scale: 1,
    x: 0,
    y: 0,
  });
});

it("stops a pan at the image's edges", () => {
  expect(clampTransform({ scale: 4, x: 5000, y: -5000 }, LAYOUT)).toEqual({
    scale: 4,
    x: 200,
    y: -900,
  });
});
