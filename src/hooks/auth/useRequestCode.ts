import type { UseMutationResult } from '@tanstack/react-query';

import { requestCode } from '@/api/generated/sdk.gen';
import { useApiClient } from '@/hooks/useApiClient';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useLanguage } from '@/hooks/useLanguage';

/** Texts a one-time code to an E.164 number, in the current language. */
export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const client = useApiClient();
  const [language] = useLanguage();
  return useExclusiveMutation({
    mutationFn: (phone) => requestCode({ client, body: { phone, language } }),
  });
}
