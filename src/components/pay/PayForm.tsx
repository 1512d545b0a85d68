import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dashboard } from '@/api/generated/types.gen';
import { PendingPaymentBanner } from '@/components/payments/PendingPaymentBanner';
import { Header, QueryNotice, Screen, ScrollBody, SegmentedControl } from '@/components/ui';
import { useDueSelection } from '@/hooks/dues/useDueSelection';
import { useGroupBalances } from '@/hooks/dues/useGroupBalances';
import { useTypedAmount } from '@/hooks/dues/useTypedAmount';
import { usePaymentPreview } from '@/hooks/payments/usePaymentPreview';

import { AmountForm } from './AmountForm';
import { DueList } from './DueList';
import { GroupFilterButton } from './GroupFilterButton';
import { NothingToPay } from './NothingToPay';
import { PayFooter } from './PayFooter';

const MODES = ['dues', 'amount'] as const;

interface PayFormProps {
  dashboard: Dashboard | undefined;
  /** Empty for all groups. */
  groupIds: string[];
  onChangeGroups: (groupIds: string[]) => void;
}

export function PayForm({ dashboard, groupIds, onChangeGroups }: PayFormProps): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('dues');
  const balancesQuery = useGroupBalances();
  const groups = balancesQuery.data ?? [];
  const isFiltered = groupIds.length > 0;
  const selection = useDueSelection(groupIds);
  const typedAmount = useTypedAmount(groupIds);
  const { scope } = mode === 'dues' ? selection : typedAmount;
  const previewState = usePaymentPreview(scope);
  const { roundsQuery } = selection;
  const hasNothingToPay = roundsQuery.data?.length === 0;

  function refetchDues(): Promise<unknown> {
    return Promise.all([roundsQuery.refetch(), balancesQuery.refetch()]);
  }

  function renderBody(): ReactElement {
    const pendingPayment = dashboard?.pendingPayment;
    const notice = pendingPayment && <PendingPaymentBanner payment={pendingPayment} />;
    if (hasNothingToPay) {
      const hasOtherGroups = isFiltered && groups.length > 0;
      return (
        <ScrollBody onRefresh={refetchDues}>
          {notice}
          <NothingToPay
            hasActiveGroups={Boolean(dashboard?.groupCounts.active)}
            onShowAllGroups={hasOtherGroups ? () => onChangeGroups([]) : undefined}
          />
        </ScrollBody>
      );
    }
    return mode === 'dues' ? (
      <DueList selection={selection} onRefresh={refetchDues}>
        {notice}
      </DueList>
    ) : (
      <AmountForm
        balances={groups.filter(({ groupId }) => !isFiltered || groupIds.includes(groupId))}
        typedAmount={typedAmount}
        previewState={previewState}
        onRefresh={refetchDues}
      />
    );
  }

  const header = (
    <Header
      title={t('pay.title')}
      actions={
        (isFiltered || groups.length > 1) && (
          <GroupFilterButton groups={groups} selectedIds={groupIds} onChange={onChangeGroups} />
        )
      }
    >
      {!hasNothingToPay && (
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`pay.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
    </Header>
  );
  const hasListFailed = mode === 'dues' && roundsQuery.isLoadingError;
  const footer = !hasNothingToPay && !hasListFailed && (
    <PayFooter
      scope={scope}
      previewState={previewState}
      hasSplitSummary={mode === 'dues'}
      isPreselecting={mode === 'dues' && selection.isPreselecting && !roundsQuery.isPaused}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {roundsQuery.data && <QueryNotice query={roundsQuery} />}
      {renderBody()}
    </Screen>
  );
}
