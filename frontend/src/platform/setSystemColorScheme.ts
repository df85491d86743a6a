import { Appearance } from 'react-native';
import type { ThemePreference } from '../theme/ThemeContext';

/** Makes the keyboard, pickers and system bars follow the app's theme. */
export function setSystemColorScheme(preference: ThemePreference): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}
