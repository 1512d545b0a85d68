import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayoutAccount } from '@/api/generated/types.gen';
import { ListRow, Text, Tile } from '@/components/ui';
import { formatPhone } from '@/utils/phone';

interface PayoutAccountRowProps {
  account: PayoutAccount;
  onPress?: () => void;
}

export function PayoutAccountRow({ account, onPress }: PayoutAccountRowProps): ReactElement {
  const { t } = useTranslation();
  const isWallet = account.kind === 'wallet';
  return (
    <ListRow
      leading={<Tile icon={isWallet ? 'phone-portrait-outline' : 'business-outline'} />}
      title={isWallet ? formatPhone(account.accountNumber) : account.accountNumber}
      subtitle={account.providerName ?? t('payouts.account.ownWallet')}
      onPress={onPress}
      hasChevron={onPress !== undefined}
    >
      <Text variant="caption" color="muted">
        {account.holderName}
      </Text>
    </ListRow>
  );
}
