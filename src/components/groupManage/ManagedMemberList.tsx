import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group, Member } from '@/api/generated/types.gen';
import { MemberRow } from '@/components/groups/MemberRow';
import {
  Button,
  EmptyState,
  IconButton,
  SectionHeader,
  SectionListBody,
  Text,
} from '@/components/ui';
import { formatMemberName } from '@/utils/text';

import { RemoveMemberSheet } from './RemoveMemberSheet';
import { RequestRow } from './RequestRow';
import { StartChecklist } from './StartChecklist';

interface MemberSection {
  key: 'requests' | 'members';
  data: Member[];
}

function buildSections(members: Member[]): MemberSection[] {
  const sections: MemberSection[] = [
    {
      key: 'requests',
      data: members.filter(
        ({ status, requestedShares }) => status === 'pending' || requestedShares,
      ),
    },
    { key: 'members', data: members.filter(({ status }) => status === 'active') },
  ];
  return sections.filter(({ data }) => data.length > 0);
}

interface ManagedMemberListProps {
  group: Group;
  members: Member[];
  onRefresh: () => Promise<unknown>;
  onInvite: () => void;
}

export function ManagedMemberList({
  group,
  members,
  onRefresh,
  onInvite,
}: ManagedMemberListProps): ReactElement {
  const { t } = useTranslation();
  const [memberToRemove, setMemberToRemove] = useState<Member>();

  function renderMember(member: Member): ReactElement {
    const name = formatMemberName(t, member.displayName);
    const removeButton = (
      <IconButton
        icon="person-remove-outline"
        label={t('groupManage.members.removeNamed', { name })}
        onPress={() => setMemberToRemove(member)}
      />
    );
    return (
      <MemberRow member={member} trailing={!member.isOrganizer && removeButton}>
        {!member.hasAcceptedTerms && (
          <Text variant="caption" color="gold">
            {t('groupDetail.members.termsNotAccepted')}
          </Text>
        )}
      </MemberRow>
    );
  }

  // Requests come first, because answering them is why the organizer is here.
  const hasRequests = group.pendingRequestCount > 0;
  const checklist = <StartChecklist group={group} />;
  const invitation =
    members.length > 1 ? null : (
      <EmptyState
        icon="people-outline"
        title={t('groupManage.members.aloneTitle')}
        message={t(`groupManage.members.alone.${group.visibility}`)}
      >
        {group.joinCode && (
          <Button label={t('groupManage.invite.title')} variant="tinted" onPress={onInvite} />
        )}
      </EmptyState>
    );

  return (
    <>
      <SectionListBody<Member, MemberSection>
        isCard
        sections={buildSections(members)}
        keyExtractor={(member) => member.id}
        onRefresh={onRefresh}
        ListHeaderComponent={hasRequests ? null : checklist}
        ListFooterComponent={hasRequests ? checklist : invitation}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={t(`groupManage.members.${section.key}`)} />
        )}
        renderItem={({ item: member, section }) =>
          section.key === 'requests' ? (
            <RequestRow group={group} member={member} />
          ) : (
            renderMember(member)
          )
        }
      />
      {memberToRemove && (
        <RemoveMemberSheet member={memberToRemove} onClose={() => setMemberToRemove(undefined)} />
      )}
    </>
  );
}
