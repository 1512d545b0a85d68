import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditEntryRow } from '@/components/review/AuditEntryRow';
import { DayListBody, EmptyState, Header, ListSkeleton, QueryView, Screen } from '@/components/ui';
import { useAuditLog } from '@/hooks/review/useAuditLog';
import type { RootScreenProps } from '@/types/navigation';

export function ReviewAuditLogScreen({
  navigation,
}: RootScreenProps<'ReviewAuditLog'>): ReactElement {
  const { t } = useTranslation();
  const logQuery = useAuditLog();
  return (
    <Screen
      header={
        <Header
          title={t('reviewQueue.auditLog.title')}
          subtitle={t('reviewQueue.auditLog.subtitle')}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryView query={logQuery} skeleton={<ListSkeleton rowCount={6} />}>
        {(entries) => (
          <DayListBody
            items={entries}
            getInstant={(entry) => entry.createdAt}
            keyExtractor={(entry) => String(entry.sequenceNumber)}
            renderItem={({ item }) => <AuditEntryRow entry={item} />}
            pagination={logQuery}
            onRefresh={logQuery.refetch}
            ListEmptyComponent={
              <EmptyState
                icon="document-text-outline"
                title={t('reviewQueue.auditLog.emptyTitle')}
                message={t('reviewQueue.auditLog.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
