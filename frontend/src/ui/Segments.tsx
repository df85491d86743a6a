import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  /** Spoken by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: TOUCH_TARGET_SIZE / 2 + 2,
    backgroundColor: colors.muted,
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
  compact: { paddingHorizontal: SPACING.sm },
  selected: { backgroundColor: colors.primary },
}));

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  const isCompact = options.length > 2;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isCompact && styles.compact, isSelected && styles.selected]}
          >
            <AppText
              variant="chip"
              align="center"
              color={isSelected ? 'onPrimary' : 'secondaryText'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
