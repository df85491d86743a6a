import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW, SPACING } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { usePageGutter } from './usePageGutter';

/** The button's height and the gap below it. */
export const FLOATING_BUTTON_CLEARANCE = 56 + SPACING.md;

const styles = StyleSheet.create({
  anchor: { position: 'absolute', bottom: SPACING.md, maxWidth: '80%' },
  button: { boxShadow: FLOATING_SHADOW },
});

/** A tab's main action. The tab bar below it owns the bottom inset. */
export function FloatingButton(
  buttonProps: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>,
): ReactNode {
  const gutter = usePageGutter();
  return (
    <View style={[styles.anchor, { right: gutter }]}>
      <Button {...buttonProps} isLarge style={styles.button} />
    </View>
  );
}
