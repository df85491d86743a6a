import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, Switch } from 'react-native';
import { useColors } from '../theme/ThemeContext';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  subtitle,
  icon,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactNode {
  const colors = useColors();
  const control = (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colors.secondaryText, true: colors.primary }}
      thumbColor={colors.onHero}
      // react-native-web has a separate prop for the thumb of a switch that is on.
      {...Platform.select({ web: { activeThumbColor: colors.onHero } })}
    />
  );
  return <ListRow title={label} subtitle={subtitle} icon={icon} trailing={control} />;
}
