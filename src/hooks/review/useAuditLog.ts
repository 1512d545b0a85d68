import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { listAuditEntries } from '@/api/generated/sdk.gen';
import type { AuditEntry } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useInfiniteList } from '@/hooks/useInfiniteList';

export function useAuditLog(): UseInfiniteQueryResult<AuditEntry[]> {
  return useInfiniteList(queryKeys.review.auditLog, (request) => listAuditEntries(request));
}
