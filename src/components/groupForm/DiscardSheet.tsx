import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/components/ui';
import type { ExitConfirmation } from '@/hooks/useExitConfirmation';

interface DiscardSheetProps {
  exit: ExitConfirmation;
  /** Present when the values can be saved as a draft. */
  onSaveDraft?: () => void;
}

export function DiscardSheet({ exit, onSaveDraft }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();

  function saveDraft(): void {
    exit.cancel();
    onSaveDraft?.();
  }

  return (
    <Sheet
      isVisible={exit.isConfirming}
      title={t('groupForm.discard.title')}
      onClose={exit.cancel}
      footer={
        <>
          {onSaveDraft && <Button label={t('groupForm.actions.saveDraft')} onPress={saveDraft} />}
          <Button
            label={t('groupForm.discard.confirm')}
            variant={onSaveDraft ? 'dangerTinted' : 'danger'}
            onPress={exit.confirm}
          />
          <Button
            label={t('groupForm.discard.keep')}
            variant="text"
            isCompact
            onPress={exit.cancel}
          />
        </>
      }
    >
      <Text>{t('groupForm.discard.message')}</Text>
    </Sheet>
  );
}
