import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GroupBalance } from '@/api/generated/types.gen';
import { PaymentLines, PaymentLinesBar } from '@/components/payments/PaymentLines';
import { isScopeRefusal, PreviewError } from '@/components/payments/PreviewError';
import {
  Card,
  ListSkeleton,
  Row,
  ScrollBody,
  SectionHeader,
  Stack,
  Text,
  Tile,
} from '@/components/ui';
import type { TypedAmount } from '@/hooks/dues/useTypedAmount';
import type { PreviewState } from '@/hooks/payments/usePaymentPreview';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AmountCard } from './AmountCard';

interface AmountFormProps {
  /** The balances of the groups that the amount is split over. */
  balances: readonly GroupBalance[];
  typedAmount: TypedAmount;
  previewState: PreviewState;
  onRefresh: () => Promise<unknown>;
}

export function AmountForm({
  balances,
  typedAmount,
  previewState,
  onRefresh,
}: AmountFormProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const refusal = isScopeRefusal(previewState.error) ? previewState.error : null;
  const inputError = typedAmount.errorCode ? { code: typedAmount.errorCode } : refusal;

  return (
    <ScrollBody onRefresh={onRefresh}>
      <AmountCard
        text={typedAmount.text}
        onChangeText={typedAmount.setText}
        balances={balances}
        error={inputError && getErrorMessage(inputError)}
      />
      <SectionHeader title={t('pay.split.title')} subtitle={t('pay.split.rule')} />
      <LiveSplit previewState={previewState} />
    </ScrollBody>
  );
}

function LiveSplit({ previewState }: { previewState: PreviewState }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { preview, isLoading, error } = previewState;

  if (preview) {
    return (
      <Stack aria-busy={isLoading} style={isLoading && styles.outdated}>
        <PaymentLinesBar lines={preview.lines} />
        <PaymentLines lines={preview.lines} />
      </Stack>
    );
  }
  if (isLoading) return <ListSkeleton rowCount={2} />;
  if (error && !isScopeRefusal(error)) return <PreviewError previewState={previewState} />;
  return (
    <Card>
      <Row>
        <Tile icon={isOnline ? 'pie-chart-outline' : 'cloud-offline-outline'} tone="neutral" />
        <Stack isFlexible>
          <Text color="muted">{t(isOnline ? 'pay.amount.hint' : 'pay.amount.offlineHint')}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.45 } });
