import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';

import { useUpdateProfile } from './useUpdateProfile';

export interface NameForm {
  name: string;
  changeName(name: string): void;
  save(): void;
  isSaving: boolean;
  errorMessage: string | undefined;
}

/** Edits the display name. The server checks its length, and its refusal shows beside the field. */
export function useNameForm(initialName: string, onSaved?: () => void): NameForm {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const update = useUpdateProfile();
  const [name, setName] = useState(initialName);
  const [isNameMissing, setIsNameMissing] = useState(false);

  function changeName(nextName: string): void {
    setName(nextName);
    setIsNameMissing(false);
    if (update.isError) update.reset();
  }

  function saveName(): void {
    const displayName = name.trim();
    setIsNameMissing(displayName === '');
    if (displayName !== '') update.mutate({ displayName }, { onSuccess: onSaved });
  }

  const updateErrorMessage = update.error ? getErrorMessage(update.error) : undefined;
  const errorMessage = isNameMissing ? t('auth.profile.nameMissing') : updateErrorMessage;
  return { name, changeName, save: saveName, isSaving: update.isPending, errorMessage };
}
