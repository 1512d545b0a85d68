import type { DrawCommitments } from '@/utils/drawVerification';

import type { KeyValueStorage } from './adapters';
import { DRAW_COMMITMENTS_KEY_PREFIX } from './storageKeys';

export async function loadCommitments(
  storage: KeyValueStorage,
  groupId: string,
): Promise<DrawCommitments | null> {
  const json = await storage.getItem(DRAW_COMMITMENTS_KEY_PREFIX + groupId);
  return json === null ? null : (JSON.parse(json) as DrawCommitments);
}

/** Saves `candidate` unless the group already has commitments, and returns the saved ones. */
export async function saveFirstCommitments(
  storage: KeyValueStorage,
  groupId: string,
  candidate: DrawCommitments,
): Promise<DrawCommitments> {
  const saved = await loadCommitments(storage, groupId);
  if (saved) return saved;
  await storage.setItem(DRAW_COMMITMENTS_KEY_PREFIX + groupId, JSON.stringify(candidate));
  return candidate;
}
