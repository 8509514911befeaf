import { buildChart, createIdSequence } from '@/test/chart-builders';
import { buildUpload } from '@/test/chart-uploads';
import { createFakeConnection, createFakeServer } from '@/test/fake-server';

import { createApiClient } from '../api-client';
import { parseRemoteChart } from '../remote-chart';

const EMAIL = 'ana@example.com';
const createId = createIdSequence();

async function createSignedInClient() {
  const server = createFakeServer();
  const connection = createFakeConnection(server);
  const credentials = { token: undefined };
  const api = createApiClient({
    baseUrl: '',
    getToken: () => credentials.token,
    adapter: connection.adapter,
  });
  credentials.token = (await api.signIn(`dev:${EMAIL}`)).idToken;
  return { api, server, connection, credentials };
}

describe('bearer token', () => {
  it('is absent without a session', async () => {
    const { connection } = await createSignedInClient();

    expect(connection.requests[0].token).toBeUndefined();
  });

  it('is the one that was current when the call started', async () => {
    const { api, connection, credentials } = await createSignedInClient();
    const expectedToken = credentials.token;

    const page = api.listCharts(undefined);
    credentials.token = 'token-of-another-account';
    await page;

    expect(connection.requests.at(-1).token).toBe(expectedToken);
  });

  it('does not replace an explicit token', async () => {
    const { api, connection } = await createSignedInClient();

    await api.signOut('previous-token');

    expect(connection.requests.at(-1).token).toBe('previous-token');
  });
});

describe('errors', () => {
  it.each([
    [400, 'rejected'],
    [401, 'unauthorized'],
    [404, 'unavailable'],
    [413, 'rejected'],
    [429, 'unavailable'],
    [500, 'unavailable'],
    [503, 'unavailable'],
  ])('reports status %i as %s', async (status, kind) => {
    const { api, connection } = await createSignedInClient();
    connection.setFault({ status, body: '<html>Proxy error</html>' });

    await expect(api.listCharts(undefined)).rejects.toMatchObject({ kind, status });
  });

  it("carries the server's code and message", async () => {
    const { api, connection } = await createSignedInClient();
    const body = { code: 'quota_exceeded', message: 'The account is full' };
    connection.setFault({ status: 413, body });

    await expect(api.putChart(createId(), buildUpload())).rejects.toMatchObject(body);
  });

  it('reports a lost response as a network error', async () => {
    const { api, connection } = await createSignedInClient();
    connection.setFault('lostResponse');

    await expect(api.deleteAccount()).rejects.toMatchObject({ kind: 'network' });
  });

  it('rejects when its signal aborts a stalled request', async () => {
    const { api, connection } = await createSignedInClient();
    const controller = new AbortController();
    connection.setFault('stalledRequest');

    const page = api.listCharts(undefined, controller.signal);
    controller.abort();

    await expect(page).rejects.toMatchObject({ kind: 'aborted' });
  });

  it('sends nothing when the signal is already aborted', async () => {
    const { api, server } = await createSignedInClient();

    await expect(api.deleteAccount(AbortSignal.abort())).rejects.toMatchObject({ kind: 'aborted' });
    expect(server.hasAccount(EMAIL)).toBe(true);
  });
});

describe('response validation', () => {
  const CAPTIVE_PORTAL_RESPONSE = { status: 200, body: '<html>Accept the Wi-Fi terms</html>' };

  it('rejects a page with an invalid envelope', async () => {
    const { api, connection } = await createSignedInClient();
    connection.setFault(CAPTIVE_PORTAL_RESPONSE);

    await expect(api.listCharts(undefined)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  it("does not take a captive portal's page for a deleted account", async () => {
    const { api, connection } = await createSignedInClient();
    connection.setFault(CAPTIVE_PORTAL_RESPONSE);

    await expect(api.deleteAccount()).rejects.toMatchObject({ kind: 'network' });
  });

  it.each([
    ['an invalid field', { content: buildChart([{}], { bpm: 1 }) }, 'invalid'],
    [
      'a note outside its measure',
      { content: buildChart([{ subdivision: 4, kick: '----x' }]) },
      'invalid',
    ],
    ['an invalid timestamp', { updatedAt: 'yesterday' }, 'invalid'],
    ['a newer formatVersion', { formatVersion: 2, content: { tracks: [] } }, 'newerFormat'],
  ])('isolates a chart with %s from the rest of its page', async (_, overrides, reason) => {
    const { api, server } = await createSignedInClient();
    const unreadableChart = { id: createId(), ...buildUpload(overrides) };
    server.storeChart(EMAIL, unreadableChart);
    server.storeChart(EMAIL, { id: createId(), ...buildUpload() });

    const { charts } = await api.listCharts(undefined);

    const { id, version, writeId } = unreadableChart;
    expect(charts.map(parseRemoteChart)).toEqual([
      { kind: 'unreadable', reason, id, version, writeId },
      expect.objectContaining({ kind: 'chart', content: buildChart() }),
    ]);
  });

  it('reports a conflict with a chart in a newer format', async () => {
    const { api, server } = await createSignedInClient();
    const id = createId();
    server.storeChart(EMAIL, { id, ...buildUpload({ formatVersion: 2 }) });

    expect(await api.putChart(id, buildUpload())).toMatchObject({
      status: 'conflict',
      chart: { kind: 'unreadable', reason: 'newerFormat' },
    });
  });
});
