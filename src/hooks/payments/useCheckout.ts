import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { isApiError } from '@/api/ApiError';
import { createPayment } from '@/api/generated/sdk.gen';
import type { Payment, PaymentRequest } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import type { Adapters } from '@/platform/adapters';
import { useAdapters } from '@/platform/AdaptersContext';
import { loadPaymentAttempt, savePaymentAttempt } from '@/platform/paymentAttempt';

import { invalidateBalances } from './invalidateBalances';

/** Shared by every Pay button, so that one payment is created at a time. */
const MUTATION_KEY = ['createPayment'];
/** After this long, a replay could only return an expired payment. */
const KEY_REUSE_PERIOD_MS = 30 * 60_000;

/** Reuses the key of an identical request that got no answer, and stores the key before its use. */
async function reserveIdempotencyKey(
  { clock, crypto, storage }: Adapters,
  body: PaymentRequest,
): Promise<string> {
  const request = JSON.stringify(body);
  const now = clock.getWallTime();
  const previous = await loadPaymentAttempt(storage);
  if (
    previous?.stage === 'sending' &&
    previous.request === request &&
    now - previous.startedAt < KEY_REUSE_PERIOD_MS
  ) {
    return previous.idempotencyKey;
  }
  const idempotencyKey = crypto.createUuid();
  await savePaymentAttempt(storage, { stage: 'sending', idempotencyKey, request, startedAt: now });
  return idempotencyKey;
}

export interface Checkout {
  startPayment(request: PaymentRequest): void;
  isPending: boolean;
  error: Error | null;
}

interface CheckoutCallbacks {
  /** Called before the result screen opens. */
  onCreated?: () => void;
  onFailed?: (error: Error) => void;
}

/** Creates a payment and opens the result screen with its checkout. */
export function useCheckout({ onCreated, onFailed }: CheckoutCallbacks): Checkout {
  const client = useApiClient();
  const adapters = useAdapters();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  const { mutate, isPending, error } = useExclusiveMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn(body: PaymentRequest): Promise<Payment> {
      const headers = { 'Idempotency-Key': await reserveIdempotencyKey(adapters, body) };
      const { data: payment } = await createPayment({ client, body, headers });
      await savePaymentAttempt(adapters.storage, { stage: 'created', paymentId: payment.id });
      return payment;
    },
    onSuccess(payment) {
      queryClient.setQueryData(queryKeys.payments.detail(payment.id), payment);
      invalidateBalances(queryClient);
      onCreated?.();
      const checkoutUrl = payment.status === 'initiated' ? payment.checkoutUrl : null;
      navigation.navigate('PaymentResult', { paymentId: payment.id, checkoutUrl });
    },
    onError(failure) {
      adapters.haptics.notifyError();
      onFailed?.(failure);
      // A refusal means that the dues on screen are out of date.
      if (isApiError(failure) && failure.status !== null) invalidateBalances(queryClient);
    },
  });

  function startPayment(request: PaymentRequest): void {
    Keyboard.dismiss();
    mutate(request);
  }

  return { startPayment, isPending, error };
}
