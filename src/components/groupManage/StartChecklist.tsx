import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Group } from '@/api/generated/types.gen';
import { GroupProgress } from '@/components/groups/GroupProgress';
import { Card, Icon, Row, Stack, Text } from '@/components/ui';
import { useHasFirstDrawPassed } from '@/hooks/groups/useHasFirstDrawPassed';
import { formatDrawDate } from '@/utils/groups';

/** Why Start is unavailable. A passed date is no reason, since the start sheet replaces it. */
export function describeStartBlockers(t: TFunction, group: Group): string[] {
  const messages = {
    notOpen: t(`groupManage.readiness.${group.status === 'draft' ? 'draft' : 'pendingReview'}`),
    notFull: t('groupManage.readiness.notFull', { count: group.availableShareCount }),
    termsNotAccepted: t('groupManage.readiness.termsNotAccepted', {
      count: group.unconfirmedMemberCount,
    }),
  };
  return group.startBlockers.flatMap((blocker) =>
    blocker === 'startDatePassed' ? [] : [messages[blocker]],
  );
}

function ChecklistItem({ text, isMet }: { text: string; isMet: boolean }): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={isMet ? 'checkmark-circle' : 'time'} color={isMet ? 'accent' : 'gold'} />
      <Text style={styles.text}>{text}</Text>
    </Row>
  );
}

export function StartChecklist({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const hasDatePassed = useHasFirstDrawPassed(group);
  const blockers = describeStartBlockers(t, group);
  const isReady = blockers.length === 0;
  const firstDraw = t('groupManage.readiness.firstDraw', {
    date: formatDrawDate(t, group, group.startDate),
  });

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t(isReady ? 'groupManage.readiness.ready' : 'groupManage.readiness.notReady')}
      </Text>
      <GroupProgress group={group} />
      <Stack gap="sm">
        {blockers.map((blocker) => (
          <ChecklistItem key={blocker} text={blocker} isMet={false} />
        ))}
        {group.unconfirmedMemberCount === 0 && group.memberCount > 1 && (
          <ChecklistItem text={t('groupManage.readiness.termsAccepted')} isMet />
        )}
        <ChecklistItem
          text={hasDatePassed ? t('groupManage.readiness.datePassed') : firstDraw}
          isMet={!hasDatePassed}
        />
      </Stack>
      {group.startBlockers.includes('notFull') && group.memberCount > 1 && (
        <Text variant="caption" color="muted">
          {t('groupManage.readiness.notFullHint')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
