import type { KeyboardEvent } from 'react';
import { Platform, type Role } from 'react-native';

const CHECKABLE_ROLES: Role[] = ['checkbox', 'radio', 'switch'];

/** react-native-web presses only a button on Space, and scrolls the page for the checkable roles. */
export function getSpaceKeyProps(
  role: Role,
  onPress: () => void,
): { onKeyDown?: (event: KeyboardEvent) => void } {
  if (Platform.OS !== 'web' || !CHECKABLE_ROLES.includes(role)) return {};
  return {
    onKeyDown(event) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
