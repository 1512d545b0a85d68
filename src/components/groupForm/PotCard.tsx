import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, Card, Row, Stack, Text, Tile } from '@/components/ui';
import { formatMoney } from '@/utils/money';

interface PotCardProps {
  shareAmount: number;
  totalShares: number;
}

export function PotCard({ shareAmount, totalShares }: PotCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="gold">
      <Row accessible>
        <Tile icon="trophy" tone="highlight" isRound />
        <Stack gap="none" isFlexible>
          <Text variant="caption" color="gold">
            {t('groupForm.pot.label')}
          </Text>
          <Amount santim={shareAmount * totalShares} variant="title" allowFontScaling={false} />
          <Text variant="caption" color="neutral">
            {t('groupForm.pot.formula', {
              amount: formatMoney(t, shareAmount),
              shares: t('common.shareCount', { count: totalShares }),
            })}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
