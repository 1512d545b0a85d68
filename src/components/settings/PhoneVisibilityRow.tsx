import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow, Tile, useToast } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/auth/useUpdateProfile';
import { useErrorMessage } from '@/hooks/useErrorMessage';

export function PhoneVisibilityRow({ showPhone }: { showPhone: boolean }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const update = useUpdateProfile();
  const isShown = update.isPending ? update.variables.showPhone === true : showPhone;

  function changeVisibility(shouldShow: boolean): void {
    update.mutate(
      { showPhone: shouldShow },
      { onError: (error) => showToast(getErrorMessage(error), 'error') },
    );
  }

  return (
    <SwitchRow
      leading={<Tile icon={isShown ? 'eye-outline' : 'eye-off-outline'} tone="info" />}
      title={t('settings.phone.title')}
      subtitle={t(isShown ? 'settings.phone.shown' : 'settings.phone.hidden')}
      isOn={isShown}
      onChange={changeVisibility}
    />
  );
}
