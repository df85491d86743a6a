import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useColors } from '../theme/ThemeContext';
import { type ColorName, RADII } from '../theme/tokens';

interface ProgressBarProps {
  /** Spoken by screen readers. */
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
  /** A chart colour, in place of `color`. */
  fillColor?: string;
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADII.pill },
}));

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
  fillColor,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: fillColor ?? colors[color] }]}
      />
    </View>
  );
}
