import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { type Tone, TONE_COLORS } from './tones';

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.pill, paddingHorizontal: SPACING.sm, paddingVertical: 1 },
});

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const colors = useColors();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <AppText variant="badge" color={content}>
        {label}
      </AppText>
    </View>
  );
}
