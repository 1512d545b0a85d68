import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { Card, KeyValueRow, SplitBar } from '@/components/ui';
import { hasGroupStarted } from '@/utils/groups';
import { formatMoney } from '@/utils/money';

interface MyContributionCardProps {
  group: Group;
  shareCount: number;
}

export function MyContributionCard({ group, shareCount }: MyContributionCardProps): ReactElement {
  const { t } = useTranslation();
  const totalAmount = group.potAmount * shareCount;
  const { outstandingAmount = 0, overdueAmount = 0 } = group.myDues ?? {};
  const paidAmount = totalAmount - outstandingAmount;

  return (
    <Card>
      <KeyValueRow label={t('groupDetail.header.myShares')} value={String(shareCount)} />
      <KeyValueRow
        label={t(`groupDetail.commitment.perRound.${group.cycle}`)}
        value={formatMoney(t, group.shareAmount * shareCount)}
      />
      {hasGroupStarted(group) ? (
        <>
          <KeyValueRow
            label={t('groupDetail.overview.paid')}
            value={formatMoney(t, paidAmount)}
            valueColor="accent"
          />
          {overdueAmount > 0 && (
            <KeyValueRow
              label={t('groups.card.overdue')}
              value={formatMoney(t, overdueAmount)}
              valueColor="danger"
            />
          )}
          <KeyValueRow
            label={t('groupDetail.overview.outstanding')}
            value={formatMoney(t, outstandingAmount)}
          />
          <SplitBar
            segments={[
              { value: paidAmount, tone: 'primary' },
              { value: overdueAmount, tone: 'danger' },
            ]}
            remainder={outstandingAmount - overdueAmount}
          />
        </>
      ) : (
        <KeyValueRow
          label={t('groupDetail.commitment.total', { rounds: group.totalShares })}
          value={formatMoney(t, totalAmount)}
        />
      )}
    </Card>
  );
}
