import type { StorageAdapter } from './adapters';

/** The only key in secure storage: both tokens as one JSON value, so that they change together. */
export const TOKENS_KEY = 'tokens';

export const USER_ID_KEY = 'userId';
export const LOCK_ENABLED_KEY = 'isLockEnabled';
export const NOTIFICATION_OFFER_ANSWERED_KEY = 'isNotificationOfferAnswered';
export const QUERY_CACHE_KEY_PREFIX = 'queryCache:';
export const PAYMENT_ATTEMPT_KEY = 'paymentAttempt';
export const LANGUAGE_KEY = 'language';
export const DRAW_COMMITMENTS_KEY_PREFIX = 'drawCommitments:';

/** Removes every key except the language and the draw commitments, which hold only ids and hashes. */
export async function eraseAccountStorage(storage: StorageAdapter): Promise<void> {
  const keys = await storage.getAllKeys();
  const accountKeys = keys.filter(
    (key) => key !== LANGUAGE_KEY && !key.startsWith(DRAW_COMMITMENTS_KEY_PREFIX),
  );
  await Promise.all(accountKeys.map((key) => storage.removeItem(key)));
}
