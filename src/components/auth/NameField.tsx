import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';
import type { NameForm } from '@/hooks/auth/useNameForm';

export function NameField({ form }: { form: NameForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.profile.nameLabel')}
      hint={t('auth.profile.nameHint')}
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      value={form.name}
      onChangeText={form.changeName}
      onSubmitEditing={form.save}
      error={form.errorMessage}
    />
  );
}
