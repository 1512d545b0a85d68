import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyValueSkeleton, QueryView, Sheet } from '@/components/ui';
import { usePayoutReview } from '@/hooks/review/usePayoutReview';
import { usePayoutReviewForm } from '@/hooks/review/usePayoutReviewForm';
import { formatPayoutSource } from '@/utils/payouts';

import { PayoutReviewActions } from './PayoutReviewActions';
import { PayoutReviewContent } from './PayoutReviewContent';

interface PayoutReviewSheetProps {
  payoutId: string;
  onClose: () => void;
  /** Opens the next payout of the queue, if there is one. */
  onNext?: () => void;
}

export function PayoutReviewSheet({
  payoutId,
  onClose,
  onNext,
}: PayoutReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const reviewQuery = usePayoutReview(payoutId);
  const form = usePayoutReviewForm(payoutId);
  const payout = reviewQuery.data;

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={payout?.displayName ?? t('payouts.kinds.pot')}
      subtitle={payout && formatPayoutSource(t, payout)}
      footer={
        payout && (
          <PayoutReviewActions payout={payout} form={form} onClose={onClose} onNext={onNext} />
        )
      }
    >
      <QueryView isInline query={reviewQuery} skeleton={<KeyValueSkeleton rowCount={4} />}>
        {(loadedPayout) => <PayoutReviewContent payout={loadedPayout} form={form} />}
      </QueryView>
    </Sheet>
  );
}
