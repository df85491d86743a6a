import { randomInt } from 'node:crypto';
import getPort from 'get-port';

/** Picks below the ephemeral range, so no outgoing connection takes the port before a server binds it. */
export function getFreePort(): Promise<number> {
  return getPort({ host: '127.0.0.1', port: randomInt(11_000, 32_000) });
}
