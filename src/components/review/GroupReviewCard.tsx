import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupInReview } from '@/api/generated/types.gen';
import { GroupTile } from '@/components/groups/GroupTile';
import { Badge, Card, Divider, Icon, Row, Stack, Statistics, Text } from '@/components/ui';
import { formatRecentTime, formatShortDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { formatMemberName, joinDetails } from '@/utils/text';

interface GroupReviewCardProps {
  group: GroupInReview;
  onPress: () => void;
}

export function GroupReviewCard({ group, onPress }: GroupReviewCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Row>
        <GroupTile name={group.name} cycle={group.cycle} />
        <Stack gap="none" isFlexible>
          <Text variant="label">{group.name}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(
              t(`common.cycles.${group.cycle}`),
              t('common.roundCount', { count: group.totalShares }),
            )}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      <Statistics
        variant="plain"
        items={[
          { label: t('groups.terms.perShare'), value: formatMoney(t, group.shareAmount) },
          { label: t('groups.terms.pot'), value: formatMoney(t, group.potAmount) },
          { label: t('groups.card.starts'), value: formatShortDate(t, group.startDate) },
        ]}
      />
      <Divider />
      <Row isWrapping gap="xs" justify="space-between">
        {group.isOrganizer ? (
          <Badge tone="info" label={t('groupManage.review.ownGroup')} />
        ) : (
          <Text variant="caption">
            {t('groups.organizedBy', { name: formatMemberName(t, group.organizerName) })}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {t('groupManage.review.submittedAt', { time: formatRecentTime(t, group.submittedAt) })}
        </Text>
      </Row>
    </Card>
  );
}
