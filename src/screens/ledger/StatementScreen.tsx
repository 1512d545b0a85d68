import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentButtons } from '@/components/records/DocumentButtons';
import { LedgerTotals } from '@/components/records/LedgerTotals';
import { PeriodPicker } from '@/components/records/PeriodPicker';
import { Banner, Header, OfflineNotice, Screen, ScrollBody, Text } from '@/components/ui';
import { useLedger } from '@/hooks/records/useLedger';
import { useStatement } from '@/hooks/records/useStatement';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { type PeriodChoice, resolvePeriod } from '@/utils/records/periods';

export function StatementScreen({ navigation }: RootScreenProps<'Statement'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [periodChoice, setPeriodChoice] = useState<PeriodChoice>('thisMonth');
  const period = resolvePeriod(periodChoice, getToday());
  const periodQuery = useLedger(period);
  const { source, findCachedPeriod } = useStatement(period);
  const cachedPeriod = isOnline ? null : findCachedPeriod();

  return (
    <Screen
      header={
        <Header
          title={t('ledger.statement.title')}
          subtitle={t('ledger.statement.subtitle')}
          onBack={navigation.goBack}
        >
          <LedgerTotals query={periodQuery} />
        </Header>
      }
      footer={<DocumentButtons source={source} isDisabled={!isOnline && !cachedPeriod} />}
    >
      <OfflineNotice updatedAt={cachedPeriod?.updatedAt} />
      <ScrollBody>
        {!isOnline && (
          <Banner
            tone={cachedPeriod ? 'info' : 'gold'}
            icon="document-text-outline"
            message={t(`ledger.statement.${cachedPeriod ? 'offlineCopy' : 'offlineUnavailable'}`)}
          />
        )}
        <PeriodPicker value={periodChoice} onChange={setPeriodChoice} />
        <Text variant="caption" color="muted">
          {t('ledger.statement.description')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
