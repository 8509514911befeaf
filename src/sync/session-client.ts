import type { ApiClient } from '@/src/api/api-client';
import { ApiError } from '@/src/api/api-error';
import type { Session } from '@/src/api/generated/types.gen';

export type CreateApi = (getToken: () => string | undefined) => ApiClient;
type ApiRequest<Result> = (api: ApiClient, signal: AbortSignal) => Promise<Result>;

/** Sends the requests of one sign-in. */
export interface SessionClient {
  userId: string;
  getToken(): string;
  /** On a 401, refreshes the session and retries once. Rejects with an ApiError or StorageError. */
  send<Result>(request: ApiRequest<Result>): Promise<Result>;
  /** Aborts the requests in flight and refuses further ones. */
  close(): void;
  isClosed(): boolean;
}

interface SessionClientOptions {
  session: Session;
  createApi: CreateApi;
  /** Must persist the session: the first use of its token revokes the previous token. */
  onRefresh: (session: Session) => Promise<void>;
  /** Called when the server refuses the refresh. */
  onExpire: () => void;
}

export function createSessionClient(options: SessionClientOptions): SessionClient {
  const abortController = new AbortController();
  const { signal } = abortController;
  let token = options.session.idToken;
  let refreshInFlight: Promise<void> | undefined;
  const api = options.createApi(() => token);

  async function refreshToken(): Promise<void> {
    try {
      const session = await api.refreshSession(token, signal);
      if (signal.aborted) return;
      await options.onRefresh(session);
      token = session.idToken;
    } catch (error) {
      if (isUnauthorized(error) && !signal.aborted) options.onExpire();
      throw error;
    } finally {
      refreshInFlight = undefined;
    }
  }

  return {
    userId: options.session.userId,
    getToken: () => token,
    async send(request) {
      const sentToken = token;
      try {
        return await request(api, signal);
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
      }
      // A 401 can arrive after another request's refresh has replaced the token.
      if (token === sentToken) await (refreshInFlight ??= refreshToken());
      return request(api, signal);
    },
    close: () => abortController.abort(),
    isClosed: () => signal.aborted,
  };
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'unauthorized';
}
