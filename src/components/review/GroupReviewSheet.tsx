import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupInReview } from '@/api/generated/types.gen';
import {
  Banner,
  Button,
  ErrorBanner,
  OfflineNotice,
  Sheet,
  TextField,
  useToast,
} from '@/components/ui';
import { useReviewGroup, type ReviewDecision } from '@/hooks/groupManage/useGroupReview';
import { useIsOnline } from '@/hooks/useIsOnline';

import { GroupReviewDetails } from './GroupReviewDetails';

interface GroupReviewSheetProps {
  group: GroupInReview;
  reason: string;
  onReasonChange: (reason: string) => void;
  onClose: () => void;
}

export function GroupReviewSheet({
  group,
  reason,
  onReasonChange,
  onClose,
}: GroupReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const review = useReviewGroup(group.id);
  const [isRejecting, setIsRejecting] = useState(false);
  const [isReasonMissing, setIsReasonMissing] = useState(false);

  function sendDecision(decision: ReviewDecision): void {
    review.mutate(decision, {
      onSuccess: () => {
        onReasonChange('');
        onClose();
        showToast(t(`groupManage.review.${decision.kind}`));
      },
    });
  }

  function confirmDecision(): void {
    if (!isRejecting) sendDecision({ kind: 'approved' });
    else if (reason.trim()) sendDecision({ kind: 'rejected', reason });
    else setIsReasonMissing(true);
  }

  function toggleRejecting(): void {
    review.reset();
    setIsRejecting(!isRejecting);
  }

  const footer = group.isOrganizer ? (
    <Banner message={t('errors.own_group_review')} />
  ) : (
    <>
      <OfflineNotice isInline />
      <ErrorBanner error={review.error} />
      <Button
        label={t(
          isRejecting ? 'groupManage.review.confirmRejection' : 'groupManage.review.approve',
        )}
        icon={isRejecting ? undefined : 'shield-checkmark'}
        variant={isRejecting ? 'danger' : 'primary'}
        isLoading={review.isPending}
        isDisabled={!isOnline}
        onPress={confirmDecision}
      />
      <Button
        label={t(isRejecting ? 'groupManage.review.backToTerms' : 'groupManage.review.reject')}
        variant={isRejecting ? 'text' : 'dangerTinted'}
        isCompact
        isDisabled={review.isPending}
        onPress={toggleRejecting}
      />
    </>
  );

  return (
    <Sheet isVisible title={group.name} footer={footer} onClose={onClose}>
      {isRejecting ? (
        <TextField
          label={t('groupManage.review.reason')}
          hint={t('groupManage.review.reasonHint')}
          error={isReasonMissing ? t('groupManage.review.reasonMissing') : undefined}
          autoFocus
          multiline
          value={reason}
          onChangeText={(text) => {
            setIsReasonMissing(false);
            onReasonChange(text);
          }}
        />
      ) : (
        <GroupReviewDetails group={group} />
      )}
    </Sheet>
  );
}
