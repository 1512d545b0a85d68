import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayoutReview } from '@/api/generated/types.gen';
import { Button, ErrorBanner } from '@/components/ui';
import type { PayoutAction } from '@/hooks/review/usePayoutReview';
import type { PayoutReviewForm, ReasonStep } from '@/hooks/review/usePayoutReviewForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatMoney } from '@/utils/money';

interface PayoutReviewActionsProps {
  payout: PayoutReview;
  form: PayoutReviewForm;
  onClose: () => void;
  onNext?: () => void;
}

/** The buttons of the payout's current step, under the failure of the last attempt. */
export function PayoutReviewActions({
  payout,
  form,
  onClose,
  onNext,
}: PayoutReviewActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const amount = formatMoney(t, payout.amount);
  const step = form.getStep(payout);
  const { acknowledgedAmount, reason, transferReference } = form.values;

  function renderSubmitButton(label: string, action: PayoutAction, isReady = true): ReactElement {
    return (
      <Button
        label={label}
        isDisabled={!isOnline || !isReady}
        isLoading={form.isSubmitting}
        onPress={() => form.submit(action)}
      />
    );
  }

  function renderStepButton(label: string, reasonStep: ReasonStep | null): ReactElement {
    return (
      <Button
        label={label}
        variant="text"
        isCompact
        isDisabled={form.isSubmitting}
        onPress={() => form.changeValues({ reasonStep })}
      />
    );
  }

  function renderButtons(): ReactElement {
    switch (step) {
      case 'claim': {
        const shortfallAmount = payout.funding?.shortfallAmount ?? 0;
        return (
          <>
            {renderSubmitButton(
              t('reviewQueue.claim', { amount }),
              { type: 'claim', acknowledgeShortfall: acknowledgedAmount > 0 },
              payout.unblockAt === null && acknowledgedAmount >= shortfallAmount,
            )}
            {renderStepButton(t('reviewQueue.hold'), 'hold')}
          </>
        );
      }
      case 'transfer':
        return renderSubmitButton(
          t('reviewQueue.confirm', { amount }),
          { type: 'confirm', transferReference },
          transferReference.trim() !== '',
        );
      case 'hold':
      case 'fail':
        return (
          <>
            {renderSubmitButton(t(`reviewQueue.reasons.${step}.submit`), { type: step, reason })}
            {renderStepButton(t('common.actions.back'), null)}
          </>
        );
      case 'settleZero':
        return renderSubmitButton(t('reviewQueue.confirmZero'), { type: 'confirm' });
      case 'held':
        return renderSubmitButton(t('reviewQueue.release'), { type: 'release' });
      case 'confirmed':
      case 'claimedByOther':
      case 'own':
        return (
          <Button
            label={t(onNext ? 'reviewQueue.next' : 'common.actions.done')}
            onPress={onNext ?? onClose}
          />
        );
    }
  }

  return (
    <>
      <ErrorBanner error={form.error} />
      {renderButtons()}
    </>
  );
}
