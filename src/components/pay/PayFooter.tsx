import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PaymentRequest, PaymentScope } from '@/api/generated/types.gen';
import { PayButton } from '@/components/payments/PayButton';
import { PaymentLinesBar } from '@/components/payments/PaymentLines';
import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { PreviewError } from '@/components/payments/PreviewError';
import { Icon, Stack, Text, Touchable, useToast } from '@/components/ui';
import { useCheckout } from '@/hooks/payments/useCheckout';
import type { PreviewState } from '@/hooks/payments/usePaymentPreview';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { MIN_TARGET_SIZE, spacing } from '@/theme';

interface PayFooterProps {
  scope: PaymentScope | null;
  previewState: PreviewState;
  /** Shows the split in brief, for a body that does not show it. */
  hasSplitSummary: boolean;
  isPreselecting: boolean;
}

export function PayFooter({
  scope,
  previewState,
  hasSplitSummary,
  isPreselecting,
}: PayFooterProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { startPayment, isPending } = useCheckout({
    onFailed: (error) => showToast(getErrorMessage(error), 'error'),
  });
  const [sheetScope, setSheetScope] = useState<PaymentScope | null>(null);
  const { preview } = previewState;

  function payOrWarn(request: PaymentRequest): void {
    if (preview?.overlappingPayment) setSheetScope(scope);
    else startPayment(request);
  }

  return (
    <>
      {hasSplitSummary && preview && (
        <Touchable
          aria-label={t('pay.split.open')}
          onPress={() => setSheetScope(scope)}
          style={styles.summary}
        >
          <Stack isFlexible>
            <PaymentLinesBar lines={preview.lines} />
          </Stack>
          <Text variant="caption" color="accent" weight="semibold">
            {t('pay.split.open')}
          </Text>
          <Icon name="chevron-up" size={16} color="accent" />
        </Touchable>
      )}
      {hasSplitSummary && previewState.error ? (
        <PreviewError previewState={previewState} />
      ) : (
        <PayButton
          previewState={previewState}
          isBusy={isPending || isPreselecting}
          onPay={payOrWarn}
        />
      )}
      {sheetScope && <PaymentSheet scope={sheetScope} onClose={() => setSheetScope(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The 44-point target overlaps the footer's padding and gap instead of widening them.
  summary: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
