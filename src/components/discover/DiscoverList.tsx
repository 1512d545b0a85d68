import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupCard, GroupCardSkeleton } from '@/components/groups/GroupCard';
import {
  Button,
  EmptyState,
  IconButton,
  ListBody,
  QueryNotice,
  QueryPlaceholder,
  Row,
  TextField,
} from '@/components/ui';
import { useDiscoverGroups, type DiscoverFilters } from '@/hooks/groups/useDiscoverGroups';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { DiscoverFilterChips } from './DiscoverFilterChips';

/** No group's name is longer. */
const MAX_SEARCH_LENGTH = 60;

export function DiscoverList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [chipFilters, setChipFilters] = useState<DiscoverFilters>({});
  const filters = { ...chipFilters, query: useDebouncedValue(searchText.trim()) || undefined };
  const groupsQuery = useDiscoverGroups(filters);
  const hasFilters = Object.values(filters).some(Boolean);

  // The previous filters' results stay only while the new ones are on their way.
  const groups =
    groupsQuery.isPlaceholderData && groupsQuery.isPaused ? undefined : groupsQuery.data;

  function clearFilters(): void {
    setSearchText('');
    setChipFilters({});
  }

  const controls = (
    <>
      <Row gap="sm" align="stretch" isWrapping>
        <View style={styles.search}>
          <TextField
            label={t('groups.discover.search')}
            placeholder={t('groups.discover.search')}
            isLabelHidden
            icon="search"
            returnKeyType="search"
            autoCorrect={false}
            maxLength={MAX_SEARCH_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
            trailing={
              searchText ? (
                <IconButton
                  icon="close-circle"
                  label={t('common.actions.clear')}
                  onPress={() => setSearchText('')}
                />
              ) : null
            }
          />
        </View>
        {!searchText && (
          <Button
            label={t('groups.joinByCode.title')}
            icon="qr-code-outline"
            variant="tinted"
            isCompact
            style={styles.joinButton}
            onPress={() => navigation.navigate('JoinByCode')}
          />
        )}
      </Row>
      <DiscoverFilterChips filters={chipFilters} onChange={setChipFilters} />
    </>
  );

  const emptyState = hasFilters ? (
    <EmptyState
      icon="search-outline"
      title={t('groups.discover.noMatchTitle')}
      message={t('groups.discover.noMatchMessage')}
    >
      <Button label={t('groups.discover.clearFilters')} variant="tinted" onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="compass-outline"
      title={t('groups.discover.emptyTitle')}
      message={t('groups.discover.emptyMessage')}
    >
      <Button
        label={t('groups.create')}
        icon="add"
        onPress={() => navigation.navigate('GroupForm')}
      />
    </EmptyState>
  );

  // The list stays mounted in every state, so that the search field keeps its focus.
  return (
    <>
      {groups && <QueryNotice query={groupsQuery} />}
      <ListBody
        data={groups}
        keyExtractor={(group) => group.id}
        onRefresh={groupsQuery.refetch}
        pagination={groupsQuery}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={controls}
        ListEmptyComponent={
          groups ? (
            emptyState
          ) : (
            <QueryPlaceholder query={groupsQuery} skeleton={<GroupCardSkeleton />} />
          )
        }
        renderItem={({ item: group }) => (
          <GroupCard
            group={group}
            onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 100, flexBasis: 116 },
  // The button grows only when it has wrapped to its own line.
  joinButton: { flexGrow: 1 },
});
