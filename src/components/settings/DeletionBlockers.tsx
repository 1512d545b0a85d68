import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionBlocker } from '@/api/generated/types.gen';
import { ListCard, ListRow, Tile } from '@/components/ui';
import { formatMoney } from '@/utils/money';

export function DeletionBlockers({ blockers }: { blockers: DeletionBlocker[] }): ReactElement {
  return (
    <ListCard>
      {blockers.map((blocker) => (
        <BlockerRow
          key={blocker.kind === 'activeMembership' ? blocker.groupId : blocker.payoutId}
          blocker={blocker}
        />
      ))}
    </ListCard>
  );
}

function BlockerRow({ blocker }: { blocker: DeletionBlocker }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (blocker.kind === 'unconfirmedPayout') {
    return (
      <ListRow
        leading={<Tile icon="cash-outline" tone="gold" />}
        title={blocker.groupName ?? t('payouts.kinds.refund')}
        subtitle={t('settings.deletion.blockers.transfer', {
          amount: formatMoney(t, blocker.amount),
        })}
        hasChevron
        onPress={() => navigation.navigate('Payout', { payoutId: blocker.payoutId })}
      />
    );
  }

  const actionBeforeStart = blocker.isOrganizer ? 'cancel' : 'leave';
  const requiredAction = blocker.groupStatus === 'active' ? 'finish' : actionBeforeStart;
  return (
    <ListRow
      leading={<Tile icon="people-outline" tone="info" />}
      title={blocker.groupName}
      subtitle={t(`settings.deletion.blockers.${requiredAction}`)}
      hasChevron
      onPress={() => navigation.navigate('GroupDetail', { groupId: blocker.groupId })}
    />
  );
}
