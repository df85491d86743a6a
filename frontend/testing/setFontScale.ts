import { Dimensions } from 'react-native';

/** Gives the test a 390 × 844 window with the system's text size at `fontScale`. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}
