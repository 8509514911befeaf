import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { pull } from 'es-toolkit';

import type { FakeRequest, FakeResponse } from './messages';
import type { FakeServer } from './server';

/**
 * A `*Request` fault acts before the server handles the request, and a `*Response` fault after.
 * A `FakeResponse` is returned without reaching the server.
 */
export type Fault =
  'lostRequest' | 'lostResponse' | 'stalledRequest' | 'stalledResponse' | FakeResponse;

type SelectFault = (request: FakeRequest) => Fault | undefined;

interface StalledExchange {
  request: FakeRequest;
  /** Completes the exchange. A stalled request reaches the server even after a timeout or abort. */
  resume(): void;
  /** Fails the call as the client's timeout does. The exchange can still be resumed. */
  timeOut(): void;
}

/** The network between one device and a fake server. It uses no sockets and no timers. */
export interface FakeConnection {
  adapter: AxiosAdapter;
  requests: FakeRequest[];
  stalledExchanges: StalledExchange[];
  /** Applies to every later request. */
  setFault(fault: Fault | SelectFault | undefined): void;
}

export function createFakeConnection(server: FakeServer): FakeConnection {
  const requests: FakeRequest[] = [];
  const stalledExchanges: StalledExchange[] = [];
  let selectFault: SelectFault = () => undefined;

  async function exchangeMessages(
    request: FakeRequest,
    signal: AbortSignal | undefined,
  ): Promise<FakeResponse> {
    const fault = selectFault(request);
    switch (fault) {
      case undefined:
        return server.handleRequest(request);
      case 'lostRequest':
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      case 'lostResponse':
        server.handleRequest(request);
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      case 'stalledRequest':
        return stallExchange(request, signal, () => server.handleRequest(request));
      case 'stalledResponse': {
        const response = server.handleRequest(request);
        return stallExchange(request, signal, () => response);
      }
      default:
        return fault;
    }
  }

  function stallExchange(
    request: FakeRequest,
    signal: AbortSignal | undefined,
    getResponse: () => FakeResponse,
  ): Promise<FakeResponse> {
    return new Promise((resolve, reject) => {
      const stalledExchange: StalledExchange = {
        request,
        resume() {
          pull(stalledExchanges, [stalledExchange]);
          resolve(getResponse());
        },
        timeOut: () => reject(new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED)),
      };
      stalledExchanges.push(stalledExchange);
      signal?.addEventListener('abort', () => reject(new CanceledError()));
    });
  }

  return {
    requests,
    stalledExchanges,
    async adapter(config) {
      const request = toFakeRequest(config);
      requests.push(request);
      return toAxiosResponse(
        await exchangeMessages(request, config.signal as AbortSignal | undefined),
        config,
      );
    },
    setFault(fault) {
      selectFault = typeof fault === 'function' ? fault : () => fault;
    },
  };
}

function toFakeRequest({
  method = '',
  url = '',
  params = {},
  headers,
  data,
}: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: method.toUpperCase(),
    path: url,
    query: params,
    token: headers.get('Authorization', /^Bearer (.+)$/)?.[1],
    body: data === undefined ? undefined : JSON.parse(data),
  };
}

/** Serialises the body, so that the client shares no objects with the server. */
function toAxiosResponse(
  { status, body }: FakeResponse,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const response = { status, statusText: '', headers: {}, data: JSON.stringify(body), config };
  if (config.validateStatus?.(status)) return response;
  throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}
