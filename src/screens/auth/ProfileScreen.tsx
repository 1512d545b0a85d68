import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSwitch } from '@/components/auth/LanguageSwitch';
import { NameField } from '@/components/auth/NameField';
import { Button, Field, Header, Row, Screen, ScrollBody, Stack, Text, Tile } from '@/components/ui';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useNameForm } from '@/hooks/auth/useNameForm';
import { MAX_CHROME_FONT_SCALE } from '@/theme';
import { getInitials } from '@/utils/text';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  // The refetch ends this screen if the name has since been set on another phone.
  useCurrentUser();
  const form = useNameForm('');
  const initials = getInitials(form.name, 2);

  const header = (
    <Header>
      <Row gap="lg">
        <Tile
          tone="highlight"
          size={56}
          isRound
          label={initials}
          icon={initials ? undefined : 'person'}
        />
        <Stack gap="none" isFlexible>
          <Text
            role="heading"
            variant="title"
            color="onBrand"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {t('auth.profile.title')}
          </Text>
          <Text color="onBrandMuted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {t('auth.profile.subtitle')}
          </Text>
        </Stack>
      </Row>
    </Header>
  );

  return (
    <Screen
      footer={
        <Button
          label={t('common.actions.continue')}
          isLoading={form.isSaving}
          onPress={form.save}
        />
      }
    >
      <ScrollBody header={header}>
        <Stack gap="xl">
          <NameField form={form} />
          <Field label={t('auth.profile.languageLabel')} hint={t('auth.profile.languageHint')}>
            <LanguageSwitch variant="plain" />
          </Field>
        </Stack>
      </ScrollBody>
    </Screen>
  );
}
