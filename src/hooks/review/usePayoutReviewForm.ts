import { useState } from 'react';

import { isApiError } from '@/api/ApiError';
import type { PayoutReview } from '@/api/generated/types.gen';
import { useUserId } from '@/hooks/auth/useUserId';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { type PayoutAction, usePayoutAction } from './usePayoutReview';

/** What the reviewer can do next with a payout. */
export type ReviewStep =
  | 'own'
  | 'held'
  | 'claim'
  | 'settleZero'
  | 'transfer'
  | 'claimedByOther'
  | 'confirmed'
  | ReasonStep;

export type ReasonStep = 'hold' | 'fail';

interface ReviewValues {
  /** The shortfall that the reviewer acknowledged. A larger one needs a new acknowledgement. */
  acknowledgedAmount: number;
  transferReference: string;
  reason: string;
  reasonStep: ReasonStep | null;
}

export interface PayoutReviewForm {
  values: ReviewValues;
  changeValues(changes: Partial<ReviewValues>): void;
  getStep(payout: PayoutReview): ReviewStep;
  submit(action: PayoutAction): void;
  isSubmitting: boolean;
  /** A refusal of the typed reference or reason, to show beside its field. */
  fieldError: string | undefined;
  /** Any other failure of the last attempt. */
  error: Error | null;
}

const INITIAL_VALUES: ReviewValues = {
  acknowledgedAmount: 0,
  transferReference: '',
  reason: '',
  reasonStep: null,
};

export function usePayoutReviewForm(payoutId: string): PayoutReviewForm {
  const userId = useUserId();
  const getErrorMessage = useErrorMessage();
  const mutation = usePayoutAction(payoutId);
  const [values, setValues] = useState(INITIAL_VALUES);
  const { error } = mutation;
  const isFieldError =
    isApiError(error) && (error.status === 422 || error.code === 'transfer_reference_reused');

  function changeValues(changes: Partial<ReviewValues>): void {
    setValues((current) => ({ ...current, ...changes }));
    if (mutation.isError) mutation.reset();
  }

  function getStep(payout: PayoutReview): ReviewStep {
    if (payout.status === 'confirmed') return 'confirmed';
    if (payout.userId === userId) return 'own';
    if (payout.holdReason !== null) return 'held';
    if (payout.status === 'sent') {
      if (!payout.destination) return 'claimedByOther';
      return values.reasonStep === 'fail' ? 'fail' : 'transfer';
    }
    if (values.reasonStep === 'hold') return 'hold';
    return payout.amount === 0 ? 'settleZero' : 'claim';
  }

  return {
    values,
    changeValues,
    getStep,
    submit: (action) => mutation.mutate(action, { onSuccess: () => setValues(INITIAL_VALUES) }),
    isSubmitting: mutation.isPending,
    fieldError: isFieldError ? getErrorMessage(error) : undefined,
    error: isFieldError ? null : error,
  };
}
