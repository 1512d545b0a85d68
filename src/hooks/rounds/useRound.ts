import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getRound } from '@/api/generated/sdk.gen';
import { queryKeys } from '@/api/queryKeys';
import { verifyRoundDetail, type VerifiedRoundDetail } from '@/api/verifiedRounds';
import { getServerTime } from '@/utils/serverClock';

import { useRoundServices } from './useRoundServices';

const RESULT_POLL_DELAY_MS = 4_000;
const MAXIMUM_POLL_DELAY_MS = 60_000;

/** The socket normally brings the result first. Polling covers a network that blocks sockets. */
function computePollDelay(round: VerifiedRoundDetail | undefined): number | false {
  if (!round || round.status === 'drawn') return false;
  const remainingMs = Math.max(0, Date.parse(round.drawAt) - getServerTime());
  return Math.min(remainingMs + RESULT_POLL_DELAY_MS, MAXIMUM_POLL_DELAY_MS);
}

export function useRound(roundId: string): UseQueryResult<VerifiedRoundDetail> {
  const services = useRoundServices();
  return useQuery({
    queryKey: queryKeys.rounds.detail(roundId),
    queryFn: async ({ signal }) => {
      const { data } = await getRound({ client: services.client, path: { id: roundId }, signal });
      return verifyRoundDetail(services, data);
    },
    refetchInterval: (query) => computePollDelay(query.state.data),
  });
}
