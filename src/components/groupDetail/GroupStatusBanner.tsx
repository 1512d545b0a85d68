import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui';

/** Explains where the group or the user's membership stands, when that is not the usual case. */
export function GroupStatusBanner({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, myMembership, rejectReason } = group;

  if (status === 'cancelled')
    return <Banner tone="neutral" message={t('groupDetail.banners.cancelled')} />;
  if (status === 'completed')
    return <Banner tone="primary" message={t('groupDetail.banners.completed')} />;
  if (group.mustAcceptTerms) {
    return (
      <Banner
        icon="document-text"
        title={t('groupDetail.banners.newTermsTitle')}
        message={t('groupDetail.banners.newTerms')}
      />
    );
  }
  if (status === 'draft') {
    const editAction = {
      label: t('groupDetail.banners.makeChanges'),
      onPress: () => navigation.navigate('GroupForm', { groupId: group.id }),
    };
    return rejectReason ? (
      <Banner
        tone="gold"
        icon="chatbox-ellipses"
        title={t('groupDetail.banners.rejectedTitle')}
        message={rejectReason}
        action={group.isOrganizer ? editAction : undefined}
      />
    ) : (
      <Banner message={t('groupDetail.banners.draft')} />
    );
  }
  if (status === 'pendingReview')
    return <Banner icon="time" message={t('groupDetail.banners.pendingReview')} />;
  if (myMembership?.status === 'pending') {
    return (
      <Banner
        icon="time"
        title={t('groupDetail.banners.requestedTitle')}
        message={t('groupDetail.banners.requested', { count: myMembership.shares })}
      />
    );
  }
  if (myMembership?.requestedShares) {
    return (
      <Banner
        icon="time"
        message={t('groupDetail.banners.moreSharesRequested', {
          requested: myMembership.requestedShares,
          held: myMembership.shares,
        })}
      />
    );
  }
  if (status === 'open' && group.availableShareCount === 0 && !group.isOrganizer) {
    return (
      <Banner
        message={t(myMembership ? 'groupDetail.banners.awaitingStart' : 'groupDetail.banners.full')}
      />
    );
  }
  return null;
}
