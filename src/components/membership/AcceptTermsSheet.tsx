import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useAcceptTerms } from '@/hooks/groups/useMembershipActions';

import { TermsSheet } from './TermsSheet';
import type { MembershipSheetProps } from './types';

export function AcceptTermsSheet({
  group,
  membership,
  onClose,
}: MembershipSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const acceptMutation = useAcceptTerms(group, membership);

  function submitAcceptance(): void {
    acceptMutation.mutate(undefined, {
      onSuccess: () => {
        onClose();
        showToast(t('groupDetail.acceptTerms.accepted'));
      },
    });
  }

  return (
    <TermsSheet
      group={group}
      shareCount={membership.shares}
      title={t('groupDetail.acceptTerms.title')}
      confirmLabel={t('groupDetail.acceptTerms.confirm', { count: membership.shares })}
      onConfirm={submitAcceptance}
      onClose={onClose}
      mutation={acceptMutation}
    />
  );
}
