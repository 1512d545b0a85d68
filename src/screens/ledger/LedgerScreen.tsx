import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerItem } from '@/api/generated/types.gen';
import { GroupFilter } from '@/components/records/GroupFilter';
import { LedgerItemRow } from '@/components/records/LedgerItemRow';
import { LedgerTotals } from '@/components/records/LedgerTotals';
import { PeriodFilter } from '@/components/records/PeriodFilter';
import {
  Button,
  ChipRow,
  DayListBody,
  EmptyState,
  Header,
  ListSkeleton,
  QueryNotice,
  QueryPlaceholder,
  Screen,
  Skeleton,
} from '@/components/ui';
import { useLedger } from '@/hooks/records/useLedger';
import { useServerClock } from '@/hooks/useServerClock';
import type { TabScreenProps } from '@/types/navigation';
import { toCalendarDate } from '@/utils/dates';
import { type PeriodChoice, resolvePeriod } from '@/utils/records/periods';

function getOccurrenceTime(item: LedgerItem): string {
  return item.occurredAt;
}

export function LedgerScreen({ navigation, route }: TabScreenProps<'Ledger'>): ReactElement {
  const { t } = useTranslation();
  // The tab stays mounted, so "Today" and "This month" must follow the clock.
  const today = useServerClock(toCalendarDate);
  const groupId = route.params?.groupId;
  const [periodChoice, setPeriodChoice] = useState<PeriodChoice>();
  const ledgerQuery = useLedger({
    groupId,
    ...(periodChoice && resolvePeriod(periodChoice, today)),
  });
  const pages = ledgerQuery.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  // Not on every focus: returning from a receipt would refetch each page scrolled through.
  const { refetch } = ledgerQuery;
  useEffect(
    () => navigation.addListener('tabPress', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );

  function setGroupId(nextGroupId: string | undefined): void {
    navigation.setParams({ groupId: nextGroupId });
  }

  function clearFilters(): void {
    setGroupId(undefined);
    setPeriodChoice(undefined);
  }

  function renderEmptyList(): ReactElement {
    if (!pages) return <QueryPlaceholder query={ledgerQuery} skeleton={<LedgerSkeleton />} />;

    const isFiltered = groupId !== undefined || periodChoice !== undefined;
    const textKey = isFiltered ? 'ledger.noMatches' : 'ledger.empty';
    return (
      <EmptyState
        icon={isFiltered ? 'funnel-outline' : 'receipt-outline'}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      >
        <Button
          label={t(`${textKey}.action`)}
          variant="tinted"
          onPress={isFiltered ? clearFilters : () => navigation.navigate('Pay')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('common.tabs.Ledger')}
          actions={
            <Button
              label={t('ledger.statement.title')}
              icon="document-text-outline"
              variant="onBrand"
              isCompact
              onPress={() => navigation.navigate('Statement')}
            />
          }
        >
          <LedgerTotals query={ledgerQuery} />
        </Header>
      }
    >
      {pages && <QueryNotice query={ledgerQuery} />}
      <DayListBody
        items={items}
        getInstant={getOccurrenceTime}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <LedgerItemRow item={item} />}
        ListHeaderComponent={
          <ChipRow>
            <GroupFilter groupId={groupId} onChange={setGroupId} />
            <PeriodFilter value={periodChoice} onChange={setPeriodChoice} />
          </ChipRow>
        }
        ListEmptyComponent={renderEmptyList()}
        pagination={ledgerQuery}
        onRefresh={refetch}
      />
    </Screen>
  );
}

function LedgerSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={72} />
      <ListSkeleton rowCount={2} />
      <Skeleton width={120} />
      <ListSkeleton rowCount={3} />
    </>
  );
}
