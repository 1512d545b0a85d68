import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ErrorBanner,
  OfflineNotice,
  Sheet,
  type SheetProps,
  Text,
  useToast,
} from '@/components/ui';
import { useExportData } from '@/hooks/settings/useExportData';
import { useIsOnline } from '@/hooks/useIsOnline';

export function ExportSheet({ onClose }: Pick<SheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const dataExport = useExportData();

  function exportData(destination: 'share' | 'save'): void {
    dataExport.mutate(destination, {
      onSuccess: (isComplete) => {
        if (!isComplete) return;
        onClose();
        if (destination === 'save') showToast(t('settings.export.saved'));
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
    <Sheet isVisible onClose={onClose} title={t('settings.export.title')} footer={footer}>
      <OfflineNotice isInline />
      <Text>{t('settings.export.message')}</Text>
      <Banner icon="lock-closed" message={t('settings.export.warning')} />
    </Sheet>
  );
}
