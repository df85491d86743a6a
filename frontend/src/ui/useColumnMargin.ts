import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';

/** Returns the width on each side of the centred column. It is 0 on a phone. */
export function useColumnMargin(): number {
  return Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);
}
