import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { Button, EmptyState, QueryView, SectionHeader, SectionListBody } from '@/components/ui';
import { useMyGroups } from '@/hooks/groups/useMyGroups';
import { useRefetchOnScreenFocus } from '@/hooks/useRefetchOnScreenFocus';
import { isActiveMember } from '@/utils/groups';

import { GroupCard, GroupCardSkeleton } from './GroupCard';

const SECTION_KEYS = ['running', 'notStarted', 'requests', 'finished'] as const;

type SectionKey = (typeof SECTION_KEYS)[number];

function getSectionKey(group: Group): SectionKey {
  if (group.status === 'completed' || group.status === 'cancelled') return 'finished';
  if (group.status === 'active') return 'running';
  return isActiveMember(group) ? 'notStarted' : 'requests';
}

function buildSections(groups: Group[]): { key: SectionKey; data: Group[] }[] {
  return SECTION_KEYS.map((key) => ({
    key,
    data: groups.filter((group) => getSectionKey(group) === key),
  })).filter(({ data }) => data.length > 0);
}

export function MyGroupList({ onDiscover }: { onDiscover: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groupsQuery = useMyGroups();
  useRefetchOnScreenFocus(queryKeys.groups.mine);

  return (
    <QueryView query={groupsQuery} skeleton={<GroupCardSkeleton />}>
      {(groups) => (
        <SectionListBody
          sections={buildSections(groups)}
          keyExtractor={(group) => group.id}
          onRefresh={groupsQuery.refetch}
          renderSectionHeader={({ section }) => (
            <SectionHeader isMinor title={t(`groups.sections.${section.key}`)} />
          )}
          renderItem={({ item: group }) => (
            <GroupCard
              group={group}
              onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="people-outline"
              title={t('groups.empty.title')}
              message={t('groups.empty.message')}
            >
              <Button
                label={t('groups.empty.discover')}
                icon="compass-outline"
                onPress={onDiscover}
              />
              <Button
                label={t('groups.create')}
                icon="add"
                variant="tinted"
                onPress={() => navigation.navigate('GroupForm')}
              />
              <Button
                label={t('groups.joinByCode.title')}
                variant="text"
                isCompact
                onPress={() => navigation.navigate('JoinByCode')}
              />
            </EmptyState>
          }
        />
      )}
    </QueryView>
  );
}
