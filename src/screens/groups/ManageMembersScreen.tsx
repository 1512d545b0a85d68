import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagedMemberList } from '@/components/groupManage/ManagedMemberList';
import { StartGroupButton } from '@/components/groupManage/StartGroupButton';
import { StartGroupSheet } from '@/components/groupManage/StartGroupSheet';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollBody,
} from '@/components/ui';
import { useGroupWithMembers } from '@/hooks/groupManage/useGroupWithMembers';
import type { RootScreenProps } from '@/types/navigation';
import { hasGroupStarted } from '@/utils/groups';

export function ManageMembersScreen({
  navigation,
  route,
}: RootScreenProps<'ManageMembers'>): ReactElement {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const query = useGroupWithMembers(groupId);
  const [isStartSheetVisible, setIsStartSheetVisible] = useState(false);
  const group = query.data?.group;
  const canManage = group?.isOrganizer && group.status !== 'cancelled' && !hasGroupStarted(group);

  function openInvitation(): void {
    navigation.navigate('Invite', { groupId });
  }

  const header = (
    <Header
      title={t('groupManage.members.title')}
      subtitle={group?.name}
      onBack={navigation.goBack}
      actions={
        group?.joinCode && (
          <IconButton
            icon="person-add-outline"
            variant="onBrand"
            label={t('groupManage.invite.title')}
            onPress={openInvitation}
          />
        )
      }
    />
  );

  const closedState = (
    <ScrollBody>
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title={t('groupManage.members.closedTitle')}
        message={t('groupManage.members.closedMessage')}
      >
        <Button
          label={t('groupManage.backToGroup')}
          onPress={() => navigation.popTo('GroupDetail', { groupId })}
        />
      </EmptyState>
    </ScrollBody>
  );

  return (
    <Screen
      header={header}
      footer={
        canManage && <StartGroupButton group={group} onPress={() => setIsStartSheetVisible(true)} />
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={5} />}>
        {(data) =>
          canManage ? (
            <ManagedMemberList {...data} onRefresh={query.refetch} onInvite={openInvitation} />
          ) : (
            closedState
          )
        }
      </QueryView>
      {group && isStartSheetVisible && (
        <StartGroupSheet
          isVisible
          group={group}
          onClose={() => setIsStartSheetVisible(false)}
          onStarted={() => navigation.popTo('GroupDetail', { groupId, tab: 'timeline' })}
        />
      )}
    </Screen>
  );
}
