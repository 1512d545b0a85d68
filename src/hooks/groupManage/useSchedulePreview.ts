import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { previewSchedule } from '@/api/generated/sdk.gen';
import type { PreviewScheduleData, SchedulePreview } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

/** The pot and rounds that the server computes for `terms`. It sends nothing without them. */
export function useSchedulePreview(
  terms: PreviewScheduleData['query'] | undefined,
): UseQueryResult<SchedulePreview> {
  const client = useApiClient();
  const query = terms && {
    cycle: terms.cycle,
    shareAmount: terms.shareAmount,
    totalShares: terms.totalShares,
    startDate: terms.startDate,
    drawTime: terms.drawTime,
    timezone: terms.timezone,
  };
  return useQuery({
    queryKey: queryKeys.schedulePreview(query ?? {}),
    queryFn: query
      ? async ({ signal }) => (await previewSchedule({ client, signal, query })).data
      : skipToken,
  });
}
