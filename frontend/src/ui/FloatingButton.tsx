import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW, SPACING } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { usePageGutter } from './usePageGutter';

/** Bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

const styles = StyleSheet.create({
  anchor: { position: 'absolute', bottom: SPACING.md },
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
