import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dashboard } from '@/api/generated/types.gen';
import {
  Amount,
  getTitleVariant,
  Header,
  IconButton,
  Row,
  Skeleton,
  Stack,
  Statistics,
  Text,
  Tile,
} from '@/components/ui';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { useServerClock } from '@/hooks/useServerClock';
import { MAX_CHROME_FONT_SCALE, MIN_TARGET_SIZE } from '@/theme';
import { formatTime } from '@/utils/dates';
import { formatAmount, formatMoney } from '@/utils/money';
import { getInitials } from '@/utils/text';

const TOTALS = [
  { name: 'totalPaid', shortLabelKey: 'ledger.totals.paid' },
  { name: 'totalReceived', shortLabelKey: 'ledger.totals.received' },
  { name: 'totalOutstanding', shortLabelKey: 'home.totalOutstanding' },
] as const;

function getDayPeriod(now: number): 'morning' | 'afternoon' | 'evening' {
  const time = formatTime(now);
  if (time < '05:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

interface HomeHeaderProps {
  dashboard: Dashboard | undefined;
  isLoading: boolean;
}

export function HomeHeader({ dashboard, isLoading }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayPeriod = useServerClock(getDayPeriod);
  const isGreetingAlone = !dashboard && !isLoading;
  const unreadCount = dashboard?.unreadNotificationCount ?? 0;

  return (
    <Header>
      <Row>
        <Tile
          label={getInitials(dashboard?.displayName ?? '', 2)}
          icon={dashboard ? undefined : 'person'}
          tone="onBrand"
          size={MIN_TARGET_SIZE}
          isRound
        />
        <Stack gap="none" isFlexible>
          <Text
            variant={isGreetingAlone ? 'heading' : 'caption'}
            color={isGreetingAlone ? 'onBrand' : 'onBrandMuted'}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {t(`home.greetings.${dayPeriod}`)}
          </Text>
          {dashboard && (
            <Text
              role="heading"
              variant={getTitleVariant(dashboard.displayName, 'heading')}
              color="onBrand"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {dashboard.displayName}
            </Text>
          )}
          {isLoading && <Skeleton width={140} height={18} isOnBrand />}
        </Stack>
        <IconButton
          icon="notifications-outline"
          variant="onBrand"
          label={
            unreadCount > 0
              ? t('home.unreadNotifications', { count: unreadCount })
              : t('home.notifications')
          }
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('Notifications')}
        />
      </Row>
      {dashboard && <Totals dashboard={dashboard} />}
      {isLoading && (
        <>
          <Skeleton width={80} height={12} isOnBrand />
          <Skeleton width={180} height={39} isOnBrand />
          <Skeleton height={65} isOnBrand />
        </>
      )}
    </Header>
  );
}

function Totals({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const items = TOTALS.map(({ name, shortLabelKey }) =>
    isSmallScreen
      ? { label: t(shortLabelKey), value: formatAmount(dashboard[name]) }
      : { label: t(`home.${name}`), value: formatMoney(t, dashboard[name]) },
  );

  return (
    <>
      <Stack gap="none" accessible>
        <Text variant="caption" color="onBrandMuted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {t('home.totalSaved')}
        </Text>
        <Amount santim={dashboard.totalSaved} variant="display" color="onBrand" />
      </Stack>
      <Statistics items={items} />
    </>
  );
}
