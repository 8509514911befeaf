import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { withTimeout } from 'es-toolkit';

import { REQUEST_TIMEOUT_MS } from '@/src/api/http-client';

import { getOAuthRedirectUri } from './oauth-redirect';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

export interface GoogleSignIn {
  /** Shows Google's account chooser. Resolves to an ID token, or to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
}

/** Runs the authorization code flow with PKCE, as a public client without a secret. */
export function createGoogleSignIn(clientId: string, applicationId: string): GoogleSignIn {
  return {
    async requestIdToken() {
      const request = new AuthRequest({
        clientId,
        redirectUri: getOAuthRedirectUri(applicationId),
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(GOOGLE_ENDPOINTS);
      if (result.type === 'success') {
        return withTimeout(() => exchangeCode(request, result.params.code), REQUEST_TIMEOUT_MS);
      }
      if (result.type === 'error' && result.error?.code !== 'access_denied') throw result.error;
      return null;
    },
  };
}

async function exchangeCode(request: AuthRequest, code: string): Promise<string> {
  const { clientId, redirectUri, codeVerifier = '' } = request;
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error("Google's token response has no id_token");
  return idToken;
}
