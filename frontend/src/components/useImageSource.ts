import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useServices, useSession } from '../session/SessionContext';

/** Turns an `avatarUrl`, `coverUrl` or `receiptUrl` into an authenticated image source. */
export function useImageSource(imageUrl: string | null | undefined): ImageSource | undefined {
  const { api } = useSession();
  const { usesCookie } = useServices().tokenStore;
  return useMemo(
    () =>
      imageUrl
        ? { uri: api.baseUrl + imageUrl, headers: usesCookie ? undefined : api.headers }
        : undefined,
    [api, imageUrl, usesCookie],
  );
}
