import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  /** `radio` and `checkbox` announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  disabled?: boolean;
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

export function Chip({
  label,
  onPress,
  icon,
  leading,
  trailingIcon,
  isSelected = false,
  role = 'button',
  accessibilityLabel,
  disabled,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={disabled}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon ? <Icon icon={icon} size={18} color={color} /> : leading}
        <AppText variant="chip" color={color}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}
