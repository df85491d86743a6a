import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColors } from '../theme/ThemeContext';
import { type ColorName, TEXT_STYLES, type TextVariant } from '../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

const variantStyles = StyleSheet.create(TEXT_STYLES);
const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0 } });

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      // React Native's Text ignores `aria-live`.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[
        styles.text,
        variantStyles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
