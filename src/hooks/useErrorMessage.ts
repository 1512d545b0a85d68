import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n/translateError';

/** Returns a function that gives the message for any thrown value, in the member's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => translateError(t, error), [t]);
}
