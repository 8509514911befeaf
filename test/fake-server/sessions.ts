import type { Session } from '@/src/api/generated/types.gen';
import type { CreateId } from '@/src/chart/model';

import type { Account } from './accounts';

const TOKEN_LIFETIME_MS = 60 * 60 * 1000;

/** The tokens of one sign-in share this object. */
interface SignIn {
  account: Account;
}

interface TokenState {
  signIn: SignIn;
  isUsed: boolean;
  isExpired: boolean;
}

interface SessionStore {
  issueToken(signIn: SignIn): Session;
  authenticate(token: string | undefined, options: { allowExpired: boolean }): SignIn | undefined;
  revokeSession(token: string): void;
  revokeWhere(predicate: (signIn: SignIn) => boolean): void;
  expireTokens(): void;
}

export function createSessionStore(createId: CreateId): SessionStore {
  const tokens = new Map<string, TokenState>();

  function revokeWhere(predicate: (signIn: SignIn) => boolean): void {
    for (const [token, { signIn }] of tokens) {
      if (predicate(signIn)) tokens.delete(token);
    }
  }

  function revokeSession(token: string): void {
    const revokedSignIn = tokens.get(token)?.signIn;
    revokeWhere((signIn) => signIn === revokedSignIn);
  }

  return {
    revokeSession,
    revokeWhere,

    issueToken(signIn) {
      const idToken = createId();
      tokens.set(idToken, { signIn, isUsed: false, isExpired: false });
      const { userId, email, epoch } = signIn.account;
      const expiresAt = new Date(Date.now() + TOKEN_LIFETIME_MS).toISOString();
      return { userId, idToken, expiresAt, email, epoch };
    },

    authenticate(token = '', { allowExpired }) {
      const state = tokens.get(token);
      if (!state || (state.isExpired && !allowExpired)) return undefined;
      if (!state.isUsed) {
        revokeSession(token);
        tokens.set(token, { ...state, isUsed: true });
      }
      return state.signIn;
    },

    expireTokens() {
      for (const state of tokens.values()) state.isExpired = true;
    },
  };
}
