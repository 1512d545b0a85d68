import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useChangeShareCount } from '@/hooks/groups/useMembershipActions';

import { clampShareCount, SharePicker } from './SharePicker';
import { TermsSheet } from './TermsSheet';
import type { MembershipSheetProps } from './types';

export function ChangeSharesSheet({
  group,
  membership,
  onClose,
}: MembershipSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const changeMutation = useChangeShareCount(group, membership);
  const currentCount = membership.requestedShares ?? membership.shares;
  const [chosenCount, setChosenCount] = useState(currentCount);
  const shareCount = clampShareCount(group, chosenCount);
  const isRequest =
    membership.status === 'pending' || (group.requiresApproval && shareCount > membership.shares);

  function submitChange(): void {
    changeMutation.mutate(shareCount, {
      onSuccess: () => {
        onClose();
        showToast(
          isRequest
            ? t('groupDetail.requestSent')
            : t('groupDetail.changeShares.changed', { count: shareCount }),
        );
      },
    });
  }

  return (
    <TermsSheet
      group={group}
      shareCount={shareCount}
      title={t('groupDetail.actions.changeShares')}
      confirmLabel={t(isRequest ? 'groupDetail.askForShares' : 'groupDetail.changeShares.confirm', {
        count: shareCount,
      })}
      onConfirm={submitChange}
      onClose={onClose}
      mutation={changeMutation}
      isDisabled={shareCount === currentCount}
      sharePicker={<SharePicker group={group} shareCount={shareCount} onChange={setChosenCount} />}
    />
  );
}
