import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createDeviceBackupService } from '../backup-config';

// Only native modules and fetch are replaced: expo-auth-session itself runs.
jest.mock('expo-application', () => ({ applicationId: 'app.flamacue' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const CLIENT_ID = `${Platform.OS}.apps.googleusercontent.com`;
const REDIRECT_URI = 'app.flamacue:/oauthredirect';

function requestIdToken() {
  return createDeviceBackupService().googleSignIn.requestIdToken();
}

function mockRedirect(params) {
  openAuthSessionAsync.mockImplementation(async (url) => {
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `${REDIRECT_URI}?${new URLSearchParams({ state, ...params })}` };
  });
}

function mockTokenResponse(body) {
  global.fetch = jest.fn(async () => ({ headers: new Map(), json: async () => body }));
}

function getAuthorizationParams() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_SERVER_URL: 'https://backup.example.com',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android.apps.googleusercontent.com',
  });
  mockRedirect({ code: 'authorization-code' });
  mockTokenResponse({ access_token: 'access-token', id_token: 'google-id-token' });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('backup configuration', () => {
  it("uses the build's server address", () => {
    expect(createDeviceBackupService().serverUrl).toBe('https://backup.example.com');
  });

  it.each(['EXPO_PUBLIC_SERVER_URL', `EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`])(
    'is unavailable without %s',
    (variable) => {
      Reflect.deleteProperty(process.env, variable);

      expect(createDeviceBackupService()).toBeNull();
    },
  );

  it.each(['http://backup.example.com', 'backup.example.com'])('refuses the address %s', (url) => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    Object.assign(process.env, { EXPO_PUBLIC_SERVER_URL: url });

    expect(createDeviceBackupService()).toBeNull();
    expect(logError).toHaveBeenCalledWith(expect.stringContaining('is not an HTTPS URL'));
    logError.mockClear();
  });
});

describe('Google sign-in', () => {
  it("asks Google for a code with this platform's client ID", async () => {
    await requestIdToken();

    const [url, returnUrl] = openAuthSessionAsync.mock.lastCall;
    expect(url).toContain('https://accounts.google.com/o/oauth2/v2/auth?');
    expect(returnUrl).toBe(REDIRECT_URI);
    expect(getAuthorizationParams()).toMatchObject({
      client_id: CLIENT_ID,
      redirect_uri: REDIRECT_URI,
      response_type: 'code',
      scope: 'openid email',
      prompt: 'select_account',
      code_challenge_method: 'S256',
    });
  });

  it('exchanges the code with the PKCE verifier and no secret', async () => {
    expect(await requestIdToken()).toBe('google-id-token');

    const [url, { body }] = fetch.mock.lastCall;
    const { code_verifier: verifier, ...params } = Object.fromEntries(new URLSearchParams(body));
    expect(url).toBe('https://oauth2.googleapis.com/token');
    expect(params).toEqual({
      grant_type: 'authorization_code',
      code: 'authorization-code',
      client_id: CLIENT_ID,
      redirect_uri: REDIRECT_URI,
    });
    expect(createHash('sha256').update(verifier).digest('base64url')).toBe(
      getAuthorizationParams().code_challenge,
    );
  });

  it('uses a new PKCE challenge for each attempt', async () => {
    const { googleSignIn } = createDeviceBackupService();
    await googleSignIn.requestIdToken();
    const firstChallenge = getAuthorizationParams().code_challenge;

    await googleSignIn.requestIdToken();

    expect(getAuthorizationParams().code_challenge).not.toBe(firstChallenge);
  });

  it.each(['cancel', 'dismiss', 'locked'])(
    'treats the browser result "%s" as cancellation',
    async (type) => {
      openAuthSessionAsync.mockResolvedValue({ type });

      expect(await requestIdToken()).toBeNull();
      expect(fetch).not.toHaveBeenCalled();
    },
  );

  it('treats declined consent as cancellation', async () => {
    mockRedirect({ error: 'access_denied' });

    expect(await requestIdToken()).toBeNull();
  });

  it('rejects a redirect with the state of another request', async () => {
    mockRedirect({ code: 'authorization-code', state: 'other-state' });

    await expect(requestIdToken()).rejects.toMatchObject({ code: 'state_mismatch' });
    expect(fetch).not.toHaveBeenCalled();
  });

  it('rejects when Google refuses the code', async () => {
    mockTokenResponse({ error: 'invalid_grant' });

    await expect(requestIdToken()).rejects.toMatchObject({ code: 'invalid_grant' });
  });

  it('rejects a token response without an ID token', async () => {
    mockTokenResponse({ access_token: 'access-token' });

    await expect(requestIdToken()).rejects.toThrow('no id_token');
  });

  it('rejects when the exchange stalls for 15 s', async () => {
    jest.useFakeTimers();
    fetch.mockReturnValue(new Promise(() => {}));

    const outcome = requestIdToken().catch((error) => error);
    await jest.advanceTimersByTimeAsync(15_000);

    expect((await outcome).message).toContain('timed out');
  });
});
