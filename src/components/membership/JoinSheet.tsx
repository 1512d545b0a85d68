import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { ErrorBanner, ListCard, SwitchRow, useToast } from '@/components/ui';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useUpdateProfile } from '@/hooks/auth/useUpdateProfile';
import { useJoinGroup } from '@/hooks/groups/useMembershipActions';
import { useAdapters } from '@/platform/AdaptersContext';

import { clampShareCount, SharePicker } from './SharePicker';
import { TermsSheet } from './TermsSheet';

function ShowPhoneSetting(): ReactElement {
  const { t } = useTranslation();
  const { data: user } = useCurrentUser();
  const profileUpdate = useUpdateProfile();
  const showPhone = profileUpdate.isPending ? profileUpdate.variables.showPhone : user?.showPhone;

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('groupDetail.join.showPhone')}
          subtitle={t('groupDetail.join.showPhoneHint')}
          isOn={showPhone ?? false}
          onChange={(isOn) => profileUpdate.mutate({ showPhone: isOn })}
        />
      </ListCard>
      <ErrorBanner error={profileUpdate.error} />
    </>
  );
}

interface JoinSheetProps {
  group: Group;
  joinCode: string | undefined;
  onClose: () => void;
}

export function JoinSheet({ group, joinCode, onClose }: JoinSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const joinMutation = useJoinGroup(group, joinCode);
  const [chosenCount, setChosenCount] = useState(1);
  const shareCount = clampShareCount(group, chosenCount);

  function submitJoin(): void {
    joinMutation.mutate(shareCount, {
      onSuccess: ({ status }) => {
        onClose();
        haptics.notifySuccess();
        showToast(t(status === 'pending' ? 'groupDetail.requestSent' : 'groupDetail.join.joined'));
      },
    });
  }

  return (
    <TermsSheet
      group={group}
      shareCount={shareCount}
      title={t('groupDetail.join.title')}
      confirmLabel={t(
        group.requiresApproval ? 'groupDetail.askForShares' : 'groupDetail.join.confirm',
        { count: shareCount },
      )}
      onConfirm={submitJoin}
      onClose={onClose}
      mutation={joinMutation}
      isDisabled={!group.canJoin}
      sharePicker={<SharePicker group={group} shareCount={shareCount} onChange={setChosenCount} />}
    >
      <ShowPhoneSetting />
    </TermsSheet>
  );
}
