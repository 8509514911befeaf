import type { ChartChange } from '@/src/api/generated/types.gen';
import { zSignInRequest } from '@/src/api/generated/zod.gen';

import { createIdSequence } from '../chart-builders';
import { copyAccount, listChanges, storeChart, type Account } from './accounts';
import { handleDeleteChart, handleListCharts, handlePutChart } from './chart-routes';
import { createErrorResponse, type FakeRequest, type FakeResponse } from './messages';
import { createSessionStore } from './sessions';

const ID_NAMESPACE = 99_999_999;
const NO_CONTENT: FakeResponse = { status: 204 };
const UNAUTHORIZED = createErrorResponse(401, 'unauthorized');

/** An in-memory implementation of the API. It accepts the ID token `dev:<email>`. */
export interface FakeServer {
  handleRequest(request: FakeRequest): FakeResponse;
  /** Makes every current token answer 401 until it is refreshed. */
  expireTokens(): void;
  /** Makes every current token answer 401, also to a refresh. */
  revokeSessions(): void;
  createBackup(): Account[];
  /** Replaces the accounts, gives each a new epoch and revokes all sessions. */
  restoreBackup(backup: Account[]): void;
  hasAccount(email: string): boolean;
  /** Returns the charts and tombstones of the account, oldest change first. */
  listCharts(email: string): ChartChange[];
  /** Stores a chart without validation or a version check, and creates the account if needed. */
  storeChart(email: string, chart: ChartChange): void;
}

type RouteHandler = (request: FakeRequest) => FakeResponse;

export function createFakeServer({ pageSize = 100 } = {}): FakeServer {
  const createId = createIdSequence(ID_NAMESPACE);
  const sessions = createSessionStore(createId);
  const accountsByEmail = new Map<string, Account>();

  function getOrCreateAccount(email: string): Account {
    const account = accountsByEmail.get(email) ?? {
      userId: createId(),
      email,
      epoch: createId(),
      changeCount: 0,
      rows: {},
    };
    accountsByEmail.set(email, account);
    return account;
  }

  function requireAccount(
    handle: (account: Account, request: FakeRequest) => FakeResponse,
  ): RouteHandler {
    return (request) => {
      const signIn = sessions.authenticate(request.token, { allowExpired: false });
      return signIn ? handle(signIn.account, request) : UNAUTHORIZED;
    };
  }

  function revokeSessions(): void {
    sessions.revokeWhere(() => true);
  }

  const routes: Partial<Record<string, RouteHandler>> = {
    'POST /auth/google': ({ body }) => {
      const email = /^dev:(.+)$/.exec(zSignInRequest.parse(body).idToken)?.[1];
      if (!email) return UNAUTHORIZED;
      return { status: 200, body: sessions.issueToken({ account: getOrCreateAccount(email) }) };
    },
    'POST /auth/refresh': ({ token }) => {
      const signIn = sessions.authenticate(token, { allowExpired: true });
      return signIn ? { status: 200, body: sessions.issueToken(signIn) } : UNAUTHORIZED;
    },
    'POST /auth/sign-out': ({ token }) => {
      if (!token) return UNAUTHORIZED;
      sessions.revokeSession(token);
      return NO_CONTENT;
    },
    'GET /charts': requireAccount((account, request) =>
      handleListCharts(account, request, pageSize),
    ),
    'PUT /charts/:id': requireAccount(handlePutChart),
    'DELETE /charts/:id': requireAccount(handleDeleteChart),
    'DELETE /account': requireAccount((account) => {
      accountsByEmail.delete(account.email);
      sessions.revokeWhere((signIn) => signIn.account === account);
      return NO_CONTENT;
    }),
  };

  return {
    handleRequest(request) {
      const routePath = request.path.replace(/^\/charts\/.+/, '/charts/:id');
      return (
        routes[`${request.method} ${routePath}`]?.(request) ?? createErrorResponse(404, 'not_found')
      );
    },
    expireTokens: sessions.expireTokens,
    revokeSessions,
    createBackup: () => Array.from(accountsByEmail.values(), copyAccount),
    restoreBackup(backup) {
      revokeSessions();
      accountsByEmail.clear();
      for (const account of backup) {
        accountsByEmail.set(account.email, { ...copyAccount(account), epoch: createId() });
      }
    },
    hasAccount: (email) => accountsByEmail.has(email),
    listCharts(email) {
      const account = accountsByEmail.get(email);
      return account ? listChanges(account, 0, Infinity).charts : [];
    },
    storeChart: (email, chart) => storeChart(getOrCreateAccount(email), chart),
  };
}
