import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { BrandLayout } from '@/components/auth/BrandLayout';
import { CodeEntryScreen } from '@/components/auth/CodeEntryScreen';
import { SignOutSheet } from '@/components/auth/SignOutSheet';
import { Banner, Button, ErrorBanner, OfflineNotice, Stack } from '@/components/ui';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useRequestCode } from '@/hooks/auth/useRequestCode';
import { useBiometrics } from '@/hooks/lock/useBiometrics';
import { useUnlockWithCode } from '@/hooks/lock/useUnlockWithCode';
import { unlockApp } from '@/store/lockSlice';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const phone = useCurrentUser({ isCacheOnly: true }).data?.phone;
  const { isEnrolled, authenticate } = useBiometrics();
  const codeRequest = useRequestCode();
  const unlockWithCode = useUnlockWithCode();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const { mutate: promptBiometrics, ...prompt } = useMutation({
    mutationFn: authenticate,
    onSuccess: (result) => {
      if (result === 'success') dispatch(unlockApp());
    },
  });

  useEffect(() => {
    if (isEnrolled) promptBiometrics();
  }, [isEnrolled, promptBiometrics]);

  if (phone && codeRequest.isSuccess) {
    return (
      <CodeEntryScreen
        phone={phone}
        submitCode={(code) => unlockWithCode(phone, code)}
        onBack={codeRequest.reset}
      />
    );
  }

  const isCodeRequired = isEnrolled === false;
  const hasFailed = prompt.data === 'failed' || prompt.isError;
  return (
    <BrandLayout
      title={t('lock.title')}
      message={t(isCodeRequired ? 'lock.notEnrolled' : 'lock.message')}
    >
      {hasFailed && !isCodeRequired && !codeRequest.error && (
        <Banner tone="danger" message={t('lock.failed')} />
      )}
      <ErrorBanner error={codeRequest.error} />
      {!phone && <OfflineNotice isInline />}
      <Stack gap="sm">
        {!isCodeRequired && (
          <Button
            label={t('lock.unlock')}
            icon="finger-print"
            isLoading={prompt.isPending}
            onPress={promptBiometrics}
          />
        )}
        <Button
          label={t('lock.useCode')}
          icon="chatbubble-ellipses-outline"
          variant={isCodeRequired ? 'primary' : 'tinted'}
          isDisabled={!phone}
          isLoading={codeRequest.isPending}
          onPress={() => phone && codeRequest.mutate(phone)}
        />
        <Button
          label={t('auth.signOut.action')}
          variant="text"
          isCompact
          onPress={() => setIsSignOutVisible(true)}
        />
      </Stack>
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </BrandLayout>
  );
}
