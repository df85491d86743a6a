import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useColors } from '../theme/ThemeContext';
import type { ToggleProps } from './toggleProps';

/** The system's switch, in the theme's colours. */
export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactNode {
  const colors = useColors();
  return (
    <Switch
      // A Switch ignores `aria-label`.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colors.secondaryText, true: colors.primary }}
      thumbColor={colors.onHero}
    />
  );
}
