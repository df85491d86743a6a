import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { useIsNarrowScreen } from './useIsNarrowScreen';

/** Returns the horizontal padding that centres a page's column. */
export function usePageGutter(): number {
  const { width } = useWindowDimensions();
  const minGutter = useIsNarrowScreen() ? SPACING.md : SPACING.lg;
  return Math.max(minGutter, (width - MAX_CONTENT_WIDTH) / 2);
}
