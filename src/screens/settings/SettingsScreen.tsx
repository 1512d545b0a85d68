import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSwitch } from '@/components/auth/LanguageSwitch';
import { SignOutSheet } from '@/components/auth/SignOutSheet';
import { LockRow } from '@/components/settings/LockRow';
import { NameSheet } from '@/components/settings/NameSheet';
import { PhoneVisibilityRow } from '@/components/settings/PhoneVisibilityRow';
import { ReminderSheet } from '@/components/settings/ReminderSheet';
import { SettingsHeader } from '@/components/settings/SettingsHeader';
import {
  Banner,
  Button,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollBody,
  SectionHeader,
  Text,
  Tile,
} from '@/components/ui';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import type { TabScreenProps } from '@/types/navigation';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const userQuery = useCurrentUser();
  const user = userQuery.data;
  const [openSheet, setOpenSheet] = useState<'name' | 'reminders' | 'signOut'>();

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  return (
    <Screen>
      <ScrollBody
        header={<SettingsHeader user={user} onEditName={() => setOpenSheet('name')} />}
        onRefresh={userQuery.refetch}
      >
        {user?.deletionRequestedAt && (
          <Banner
            tone="danger"
            message={t('settings.deletion.pendingNotice')}
            action={{
              label: t('settings.deletion.review'),
              onPress: () => navigation.navigate('DeleteAccount'),
            }}
          />
        )}
        <SectionHeader isMinor title={t('auth.profile.languageLabel')} />
        <LanguageSwitch variant="plain" />

        <SectionHeader isMinor title={t('settings.sections.groups')} />
        <QueryView query={userQuery} skeleton={<ListSkeleton rowCount={3} />} isInline>
          {({ reminderLead, showPhone }) => (
            <ListCard>
              <ListRow
                leading={<Tile icon="alarm-outline" tone="gold" />}
                title={t('settings.reminders.title')}
                subtitle={t(`settings.reminders.leads.${reminderLead}`)}
                hasChevron
                onPress={() => setOpenSheet('reminders')}
              />
              <ListRow
                leading={<Tile icon="wallet-outline" />}
                title={t('settings.payoutAccount.title')}
                subtitle={t('settings.payoutAccount.subtitle')}
                hasChevron
                onPress={() => navigation.navigate('PayoutAccount')}
              />
              <PhoneVisibilityRow showPhone={showPhone} />
            </ListCard>
          )}
        </QueryView>

        <SectionHeader isMinor title={t('settings.sections.security')} />
        <ListCard>
          <LockRow />
          <ListRow
            leading={<Tile icon="phone-portrait-outline" tone="info" />}
            title={t('settings.sessions.title')}
            subtitle={t('settings.sessions.subtitle')}
            hasChevron
            onPress={() => navigation.navigate('Sessions')}
          />
        </ListCard>

        <SectionHeader isMinor title={t('settings.sections.data')} />
        <ListCard>
          <ListRow
            leading={<Tile icon="download-outline" tone="neutral" />}
            title={t('settings.export.title')}
            hasChevron
            onPress={() => navigation.navigate('Export')}
          />
          <ListRow
            leading={<Tile icon="trash-outline" tone="danger" />}
            title={t('settings.deletion.title')}
            titleColor="danger"
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>

        <SectionHeader isMinor title={t('settings.sections.help')} />
        <ListCard>
          <ListRow
            leading={<Tile icon="help-circle-outline" />}
            title={t('settings.guide.title')}
            hasChevron
            onPress={() => navigation.navigate('HowItWorks')}
          />
        </ListCard>

        <Button
          label={t('auth.signOut.action')}
          icon="log-out-outline"
          variant="dangerTinted"
          onPress={() => setOpenSheet('signOut')}
        />
        <Text variant="caption" color="muted" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScrollBody>

      {user && openSheet === 'name' && <NameSheet name={user.displayName} onClose={closeSheet} />}
      {user && openSheet === 'reminders' && (
        <ReminderSheet reminderLead={user.reminderLead} onClose={closeSheet} />
      )}
      <SignOutSheet isVisible={openSheet === 'signOut'} onClose={closeSheet} />
    </Screen>
  );
}
