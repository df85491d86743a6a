import { findDonutSlice } from './findDonutSlice';

const SLICES = [
  { categoryId: 'rent', fraction: 0.6 },
  { categoryId: 'food', fraction: 0.3 },
  { categoryId: 'gifts', fraction: 0.1 },
];

it.each([
  [115, 10, 'rent'],
  [110, 210, 'rent'],
  [10, 110, 'food'],
  [105, 10, 'gifts'],
])('maps the point (%i, %i) to %s', (x, y, expectedCategoryId) => {
  expect(findDonutSlice(SLICES, x, y).categoryId).toBe(expectedCategoryId);
});

it.each([
  ['inside', 110, 110],
  ['outside', 0, 0],
])('finds no slice %s the ring', (_position, x, y) => {
  expect(findDonutSlice(SLICES, x, y)).toBeUndefined();
});
