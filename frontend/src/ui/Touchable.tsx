import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { playSelectionHaptic } from '../platform/haptics';

const PRESSED_SCALE = 0.97;
const PRESS_DURATION_MS = 120;
const DISABLED_OPACITY = 0.45;
const PRESSED_OPACITY = 0.85;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every tappable control: a button role, a press animation and a selection haptic. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const reducesMotion = useReducedMotion();
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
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
          transitionDuration: PRESS_DURATION_MS,
        },
      ]}
    />
  );
}
