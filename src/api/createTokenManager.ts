import type { KeyValueStorage } from '@/platform/adapters';
import { TOKENS_KEY } from '@/platform/storageKeys';
import { getServerTime } from '@/utils/serverClock';

import { getExpiryTime } from './accessToken';
import { ApiError, isApiError } from './ApiError';

const EXPIRY_MARGIN_MS = 30_000;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenManager {
  /** Reads the stored tokens. Returns whether there are any. */
  restoreTokens(): Promise<boolean>;
  setTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
  /** Returns an access token, after a refresh if the current one is about to expire. */
  getAccessToken(): Promise<string>;
  /** Returns a successor of a token that the server refused. Concurrent calls share one refresh. */
  replaceAccessToken(refusedToken: string): Promise<string>;
}

interface TokenManagerOptions {
  secureStorage: KeyValueStorage;
  requestTokens(refreshToken: string): Promise<Tokens>;
  /** Called when the server refuses the refresh token. A network failure never calls it. */
  onSessionExpired(): void;
}

/** One object per sign-in, so that a refresh that outlives its session cannot affect the next. */
interface Session extends Tokens {
  pendingRefresh?: Promise<string>;
}

function isFresh(accessToken: string): boolean {
  return getExpiryTime(accessToken) - getServerTime() > EXPIRY_MARGIN_MS;
}

export function createTokenManager(options: TokenManagerOptions): TokenManager {
  const { secureStorage, requestTokens, onSessionExpired } = options;
  let currentSession: Session | null = null;

  function requireSession(): Session {
    if (!currentSession) {
      throw new ApiError('unauthenticated', 401);
    }
    return currentSession;
  }

  function storeTokens(tokens: Tokens): Promise<void> {
    return secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  }

  async function rotateTokens(session: Session): Promise<string> {
    try {
      const { accessToken, refreshToken } = await requestTokens(session.refreshToken);
      // Stored before use: once a successor is used, presenting the old token revokes the session.
      if (session === currentSession) {
        await storeTokens({ accessToken, refreshToken });
      }
      Object.assign(session, { accessToken, refreshToken });
      return accessToken;
    } catch (error) {
      if (isApiError(error) && error.status === 401 && session === currentSession) {
        onSessionExpired();
      }
      throw error;
    } finally {
      session.pendingRefresh = undefined;
    }
  }

  async function resolveAccessToken(isUsable: (accessToken: string) => boolean): Promise<string> {
    const session = requireSession();
    if (isUsable(session.accessToken)) {
      return session.accessToken;
    }
    session.pendingRefresh ??= rotateTokens(session);
    return session.pendingRefresh;
  }

  return {
    async restoreTokens() {
      const storedTokens = await secureStorage.getItem(TOKENS_KEY);
      currentSession = storedTokens ? (JSON.parse(storedTokens) as Tokens) : null;
      return currentSession !== null;
    },
    async setTokens({ accessToken, refreshToken }) {
      currentSession = { accessToken, refreshToken };
      await storeTokens({ accessToken, refreshToken });
    },
    async clearTokens() {
      currentSession = null;
      await secureStorage.removeItem(TOKENS_KEY);
    },
    getAccessToken: () => resolveAccessToken(isFresh),
    replaceAccessToken: (refusedToken) => resolveAccessToken((token) => token !== refusedToken),
  };
}
