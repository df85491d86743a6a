import { type ReactNode, useState } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { playSelectionHaptic } from '../platform/haptics';
import { TransitionPressable } from '../platform/TransitionPressable';
import { useReducedMotion } from '../platform/useReducedMotion';
import { getSpaceKeyProps } from './getSpaceKeyProps';

const PRESSED_SCALE = 0.97;
const PRESS_DURATION = '120ms';
const DISABLED_OPACITY = 0.45;
const PRESSED_OPACITY = 0.85;

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every tappable control: a button role, a press animation and a selection haptic. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const reducesMotion = useReducedMotion();
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;

  return (
    <TransitionPressable
      role={role}
      {...pressableProps}
      {...(!pressableProps.disabled && getSpaceKeyProps(role, onPress))}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: pressableProps.disabled ? DISABLED_OPACITY : enabledOpacity,
          transform: [{ scale: isPressed && !reducesMotion ? PRESSED_SCALE : 1 }],
          transitionProperty: 'transform',
          transitionDuration: PRESS_DURATION,
        },
      ]}
    />
  );
}
