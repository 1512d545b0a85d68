import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscoverList } from '@/components/discover/DiscoverList';
import { MyGroupList } from '@/components/groups/MyGroupList';
import { Header, IconButton, Screen, SegmentedControl } from '@/components/ui';
import type { GroupsSegment, TabScreenProps } from '@/types/navigation';

const SEGMENTS: GroupsSegment[] = ['mine', 'discover'];

export function GroupsScreen({ navigation, route }: TabScreenProps<'Groups'>): ReactElement {
  const { t } = useTranslation();
  const segment = route.params?.segment ?? 'mine';

  return (
    <Screen
      header={
        <Header
          title={t('common.tabs.Groups')}
          actions={
            <IconButton
              icon="add"
              variant="onBrand"
              label={t('groups.create')}
              onPress={() => navigation.navigate('GroupForm')}
            />
          }
        >
          <SegmentedControl
            options={SEGMENTS.map((value) => ({ value, label: t(`groups.segments.${value}`) }))}
            value={segment}
            onChange={(value) => navigation.setParams({ segment: value })}
          />
        </Header>
      }
    >
      {segment === 'mine' ? (
        <MyGroupList onDiscover={() => navigation.setParams({ segment: 'discover' })} />
      ) : (
        <DiscoverList />
      )}
    </Screen>
  );
}
