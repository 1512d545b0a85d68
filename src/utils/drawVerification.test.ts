import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  buildCommitments,
  selectWinner,
  verifyRounds,
  type DrawMismatch,
  type PublishedDraws,
} from './drawVerification';

interface DrawVector {
  seed: string;
  roundId: string;
  eligibleShareIndexes: number[];
  expectedSeedHash: string;
  expectedDigest: string;
  expectedWinnerShareIndex: number;
}

const VECTORS: DrawVector[] = JSON.parse(readFileSync('server/tests/fixtures/draw.json', 'utf8'));
const SAVED_AT = '2026-12-15T09:00:00Z';
const SHARES = [1, 2, 3].map((index) => ({ id: `share-${index}`, index, userId: `user-${index}` }));

async function computeSha256(text: string): Promise<string> {
  return createHash('sha256').update(text).digest('hex');
}

/** An honest three-share group after `drawnCount` draws. */
async function buildPublishedDraws(drawnCount: number): Promise<PublishedDraws> {
  let eligibleIndexes = SHARES.map(({ index }) => index);
  const rounds: PublishedDraws['rounds'] = [];
  for (const { seed, roundId: id, expectedSeedHash: seedHash } of VECTORS.slice(0, 3)) {
    const { winnerShareIndex } = await selectWinner(seed, id, eligibleIndexes, computeSha256);
    eligibleIndexes = eligibleIndexes.filter((index) => index !== winnerShareIndex);
    const result = { seed, winnerShareId: `share-${winnerShareIndex}` };
    const isDrawn = rounds.length < drawnCount;
    rounds.push({ id, seedHash, ...(isDrawn ? result : { seed: null, winnerShareId: null }) });
  }
  return { rounds, shares: SHARES };
}

function changeFirstRound(published: PublishedDraws, changes: object): PublishedDraws {
  const rounds = published.rounds.map((round, index) =>
    index === 0 ? { ...round, ...changes } : round,
  );
  return { ...published, rounds };
}

/** Verifies `published` against commitments that were saved before the first draw. */
async function listMismatches(published: PublishedDraws): Promise<DrawMismatch[][]> {
  const commitments = buildCommitments(await buildPublishedDraws(0), SAVED_AT);
  const verifications = await verifyRounds(commitments, published, computeSha256);
  return verifications.map(({ mismatches }) => mismatches);
}

it.each(VECTORS)('selects share $expectedWinnerShareIndex for the seed $seed', async (vector) => {
  const { seed, roundId, eligibleShareIndexes } = vector;

  expect(await selectWinner(seed, roundId, eligibleShareIndexes, computeSha256)).toMatchObject({
    digest: vector.expectedDigest,
    winnerShareIndex: vector.expectedWinnerShareIndex,
  });
});

it.each([0, 1, 3])('finds no mismatch after %i honest draws', async (drawnCount) => {
  expect(await listMismatches(await buildPublishedDraws(drawnCount))).toEqual([[], [], []]);
});

it('detects a seed that does not hash to the saved seed hash', async () => {
  const published = changeFirstRound(await buildPublishedDraws(1), { seed: 'x'.repeat(32) });

  expect((await listMismatches(published))[0]).toContain('seed');
});

it('detects a replaced seed whose published hash was replaced to match', async () => {
  const seed = 'x'.repeat(32);
  const changes = { seed, seedHash: await computeSha256(seed) };
  const published = changeFirstRound(await buildPublishedDraws(1), changes);

  expect((await listMismatches(published))[0]).toEqual(
    expect.arrayContaining(['seedHash', 'seed']),
  );
});

it.each([{ seedHash: '0'.repeat(64) }, { id: 'other-round' }])(
  'detects the change %j before the draw',
  async (changes) => {
    const published = changeFirstRound(await buildPublishedDraws(0), changes);

    expect(await listMismatches(published)).toEqual([['seedHash'], [], []]);
  },
);

it('detects a winner that the seed does not select, and distrusts the later results', async () => {
  const honest = await buildPublishedDraws(2);
  const published = changeFirstRound(honest, { winnerShareId: honest.rounds[1]?.winnerShareId });

  expect(await listMismatches(published)).toEqual([['winner'], ['earlierRound'], []]);
});

it('detects a winner that is announced without a seed', async () => {
  const published = changeFirstRound(await buildPublishedDraws(1), { seed: null });

  expect((await listMismatches(published))[0]).toEqual(['seed']);
});

it('detects a round that is drawn before the previous one', async () => {
  const changes = { seed: null, winnerShareId: null };
  const published = changeFirstRound(await buildPublishedDraws(2), changes);

  expect(await listMismatches(published)).toEqual([[], ['earlierRound'], []]);
});

it('detects a share that has changed owner', async () => {
  const shares = SHARES.map((share) => ({ ...share, userId: 'user-1' }));

  const mismatches = await listMismatches({ ...(await buildPublishedDraws(1)), shares });

  expect(mismatches).toEqual([['shares'], ['shares'], ['shares']]);
});

it('detects a removed round', async () => {
  const { rounds, shares } = await buildPublishedDraws(0);

  const mismatches = await listMismatches({ rounds: rounds.slice(0, 2), shares });

  expect(mismatches).toEqual([['seedHash'], ['seedHash']]);
});

it('reports savedAt only for the rounds that were undrawn when they were saved', async () => {
  const commitments = buildCommitments(await buildPublishedDraws(1), SAVED_AT);

  const verifications = await verifyRounds(
    commitments,
    await buildPublishedDraws(2),
    computeSha256,
  );

  expect(verifications.map(({ savedAt }) => savedAt)).toEqual([null, SAVED_AT, SAVED_AT]);
});

it('saves no name or seed', async () => {
  const { rounds } = await buildPublishedDraws(3);
  const shares = SHARES.map((share) => ({ ...share, displayName: 'Selam' }));

  const json = JSON.stringify(buildCommitments({ rounds, shares }, SAVED_AT));

  expect(json).not.toMatch(new RegExp(`Selam|${rounds[0]?.seed}`));
});
