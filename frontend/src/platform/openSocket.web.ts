import type { OpenSocket } from '../services';

/** A browser cannot set headers on a WebSocket; it sends the session cookie. */
export const openSocket: OpenSocket = (url) => new WebSocket(url);
