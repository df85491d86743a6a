import type { TokenStore } from '../services';

/** The browser stores and sends the session cookie. */
export const tokenStore: TokenStore = {
  usesCookie: true,
  read: () => Promise.resolve(null),
  write: () => Promise.resolve(),
};
