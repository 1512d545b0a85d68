import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { previewPayment } from '@/api/generated/sdk.gen';
import type { PaymentPreview, PaymentRequest, PaymentScope } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';

export interface PreviewState {
  /** The latest split. While `request` is null, it can belong to an earlier scope. */
  preview: PaymentPreview | undefined;
  /** What paying would send. Null unless the phone is online and `preview` is of this scope. */
  request: PaymentRequest | null;
  isLoading: boolean;
  error: Error | null;
  refetch(): void;
}

/** Asks the server how `scope` is split. `scope` must keep its identity until it changes. */
export function usePaymentPreview(scope: PaymentScope | null): PreviewState {
  const client = useApiClient();
  const isOnline = useIsOnline();
  const body = useDebouncedValue(scope);
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: queryKeys.paymentPreview(body ?? {}),
    queryFn: body
      ? async ({ signal }) => (await previewPayment({ client, body, signal })).data
      : skipToken,
    placeholderData: body ? keepPreviousData : undefined,
    gcTime: 0,
  });

  const isOfScope = scope !== null && body === scope && !isPlaceholderData;
  const currentError = isOfScope && isOnline ? error : null;
  const isPayable = isOfScope && isOnline && data !== undefined && !error;
  return {
    preview: scope && !error && (isOnline || isOfScope) ? data : undefined,
    request: isPayable ? { ...scope, previewHash: data.previewHash } : null,
    isLoading: scope !== null && isOnline && !isPayable && !currentError,
    error: currentError,
    refetch: () => void refetch(),
  };
}
