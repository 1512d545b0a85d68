import { verifyCode } from '@/api/generated/sdk.gen';
import type { SignIn } from '@/api/generated/types.gen';
import { useApiClient } from '@/hooks/useApiClient';
import { useLanguage } from '@/hooks/useLanguage';
import { useAdapters } from '@/platform/AdaptersContext';

/** Returns a function that exchanges a one-time code for a new session's tokens. */
export function useVerifyCode(): (phone: string, code: string) => Promise<SignIn> {
  const client = useApiClient();
  const { deviceName } = useAdapters();
  const [language] = useLanguage();
  return async (phone, code) =>
    (await verifyCode({ client, body: { phone, code, device: deviceName, language } })).data;
}
