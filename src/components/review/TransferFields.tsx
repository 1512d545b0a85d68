import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayoutAccount, PayoutReview } from '@/api/generated/types.gen';
import {
  Banner,
  Button,
  Card,
  CopyButton,
  IconButton,
  Row,
  Stack,
  Text,
  TextField,
} from '@/components/ui';
import type { PayoutReviewForm } from '@/hooks/review/usePayoutReviewForm';
import { useAdapters } from '@/platform/AdaptersContext';
import { formatDateTime } from '@/utils/dates';
import { formatAmount, formatMoney } from '@/utils/money';
import { COUNTRY_PREFIX } from '@/utils/phone';

interface TransferFieldsProps {
  payout: PayoutReview;
  form: PayoutReviewForm;
}

/** The values to copy into the bank's or wallet's app, and the reference that it returns. */
export function TransferFields({ payout, form }: TransferFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();

  async function pasteReference(): Promise<void> {
    form.changeValues({ transferReference: (await clipboard.readText()).trim() });
  }

  return (
    <>
      {!payout.isClaimedByMe && payout.sentAt ? (
        <Banner
          tone="gold"
          message={t('reviewQueue.takeover', { time: formatDateTime(t, payout.sentAt) })}
        />
      ) : (
        <Text color="muted">{t('reviewQueue.transferHint')}</Text>
      )}
      {payout.destination && (
        <DestinationCard account={payout.destination} amount={payout.amount} />
      )}
      <TextField
        label={t('payouts.transferReference')}
        hint={t('reviewQueue.confirmHint')}
        error={form.fieldError}
        autoCapitalize="characters"
        autoCorrect={false}
        value={form.values.transferReference}
        onChangeText={(transferReference) => form.changeValues({ transferReference })}
        trailing={
          <IconButton
            icon="clipboard-outline"
            label={t('reviewQueue.paste')}
            onPress={() => void pasteReference()}
          />
        }
      />
      <Button
        label={t('reviewQueue.fail')}
        variant="text"
        isCompact
        isDisabled={form.isSubmitting}
        onPress={() => form.changeValues({ reasonStep: 'fail' })}
      />
    </>
  );
}

interface DestinationCardProps {
  account: PayoutAccount;
  amount: number;
}

function DestinationCard({ account, amount }: DestinationCardProps): ReactElement {
  const { t } = useTranslation();
  // The fields of banking apps take a national number, and an amount without separators.
  const accountNumber = account.accountNumber.replace(COUNTRY_PREFIX, '0');
  const plainAmount = formatAmount(amount).replaceAll(',', '');
  return (
    <Card>
      <TransferValue
        label={t('reviewQueue.provider')}
        value={account.providerName ?? t('payouts.account.kinds.wallet')}
      />
      <TransferValue
        label={t(`payouts.account.numberLabels.${account.kind}`)}
        value={accountNumber}
      >
        <CopyButton value={accountNumber} label={t('reviewQueue.copyNumber')} />
      </TransferValue>
      <TransferValue label={t('reviewQueue.holder')} value={account.holderName}>
        <CopyButton value={account.holderName} label={t('reviewQueue.copyHolder')} />
      </TransferValue>
      <TransferValue label={t('reviewQueue.amount')} value={formatMoney(t, amount)}>
        <CopyButton value={plainAmount} label={t('reviewQueue.copyAmount')} />
      </TransferValue>
    </Card>
  );
}

interface TransferValueProps {
  label: string;
  value: string;
  children?: ReactNode;
}

/** The value has a line of its own, since a name or an account number can fill it. */
function TransferValue({ label, value, children }: TransferValueProps): ReactElement {
  return (
    <Row gap="xs">
      <Stack accessible gap="none" isFlexible>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </Stack>
      {children}
    </Row>
  );
}
