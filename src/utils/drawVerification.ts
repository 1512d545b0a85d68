import type { Round, Share } from '@/api/generated/types.gen';

type PublishedRound = Pick<Round, 'id' | 'seedHash' | 'seed' | 'winnerShareId'>;
type PublishedShare = Pick<Share, 'id' | 'index' | 'userId'>;
type ComputeSha256 = (text: string) => Promise<string>;

/** What the server says about a group: its rounds in order, and its shares ordered by index. */
export interface PublishedDraws {
  rounds: PublishedRound[];
  shares: PublishedShare[];
}

/** What the phone saves when it first sees a started group. It holds only ids and hashes. */
export interface DrawCommitments {
  savedAt: string;
  rounds: { id: string; seedHash: string; wasDrawn: boolean }[];
  shares: PublishedShare[];
}

export type DrawMismatch = 'seedHash' | 'shares' | 'seed' | 'winner' | 'earlierRound';

export interface WinnerSelection {
  /** SHA-256 of the seed followed by the round id. */
  digest: string;
  /** `digest` modulo the number of eligible shares. */
  remainder: number;
  eligibleShareIndexes: number[];
  winnerShareIndex: number;
}

export interface RoundVerification {
  mismatches: DrawMismatch[];
  savedSeedHash: string;
  /** Null if the round was already drawn then, in which case the saved hash proves nothing. */
  savedAt: string | null;
  /** The phone's own computation. Null until the seed is revealed. */
  selection: WinnerSelection | null;
}

export function buildCommitments(published: PublishedDraws, savedAt: string): DrawCommitments {
  return {
    savedAt,
    rounds: published.rounds.map(({ id, seedHash, seed }) => ({
      id,
      seedHash,
      wasDrawn: seed !== null,
    })),
    shares: published.shares.map(({ id, index, userId }) => ({ id, index, userId })),
  };
}

export async function selectWinner(
  seed: string,
  roundId: string,
  eligibleShareIndexes: number[],
  computeSha256: ComputeSha256,
): Promise<WinnerSelection> {
  const digest = await computeSha256(seed + roundId);
  const remainder = Number(BigInt(`0x${digest}`) % BigInt(eligibleShareIndexes.length));
  const winnerShareIndex = eligibleShareIndexes[remainder] as number;
  return { digest, remainder, eligibleShareIndexes, winnerShareIndex };
}

function haveSameOwners(saved: PublishedShare[], published: PublishedShare[]): boolean {
  const describeShares = (shares: PublishedShare[]): string =>
    shares.map(({ id, index, userId }) => `${id} ${index} ${userId}`).join();
  return describeShares(saved) === describeShares(published);
}

/**
 * Returns one verification for each published round. The eligible shares come from the saved shares
 * and the phone's own earlier results, so the server cannot steer a draw through that list.
 */
export async function verifyRounds(
  commitments: DrawCommitments,
  published: PublishedDraws,
  computeSha256: ComputeSha256,
): Promise<RoundVerification[]> {
  const areSharesUnchanged = haveSameOwners(commitments.shares, published.shares);
  const isRoundCountUnchanged = commitments.rounds.length === published.rounds.length;
  let eligibleShares = commitments.shares;
  let areEarlierResultsValid = true;

  const verifications: RoundVerification[] = [];
  for (const [roundIndex, round] of published.rounds.entries()) {
    const saved = commitments.rounds[roundIndex];
    const mismatches: DrawMismatch[] = [];
    if (!isRoundCountUnchanged || round.id !== saved?.id || round.seedHash !== saved.seedHash) {
      mismatches.push('seedHash');
    }
    if (!areSharesUnchanged) mismatches.push('shares');

    let selection: WinnerSelection | null = null;
    if (saved && round.seed !== null && eligibleShares.length > 0) {
      const indexes = eligibleShares.map((share) => share.index);
      selection = await selectWinner(round.seed, saved.id, indexes, computeSha256);
      const winner = eligibleShares[selection.remainder];
      eligibleShares = eligibleShares.filter((share) => share !== winner);

      if ((await computeSha256(round.seed)) !== saved.seedHash) mismatches.push('seed');
      if (!areEarlierResultsValid) mismatches.push('earlierRound');
      else if (winner?.id !== round.winnerShareId) mismatches.push('winner');
    } else if (round.winnerShareId !== null) {
      mismatches.push('seed');
    }

    areEarlierResultsValid &&= selection !== null && mismatches.length === 0;
    verifications.push({
      mismatches,
      savedSeedHash: saved?.seedHash ?? round.seedHash,
      savedAt: saved && !saved.wasDrawn ? commitments.savedAt : null,
      selection,
    });
  }
  return verifications;
}
