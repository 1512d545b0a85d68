import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui';
import type { Tone } from '@/theme';

const STATUS_TONES: Record<Group['status'], Tone> = {
  draft: 'neutral',
  pendingReview: 'gold',
  open: 'info',
  active: 'primary',
  completed: 'neutral',
  cancelled: 'neutral',
};

/** Shows what needs the user's attention in a group, or else the group's status. */
export function GroupStatusBadge({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();

  if (group.myDues?.overdueAmount)
    return <Badge tone="danger" label={t('groups.badges.overdue')} />;
  if (group.mustAcceptTerms) return <Badge tone="gold" label={t('groups.badges.newTerms')} />;
  if (group.myMembership?.status === 'pending')
    return <Badge tone="gold" label={t('groups.badges.requested')} />;
  if (group.pendingRequestCount > 0) {
    return (
      <Badge
        tone="gold"
        label={t('groups.badges.requests', { count: group.pendingRequestCount })}
      />
    );
  }
  if (group.status === 'draft' && group.rejectReason)
    return <Badge tone="danger" label={t('groups.badges.rejected')} />;
  return <Badge tone={STATUS_TONES[group.status]} label={t(`groups.statuses.${group.status}`)} />;
}

export function VerifiedBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge icon="shield-checkmark" label={t('groups.badges.verified')} />;
}
