import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/api/ApiError';
import { Banner } from '@/components/ui';
import type { PreviewState } from '@/hooks/payments/usePaymentPreview';
import { useErrorMessage } from '@/hooks/useErrorMessage';

const UNPROCESSABLE_STATUS = 422;

/** True when the server refused the amount or the dues, so that asking again would not help. */
export function isScopeRefusal(error: unknown): boolean {
  return isApiError(error) && error.status === UNPROCESSABLE_STATUS;
}

export function PreviewError({
  previewState,
}: {
  previewState: PreviewState;
}): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { error, refetch } = previewState;
  if (!error) return null;

  const retryAction = { label: t('common.actions.retry'), onPress: refetch };
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={isScopeRefusal(error) ? undefined : retryAction}
    />
  );
}
