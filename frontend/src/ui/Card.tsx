import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext';
import { RADII, SPACING, type SpacingName } from '../theme/tokens';
import { Touchable } from './Touchable';

interface CardProps {
  /** Text on a `hero` card uses the colours `onHero` and `onHeroSecondary`. */
  variant?: 'bordered' | 'muted' | 'hero';
  gap?: SpacingName;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.card, padding: SPACING.md },
  bordered: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  muted: { backgroundColor: colors.muted },
  hero: {
    backgroundColor: colors.hero,
    borderRadius: RADII.hero,
    padding: SPACING.lg,
    overflow: 'hidden',
  },
}));

export function Card({
  variant = 'bordered',
  gap,
  onPress,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], gap && { gap: SPACING[gap] }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}
