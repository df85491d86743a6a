import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme/ThemeContext';
import type { ColorName } from '../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. It ignores touches, which an SVG would otherwise intercept on Android. */
export function Icon({ icon: IconComponent, size = 20, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <IconComponent size={size} color={colors[color]} strokeWidth={1.5} />
    </View>
  );
}
