import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';

const NARROW_SCREEN_WIDTH = 375;

/** Returns the horizontal padding that centres a page's column. */
export function usePageGutter(): number {
  const { width } = useWindowDimensions();
  return Math.max(
    width < NARROW_SCREEN_WIDTH ? SPACING.md : SPACING.lg,
    (width - MAX_CONTENT_WIDTH) / 2,
  );
}
