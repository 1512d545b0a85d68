import { useMemo, useState } from 'react';

import type { PaymentScope } from '@/api/generated/types.gen';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { type AmountErrorCode, parseAmount } from '@/utils/money';

/** Long enough to pass over "1," on the way to "1,500". */
const ERROR_DELAY_MS = 700;

export interface TypedAmount {
  text: string;
  setText(text: string): void;
  /** Why `text` is not an amount, once typing has paused. */
  errorCode: AmountErrorCode | null;
  scope: PaymentScope | null;
}

/** The input of "Enter amount", to be split over `groupIds`, or over all groups without any. */
export function useTypedAmount(groupIds: string[]): TypedAmount {
  const [text, setText] = useState('');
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
    errorCode: !parsed.isValid && text.trim() !== '' && hasTypingPaused ? parsed.code : null,
    scope,
  };
}
