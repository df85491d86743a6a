import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/ThemeContext';
import { type ColorName, RADII } from '../theme/tokens';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});

export function IconCircle({
  icon,
  size = 40,
  color = 'primary',
  fill = 'muted',
}: IconCircleProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon icon={icon} size={size / 2} color={color} />
    </View>
  );
}
