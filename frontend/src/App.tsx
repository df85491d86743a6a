import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './features/recovery/CrashScreen';
import { AppNavigation } from './navigation/AppNavigation';
import { InputProviders } from './platform/InputProviders';
import { logError } from './platform/logError';
import type { Services } from './services';
import { PreferencesProvider } from './session/PreferencesProvider';
import { SessionProvider } from './session/SessionProvider';
import { FONT_ASSETS } from './theme/fontAssets';
import { ConfirmationHost } from './ui/confirmation';
import { ToastHost } from './ui/toast';

preventAutoHideAsync().catch(logError);

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <SafeAreaProvider>
      <InputProviders>
        <PreferencesProvider keyValueStore={services.keyValueStore}>
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <CrashScreen keyValueStore={services.keyValueStore} onRestart={resetErrorBoundary} />
            )}
          >
            <SessionProvider services={services}>
              <AppNavigation />
            </SessionProvider>
          </ErrorBoundary>
          <ToastHost />
          <ConfirmationHost />
        </PreferencesProvider>
      </InputProviders>
    </SafeAreaProvider>
  );
}
