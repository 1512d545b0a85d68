import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupInReview } from '@/api/generated/types.gen';
import { GroupTerms } from '@/components/groups/GroupTerms';
import { ListCard, ListRow, Text, Tile } from '@/components/ui';
import { formatDate } from '@/utils/dates';
import { formatMemberName, getInitials } from '@/utils/text';

export function GroupReviewDetails({ group }: { group: GroupInReview }): ReactElement {
  const { t } = useTranslation();
  const organizerName = formatMemberName(t, group.organizerName);

  return (
    <>
      <Text color={group.description ? 'default' : 'muted'}>
        {group.description || t('groupManage.review.noDescription')}
      </Text>
      <ListCard>
        <ListRow
          leading={<Tile label={getInitials(organizerName, 2)} isRound />}
          title={t('groups.organizedBy', { name: organizerName })}
          subtitle={t('groupManage.review.organizerSince', {
            date: formatDate(t, group.organizerCreatedAt),
          })}
        >
          <Text variant="caption" color="muted">
            {t('groupManage.review.completedGroups', { count: group.organizerCompletedGroupCount })}
          </Text>
        </ListRow>
      </ListCard>
      <GroupTerms group={group} />
    </>
  );
}
