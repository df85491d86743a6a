import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileSetupScreen } from '../features/auth/ProfileSetupScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { VerifyCodeScreen } from '../features/auth/VerifyCodeScreen';
import { ProGate } from '../features/pro/ProGate';
import { useSignInStage } from '../session/useSignInStage';
import { FONT_FAMILIES } from '../theme/tokens';
import type { RootParams, SignedInParams } from './routes';
import { PRO_SCREEN_NAMES, SIGNED_IN_SCREENS } from './signedInScreens';
import { TabNavigator } from './TabNavigator';
import { useWebHeaderOptions } from './useWebHeaderOptions';

const Stack = createNativeStackNavigator<RootParams>();

// Object.entries loses the pairing of name and props that the table's own type checks.
const SIGNED_IN_ENTRIES = Object.entries(SIGNED_IN_SCREENS) as [
  keyof SignedInParams,
  ComponentType,
][];

/** These have horizontal drags. By default, iOS 26 goes back on a right drag anywhere on a screen. */
const DRAGGABLE_SCREEN_NAMES: (keyof SignedInParams)[] = [
  'GroupDetail',
  'FriendDetail',
  'ReceiptViewer',
];

/** Every screen is pushed. An iOS modal screen would cover the sheets and toasts at the app's root. */
export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const stage = useSignInStage();
  const webHeaderOptions = useWebHeaderOptions();

  return (
    <Stack.Navigator
      screenOptions={{
        title: t('shared.appName'),
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        headerTitleStyle: { fontFamily: FONT_FAMILIES.heading, fontSize: 18 },
        ...webHeaderOptions,
      }}
    >
      {stage === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
          <Stack.Screen
            name="VerifyCode"
            component={VerifyCodeScreen}
            options={{ title: t('auth.signIn') }}
          />
        </>
      )}
      {stage === 'profileSetup' && (
        <Stack.Screen
          name="ProfileSetup"
          component={ProfileSetupScreen}
          options={{ headerShown: false }}
        />
      )}
      {stage === 'signedIn' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
          {SIGNED_IN_ENTRIES.map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{
                title: t(`navigation.${name}`),
                fullScreenGestureEnabled: DRAGGABLE_SCREEN_NAMES.includes(name) ? false : undefined,
              }}
              layout={
                PRO_SCREEN_NAMES.includes(name)
                  ? ({ children }) => <ProGate>{children}</ProGate>
                  : undefined
              }
            />
          ))}
        </>
      )}
    </Stack.Navigator>
  );
}
