// A browser runs CSS transitions itself.
export { Pressable as TransitionPressable } from 'react-native';
