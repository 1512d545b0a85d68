import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group, Member } from '@/api/generated/types.gen';
import { MemberRow } from '@/components/groups/MemberRow';
import {
  Amount,
  Badge,
  Banner,
  EmptyState,
  ListBody,
  ListSkeleton,
  OfflineNotice,
  QueryView,
  ScrollBody,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useMemberships } from '@/hooks/groups/useMemberships';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { hasGroupStarted, isActiveMember } from '@/utils/groups';
import { formatMoney } from '@/utils/money';

function ArrearsBanner({ members }: { members: Member[] }): ReactElement {
  const { t } = useTranslation();
  const overdueAmounts = members.map((member) => member.overdueAmount ?? 0).filter(Boolean);
  if (overdueAmounts.length === 0)
    return <Banner tone="primary" message={t('groupDetail.members.noArrears')} />;

  const amount = formatMoney(
    t,
    overdueAmounts.reduce((sum, overdueAmount) => sum + overdueAmount),
  );
  return (
    <Banner
      tone="danger"
      message={t('groupDetail.members.arrears', { count: overdueAmounts.length, amount })}
    />
  );
}

function MemberStandingRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const { overdueAmount, wonRoundNumbers } = member;

  return (
    <MemberRow
      member={member}
      trailing={
        overdueAmount && !isSmallScreen ? (
          <>
            <Amount santim={overdueAmount} color="danger" isUnitHidden />
            <Badge tone="danger" label={t('groupDetail.members.overdue')} />
          </>
        ) : null
      }
    >
      {overdueAmount && isSmallScreen ? (
        <Text variant="caption" weight="semibold" color="danger">
          {t('groupDetail.members.overdueAmount', { amount: formatMoney(t, overdueAmount) })}
        </Text>
      ) : null}
      {wonRoundNumbers.length > 0 && (
        <Text variant="caption" color="gold">
          {t('groupDetail.members.won', {
            count: wonRoundNumbers.length,
            numbers: wonRoundNumbers.join(', '),
          })}
        </Text>
      )}
      {!member.hasAcceptedTerms && (
        <Text variant="caption" color="gold">
          {t('groupDetail.members.termsNotAccepted')}
        </Text>
      )}
    </MemberRow>
  );
}

function MemberList({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const membershipsQuery = useMemberships(group.id);

  return (
    <QueryView query={membershipsQuery} skeleton={<ListSkeleton />}>
      {(memberships) => {
        const members = memberships.filter(({ status }) => status === 'active');
        return (
          <ListBody
            isCard
            data={members}
            keyExtractor={(member) => member.id}
            onRefresh={membershipsQuery.refetch}
            ListHeaderComponent={
              <>
                {group.isOrganizer && hasGroupStarted(group) && <ArrearsBanner members={members} />}
                <SectionHeader
                  title={t('groupDetail.members.count', { count: members.length })}
                  subtitle={t('groupDetail.members.sharesTaken', {
                    filled: members.reduce((sum, { shares }) => sum + shares, 0),
                    total: group.totalShares,
                  })}
                />
              </>
            }
            renderItem={({ item: member }) => <MemberStandingRow member={member} />}
          />
        );
      }}
    </QueryView>
  );
}

export function MembersTab({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  if (isActiveMember(group)) return <MemberList group={group} />;

  return (
    <>
      <OfflineNotice />
      <ScrollBody>
        <EmptyState
          icon="lock-closed-outline"
          title={t('groupDetail.members.count', { count: group.memberCount })}
          message={t('groupDetail.members.membersOnly')}
        />
      </ScrollBody>
    </>
  );
}
