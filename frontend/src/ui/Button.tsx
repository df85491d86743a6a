import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useColors } from '../theme/ThemeContext';
import { type ColorName, RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsNarrowScreen } from './useIsNarrowScreen';

type ButtonVariant = 'primary' | 'bordered' | 'ghost' | 'destructive' | 'destructiveGhost';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isLarge?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its siblings. On a narrow screen it omits `icon`, so that two fit. */
  grows?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  bordered: 'text',
  ghost: 'primary',
  destructive: 'onPrimary',
  destructiveGhost: 'negative',
};

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  large: { minHeight: 56, paddingHorizontal: SPACING.lg },
  grows: { flexGrow: 1 },
  primary: { backgroundColor: colors.primary },
  bordered: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  ghost: {},
  destructive: { backgroundColor: colors.negative },
  destructiveGhost: {},
}));

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge,
  isBusy,
  disabled,
  grows,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  const isCompact = useIsNarrowScreen() && grows;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        styles[variant],
        isLarge && styles.large,
        grows && styles.grows,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && !isCompact && <Icon icon={icon} color={color} />}
      <AppText variant="button" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}
