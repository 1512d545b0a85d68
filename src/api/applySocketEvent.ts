import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { loadCommitments } from '@/platform/drawCommitments';
import { recordServerTime } from '@/utils/serverClock';

import type { RoundDetail, SocketEvent } from './generated/types.gen';
import { queryKeys } from './queryKeys';
import { fetchGroupRounds, verifyRoundDetail, type RoundServices } from './verifiedRounds';

type DrawResult = Extract<SocketEvent, { type: 'draw:result' }>;

/** What a draw, a start or the member's own payment can change. */
const LIVE_QUERY_KEYS: QueryKey[] = [
  queryKeys.dashboard,
  queryKeys.dues,
  queryKeys.groups.mine,
  queryKeys.ledger.all,
  queryKeys.notifications.all,
  queryKeys.payouts.all,
  queryKeys.reminders,
];

function invalidateQueries(queryClient: QueryClient, keys: QueryKey[]): void {
  keys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}

function invalidateGroup(queryClient: QueryClient, groupId: string): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.groups.detail(groupId) });
  void queryClient.invalidateQueries({
    queryKey: queryKeys.rounds.all,
    predicate: ({ state }) => (state.data as RoundDetail | undefined)?.groupId === groupId,
  });
}

/** Refetches whatever an event could have changed while the socket was down. */
export function invalidateLiveQueries(queryClient: QueryClient): void {
  const { groups, payments, rounds } = queryKeys;
  invalidateQueries(queryClient, [...LIVE_QUERY_KEYS, groups.all, payments.all, rounds.all]);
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
    case 'group:started':
      invalidateGroup(queryClient, event.groupId);
      invalidateQueries(queryClient, LIVE_QUERY_KEYS);
      await saveMissingCommitments(services, event.groupId);
      break;
    case 'heartbeat':
    case 'draw:countdown':
      recordServerTime(event.serverTime);
      break;
    case 'draw:result':
      await cacheDrawResult(services, event).finally(() => {
        invalidateGroup(queryClient, event.groupId);
        invalidateQueries(queryClient, LIVE_QUERY_KEYS);
      });
      break;
    case 'payment:update':
      event.groupIds.forEach((groupId) => invalidateGroup(queryClient, groupId));
      if (event.payment) {
        const paymentKey = queryKeys.payments.detail(event.payment.id);
        invalidateQueries(queryClient, [...LIVE_QUERY_KEYS, paymentKey]);
      }
      break;
  }
}
