import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { logError } from '../platform/logError';
import { setSystemColorScheme } from '../platform/setSystemColorScheme';
import { getColors, ThemeContext, type ThemePreference } from './ThemeContext';

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>): ReactNode {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemThemeName : preference;
  const systemBarStyle = themeName === 'dark' ? 'light' : 'dark';

  useEffect(() => setSystemColorScheme(preference), [preference]);
  useEffect(() => {
    setBackgroundColorAsync(getColors(themeName).page).catch(logError);
  }, [themeName]);

  return (
    <ThemeContext value={themeName}>
      <StatusBar style={systemBarStyle} />
      <NavigationBar style={systemBarStyle} />
      {children}
    </ThemeContext>
  );
}
