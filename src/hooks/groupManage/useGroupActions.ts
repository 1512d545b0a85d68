import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
  cancelGroup,
  createGroup,
  regenerateJoinCode,
  startGroup,
  updateGroup,
} from '@/api/generated/sdk.gen';
import type { GroupDetail, NewGroup } from '@/api/generated/types.gen';
import { useGroupMutation } from '@/hooks/groups/useGroupMutation';
import { useAdapters } from '@/platform/AdaptersContext';

export type GroupMutation<Variables = void> = UseMutationResult<GroupDetail, Error, Variables>;

export type FirstDraw = Pick<NewGroup, 'startDate' | 'drawTime'>;

/** Edits the group of `id`, or without it creates at most one group, however often it is retried. */
export function useSaveGroup(id: string | undefined): GroupMutation<NewGroup> {
  const { crypto } = useAdapters();
  const [headers] = useState(() => ({ 'Idempotency-Key': crypto.createUuid() }));
  return useGroupMutation((client, body: NewGroup) =>
    id ? updateGroup({ client, path: { id }, body }) : createGroup({ client, body, headers }),
  );
}

/** The mutation's variable replaces a first draw that has passed. */
export function useSubmitGroup(id: string): GroupMutation<FirstDraw | undefined> {
  return useGroupMutation((client, firstDraw: FirstDraw | undefined) =>
    updateGroup({ client, path: { id }, body: { ...firstDraw, isDraft: false } }),
  );
}

/** The mutation's variable replaces a first draw that has passed. */
export function useStartGroup(id: string): GroupMutation<FirstDraw | undefined> {
  return useGroupMutation(async (client, firstDraw: FirstDraw | undefined) => {
    if (firstDraw) await updateGroup({ client, path: { id }, body: firstDraw });
    return startGroup({ client, path: { id } });
  });
}

export function useCancelGroup(id: string): GroupMutation {
  return useGroupMutation((client) => cancelGroup({ client, path: { id } }));
}

export function useRegenerateJoinCode(id: string): GroupMutation {
  return useGroupMutation((client) => regenerateJoinCode({ client, path: { id } }));
}
