import { Pressable } from 'react-native';
import Animated from 'react-native-reanimated';

/** A Pressable whose style accepts the CSS transition properties. */
export const TransitionPressable = Animated.createAnimatedComponent(Pressable);
