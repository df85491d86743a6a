import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import { useMemo } from 'react';
import { useServices } from '../session/SessionContext';
import { LINKING_CONFIG } from './linkingConfig';
import type { RootParams } from './routes';

/**
 * Links are handled only while signed in. Until then the browser keeps its address and the phone
 * keeps the latest link that it received, so an invite link survives sign-in and sign-up.
 */
export function useLinking(isSignedIn: boolean): LinkingOptions<RootParams> {
  const { apiUrl } = useServices();
  return useMemo(
    () => ({
      enabled: isSignedIn,
      prefixes: [createURL('/'), apiUrl],
      config: LINKING_CONFIG,
      getInitialURL: getLinkingURL,
    }),
    [apiUrl, isSignedIn],
  );
}
