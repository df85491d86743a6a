import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext';
import { RADII, TOUCH_TARGET_SIZE } from '../theme/tokens';
import type { ToggleProps } from './toggleProps';
import { Touchable } from './Touchable';

const useStyles = createThemedStyles((colors) => ({
  target: { height: TOUCH_TARGET_SIZE, justifyContent: 'center', borderRadius: RADII.pill },
  track: {
    width: 50,
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.secondaryText,
    backgroundColor: colors.muted,
  },
  checkedTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill, backgroundColor: colors.secondaryText },
  checkedThumb: { alignSelf: 'flex-end', backgroundColor: colors.onPrimary },
}));

/** A browser has no system switch, and react-native-web's is too small a touch target. */
export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}
