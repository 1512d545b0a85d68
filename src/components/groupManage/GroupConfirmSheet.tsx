import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import type { Group } from '@/api/generated/types.gen';
import { ConfirmSheet, OfflineNotice, useToast } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

export interface GroupSheetProps {
  group: Group;
  isVisible: boolean;
  onClose: () => void;
}

interface GroupConfirmSheetProps<Result, Variables> extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'isLoading' | 'error'
> {
  mutation: UseMutationResult<Result, Error, Variables>;
  variables: Variables;
  successMessage: string;
  onSuccess?: () => void;
}

/** Runs `mutation` on confirmation. It closes with a toast on success and stays open on failure. */
export function GroupConfirmSheet<Result, Variables>({
  mutation,
  variables,
  successMessage,
  onSuccess,
  onClose,
  isDisabled,
  children,
  ...sheetProps
}: GroupConfirmSheetProps<Result, Variables>): ReactElement {
  const showToast = useToast();
  const isOnline = useIsOnline();

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  function handleSuccess(): void {
    closeSheet();
    showToast(successMessage);
    onSuccess?.();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      error={mutation.error}
      isLoading={mutation.isPending}
      isDisabled={isDisabled || !isOnline}
      onConfirm={() => mutation.mutate(variables, { onSuccess: handleSuccess })}
      onClose={closeSheet}
    >
      {children}
      <OfflineNotice isInline />
    </ConfirmSheet>
  );
}
