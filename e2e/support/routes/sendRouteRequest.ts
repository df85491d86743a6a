import { uuidv7 } from 'uuidv7';
import WebSocket from 'ws';
import type { RouteRequest } from './routeTypes.ts';

const HANG_TIMEOUT_MS = 60_000;

interface RouteResponse {
  status: number;
  text: string;
}

function requestUpgrade(url: string, headers: Record<string, string>): Promise<RouteResponse> {
  const socket = new WebSocket(url, { headers });
  return new Promise<RouteResponse>((resolve, reject) => {
    socket.on('message', (data) => resolve({ status: 101, text: String(data) }));
    socket.on('unexpected-response', (_request, { statusCode = 0 }) =>
      resolve({ status: statusCode, text: '' }),
    );
    socket.on('error', reject);
  }).finally(() => socket.terminate());
}

/** A URL cannot hold a lone surrogate, and the round trip through UTF-8 replaces it. */
function encodeValue(value: unknown): string {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(Buffer.from(text).toString());
}

/** Sends `request` to `route`, a key of the route table. An empty `token` sends no session. */
export async function sendRouteRequest(
  serverUrl: string,
  { token }: { token: string },
  route: string,
  { params = {}, query = {}, body, contentType }: RouteRequest = {},
): Promise<RouteResponse> {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) => encodeValue(params[name]));
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeValue(value)}`);
  const url = `${serverUrl}${path}?${search.join('&')}`;

  const headers: Record<string, string> = { 'idempotency-key': uuidv7() };
  if (token) headers.authorization = `Bearer ${token}`;
  if (body !== undefined) headers['content-type'] = contentType ?? 'application/json';
  if (route === 'GET /live') return requestUpgrade(url, headers);

  const isEncoded = contentType && (typeof body === 'string' || Buffer.isBuffer(body));
  const response = await fetch(url, {
    method,
    headers,
    body: isEncoded ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(HANG_TIMEOUT_MS),
  });
  return { status: response.status, text: await response.text() };
}
