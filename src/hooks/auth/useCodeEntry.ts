import { useState } from 'react';

import { isApiError } from '@/api/ApiError';
import { CODE_LENGTH } from '@/components/ui';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useServerClock } from '@/hooks/useServerClock';
import { useAdapters } from '@/platform/AdaptersContext';
import { getServerTime } from '@/utils/serverClock';

import { useRequestCode } from './useRequestCode';

const RESEND_DELAY_MS = 60_000;

export interface CodeEntryState {
  phone: string;
  code: string;
  /** Submits as soon as the code is complete. */
  changeCode(code: string): void;
  submit(): void;
  canSubmit: boolean;
  isSubmitting: boolean;
  resend(): void;
  isResending: boolean;
  hasResent: boolean;
  /** The server time, in milliseconds, from which another code can be requested. */
  resendTime: number;
  /** The failure of the last submission or resend, other than a lockout. */
  error: Error | null;
  /** Set while the number is locked after too many incorrect codes. */
  unlockAt: string | null;
}

/** Holds the entry of a code that was just sent to `phone`. `submitCode` rejects if it is refused. */
export function useCodeEntry(
  phone: string,
  submitCode: (code: string) => Promise<unknown>,
): CodeEntryState {
  const { haptics } = useAdapters();
  const [code, setCode] = useState('');
  const [resendTime, setResendTime] = useState(() => getServerTime() + RESEND_DELAY_MS);
  const request = useRequestCode();
  const submission = useExclusiveMutation({
    mutationFn: submitCode,
    onError: (error) => {
      haptics.notifyError();
      if (isApiError(error, 'code_expired')) setResendTime(0);
      // A refused code is useless. After any other failure, the same code can be sent again.
      if (
        ['code_incorrect', 'code_expired', 'phone_locked'].some((errorCode) =>
          isApiError(error, errorCode),
        )
      ) {
        setCode('');
      }
    },
  });

  const error = submission.error ?? request.error;
  const lockEnd = isApiError(error, 'phone_locked') ? String(error.parameters.unlockAt) : null;
  const isLocked = useServerClock((time) => lockEnd !== null && time < Date.parse(lockEnd));

  function submitCompleteCode(completeCode: string): void {
    request.reset();
    submission.mutate(completeCode);
  }

  function changeCode(nextCode: string): void {
    if (submission.isPending || isLocked || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      submitCompleteCode(nextCode);
    } else {
      submission.reset();
    }
  }

  function resendCode(): void {
    submission.reset();
    request.mutate(phone, {
      onSuccess: () => {
        setCode('');
        setResendTime(getServerTime() + RESEND_DELAY_MS);
      },
    });
  }

  return {
    phone,
    code,
    changeCode,
    submit: () => submitCompleteCode(code),
    canSubmit: code.length === CODE_LENGTH && !isLocked,
    isSubmitting: submission.isPending,
    resend: resendCode,
    isResending: request.isPending,
    hasResent: request.isSuccess,
    resendTime,
    error: lockEnd === null ? error : null,
    unlockAt: isLocked ? lockEnd : null,
  };
}
