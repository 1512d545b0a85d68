import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DiscardSheet } from '@/components/groupForm/DiscardSheet';
import { AccountBlockBanner } from '@/components/payouts/AccountBlockBanner';
import { AccountCodeSheet } from '@/components/payouts/AccountCodeSheet';
import { PayoutAccountFields } from '@/components/payouts/PayoutAccountFields';
import { PayoutAccountRow } from '@/components/payouts/PayoutAccountRow';
import {
  Button,
  ErrorBanner,
  Header,
  ListCard,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollBody,
  SectionHeader,
  Skeleton,
  Stack,
  useToast,
} from '@/components/ui';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useRequestCode } from '@/hooks/auth/useRequestCode';
import { usePayoutAccount } from '@/hooks/payouts/usePayoutAccount';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootScreenProps } from '@/types/navigation';
import { payoutAccountSchema, type PayoutAccountValues } from '@/utils/payoutAccountSchema';

export function PayoutAccountScreen({
  navigation,
}: RootScreenProps<'PayoutAccount'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const accountQuery = usePayoutAccount();
  const user = useCurrentUser().data;
  const codeRequest = useRequestCode();
  const [newAccount, setNewAccount] = useState<PayoutAccountValues | null>(null);
  const form = useForm<PayoutAccountValues>({
    resolver: zodResolver(payoutAccountSchema),
    defaultValues: {
      kind: 'wallet',
      providerName: '',
      accountNumber: '',
      holderName: user?.displayName ?? '',
    },
  });
  const exit = useExitConfirmation(form.formState.isDirty);

  function requestCode(phone: string): void {
    void form.handleSubmit((values) => {
      // The sheet makes room only for a keyboard that opens after it has mounted.
      Keyboard.dismiss();
      codeRequest.mutate(phone, { onSuccess: () => setNewAccount(values) });
    })();
  }

  function finishChange(): void {
    setNewAccount(null);
    form.reset();
    showToast(t('payouts.account.saved'));
  }

  const footer = user && accountQuery.data && (
    <>
      <ErrorBanner error={codeRequest.error} />
      <Button
        label={t('payouts.account.submit')}
        icon="lock-closed"
        isDisabled={!isOnline}
        isLoading={codeRequest.isPending}
        onPress={() => requestCode(user.phone)}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t('payouts.account.title')}
          subtitle={t('payouts.account.subtitle')}
          onBack={navigation.goBack}
        />
      }
      footer={footer}
    >
      <QueryView query={accountQuery} skeleton={<AccountSkeleton />}>
        {(account) => (
          // A new key scrolls back to the top, where the new account appears.
          <ScrollBody key={account.unblockAt} onRefresh={accountQuery.refetch}>
            <ListCard>
              <PayoutAccountRow account={account} />
            </ListCard>
            <AccountBlockBanner unblockAt={account.unblockAt} />
            <SectionHeader
              title={t('payouts.account.changeTitle')}
              subtitle={t('payouts.account.changeHint')}
            />
            <PayoutAccountFields form={form} />
          </ScrollBody>
        )}
      </QueryView>
      {user && newAccount && (
        <AccountCodeSheet
          phone={user.phone}
          account={newAccount}
          onSaved={finishChange}
          onClose={() => setNewAccount(null)}
        />
      )}
      <DiscardSheet exit={exit} />
    </Screen>
  );
}

function AccountSkeleton(): ReactElement {
  return (
    <>
      <ListSkeleton rowCount={1} />
      <Skeleton width={180} height={24} />
      <Skeleton height={44} />
      {Array.from({ length: 3 }, (_, index) => (
        <Stack key={index} gap="sm">
          <Skeleton width={120} />
          <Skeleton height={52} />
        </Stack>
      ))}
    </>
  );
}
