import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Group } from '@/api/generated/types.gen';
import {
  Header,
  IconButton,
  SegmentedControl,
  Skeleton,
  Statistics,
  type Statistic,
} from '@/components/ui';
import type { GroupDetailTab } from '@/types/navigation';
import { hasGroupStarted, isActiveMember } from '@/utils/groups';
import { formatAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

const TABS: GroupDetailTab[] = ['overview', 'timeline', 'members'];
/** A shorter window needs the room for its content, and Overview repeats the figures. */
const MIN_HEIGHT_FOR_STATISTICS = 640;

function buildStatistics(t: TFunction, group: Group): Statistic[] {
  const total = group.totalShares;
  return [
    { label: t('groups.terms.pot'), value: formatAmount(group.potAmount) },
    { label: t('groups.terms.perShare'), value: formatAmount(group.shareAmount) },
    hasGroupStarted(group)
      ? {
          label: t('groupDetail.header.round'),
          value: t('groups.fraction', { part: group.nextDraw?.roundNumber ?? total, total }),
        }
      : { label: t('groupDetail.header.rounds'), value: String(total) },
    isActiveMember(group)
      ? { label: t('groupDetail.header.myShares'), value: String(group.myMembership?.shares) }
      : { label: t('groups.filters.seats'), value: String(group.availableShareCount) },
  ];
}

interface GroupHeaderProps {
  group: Group | undefined;
  isLoading: boolean;
  tab: GroupDetailTab;
  onTabChange: (tab: GroupDetailTab) => void;
  onBack: () => void;
  onOpenMenu?: () => void;
}

export function GroupHeader({
  group,
  isLoading,
  tab,
  onTabChange,
  onBack,
  onOpenMenu,
}: GroupHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const hasStatistics = height / fontScale >= MIN_HEIGHT_FOR_STATISTICS;
  if (!group) {
    return (
      <Header title={t('groupDetail.title')} onBack={onBack}>
        {isLoading && hasStatistics && <Skeleton height={61} isOnBrand />}
        {isLoading && <Skeleton height={44} isOnBrand />}
      </Header>
    );
  }

  return (
    <Header
      title={group.name}
      subtitle={joinDetails(
        t(`common.cycles.${group.cycle}`),
        t(`common.visibilities.${group.visibility}`),
        t(`groups.statuses.${group.status}`),
      )}
      onBack={onBack}
      actions={
        onOpenMenu && (
          <IconButton
            icon="ellipsis-horizontal"
            variant="onBrand"
            label={t('common.actions.more')}
            onPress={onOpenMenu}
          />
        )
      }
    >
      {hasStatistics && <Statistics variant="card" items={buildStatistics(t, group)} />}
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`groupDetail.tabs.${value}`) }))}
        value={tab}
        onChange={onTabChange}
      />
    </Header>
  );
}
