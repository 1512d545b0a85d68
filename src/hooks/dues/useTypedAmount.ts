import { useMemo, useState } from 'react';

import type { GroupBalance, PaymentScope } from '@/api/generated/types.gen';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { type AmountErrorCode, parseAmount } from '@/utils/money';

/** Long enough to pass over "1," on the way to "1,500". */
const ERROR_DELAY_MS = 700;

export interface TypedAmount {
  text: string;
  setText(text: string): void;
  /** Empty for all groups. */
  groupIds: readonly string[];
  setGroupIds(groupIds: string[]): void;
  /** The balances of the groups that the amount is split over. */
  balances: readonly GroupBalance[];
  /** Why `text` is not an amount, once typing has paused. */
  errorCode: AmountErrorCode | null;
  scope: PaymentScope | null;
}

/** The input of "Enter amount". A new `initialGroupId` replaces the chosen groups. */
export function useTypedAmount(
  allBalances: readonly GroupBalance[],
  initialGroupId: string | undefined,
): TypedAmount {
  const [text, setText] = useState('');
  const [choice, setChoice] = useState<{ initialGroupId?: string; groupIds: string[] } | null>(
    null,
  );
  const groupIds = useMemo(() => {
    if (choice && choice.initialGroupId === initialGroupId) return choice.groupIds;
    return initialGroupId ? [initialGroupId] : [];
  }, [choice, initialGroupId]);

  const parsed = parseAmount(text);
  const amount = parsed.isValid ? parsed.value : null;
  const hasTypingPaused = useDebouncedValue(text, ERROR_DELAY_MS) === text;
  const scope = useMemo(
    () => (amount === null ? null : { amount, groupIds: groupIds.length > 0 ? groupIds : null }),
    [amount, groupIds],
  );

  return {
    text,
    setText,
    groupIds,
    setGroupIds: (chosenIds) => setChoice({ initialGroupId, groupIds: chosenIds }),
    balances: allBalances.filter(
      ({ groupId }) => groupIds.length === 0 || groupIds.includes(groupId),
    ),
    errorCode: !parsed.isValid && text.trim() !== '' && hasTypingPaused ? parsed.code : null,
    scope,
  };
}
