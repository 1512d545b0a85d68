import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { Button, useToast } from '@/components/ui';
import { useAdapters } from '@/platform/AdaptersContext';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export function ShareInvitationButton({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation();
  const { share } = useAdapters();
  const showToast = useToast();
  const { joinCode, invitationUrl } = group;
  if (!joinCode || !invitationUrl) return null;

  const message = t('groupManage.invite.message', {
    name: group.name,
    amount: formatMoney(t, group.shareAmount),
    schedule: joinDetails(
      t(`common.cycles.${group.cycle}`),
      t('common.roundCount', { count: group.totalShares }),
    ),
    code: joinCode,
    url: invitationUrl,
  });

  function shareInvitation(): void {
    share.shareText(message).catch(() => showToast(t('groupManage.invite.shareFailed'), 'error'));
  }

  return (
    <Button
      label={t('groupManage.invite.shareLink')}
      icon="share-social-outline"
      onPress={shareInvitation}
    />
  );
}
