import type { Client } from '@/api/generated/client';

import { useServices } from './useServices';

/** Returns the `client` option of the generated request functions. */
export function useApiClient(): Client {
  return useServices().client;
}
