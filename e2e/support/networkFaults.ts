import { type AxiosAdapter, AxiosError, getAdapter, type InternalAxiosRequestConfig } from 'axios';

export const sendRequest: AxiosAdapter = getAdapter('http');

function createResponder(status: number, data: string): AxiosAdapter {
  return async (config) => ({ status, statusText: '', data, headers: {}, config });
}

async function failWithTimeout(config: InternalAxiosRequestConfig): Promise<never> {
  throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);
}

/** Transports for the app's real API client, each with one failure of a mobile network. */
export const NETWORK_FAULTS = {
  lostRequest: failWithTimeout,
  lostResponse: (config) => sendRequest(config).then(() => failWithTimeout(config)),
  duplicatedRequest: async (config) =>
    (await Promise.all([sendRequest(config), sendRequest(config)]))[1],
  serverError: createResponder(500, '{"code":"internal_error","message":"injected"}'),
  rateLimit: createResponder(429, '{"code":"rate_limited","message":"injected"}'),
  gatewayError: createResponder(502, '<h1>Bad Gateway</h1>'),
  captivePortal: createResponder(200, '<h1>Sign in to this network</h1>'),
  captivePortalWithJson: createResponder(200, '{"captive":true}'),
  captivePortalRefusal: createResponder(403, '<h1>Accept the terms first</h1>'),
} satisfies Record<string, AxiosAdapter>;
