import { logError } from '../platform/logError';
import type { TokenStore } from '../services';

/**
 * Returns null for a token that the keystore can no longer decrypt. The server then answers 401, so
 * the user signs in again and keeps their queue.
 */
export async function readSessionToken(tokenStore: TokenStore): Promise<string | null> {
  try {
    return await tokenStore.read();
  } catch (error) {
    logError(error);
    return null;
  }
}
