import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import type { PaymentScope } from '@/api/generated/types.gen';
import { useAdapters } from '@/platform/AdaptersContext';
import { type DueRound, preselectDueNow } from '@/utils/dueRounds';

import { useDueRounds } from './useDueRounds';

export interface DueSelection {
  roundsQuery: UseInfiniteQueryResult<DueRound[]>;
  selectedRoundIds: ReadonlySet<string>;
  setRoundsSelected(rounds: readonly DueRound[], isSelected: boolean): void;
  /** True while pages that the preselection may extend to are loading. */
  isPreselecting: boolean;
  /** Null when nothing is selected. */
  scope: PaymentScope | null;
}

/** The rounds of "Choose dues": those due now, as changed by the member's own choices. */
export function useDueSelection(groupIds: readonly string[]): DueSelection {
  const { haptics } = useAdapters();
  const roundsQuery = useDueRounds(groupIds);
  const { data: rounds, hasNextPage, isFetching, isError, fetchNextPage } = roundsQuery;
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());

  const preselection = useMemo(() => preselectDueNow(rounds ?? []), [rounds]);
  const isPreselecting = !preselection.isComplete && hasNextPage && !isError;
  useEffect(() => {
    if (isPreselecting && !isFetching) void fetchNextPage();
  }, [isPreselecting, isFetching, fetchNextPage, rounds]);

  const { selectedRoundIds, scope } = useMemo(() => {
    // Someone who singles out a group with nothing due now has come to pay its next round.
    const isPayingAhead = (round: DueRound, index: number): boolean =>
      groupIds.length === 1 && index === 0 && !round.hasPendingPayment;
    const selectedRounds = (rounds ?? []).filter(
      (round, index) =>
        choices.get(round.roundId) ??
        (preselection.roundIds.has(round.roundId) || isPayingAhead(round, index)),
    );
    const dueIds = selectedRounds.flatMap((round) => round.dueIds);
    return {
      selectedRoundIds: new Set(selectedRounds.map((round) => round.roundId)),
      scope: dueIds.length > 0 && !isPreselecting ? { dueIds } : null,
    };
  }, [rounds, choices, preselection, groupIds, isPreselecting]);

  const setRoundsSelected = useCallback(
    (changedRounds: readonly DueRound[], isSelected: boolean) => {
      haptics.notifySelection();
      const changes = changedRounds.map((round) => [round.roundId, isSelected] as const);
      setChoices((current) => new Map([...current, ...changes]));
    },
    [haptics],
  );

  return { roundsQuery, selectedRoundIds, setRoundsSelected, isPreselecting, scope };
}
