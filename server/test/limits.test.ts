import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { charts } from '../src/db/schema.js';
import { buildContent } from './support/builders.js';
import { createSignedInApp, createTestApp } from './support/test-app.js';

const MEGABYTE = 1024 * 1024;
const TOO_LARGE = { status: 413, body: { code: 'payload_too_large' } };
const OVER_QUOTA = { status: 413, body: { code: 'quota_exceeded' } };
const RATE_LIMITED = { status: 429, body: { code: 'rate_limited' } };
const id = randomUUID();

describe('body size', () => {
  const oversizedUpload = { body: ' '.repeat(20 * MEGABYTE + 1) };

  it('refuses an upload of more than 20 MB', async () => {
    const { client } = await createSignedInApp();

    expect(await client.send('PUT', `/charts/${id}`, oversizedUpload)).toMatchObject(TOO_LARGE);
  });

  it('authenticates an upload before reading it', async () => {
    const { guest } = await createTestApp();

    expect(await guest.send('PUT', `/charts/${id}`, oversizedUpload)).toMatchObject({
      status: 401,
    });
  });

  it.each([
    ['POST', '/auth/google'],
    ['POST', '/auth/refresh'],
    ['DELETE', '/account'],
  ])('refuses more than 16 kB on %s %s', async (method, path) => {
    const { client } = await createSignedInApp();

    expect(await client.send(method, path, { body: ' '.repeat(16 * 1024 + 1) })).toMatchObject(
      TOO_LARGE,
    );
  });

  it('accepts 500 measures of 7/4 with ten notes and a sticking on every thirty-second', async () => {
    const { client } = await createSignedInApp();
    const measure = {
      notes: Array(560).fill({ piece: 'hhClosed', slot: 55, articulation: 'accentedFlam' }),
      stickings: Array(56).fill({ slot: 55, hand: 'R' }),
      section: '🥁'.repeat(40),
      cue: '🥁'.repeat(80),
    };
    const content = buildContent({ measureCount: 500, measure });

    expect(await client.putChart(id, { content })).toMatchObject({ status: 200 });
  });
});

describe('account quota', () => {
  /** The account holds the chart `id` and `rowCount` further rows of `byteCount` bytes each. */
  async function createFilledAccount(rowCount, byteCount) {
    const { client, db } = await createSignedInApp();
    await client.putChart(id);
    const row = {
      ownerId: client.session.userId,
      version: 1,
      writeId: '',
      changeNumber: 0,
      byteCount,
      document: {},
    };
    const rows = Array.from({ length: rowCount }, () => ({ ...row, id: randomUUID() }));
    while (rows.length > 0) await db.insert(charts).values(rows.splice(0, 1000));
    return client;
  }

  it('accepts chart 10,000 and refuses the next', async () => {
    const client = await createFilledAccount(9998, 1);

    expect(await client.putChart()).toMatchObject({ status: 200 });
    expect(await client.putChart()).toMatchObject(OVER_QUOTA);
  });

  it('accepts an edit in a full account', async () => {
    const client = await createFilledAccount(9999, 1);

    expect(await client.putChart(id, { version: 2 })).toMatchObject({ status: 200 });
  });

  it('does not count tombstones', async () => {
    const client = await createFilledAccount(9999, 1);

    await client.deleteChart(id, 2);

    expect(await client.putChart()).toMatchObject({ status: 200 });
  });

  it('refuses an edit that takes the account over 500 MB', async () => {
    const client = await createFilledAccount(1, 500 * MEGABYTE - 2000);
    const content = buildContent({ noteCount: 100 });

    expect(await client.putChart(id, { version: 2, content })).toMatchObject(OVER_QUOTA);
    expect(await client.putChart(id, { version: 2 })).toMatchObject({ status: 200 });
  });
});

describe('request rate', () => {
  afterEach(() => {
    vi.useRealTimers();
  });

  async function repeatRequest(requestCount, sendRequest) {
    for (let index = 1; index < requestCount; index += 1) await sendRequest(index);
    return sendRequest(requestCount);
  }

  function refreshFrom(guest, forwardedFor) {
    return guest.send('POST', '/auth/refresh', { headers: { 'X-Forwarded-For': forwardedFor } });
  }

  it('allows an account 3,000 chart requests a minute without affecting another', async () => {
    vi.setSystemTime(Date.now());
    const { client, guest } = await createSignedInApp();

    expect(await repeatRequest(3000, () => client.getPage())).toMatchObject({ status: 200 });
    expect(await client.getPage()).toMatchObject(RATE_LIMITED);
    expect(await (await guest.signIn('ben@example.com')).getPage()).toMatchObject({ status: 200 });
  });

  it('limits authentication requests until Retry-After has passed', async () => {
    vi.setSystemTime(Date.now());
    const { guest } = await createTestApp();

    const response = await repeatRequest(121, () => guest.send('POST', '/auth/refresh'));
    vi.setSystemTime(Date.now() + Number(response.headers.get('Retry-After')) * 1000);

    expect(response).toMatchObject(RATE_LIMITED);
    expect(await guest.send('POST', '/auth/refresh')).toMatchObject({ status: 401 });
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const { guest } = await createTestApp();

    expect(
      await repeatRequest(121, (index) => refreshFrom(guest, `192.0.2.${index}`)),
    ).toMatchObject(RATE_LIMITED);
  });

  it('counts by the address that a trusted proxy appended', async () => {
    const { guest } = await createTestApp({ trustProxy: true });

    expect(
      await repeatRequest(121, (index) => refreshFrom(guest, `192.0.2.${index}, 198.51.100.1`)),
    ).toMatchObject(RATE_LIMITED);
    expect(await refreshFrom(guest, '198.51.100.2')).toMatchObject({ status: 401 });
  });
});
