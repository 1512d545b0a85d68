import type { QueryClient } from '@tanstack/react-query';

import type { CryptoAdapter, KeyValueStorage } from '@/platform/adapters';
import { saveFirstCommitments } from '@/platform/drawCommitments';
import {
  buildCommitments,
  verifyRounds,
  type PublishedDraws,
  type RoundVerification,
} from '@/utils/drawVerification';

import type { Client } from './generated/client';
import { listRounds } from './generated/sdk.gen';
import type { Round, RoundDetail, Share } from './generated/types.gen';
import { queryKeys } from './queryKeys';

const MAX_ROUND_COUNT = 100;

export interface RoundServices {
  client: Client;
  crypto: CryptoAdapter;
  queryClient: QueryClient;
  storage: KeyValueStorage;
}

// A round is cached together with its verification, so a screen never shows an unchecked result.
export type VerifiedRound = Round & { verification: RoundVerification };
export type VerifiedRoundDetail = RoundDetail & { verification: RoundVerification };

export interface GroupRounds {
  rounds: VerifiedRound[];
  shares: Share[];
}

/** Fetches the rounds of a started group. The first call on a phone saves the commitments. */
export async function fetchGroupRounds(
  services: RoundServices,
  groupId: string,
): Promise<GroupRounds> {
  const { data } = await listRounds({
    client: services.client,
    path: { id: groupId },
    query: { limit: MAX_ROUND_COUNT },
  });
  const { items: rounds, shares, serverTime } = data;
  if (rounds.length === 0) return { rounds: [], shares };

  const verifications = await verifyDraws(services, groupId, { rounds, shares }, serverTime);
  return {
    rounds: rounds.map((round, index) => ({
      ...round,
      verification: verifications[index] as RoundVerification,
    })),
    shares,
  };
}

/** Verifies `round` as it will be shown, which takes the results of the group's earlier rounds. */
export async function verifyRoundDetail(
  services: RoundServices,
  round: RoundDetail,
): Promise<VerifiedRoundDetail> {
  const roundIndex = round.number - 1;
  const rounds: Round[] = [...(await loadRoundsToVerify(services, round))];
  rounds[roundIndex] = round;
  const published = { rounds, shares: round.shares };
  const verifications = await verifyDraws(services, round.groupId, published, round.serverTime);
  return { ...round, verification: verifications[roundIndex] as RoundVerification };
}

async function loadRoundsToVerify(services: RoundServices, round: Round): Promise<Round[]> {
  const queryKey = queryKeys.groups.rounds(round.groupId);
  const cachedRounds = services.queryClient.getQueryData<GroupRounds>(queryKey)?.rounds ?? [];
  const earlierRounds = cachedRounds.slice(0, round.number - 1);
  const lacksResults = round.seed !== null && earlierRounds.some(({ seed }) => seed === null);
  if (cachedRounds.length > 0 && !lacksResults) return cachedRounds;

  // Not `fetchQuery`, which could join a request older than `round` and cause a false warning.
  const groupRounds = await fetchGroupRounds(services, round.groupId);
  services.queryClient.setQueryData(queryKey, groupRounds);
  return groupRounds.rounds;
}

async function verifyDraws(
  { crypto, storage }: RoundServices,
  groupId: string,
  published: PublishedDraws,
  serverTime: string,
): Promise<RoundVerification[]> {
  const candidate = buildCommitments(published, serverTime);
  const commitments = await saveFirstCommitments(storage, groupId, candidate);
  return verifyRounds(commitments, published, (text) => crypto.computeSha256(text));
}
