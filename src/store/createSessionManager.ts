import type { QueryClient } from '@tanstack/react-query';

import type { TokenManager, Tokens } from '@/api/createTokenManager';
import type { User } from '@/api/generated/types.gen';
import { type AccountCache, persistAccountCache } from '@/api/persistAccountCache';
import { queryKeys } from '@/api/queryKeys';
import type { Adapters } from '@/platform/adapters';
import { eraseAccountStorage, LOCK_ENABLED_KEY, USER_ID_KEY } from '@/platform/storageKeys';

import { endSession, startSession } from './sessionSlice';
import type { AppStore } from './store';

export interface SessionManager {
  /** Resumes the stored session and its cache without the network. */
  restoreSession(): Promise<void>;
  signIn(credentials: Tokens & { user: User }): Promise<void>;
  /** Ends the session on this device and erases the account's data from it. */
  signOut(options: { hasExpired: boolean }): Promise<void>;
  /** Releases the cache's subscription and timers, keeping the stored session. */
  dispose(): void;
}

interface SessionManagerOptions {
  adapters: Adapters;
  queryClient: QueryClient;
  store: AppStore;
  tokens: TokenManager;
}

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { adapters, queryClient, store, tokens } = options;
  const { storage } = adapters;
  let accountCache: AccountCache | undefined;

  async function openAccountCache(userId: string): Promise<void> {
    accountCache = persistAccountCache(queryClient, storage, userId);
    await accountCache.restored;
  }

  async function signOut({ hasExpired }: { hasExpired: boolean }): Promise<void> {
    store.dispatch(endSession({ hasExpired }));
    // One failed step must not keep the others from erasing their data.
    await Promise.allSettled([
      tokens.clearTokens(),
      accountCache?.erase(),
      eraseAccountStorage(storage),
      adapters.files.deleteAllFiles(),
      adapters.notifications.clearAll(),
    ]);
    queryClient.clear();
  }

  async function restoreSession(): Promise<void> {
    // The iOS keychain outlives an uninstall and the lock setting does not, so both stores must agree.
    const [userId, lockSetting, hasTokens] = await Promise.all([
      storage.getItem(USER_ID_KEY),
      storage.getItem(LOCK_ENABLED_KEY),
      tokens.restoreTokens(),
    ]).catch(() => []);
    if (!userId || !hasTokens) {
      return signOut({ hasExpired: false });
    }
    await openAccountCache(userId);
    store.dispatch(startSession({ userId, isLockEnabled: lockSetting === 'true' }));
  }

  async function signIn({ user, ...credentials }: Tokens & { user: User }): Promise<void> {
    await tokens.setTokens(credentials);
    await storage.setItem(USER_ID_KEY, user.id);
    queryClient.clear();
    await openAccountCache(user.id);
    queryClient.setQueryData(queryKeys.currentUser, user);
    store.dispatch(startSession({ userId: user.id, isLockEnabled: false }));
  }

  function dispose(): void {
    accountCache?.stopPersisting();
    queryClient.clear();
  }

  return { restoreSession, signIn, signOut, dispose };
}
