import type { ThemePreference } from '../theme/ThemeContext';

/** Makes scrollbars and the browser's date picker follow the app's theme. */
export function setSystemColorScheme(preference: ThemePreference): void {
  document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
}
