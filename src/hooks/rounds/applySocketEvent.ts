import type { QueryClient } from '@tanstack/react-query';

import type { RoundDetail, SocketEvent } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { fetchGroupRounds, verifyRoundDetail, type RoundServices } from '@/api/verifiedRounds';
import { invalidateBalances } from '@/hooks/payments/invalidateBalances';
import { loadCommitments } from '@/platform/drawCommitments';
import { recordServerTime } from '@/utils/serverClock';

type DrawResult = Extract<SocketEvent, { type: 'draw:result' }>;

/** Refetches whatever a draw, a start or the member's own payment can change. */
export function invalidateLiveQueries(queryClient: QueryClient): void {
  invalidateBalances(queryClient);
  for (const queryKey of [queryKeys.payments.all, queryKeys.payouts.all, queryKeys.reminders]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

function invalidateGroup(queryClient: QueryClient, groupId: string): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.groups.detail(groupId) });
  void queryClient.invalidateQueries({
    queryKey: queryKeys.rounds.all,
    predicate: ({ state }) => (state.data as RoundDetail | undefined)?.groupId === groupId,
  });
}

/** Saves the commitments as early as possible, without waiting for the member to open the group. */
async function saveMissingCommitments(services: RoundServices, groupId: string): Promise<void> {
  if (!(await loadCommitments(services.storage, groupId))) {
    await fetchGroupRounds(services, groupId);
  }
}

/** Shows the result without waiting for a request, so that all phones start the animation together. */
async function cacheDrawResult(services: RoundServices, result: DrawResult): Promise<void> {
  const { roundId, seed, winnerShareId } = result;
  const queryKey = queryKeys.rounds.detail(roundId);
  const round = services.queryClient.getQueryData<RoundDetail>(queryKey);
  if (!round) return;

  await services.queryClient.cancelQueries({ queryKey });
  const drawnRound: RoundDetail = { ...round, status: 'drawn', seed, winnerShareId };
  services.queryClient.setQueryData(queryKey, await verifyRoundDetail(services, drawnRound));
}

export async function applySocketEvent(services: RoundServices, event: SocketEvent): Promise<void> {
  const { queryClient } = services;
  switch (event.type) {
    case 'connected':
      await Promise.all(event.groupIds.map((id) => saveMissingCommitments(services, id)));
      break;
    case 'joined':
      // An event may have come between a screen's request and the join.
      invalidateGroup(queryClient, event.channel.replace('group:', ''));
      break;
    case 'group:started':
      invalidateLiveQueries(queryClient);
      await saveMissingCommitments(services, event.groupId);
      break;
    case 'heartbeat':
    case 'draw:countdown':
      recordServerTime(event.serverTime);
      break;
    case 'draw:result':
      await cacheDrawResult(services, event).finally(() => invalidateLiveQueries(queryClient));
      break;
    case 'payment:update':
      if (event.payment) invalidateLiveQueries(queryClient);
      else event.groupIds.forEach((groupId) => invalidateGroup(queryClient, groupId));
      break;
  }
}
