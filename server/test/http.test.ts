import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { buildContent } from './support/builders.js';
import { createSignedInApp, createTestApp } from './support/test-app.js';

describe('GET /health', () => {
  it('answers 200 when the database responds', async () => {
    const { guest } = await createTestApp();

    expect(await guest.send('GET', '/health')).toMatchObject({
      status: 200,
      body: { status: 'ok' },
    });
  });

  it('answers 503 when the database fails', async () => {
    const { guest, db } = await createTestApp();
    db.$client.close();

    expect(await guest.send('GET', '/health')).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
  });
});

describe('response headers', () => {
  it.each(['/health', '/charts', '/unknown'])('forbid caching and sniffing on %s', async (path) => {
    const { guest } = await createTestApp();

    const { headers } = await guest.send('GET', path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  it('announce a compressed page', async () => {
    const { client, fetchPath } = await createSignedInApp();
    await client.putChart(randomUUID(), { content: buildContent({ noteCount: 100 }) });

    const response = await fetchPath('/charts', {
      headers: { Authorization: `Bearer ${client.session.idToken}`, 'Accept-Encoding': 'gzip' },
    });

    expect(response.headers.get('Content-Encoding')).toBe('gzip');
    expect(JSON.parse(gunzipSync(await response.arrayBuffer())).charts).toHaveLength(1);
  });

  it.each([
    ['OPTIONS', 'https://app.example.com', 'https://app.example.com'],
    ['GET', 'https://app.example.com', 'https://app.example.com'],
    ['OPTIONS', 'https://other.example.com', null],
  ])('answer %s from %s with the allowed origin %s', async (method, origin, expectedOrigin) => {
    const { guest } = await createTestApp({ corsOrigins: ['https://app.example.com'] });

    const { headers } = await guest.send(method, '/charts', {
      headers: { Origin: origin, 'Access-Control-Request-Method': 'GET' },
    });

    expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
  });
});

describe('a failed write', () => {
  async function putChartWithoutWriteAccess() {
    const { client, db, logLines } = await createSignedInApp();
    const content = buildContent({ title: 'Private title' });
    await client.putChart(randomUUID(), { content });
    await db.$client.execute('PRAGMA query_only = ON');
    return { client, logLines, response: await client.putChart(randomUUID(), { content }) };
  }

  it('answers 500 without details', async () => {
    const { response } = await putChartWithoutWriteAccess();

    expect(response).toMatchObject({
      status: 500,
      body: { code: 'internal_error', message: 'Internal server error' },
    });
  });

  it('is logged with its cause', async () => {
    const { logLines } = await putChartWithoutWriteAccess();

    expect(JSON.parse(logLines.at(-1))).toMatchObject({
      method: 'PUT',
      status: 500,
      err: { code: 'SQLITE_READONLY' },
    });
  });

  it('leaves no token, email or chart content in the log', async () => {
    const { client, logLines } = await putChartWithoutWriteAccess();

    const secrets = [client.session.idToken, client.session.email, 'Private title'];
    expect(secrets.filter((secret) => logLines.join('').includes(secret))).toEqual([]);
  });
});
