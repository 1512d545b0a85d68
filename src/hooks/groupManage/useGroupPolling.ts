import { useFocusEffect } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryKeys } from '@/api/queryKeys';

const POLLING_INTERVAL_MS = 10_000;

/** Refetches a group and its members while the screen is in front, so that new requests appear. */
export function useGroupPolling(groupId: string): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => {
        if (!focusManager.isFocused()) return;
        void queryClient.invalidateQueries(
          {
            queryKey: queryKeys.groups.detail(groupId),
            // Refetching a query without data would replace its error with the skeleton.
            predicate: ({ state }) => state.data !== undefined,
          },
          { cancelRefetch: false },
        );
      }, POLLING_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [groupId, queryClient]),
  );
}
