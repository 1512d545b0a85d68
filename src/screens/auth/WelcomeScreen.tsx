import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { BrandLayout } from '@/components/auth/BrandLayout';
import { Banner, Button, Text, TextField } from '@/components/ui';
import { useRequestCode } from '@/hooks/auth/useRequestCode';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useAppSelector } from '@/store/store';
import { typography } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';
import { COUNTRY_PREFIX, formatPhone, parsePhone } from '@/utils/phone';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const hasSessionExpired = useAppSelector((state) => state.session.hasExpired);
  const codeRequest = useRequestCode();
  const [phoneText, setPhoneText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const phone = parsePhone(phoneText);
  const error = isSubmitted && !phone.isValid ? phone : codeRequest.error;

  function changePhoneText(text: string): void {
    const typedPhone = parsePhone(text);
    // Reformatting only a number that has just been completed leaves deletions alone.
    const shouldFormat = typedPhone.isValid && text.length > phoneText.length;
    setPhoneText(
      shouldFormat ? formatPhone(typedPhone.value).slice(COUNTRY_PREFIX.length + 1) : text,
    );
    setIsSubmitted(false);
    if (codeRequest.isError) codeRequest.reset();
  }

  function sendCode(): void {
    setIsSubmitted(true);
    if (phone.isValid) {
      // The next screen makes room only for a keyboard that opens after it has mounted.
      Keyboard.dismiss();
      codeRequest.mutate(phone.value, {
        onSuccess: () => navigation.navigate('Code', { phone: phone.value }),
      });
    }
  }

  return (
    <BrandLayout title={t('auth.welcome.title')} message={t('auth.welcome.message')}>
      {hasSessionExpired && <Banner message={t('errors.unauthenticated')} />}
      <TextField
        label={t('auth.welcome.phoneLabel')}
        prefix={COUNTRY_PREFIX}
        placeholder={t('auth.welcome.phonePlaceholder')}
        style={styles.phoneInput}
        inputMode="tel"
        autoComplete="tel"
        value={phoneText}
        onChangeText={changePhoneText}
        onSubmitEditing={sendCode}
        error={error ? getErrorMessage(error) : undefined}
      />
      <Button
        label={t('auth.welcome.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={sendCode}
      />
      <Text variant="caption" color="muted" align="center">
        {t('auth.welcome.codeHint')}
      </Text>
    </BrandLayout>
  );
}

const styles = StyleSheet.create({
  phoneInput: { fontFamily: typography.heading.fontFamily, fontSize: typography.heading.fontSize },
});
