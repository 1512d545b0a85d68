import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { fetchGroupRounds, type GroupRounds } from '@/api/verifiedRounds';

import { useRoundServices } from './useRoundServices';

export function useGroupRounds(groupId: string): UseQueryResult<GroupRounds> {
  const services = useRoundServices();
  return useQuery({
    queryKey: queryKeys.groups.rounds(groupId),
    queryFn: () => fetchGroupRounds(services, groupId),
  });
}
