import { randomUUID } from 'node:crypto';

import { omit } from 'es-toolkit';

import { createApiClient } from '@/src/api/api-client';
import { parseRemoteChart } from '@/src/api/remote-chart';

import { buildUpload } from '../chart-uploads';
import { buildChart } from '../chart-builders';
import { startDevServer } from '../dev-server';
import { createFakeConnection, createFakeServer } from '../fake-server';

const UNAUTHORIZED = { kind: 'unauthorized', code: 'unauthorized' };
const INVALID_REQUEST = { kind: 'rejected', code: 'invalid_request' };
const id = randomUUID();
const { adapter } = createFakeConnection(createFakeServer());
let devServer;

beforeAll(async () => {
  devServer = await startDevServer();
});

afterAll(() => devServer.stop());

function toRemoteChart(upload) {
  return { kind: 'chart', id, ...omit(upload, ['formatVersion']) };
}

describe.each([
  ['fake', () => ({ baseUrl: '', adapter })],
  ['real', () => ({ baseUrl: devServer.url })],
])('the %s server', (_, getTransport) => {
  function createClient(session?) {
    return { ...createApiClient({ ...getTransport(), getToken: () => session?.idToken }), session };
  }

  async function signIn(email = `${randomUUID()}@example.com`) {
    return createClient(await createClient().signIn(`dev:${email}`));
  }

  async function refreshSession(client) {
    return createClient(await client.refreshSession(client.session.idToken));
  }

  it('gives each sign-in its own token for the same account', async () => {
    const { idToken, userId, epoch, email } = (await signIn()).session;

    const { session } = await signIn(email);

    expect(session).toMatchObject({ userId, epoch, email });
    expect(session.idToken).not.toBe(idToken);
  });

  it('refuses an invalid ID token', async () => {
    await expect(createClient().signIn('invalid')).rejects.toMatchObject(UNAUTHORIZED);
  });

  it('refuses a request without a session', async () => {
    await expect(createClient().listCharts(undefined)).rejects.toMatchObject(UNAUTHORIZED);
  });

  it('keeps earlier tokens until a refreshed one is first used', async () => {
    const client = await signIn();
    const [lost, received] = [await refreshSession(client), await refreshSession(client)];

    await received.listCharts(undefined);

    await expect(refreshSession(client)).rejects.toMatchObject(UNAUTHORIZED);
    await expect(lost.listCharts(undefined)).rejects.toMatchObject(UNAUTHORIZED);
  });

  it('revokes only the session that signs out', async () => {
    const client = await signIn();
    const otherDevice = await signIn(client.session.email);

    await client.signOut(client.session.idToken);

    await expect(refreshSession(client)).rejects.toMatchObject(UNAUTHORIZED);
    expect(await otherDevice.listCharts(undefined)).toMatchObject({ charts: [] });
  });

  it('stores a new chart at any version', async () => {
    const client = await signIn();
    const upload = buildUpload({ version: 5, content: buildChart([{ snare: '--a-', cue: '🥁' }]) });

    expect(await client.putChart(id, upload)).toEqual({ status: 'stored', version: 5 });
    expect((await client.listCharts(undefined)).charts).toEqual([{ id, ...upload }]);
  });

  it.each([1, 2, 4])('answers version %i with stored version 2', async (version) => {
    const client = await signIn();
    const stored = buildUpload({ version: 2 });
    await client.putChart(id, stored);

    const expectedResult = { status: 'conflict', chart: toRemoteChart(stored) };
    expect(await client.putChart(id, { ...stored, version })).toEqual(expectedResult);
    expect(await client.deleteChart(id, { version, writeId: randomUUID() })).toEqual(
      expectedResult,
    );
  });

  it('stores a tombstone for an unknown id, which the next version replaces', async () => {
    const client = await signIn();
    const deletion = { version: 1, writeId: randomUUID() };

    await client.deleteChart(id, deletion);

    expect(await client.putChart(id, buildUpload())).toEqual({
      status: 'conflict',
      chart: { kind: 'tombstone', id, ...deletion, deletedAt: expect.any(String) },
    });
    expect(await client.putChart(id, buildUpload({ version: 2 }))).toMatchObject({
      status: 'stored',
    });
  });

  it('lists only the changes after a cursor', async () => {
    const client = await signIn();
    await client.putChart(id, buildUpload());
    await client.putChart(randomUUID(), buildUpload());
    const { cursor } = await client.listCharts(undefined);
    expect(await client.listCharts(cursor)).toEqual({ charts: [], cursor, hasMore: false });

    await client.deleteChart(id, { version: 2, writeId: randomUUID() });

    expect((await client.listCharts(cursor)).charts).toMatchObject([
      { id, deletedAt: expect.any(String) },
    ]);
  });

  it('pages by 100 charts in the order of their changes', async () => {
    const client = await signIn();
    const ids = Array.from({ length: 101 }, () => randomUUID());
    for (const chartId of ids) await client.putChart(chartId, buildUpload());

    const firstPage = await client.listCharts(undefined);
    const secondPage = await client.listCharts(firstPage.cursor);

    expect(firstPage.hasMore).toBe(true);
    expect(firstPage.charts.map((chart) => chart.id)).toEqual(ids.slice(0, 100));
    expect(secondPage).toMatchObject({ charts: [{ id: ids[100] }], hasMore: false });
  });

  it('keeps the same id apart in two accounts', async () => {
    const [owner, otherUser] = [await signIn(), await signIn()];
    const upload = buildUpload();
    await owner.putChart(id, upload);

    expect(await otherUser.putChart(id, buildUpload())).toMatchObject({ status: 'stored' });
    expect((await owner.listCharts(undefined)).charts).toEqual([{ id, ...upload }]);
  });

  it.each([
    ['an unknown formatVersion', id, { formatVersion: 2 }],
    ['invalid content', id, { content: buildChart([{}], { bpm: 301 }) }],
    ['version 0', id, { version: 0 }],
    ['an id that is not a UUID', 'chart-1', {}],
  ])('rejects an upload with %s', async (_name, chartId, overrides) => {
    const client = await signIn();

    await expect(client.putChart(chartId, buildUpload(overrides))).rejects.toMatchObject(
      INVALID_REQUEST,
    );
  });

  it('deletes an account with its sessions and charts', async () => {
    const client = await signIn();
    const otherDevice = await signIn(client.session.email);
    await client.putChart(id, buildUpload());

    await client.deleteAccount();

    const recreated = await signIn(client.session.email);
    await expect(refreshSession(otherDevice)).rejects.toMatchObject(UNAUTHORIZED);
    expect(recreated.session.userId).not.toBe(client.session.userId);
    expect((await recreated.listCharts(undefined)).charts).toEqual([]);
  });
});

it('seeds the development account with twelve charts that the app can read', async () => {
  let token;
  const client = createApiClient({ baseUrl: devServer.url, getToken: () => token });
  token = (await client.signIn('dev:drummer@example.com')).idToken;

  const { charts } = await client.listCharts(undefined);

  expect(charts.map((chart) => parseRemoteChart(chart).kind)).toEqual(Array(12).fill('chart'));
});
