import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupInReview } from '@/api/generated/types.gen';
import { GroupCardSkeleton } from '@/components/groups/GroupCard';
import { EmptyState, ListBody, QueryView } from '@/components/ui';
import { useGroupsInReview } from '@/hooks/groupManage/useGroupReview';

import { GroupReviewCard } from './GroupReviewCard';
import { GroupReviewSheet } from './GroupReviewSheet';

export function GroupReviewList(): ReactElement {
  const { t } = useTranslation();
  const groupsQuery = useGroupsInReview();
  const [openGroup, setOpenGroup] = useState<GroupInReview>();
  // Kept here, by group id, so that closing the sheet loses no typed reason.
  const [reasons, setReasons] = useState<Record<string, string>>({});

  return (
    <>
      <QueryView query={groupsQuery} skeleton={<GroupCardSkeleton />}>
        {(groups) => (
          <ListBody
            data={groups}
            keyExtractor={(group) => group.id}
            onRefresh={groupsQuery.refetch}
            pagination={groupsQuery}
            renderItem={({ item: group }) => (
              <GroupReviewCard group={group} onPress={() => setOpenGroup(group)} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="shield-checkmark-outline"
                title={t('groupManage.review.emptyTitle')}
                message={t('groupManage.review.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
      {openGroup && (
        <GroupReviewSheet
          group={openGroup}
          reason={reasons[openGroup.id] ?? ''}
          onReasonChange={(reason) => setReasons({ ...reasons, [openGroup.id]: reason })}
          onClose={() => setOpenGroup(undefined)}
        />
      )}
    </>
  );
}
