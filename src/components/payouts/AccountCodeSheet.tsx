import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '@/components/auth/CodeEntry';
import { Button, Sheet } from '@/components/ui';
import { useCodeEntry } from '@/hooks/auth/useCodeEntry';
import { useChangePayoutAccount } from '@/hooks/payouts/usePayoutAccount';
import type { PayoutAccountValues } from '@/utils/payoutAccountSchema';

interface AccountCodeSheetProps {
  /** The member's own number, to which a code was just sent. */
  phone: string;
  account: PayoutAccountValues;
  onSaved: () => void;
  onClose: () => void;
}

export function AccountCodeSheet({
  phone,
  account,
  onSaved,
  onClose,
}: AccountCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const change = useChangePayoutAccount();
  const entry = useCodeEntry(phone, (code) =>
    change.mutateAsync({ ...account, code }).then(onSaved),
  );

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('payouts.account.codeTitle')}
      subtitle={[account.providerName, account.accountNumber, account.holderName].join('\n')}
      footer={
        <Button
          label={t('payouts.account.save')}
          isDisabled={!entry.canSubmit}
          isLoading={entry.isSubmitting}
          onPress={entry.submit}
        />
      }
    >
      <CodeEntry entry={entry} />
    </Sheet>
  );
}
