import { useMemo } from 'react';

import type { RoundServices } from '@/api/verifiedRounds';
import { useServices } from '@/hooks/useServices';
import { useAdapters } from '@/platform/AdaptersContext';

export function useRoundServices(): RoundServices {
  const { client, queryClient } = useServices();
  const { crypto, storage } = useAdapters();
  return useMemo(
    () => ({ client, crypto, queryClient, storage }),
    [client, crypto, queryClient, storage],
  );
}
