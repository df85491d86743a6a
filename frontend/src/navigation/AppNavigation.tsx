import { NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { useSignInStage } from '../session/useSignInStage';
import { getColors, type ThemeName, useThemeName } from '../theme/ThemeContext';
import { FONT_FAMILIES } from '../theme/tokens';
import { SheetProvider } from '../ui/SheetProvider';
import { RootNavigator } from './RootNavigator';
import { useLinking } from './useLinking';

function createNavigationTheme(themeName: ThemeName): Theme {
  const { primary, page, text, border, negative } = getColors(themeName);
  const regular = { fontFamily: FONT_FAMILIES.body, fontWeight: 'normal' } as const;
  const bold = { fontFamily: FONT_FAMILIES.heading, fontWeight: 'normal' } as const;
  return {
    dark: themeName === 'dark',
    colors: { primary, background: page, card: page, text, border, notification: negative },
    fonts: { regular, medium: bold, bold, heavy: bold },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

/** Each sign-in stage gets a new container, so signing in or out resets the stack. */
export function AppNavigation(): ReactNode {
  const themeName = useThemeName();
  const stage = useSignInStage();
  const linking = useLinking(stage === 'signedIn');
  return (
    <NavigationContainer
      key={stage}
      theme={NAVIGATION_THEMES[themeName]}
      linking={linking}
      onReady={hideSplashScreen}
    >
      <SheetProvider>
        <RootNavigator />
      </SheetProvider>
    </NavigationContainer>
  );
}
