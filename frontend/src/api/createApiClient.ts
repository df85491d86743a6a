import type { ErrorBody } from '@tallygrove/core/errors';
import { AxiosError, type AxiosRequestConfig, create as createAxios, isAxiosError } from 'axios';
import { ApiError, NetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClient {
  baseUrl: string;
  /** The headers that authenticate a request, for images and the WebSocket. */
  headers: Record<string, string>;
  /** Returns the JSON response. Throws ApiError or NetworkError. */
  request<Response>(config: AxiosRequestConfig): Promise<Response>;
}

interface Credentials {
  /** Null when the session is a cookie. */
  token: string | null;
  userId?: string;
}

function isJsonObject(data: unknown): data is object {
  return typeof data === 'object' && data !== null;
}

function isErrorBody(data: unknown): data is ErrorBody {
  return isJsonObject(data) && 'code' in data && typeof data.code === 'string' && 'message' in data;
}

function throwNetworkError(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  throw new NetworkError(
    error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable',
    error.message,
  );
}

export function createApiClient(baseUrl: string, credentials?: Credentials): ApiClient {
  const headers: Record<string, string> = {};
  if (credentials?.token) headers.Authorization = `Bearer ${credentials.token}`;
  if (credentials?.userId) headers['X-User-Id'] = credentials.userId;

  const http = createAxios({
    baseURL: baseUrl,
    headers,
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: true,
    validateStatus: () => true,
    transitional: { clarifyTimeoutError: true },
  });

  async function request<Response>(config: AxiosRequestConfig): Promise<Response> {
    const { status, data } = await http.request<Response>(config).catch(throwNetworkError);
    if (status < 300 && isJsonObject(data)) return data;
    if (isErrorBody(data)) throw new ApiError(status, data);
    // A captive portal or a proxy answered in place of the server.
    throw new NetworkError('unreachable', `response with status ${status} is not API JSON`);
  }

  return { baseUrl, headers, request };
}
