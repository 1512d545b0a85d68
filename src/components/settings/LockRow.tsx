import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow, Tile, useToast } from '@/components/ui';
import { useBiometrics } from '@/hooks/lock/useBiometrics';
import { useSetLockEnabled } from '@/hooks/lock/useSetLockEnabled';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useAppSelector } from '@/store/store';

export function LockRow(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { isEnrolled, authenticate } = useBiometrics();
  const isEnabled = useAppSelector((state) => state.lock.isEnabled);
  const setLockEnabled = useSetLockEnabled();

  // Turning it on proves that the sensor works; turning it off proves who holds the phone.
  const change = useExclusiveMutation({
    mutationFn: async (shouldEnable: boolean) => {
      const result = await authenticate();
      if (result === 'success') await setLockEnabled(shouldEnable);
      if (result === 'failed') showToast(t('settings.lock.failed'), 'error');
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return (
    <SwitchRow
      leading={<Tile icon="finger-print" tone="info" />}
      title={t('settings.lock.title')}
      subtitle={t(isEnrolled === false ? 'settings.lock.notEnrolled' : 'settings.lock.subtitle')}
      isOn={isEnabled}
      isDisabled={isEnrolled === false}
      onChange={change.mutate}
    />
  );
}
