import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  Header,
  OfflineNotice,
  Screen,
  ScrollBody,
  useToast,
} from '@/components/ui';
import { useExportData } from '@/hooks/settings/useExportData';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootScreenProps } from '@/types/navigation';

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
        <EmptyState icon="document-text-outline" title={t('settings.export.message')} />
        <Banner icon="lock-closed" message={t('settings.export.warning')} />
      </ScrollBody>
    </Screen>
  );
}
