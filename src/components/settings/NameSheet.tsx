import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameField } from '@/components/auth/NameField';
import { Button, Sheet } from '@/components/ui';
import { useNameForm } from '@/hooks/auth/useNameForm';

interface NameSheetProps {
  name: string;
  onClose: () => void;
}

export function NameSheet({ name, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useNameForm(name, onClose);
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('settings.editName')}
      footer={
        <Button label={t('common.actions.save')} isLoading={form.isSaving} onPress={form.save} />
      }
    >
      <NameField form={form} />
    </Sheet>
  );
}
