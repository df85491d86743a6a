import type { LinkingOptions } from '@react-navigation/native';
import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { useEffect, useMemo } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../session/SessionContext';
import { LINKING_CONFIG } from './linkingConfig';
import type { RootParams } from './routes';

/** The latest link that arrived before sign-in. On iOS, `getLinkingURL` keeps the first https link. */
let deferredUrl: string | null = null;

function clearStoredLinks(): void {
  deferredUrl = null;
  clearInitialURL();
}

/**
 * Links are handled only while signed in. Until then the browser keeps its address and the phone
 * keeps the latest link that it received, so an invite link survives sign-in and sign-up. Sign-out
 * clears that link, so that it does not open again for the next account.
 */
export function useLinking(isSignedIn: boolean): LinkingOptions<RootParams> {
  const { apiUrl } = useServices();

  useEffect(() => {
    if (isSignedIn) return clearStoredLinks;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      deferredUrl = url;
    });
    return () => subscription.remove();
  }, [isSignedIn]);

  return useMemo(
    () => ({
      enabled: isSignedIn,
      prefixes: [createURL('/'), apiUrl],
      config: LINKING_CONFIG,
      getInitialURL: () => deferredUrl ?? getLinkingURL(),
    }),
    [apiUrl, isSignedIn],
  );
}
