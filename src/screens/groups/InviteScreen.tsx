import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { InvitationCard, InvitationSkeleton } from '@/components/groupManage/InvitationCard';
import { RegenerateCodeButton } from '@/components/groupManage/RegenerateCodeButton';
import { ShareInvitationButton } from '@/components/groupManage/ShareInvitationButton';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  QueryView,
  Screen,
  ScrollBody,
  Statistics,
  Text,
} from '@/components/ui';
import { useGroupPolling } from '@/hooks/groupManage/useGroupPolling';
import { useGroup } from '@/hooks/groups/useGroup';
import type { RootScreenProps } from '@/types/navigation';
import { formatMoney } from '@/utils/money';

export function InviteScreen({ navigation, route }: RootScreenProps<'Invite'>): ReactElement {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const groupQuery = useGroup(groupId);
  const group = groupQuery.data;
  useGroupPolling(groupId);

  function renderInvitation({ joinCode, invitationUrl, ...counts }: Group): ReactElement {
    if (!joinCode || !invitationUrl) {
      return (
        <EmptyState
          icon="key-outline"
          tone="neutral"
          title={t('groupManage.invite.unavailableTitle')}
          message={t('groupManage.invite.unavailableMessage')}
        >
          <Button
            label={t('groupManage.backToGroup')}
            onPress={() => navigation.popTo('GroupDetail', { groupId })}
          />
        </EmptyState>
      );
    }

    const action = {
      label: t('groupManage.members.title'),
      onPress: () => navigation.popTo('ManageMembers', { groupId }),
    };
    const count = counts.pendingRequestCount;
    return (
      <>
        {count > 0 && (
          <Banner
            tone="gold"
            message={t('groupManage.invite.requests', { count })}
            action={action}
          />
        )}
        {count === 0 && counts.availableShareCount === 0 && (
          <Banner tone="primary" message={t('groupManage.invite.full')} action={action} />
        )}
        <InvitationCard joinCode={joinCode} invitationUrl={invitationUrl} />
        <Text variant="caption" color="muted" align="center">
          {t('groupManage.invite.approvalHint')}
        </Text>
        <RegenerateCodeButton groupId={groupId} />
      </>
    );
  }

  const header = (
    <Header title={t('groupManage.invite.title')} subtitle={group?.name} onBack={navigation.goBack}>
      {group && (
        <Statistics
          items={[
            { label: t('groups.terms.pot'), value: formatMoney(t, group.potAmount) },
            { label: t('groupManage.seatsLeft'), value: String(group.availableShareCount) },
          ]}
        />
      )}
    </Header>
  );

  return (
    <Screen header={header} footer={group?.joinCode && <ShareInvitationButton group={group} />}>
      <QueryView query={groupQuery} skeleton={<InvitationSkeleton />}>
        {(loadedGroup) => (
          <ScrollBody onRefresh={groupQuery.refetch}>{renderInvitation(loadedGroup)}</ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
