import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, Screen, ScrollBody } from '@/components/ui';
import { useCodeEntry } from '@/hooks/auth/useCodeEntry';

import { CodeEntry } from './CodeEntry';

interface CodeEntryScreenProps {
  phone: string;
  submitCode: (code: string) => Promise<unknown>;
  onBack: () => void;
}

/** The full-screen code entry that sign-in and the lock share. */
export function CodeEntryScreen({ phone, submitCode, onBack }: CodeEntryScreenProps): ReactElement {
  const { t } = useTranslation();
  const entry = useCodeEntry(phone, submitCode);
  return (
    <Screen
      header={<Header title={t('auth.code.title')} onBack={onBack} />}
      footer={
        <Button
          label={t('common.actions.continue')}
          isDisabled={!entry.canSubmit}
          isLoading={entry.isSubmitting}
          onPress={entry.submit}
        />
      }
    >
      <ScrollBody>
        <CodeEntry entry={entry} />
      </ScrollBody>
    </Screen>
  );
}
