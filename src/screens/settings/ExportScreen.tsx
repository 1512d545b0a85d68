import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplanationRow } from '@/components/settings/ExplanationRow';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  Header,
  OfflineNotice,
  Screen,
  ScrollBody,
  Text,
  useToast,
} from '@/components/ui';
import { useExportData } from '@/hooks/settings/useExportData';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootScreenProps } from '@/types/navigation';

const CONTENTS = [
  { key: 'profile', icon: 'person-outline', tone: 'info' },
  { key: 'groups', icon: 'people-outline', tone: 'gold' },
  { key: 'money', icon: 'wallet-outline', tone: 'primary' },
] as const;

export function ExportScreen({ navigation }: RootScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const dataExport = useExportData();

  function exportData(destination: 'share' | 'save'): void {
    dataExport.mutate(destination, {
      onSuccess: (isSaved) => {
        if (isSaved) showToast(t('settings.export.saved'));
      },
    });
  }

  const pendingDestination = dataExport.isPending ? dataExport.variables : undefined;
  const footer = (
    <>
      <ErrorBanner error={dataExport.error} />
      <Button
        label={t('settings.export.share')}
        icon="share-social-outline"
        isDisabled={!isOnline}
        isLoading={pendingDestination === 'share'}
        onPress={() => exportData('share')}
      />
      <Button
        label={t('settings.export.save')}
        icon="download-outline"
        variant="tinted"
        isDisabled={!isOnline}
        isLoading={pendingDestination === 'save'}
        onPress={() => exportData('save')}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={t('settings.export.title')} onBack={navigation.goBack} />}
      footer={footer}
    >
      <OfflineNotice />
      <ScrollBody>
        <Banner icon="lock-closed" message={t('settings.export.warning')} />
        <Text color="muted">{t('settings.export.message')}</Text>
        <Card>
          {CONTENTS.map(({ key, icon, tone }) => (
            <ExplanationRow
              key={key}
              icon={icon}
              tone={tone}
              title={t(`settings.export.contents.${key}.title`)}
              message={t(`settings.export.contents.${key}.message`)}
            />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
