import { type ReactNode, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from '../../platform/useReducedMotion';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';

const SLIDE_DURATION_MS = 1400;

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: {
    left: '30%',
    width: '40%',
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));

/** A progress bar for work that reports no progress. */
export function IndeterminateProgressBar({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  const reducesMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const left = progress.interpolate({ inputRange: [0, 1], outputRange: ['-40%', '100%'] });

  useEffect(() => {
    if (reducesMotion) return;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: SLIDE_DURATION_MS,
        useNativeDriver: false,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress, reducesMotion]);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.fill, !reducesMotion && { left }]} />
    </View>
  );
}
