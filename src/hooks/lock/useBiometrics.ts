import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/api/queryKeys';
import type { BiometricResult } from '@/platform/adapters';
import { useAdapters } from '@/platform/AdaptersContext';

interface Biometrics {
  /** Undefined until known. Read again on each return to the app, since it changes in system settings. */
  isEnrolled: boolean | undefined;
  authenticate(): Promise<BiometricResult>;
}

export function useBiometrics(): Biometrics {
  const { t } = useTranslation();
  const { biometrics } = useAdapters();
  const enrollment = useQuery({
    queryKey: queryKeys.biometricEnrollment,
    queryFn: () => biometrics.isEnrolled(),
    networkMode: 'always',
  });
  return {
    isEnrolled: enrollment.isFetchedAfterMount ? enrollment.data === true : undefined,
    authenticate: () =>
      biometrics.authenticate({
        message: t('lock.prompt'),
        cancelLabel: t('common.actions.cancel'),
      }),
  };
}
