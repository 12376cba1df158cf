import { isAxiosError, type AxiosAdapter } from 'axios';

import { AppError, getErrorCode } from '../errors';
import type { ErrorResponse } from './generated';
import { createClient, type Client } from './generated/client';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Spread into the options of a generated function: `getState({ ...api, query })`. */
export interface ApiClient {
  client: Client;
  throwOnError: true;
}

interface ApiClientOptions {
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
  token?: string;
  /** Aborts every request in flight. */
  signal?: AbortSignal;
  /** Called when the server no longer accepts `token`. */
  onUnauthorized?(): void;
}

/** Requests made with the result reject with an `AppError`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = createClient({
    baseURL: options.apiUrl,
    auth: options.token,
    signal: options.signal,
    timeout: REQUEST_TIMEOUT_MS,
    ...(options.httpAdapter && { adapter: options.httpAdapter }),
  });
  client.instance.interceptors.response.use(undefined, (cause: unknown) => {
    const error = toAppError(cause);
    if (error.code === 'unauthorized') options.onUnauthorized?.();
    throw error;
  });
  return { client, throwOnError: true };
}

/** Whether the same request may succeed later: a timeout, no connection, a 5xx or a 429. */
export function isTransientError(error: unknown): boolean {
  const code = getErrorCode(error);
  return (
    code === 'network_unavailable' || code === 'service_unavailable' || code === 'rate_limited'
  );
}

/** Whether the server has refused the request itself, so that sending it again is pointless. */
export function isRefusal(error: unknown): error is AppError {
  return (
    error instanceof AppError &&
    isAxiosError(error.cause) &&
    !isTransientError(error) &&
    error.code !== 'unauthorized'
  );
}

function toAppError(cause: unknown): AppError {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(cause)) {
    return new AppError('unexpected', 'The request could not be sent.', { cause });
  }
  if (!cause.response) return new AppError('network_unavailable', cause.message, { cause });
  const { status, data } = cause.response;
  const message = data?.detail ?? `The server answered with status ${status}.`;
  if (status === 413) return new AppError('limit_exceeded', message, { cause });
  // An answer without a code comes from a proxy, and says nothing about the request.
  const code = status >= 500 || !data?.code ? 'service_unavailable' : data.code;
  return new AppError(code, message, { cause });
}
