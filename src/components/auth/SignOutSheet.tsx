import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmSheet, type SheetProps } from '@/components/ui';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useIsOnline } from '@/hooks/useIsOnline';

export function SignOutSheet(props: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      {...props}
      title={t('auth.signOut.title')}
      message={t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.confirm')}
      isDestructive
      isLoading={signOut.isPending}
      onConfirm={signOut.mutate}
    >
      {!isOnline && (
        <Banner tone="gold" icon="cloud-offline-outline" message={t('auth.signOut.offline')} />
      )}
    </ConfirmSheet>
  );
}
