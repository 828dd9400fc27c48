import axios, {
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';

import { ApiError, createConnectionError, type ErrorBody } from './ApiError';
import type { ServerClock } from './ServerClock';

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    /** Device time, set by the request interceptor. */
    startTime: number;
  }
}

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  baseUrl: string;
  clock: ServerClock;
  /** Cancels pending and later requests. */
  signal?: AbortSignal;
  /** Called for each response from the API, with its error if it has one. */
  onResponse(error: ApiError | null): void;
  onConnectionFailure(): void;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'errorCode' in body;
}

/** False for a captive portal's page, a proxy's error and a truncated body. */
function isApiResponse({ status, data }: AxiosResponse<unknown>): boolean {
  if (status >= 300) {
    return isErrorBody(data);
  }
  return status === 204 || (typeof data === 'object' && data !== null);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = axios.create({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    signal: options.signal,
    // handleResponse classifies every status.
    validateStatus: null,
  });

  let lastResponseTime = 0;

  function handleConnectionFailure({
    config,
  }: AxiosError | AxiosResponse): never {
    // A request can time out after the network has recovered.
    const hasRecovered =
      config !== undefined && lastResponseTime > config.startTime;
    if (!options.signal?.aborted && !hasRecovered) {
      options.onConnectionFailure();
    }
    throw createConnectionError();
  }

  async function handleResponse(
    response: AxiosResponse,
  ): Promise<AxiosResponse> {
    if (!isApiResponse(response)) {
      handleConnectionFailure(response);
    }
    lastResponseTime = Date.now();
    await options.clock.updateOffset(
      response.headers.date,
      response.config.startTime,
    );
    const error =
      response.status >= 300
        ? new ApiError(response.status, response.data)
        : null;
    options.onResponse(error);
    if (error !== null) {
      throw error;
    }
    return response;
  }

  client.interceptors.request.use(config => ({
    ...config,
    startTime: Date.now(),
  }));
  client.interceptors.response.use(handleResponse, handleConnectionFailure);
  return client;
}

export function setBearerToken(client: ApiClient, token: string): void {
  client.defaults.headers.common.Authorization = `Bearer ${token}`;
}
