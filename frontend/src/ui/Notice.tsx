import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/ThemeContext';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { type Tone, TONE_COLORS } from './tones';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  onPress?: () => void;
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 12,
    borderRadius: RADII.field,
  },
  message: { flex: 1 },
});

/** An inline strip for a hint, a warning or an error. */
export function Notice({
  message,
  tone = 'neutral',
  icon = Info,
  onPress,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { fill, content: color } = TONE_COLORS[tone];
  const style = [styles.strip, { backgroundColor: colors[fill] }];
  const content = (
    <>
      <Icon icon={icon} size={18} color={color} />
      <AppText variant="chip" color={color} style={styles.message}>
        {message}
      </AppText>
    </>
  );

  if (!onPress)
    return (
      <View
        accessible
        role={tone === 'negative' ? 'alert' : undefined}
        aria-live="polite"
        style={style}
      >
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon icon={ChevronRight} size={18} color={color} />
    </Touchable>
  );
}
