import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Group, Member } from '@/api/generated/types.gen';
import { MemberRow } from '@/components/groups/MemberRow';
import { Button, Row, Stack, Text, useToast } from '@/components/ui';
import { useDecideRequest, type RequestDecision } from '@/hooks/groupManage/useMemberDecisions';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';
import { formatRecentTime } from '@/utils/dates';
import { formatMemberName } from '@/utils/text';

function findApprovalBlocker(
  group: Group,
  member: Member,
): 'aboveLimit' | 'notEnoughSeats' | undefined {
  const requestedCount = member.requestedShares ?? member.shares;
  const heldCount = member.status === 'active' ? member.shares : 0;
  if (requestedCount > group.maxSharesPerMember) return 'aboveLimit';
  return requestedCount - heldCount > group.availableShareCount ? 'notEnoughSeats' : undefined;
}

/** A request to join or to hold more shares, with the organizer's two answers. */
export function RequestRow({ group, member }: { group: Group; member: Member }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const decision = useDecideRequest(member);
  const name = formatMemberName(t, member.displayName);
  const blocker = findApprovalBlocker(group, member);
  const pendingDecision = decision.isPending ? decision.variables : undefined;

  // The refetch unmounts this row, and the callbacks of `mutate` would then not run.
  function decideRequest(kind: RequestDecision): void {
    decision.mutateAsync(kind).then(
      () => showToast(t(`groupManage.members.${kind}d`, { name })),
      (error: unknown) => showToast(getErrorMessage(error), 'error'),
    );
  }

  return (
    <Stack gap="none" style={styles.request}>
      <MemberRow member={member}>
        {!member.phone && !member.requestedShares && (
          <Text variant="caption" color="muted">
            {t('groupManage.members.phoneHidden')}
          </Text>
        )}
        {member.requestedShares ? (
          <Text variant="caption" weight="semibold" color="info">
            {t('groupManage.members.asksForMore', { requested: member.requestedShares })}
          </Text>
        ) : (
          <Text variant="caption" color="muted">
            {t('groupManage.members.askedAt', { time: formatRecentTime(t, member.joinedAt) })}
          </Text>
        )}
        {blocker && (
          <Text variant="caption" color="danger">
            {t(`groupManage.members.${blocker}`)}
          </Text>
        )}
      </MemberRow>
      <Row gap="sm" align="stretch">
        <Button
          label={t('groupManage.members.decline')}
          accessibilityLabel={t('groupManage.members.declineNamed', { name })}
          variant="dangerTinted"
          isCompact
          isLoading={pendingDecision === 'decline'}
          isDisabled={!isOnline || pendingDecision === 'approve'}
          onPress={() => decideRequest('decline')}
          style={styles.button}
        />
        <Button
          label={t('groupManage.members.approve')}
          accessibilityLabel={t('groupManage.members.approveNamed', { name })}
          isCompact
          isLoading={pendingDecision === 'approve'}
          isDisabled={!isOnline || blocker !== undefined || pendingDecision === 'decline'}
          onPress={() => decideRequest('approve')}
          style={styles.button}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  request: { paddingBottom: spacing.lg },
  button: { flex: 1 },
});
