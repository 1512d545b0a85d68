import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/api/ApiError';
import { ACTION_PRESENTATIONS } from '@/components/groupDetail/actionPresentation';
import { GroupActionButton } from '@/components/groupDetail/GroupActionButton';
import { GroupHeader } from '@/components/groupDetail/GroupHeader';
import { GroupSheets, type OpenGroupSheet } from '@/components/groupDetail/GroupSheets';
import { MembersTab } from '@/components/groupDetail/MembersTab';
import { OverviewSkeleton, OverviewTab } from '@/components/groupDetail/OverviewTab';
import { PlannedTimeline } from '@/components/groupDetail/PlannedTimeline';
import { RoundTimeline } from '@/components/rounds/RoundTimeline';
import { Button, EmptyState, Header, QueryView, Screen, ScrollBody } from '@/components/ui';
import { useGroup } from '@/hooks/groups/useGroup';
import type { RootScreenProps } from '@/types/navigation';
import { listGroupActions, type GroupAction } from '@/utils/groupActions';
import { hasGroupStarted, isActiveMember } from '@/utils/groups';

export function GroupDetailScreen(props: RootScreenProps<'GroupDetail'>): ReactElement {
  // A link can replace groupId while the screen is open, and no state may carry over.
  return <GroupDetail key={props.route.params.groupId} {...props} />;
}

function GroupDetail({ navigation, route }: RootScreenProps<'GroupDetail'>): ReactElement {
  const { t } = useTranslation();
  const { groupId, joinCode, tab = 'overview' } = route.params;
  const groupQuery = useGroup(groupId, joinCode);
  const [openSheet, setOpenSheet] = useState<OpenGroupSheet | null>(null);

  const group = groupQuery.data;
  // Access has ended, such as after a removal, so the cached group is no longer the user's to see.
  const isUnavailable = isApiError(groupQuery.error, 'not_found');
  const actions = group && !isUnavailable ? listGroupActions(group) : [];
  const mainAction = actions.find((action) => !ACTION_PRESENTATIONS[action].isDestructive);
  const hasMenu = actions.some((action) => action !== mainAction);

  function runAction(action: GroupAction): void {
    setOpenSheet(null);
    switch (action) {
      case 'edit':
        return navigation.navigate('GroupForm', { groupId });
      case 'invite':
        return navigation.navigate('Invite', { groupId });
      case 'manageMembers':
        return navigation.navigate('ManageMembers', { groupId });
      case 'pay':
        return navigation.popTo('Tabs', { screen: 'Pay', params: { groupId } });
      case 'viewLedger':
        return navigation.popTo('Tabs', { screen: 'Ledger', params: { groupId } });
      default:
        if (group) setOpenSheet({ kind: action, membership: group.myMembership });
    }
  }

  // The timeline and the member list have queries of their own, and show those queries' states.
  function renderBody(): ReactElement {
    if (group && tab === 'members') return <MembersTab group={group} />;
    if (group && tab === 'timeline' && hasGroupStarted(group) && isActiveMember(group)) {
      return <RoundTimeline group={group} />;
    }
    const Tab = tab === 'timeline' ? PlannedTimeline : OverviewTab;
    return (
      <QueryView query={groupQuery} skeleton={<OverviewSkeleton />}>
        {(detail) => <Tab group={detail} onRefresh={groupQuery.refetch} />}
      </QueryView>
    );
  }

  if (isUnavailable) {
    return (
      <Screen header={<Header title={t('groupDetail.title')} onBack={navigation.goBack} />}>
        <ScrollBody>
          <EmptyState
            icon="lock-closed-outline"
            tone="neutral"
            title={t('groupDetail.unavailable.title')}
            message={t('groupDetail.unavailable.message')}
          >
            <Button
              label={t('groups.empty.discover')}
              variant="tinted"
              onPress={() =>
                navigation.popTo('Tabs', { screen: 'Groups', params: { segment: 'discover' } })
              }
            />
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <GroupHeader
          group={group}
          isLoading={groupQuery.isLoading}
          tab={tab}
          onTabChange={(value) => navigation.setParams({ tab: value })}
          onBack={navigation.goBack}
          onOpenMenu={hasMenu ? () => setOpenSheet({ kind: 'menu', membership: null }) : undefined}
        />
      }
      footer={
        group &&
        mainAction && <GroupActionButton group={group} action={mainAction} onPress={runAction} />
      }
    >
      {renderBody()}
      {group && openSheet && (
        <GroupSheets
          sheet={openSheet}
          group={group}
          joinCode={joinCode}
          onAction={runAction}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
