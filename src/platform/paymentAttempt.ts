import type { KeyValueStorage } from './adapters';
import { PAYMENT_ATTEMPT_KEY } from './storageKeys';

/** The payment in progress on this phone. It outlives the app, so that a restart pays only once. */
export type PaymentAttempt =
  | {
      stage: 'sending';
      idempotencyKey: string;
      /** The request body as JSON. */
      request: string;
      /** Epoch milliseconds on the phone's clock. */
      startedAt: number;
    }
  | { stage: 'created'; paymentId: string };

export async function loadPaymentAttempt(storage: KeyValueStorage): Promise<PaymentAttempt | null> {
  return JSON.parse((await storage.getItem(PAYMENT_ATTEMPT_KEY)) ?? 'null');
}

export function savePaymentAttempt(
  storage: KeyValueStorage,
  attempt: PaymentAttempt,
): Promise<void> {
  return storage.setItem(PAYMENT_ATTEMPT_KEY, JSON.stringify(attempt));
}

/** Leaves the attempt of any other payment in place. */
export async function clearPaymentAttempt(
  storage: KeyValueStorage,
  paymentId: string,
): Promise<void> {
  const attempt = await loadPaymentAttempt(storage);
  if (attempt?.stage === 'created' && attempt.paymentId === paymentId) {
    await storage.removeItem(PAYMENT_ATTEMPT_KEY);
  }
}
