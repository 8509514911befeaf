import axios, {
  create,
  getAdapter,
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { ApiError, createStatusError } from './api-error';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  baseUrl: string;
  /** Returns the session token. It is called synchronously when a request starts. */
  getToken: () => string | undefined;
  /** Replaces the network transport. */
  adapter?: AxiosAdapter;
}

export interface HttpRequest extends AxiosRequestConfig {
  signal: AbortSignal | undefined;
}

/** Rejects with an `ApiError`. */
export type SendRequest = (request: HttpRequest) => Promise<AxiosResponse<unknown>>;

export function createHttpClient(options: HttpClientOptions): SendRequest {
  const instance = createAxiosInstance(options);
  return async (request) => {
    try {
      return await instance.request(request);
    } catch (error) {
      throw toApiError(error, request.signal);
    }
  };
}

export function createBearerHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

function createAxiosInstance({
  baseUrl,
  getToken,
  adapter = sendWithDeadline,
}: HttpClientOptions): AxiosInstance {
  const instance = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  instance.interceptors.request.use(
    (config) => {
      const token = getToken();
      // The second argument keeps a header that the request sets itself.
      if (token) config.headers.set(createBearerHeader(token), false);
      return config;
    },
    null,
    { synchronous: true },
  );
  return instance;
}

/** On iOS `timeout` restarts whenever data arrives, so a signal limits the total duration. */
function sendWithDeadline(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const deadline = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const signal = config.signal
    ? AbortSignal.any([config.signal as AbortSignal, deadline])
    : deadline;
  return getAdapter(axios.defaults.adapter)({ ...config, signal });
}

function toApiError(error: unknown, signal: AbortSignal | undefined): ApiError {
  if (signal?.aborted) return new ApiError('aborted', 'The request was aborted');
  // A connection that breaks in the middle of a successful body also carries a response.
  if (isAxiosError(error) && error.response && error.response.status >= 300) {
    return createStatusError(error.response.status, error.response.data);
  }
  return new ApiError('network', 'The server did not respond', { cause: error });
}
