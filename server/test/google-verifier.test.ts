import { createLocalJWKSet, errors, exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect, it } from 'vitest';
import { createGoogleVerifier } from '../src/auth/google-verifier.js';
import { createTestApp } from './support/test-app.js';

const CLIENT_IDS = ['ios.apps.googleusercontent.com', 'web.apps.googleusercontent.com'];
const NOW_SECONDS = Math.floor(Date.now() / 1000);
const VALID_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: CLIENT_IDS[0],
  sub: '1234567890',
  email: 'ana@example.com',
  email_verified: true,
  exp: NOW_SECONDS + 3600,
};

const googleKeys = await generateKeyPair('RS256');
const otherKeys = await generateKeyPair('RS256');
const localKeySet = createLocalJWKSet({
  keys: [{ ...(await exportJWK(googleKeys.publicKey)), kid: 'current' }],
});

function signToken(claims = {}, { key = googleKeys.privateKey, ...header } = {}) {
  return new SignJWT({ ...VALID_CLAIMS, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'current', ...header })
    .sign(key);
}

async function postIdToken(idToken, keySet = localKeySet) {
  const { guest } = await createTestApp({
    verifyIdToken: createGoogleVerifier(CLIENT_IDS, keySet),
  });
  return guest.send('POST', '/auth/google', { body: { idToken } });
}

it('identifies the user by the sub claim', async () => {
  const identity = await createGoogleVerifier(CLIENT_IDS, localKeySet)(await signToken());

  expect(identity).toEqual({ provider: 'google', subject: '1234567890', email: 'ana@example.com' });
});

it.each([
  ['the issuer without a scheme', { iss: 'accounts.google.com' }],
  ['any configured client ID', { aud: CLIENT_IDS[1] }],
  ['an expiry within the clock tolerance', { exp: NOW_SECONDS - 10 }],
])('accepts a token with %s', async (_, claims) => {
  expect(await postIdToken(await signToken(claims))).toMatchObject({
    status: 200,
    body: { email: 'ana@example.com' },
  });
});

it.each([
  ['another issuer', () => signToken({ iss: 'https://accounts.example.com' })],
  ["another app's audience", () => signToken({ aud: 'other.apps.googleusercontent.com' })],
  ['a past expiry', () => signToken({ exp: NOW_SECONDS - 301 })],
  ['no expiry', () => signToken({ exp: undefined })],
  ['no subject', () => signToken({ sub: undefined })],
  ['an unverified email', () => signToken({ email_verified: false })],
  ['the signature of another key', () => signToken({}, { key: otherKeys.privateKey })],
  ['an unknown key id', () => signToken({}, { kid: 'retired' })],
  ['a symmetric signature', () => signToken({}, { alg: 'HS256', key: new Uint8Array(32) })],
  ['no signature', () => new UnsecuredJWT(VALID_CLAIMS).encode()],
  ['the test login format', () => 'dev:ana@example.com'],
])('answers 401 to a token with %s', async (_, createToken) => {
  expect(await postIdToken(await createToken())).toMatchObject({
    status: 401,
    body: { code: 'unauthorized' },
  });
});

it.each([
  ['a network error', new TypeError('fetch failed')],
  ['a timeout', new errors.JWKSTimeout()],
])("answers 503 when fetching Google's keys ends in %s", async (_, error) => {
  const response = await postIdToken(await signToken(), () => Promise.reject(error));

  expect(response).toMatchObject({ status: 503, body: { code: 'unavailable' } });
});
