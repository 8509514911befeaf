import { afterEach, describe, expect, it, vi } from 'vitest';
import { sessionTokens } from '../src/db/schema.js';
import { createSignedInApp, createTestApp, readAllFiles } from './support/test-app.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function advanceClock(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
}

afterEach(() => {
  vi.useRealTimers();
});

describe('POST /auth/google', () => {
  it('returns a 256-bit token that is valid for an hour', async () => {
    vi.setSystemTime('2026-03-01T10:00:00.000Z');
    const { client } = await createSignedInApp();

    expect(client.session).toMatchObject({
      email: 'ana@example.com',
      expiresAt: '2026-03-01T11:00:00.000Z',
    });
    expect(Buffer.from(client.session.idToken, 'base64url')).toHaveLength(32);
  });

  it('finds the account by subject when its email has changed', async () => {
    const verifyIdToken = async (idToken) => ({ provider: 'google', subject: '1', email: idToken });
    const { guest } = await createTestApp({ verifyIdToken });
    const { userId, epoch } = (await guest.signIn('old@example.com')).session;

    const { session } = await guest.signIn('new@example.com');

    expect(session).toMatchObject({ userId, epoch, email: 'dev:new@example.com' });
  });

  it('keeps accounts apart that share an email but not a subject', async () => {
    const verifyIdToken = async (subject) => ({
      provider: 'google',
      subject,
      email: 'a@example.com',
    });
    const { guest } = await createTestApp({ verifyIdToken });

    const [first, second] = [await guest.signIn('1'), await guest.signIn('2')];

    expect(first.session.userId).not.toBe(second.session.userId);
  });

  it('creates one account for concurrent first sign-ins', async () => {
    const { guest } = await createTestApp();

    const clients = await Promise.all(Array.from({ length: 10 }, () => guest.signIn()));

    expect(new Set(clients.map((client) => client.session.userId)).size).toBe(1);
  });

  it('does not store the token itself', async () => {
    const { client, directory } = await createSignedInApp();

    expect(readAllFiles(directory).includes(client.session.idToken)).toBe(false);
  });

  it('removes tokens that can no longer be refreshed', async () => {
    const { guest, db } = await createSignedInApp();
    advanceClock(91 * DAY_MS);

    await guest.signIn('ben@example.com');

    expect(await db.$count(sessionTokens)).toBe(1);
  });
});

describe('token lifetime', () => {
  it.each([
    [59, 200],
    [61, 401],
  ])('after %i minutes a chart request answers %i', async (minuteCount, status) => {
    const { client } = await createSignedInApp();
    advanceClock(minuteCount * MINUTE_MS);

    expect(await client.getPage()).toMatchObject({ status });
  });

  it.each([
    [89, 200],
    [91, 401],
  ])('after %i days a refresh answers %i', async (dayCount, status) => {
    const { client } = await createSignedInApp();
    advanceClock(dayCount * DAY_MS);

    expect(await client.send('POST', '/auth/refresh')).toMatchObject({ status });
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired token with a valid one for the same account', async () => {
    const { client } = await createSignedInApp();
    advanceClock(DAY_MS);

    const refreshed = await client.refreshSession();

    const { userId, email, epoch } = client.session;
    expect(refreshed.session).toMatchObject({ userId, email, epoch });
    expect(await refreshed.getPage()).toMatchObject({ status: 200 });
  });

  it('can be repeated after a lost response', async () => {
    const { client } = await createSignedInApp();
    await client.refreshSession();

    const retried = await client.refreshSession();

    expect(await retried.getPage()).toMatchObject({ status: 200 });
  });

  it('keeps the received token valid when a delayed refresh arrives after it', async () => {
    const { client } = await createSignedInApp();
    const received = await client.refreshSession();

    await client.refreshSession();

    expect(await received.getPage()).toMatchObject({ status: 200 });
  });

  it('revokes the previous token and its other successors when a new token is first used', async () => {
    const { client } = await createSignedInApp();
    const [lost, received] = [await client.refreshSession(), await client.refreshSession()];

    await received.getPage();

    expect(await client.send('POST', '/auth/refresh')).toMatchObject({ status: 401 });
    expect(await lost.getPage()).toMatchObject({ status: 401 });
  });

  it('keeps one token when two successors are first used together', async () => {
    const { client, db } = await createSignedInApp();
    const successors = [await client.refreshSession(), await client.refreshSession()];

    await Promise.all(successors.map((successor) => successor.getPage()));

    expect(await db.$count(sessionTokens)).toBe(1);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes every token of the session, even with an expired one', async () => {
    const { client } = await createSignedInApp();
    advanceClock(DAY_MS);
    const refreshed = await client.refreshSession();

    expect(await client.send('POST', '/auth/sign-out')).toMatchObject({ status: 204 });
    expect(await client.send('POST', '/auth/refresh')).toMatchObject({ status: 401 });
    expect(await refreshed.getPage()).toMatchObject({ status: 401 });
  });

  it('leaves the session of another device', async () => {
    const { client, guest } = await createSignedInApp();
    const otherDevice = await guest.signIn();

    await client.send('POST', '/auth/sign-out');

    expect(await otherDevice.getPage()).toMatchObject({ status: 200 });
  });

  it('succeeds for a token that is already revoked', async () => {
    const { client } = await createSignedInApp();
    await client.send('POST', '/auth/sign-out');

    expect(await client.send('POST', '/auth/sign-out')).toMatchObject({ status: 204 });
  });
});
