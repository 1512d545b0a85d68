import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';
import type { ExitConfirmation } from '@/hooks/useExitConfirmation';

interface DiscardSheetProps {
  exit: ExitConfirmation;
  /** Present when the values can be saved as a draft. */
  onSaveDraft?: () => void;
}

export function DiscardSheet({ exit, onSaveDraft }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isVisible={exit.isConfirming}
      isDestructive
      title={t('groupForm.discard.title')}
      message={t('groupForm.discard.message')}
      confirmLabel={t('groupForm.discard.confirm')}
      cancelLabel={t('groupForm.discard.keep')}
      onConfirm={exit.confirm}
      onClose={exit.cancel}
    >
      {onSaveDraft && (
        <Button
          label={t('groupForm.actions.saveDraft')}
          variant="tinted"
          onPress={() => {
            exit.cancel();
            onSaveDraft();
          }}
        />
      )}
    </ConfirmSheet>
  );
}
