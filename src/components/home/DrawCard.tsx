import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { UpcomingDraw } from '@/api/generated/types.gen';
import { Card, Countdown, getTitleVariant, Row, Stack, Text, Tile } from '@/components/ui';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { spacing } from '@/theme';
import { formatTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export function DrawCard({ draw }: { draw: UpcomingDraw }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSmallScreen = useIsSmallScreen();

  return (
    <Card
      variant="brand"
      style={styles.card}
      onPress={() => navigation.navigate('Draw', { roundId: draw.roundId })}
    >
      <Row>
        {!isSmallScreen && <Tile icon="trophy" tone="highlight" />}
        <Stack gap="none" isFlexible>
          <Text variant={getTitleVariant(draw.groupName, 'label')} color="onBrand">
            {draw.groupName}
          </Text>
          <Text variant="caption" color="onBrandMuted">
            {joinDetails(
              t('home.draw.time', { time: formatTime(draw.drawAt) }),
              formatMoney(t, draw.potAmount),
            )}
          </Text>
        </Stack>
        <Countdown target={draw.drawAt} elapsedLabel={t('home.draw.watch')} color="highlight" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
