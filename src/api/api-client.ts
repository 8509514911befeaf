import { z } from 'zod';

import { ApiError } from './api-error';
import type {
  ChartPage,
  ChartUpload,
  DeleteChartData,
  Session,
  SignInRequest,
} from './generated/types.gen';
import { zChartPage, zSession, zStoredVersion, zVersionConflict } from './generated/zod.gen';
import {
  createBearerHeader,
  createHttpClient,
  type HttpClientOptions,
  type HttpRequest,
  type SendRequest,
} from './http-client';
import {
  chartEnvelopeSchema,
  parseRemoteChart,
  type ChartEnvelope,
  type RemoteChart,
} from './remote-chart';

/** Content validation is expensive, so the caller passes the charts it needs to `parseRemoteChart`. */
type EnvelopePage = Omit<ChartPage, 'charts'> & { charts: ChartEnvelope[] };

export type WriteResult =
  { status: 'stored'; version: number } | { status: 'conflict'; chart: RemoteChart };

/** Each method sends one request, and rejects with an `ApiError`. None retries or refreshes. */
export interface ApiClient {
  signIn(googleIdToken: string, signal?: AbortSignal): Promise<Session>;
  refreshSession(token: string, signal?: AbortSignal): Promise<Session>;
  signOut(token: string, signal?: AbortSignal): Promise<void>;
  listCharts(since: number | undefined, signal?: AbortSignal): Promise<EnvelopePage>;
  putChart(id: string, upload: ChartUpload, signal?: AbortSignal): Promise<WriteResult>;
  deleteChart(
    id: string,
    deletion: DeleteChartData['query'],
    signal?: AbortSignal,
  ): Promise<WriteResult>;
  deleteAccount(signal?: AbortSignal): Promise<void>;
}

const pageEnvelopeSchema = zChartPage.extend({ charts: z.array(chartEnvelopeSchema) });
const conflictEnvelopeSchema = zVersionConflict.extend({ chart: chartEnvelopeSchema });

export function createApiClient(options: HttpClientOptions): ApiClient {
  const send = createHttpClient(options);
  return {
    async signIn(googleIdToken, signal) {
      const data: SignInRequest = { idToken: googleIdToken };
      const response = await send({ method: 'POST', url: '/auth/google', data, signal });
      return parseBody(zSession, response.data);
    },

    async refreshSession(token, signal) {
      const headers = createBearerHeader(token);
      const response = await send({ method: 'POST', url: '/auth/refresh', headers, signal });
      return parseBody(zSession, response.data);
    },

    async signOut(token, signal) {
      const headers = createBearerHeader(token);
      await send({ method: 'POST', url: '/auth/sign-out', headers, signal });
    },

    async listCharts(since, signal) {
      const response = await send({ method: 'GET', url: '/charts', params: { since }, signal });
      return parseBody(pageEnvelopeSchema, response.data);
    },

    putChart(id, upload, signal) {
      return sendWrite(send, { method: 'PUT', url: `/charts/${id}`, data: upload, signal });
    },

    deleteChart(id, deletion, signal) {
      return sendWrite(send, { method: 'DELETE', url: `/charts/${id}`, params: deletion, signal });
    },

    async deleteAccount(signal) {
      await send({
        method: 'DELETE',
        url: '/account',
        signal,
        validateStatus: (status) => status === 204,
      });
    },
  };
}

async function sendWrite(send: SendRequest, request: HttpRequest): Promise<WriteResult> {
  const response = await send({
    ...request,
    validateStatus: (status) => status === 200 || status === 409,
  });
  if (response.status === 200)
    return { status: 'stored', ...parseBody(zStoredVersion, response.data) };
  const { chart } = parseBody(conflictEnvelopeSchema, response.data);
  return { status: 'conflict', chart: parseRemoteChart(chart) };
}

function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new ApiError('invalidResponse', `Invalid response body: ${z.prettifyError(result.error)}`);
}
