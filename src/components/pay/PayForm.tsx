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
import { GroupChips } from './GroupChips';
import { NothingToPay } from './NothingToPay';
import { PayFooter } from './PayFooter';

const MODES = ['dues', 'amount'] as const;

interface PayFormProps {
  dashboard: Dashboard | undefined;
  groupId: string | undefined;
  onChangeGroup: (groupId: string | undefined) => void;
}

export function PayForm({ dashboard, groupId, onChangeGroup }: PayFormProps): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('dues');
  const balancesQuery = useGroupBalances();
  const groups = balancesQuery.data ?? [];
  const selection = useDueSelection(groupId);
  const typedAmount = useTypedAmount(groups, groupId);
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
      const hasOtherGroups = groupId !== undefined && groups.length > 0;
      return (
        <ScrollBody onRefresh={refetchDues}>
          {notice}
          <NothingToPay
            hasActiveGroups={Boolean(dashboard?.groupCounts.active)}
            onShowAllGroups={hasOtherGroups ? () => onChangeGroup(undefined) : undefined}
          />
        </ScrollBody>
      );
    }
    return mode === 'dues' ? (
      <DueList selection={selection} onRefresh={refetchDues}>
        {notice}
        <GroupChips
          groups={groups}
          selectedIds={groupId ? [groupId] : []}
          onChange={(groupIds) => onChangeGroup(groupIds.at(-1))}
        />
      </DueList>
    ) : (
      <AmountForm
        groups={groups}
        typedAmount={typedAmount}
        previewState={previewState}
        onRefresh={refetchDues}
      >
        {notice}
      </AmountForm>
    );
  }

  const header = (
    <Header title={t('pay.title')}>
      {!hasNothingToPay && (
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`pay.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
    </Header>
  );
  const footer = !hasNothingToPay && (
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
