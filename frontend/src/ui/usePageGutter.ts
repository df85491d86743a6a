import { SPACING } from '../theme/tokens';
import { useColumnMargin } from './useColumnMargin';
import { useIsNarrowScreen } from './useIsNarrowScreen';

/** Returns the horizontal padding that centres a page's column. */
export function usePageGutter(): number {
  const minGutter = useIsNarrowScreen() ? SPACING.md : SPACING.lg;
  return Math.max(minGutter, useColumnMargin());
}
