import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Round } from '@/api/generated/types.gen';
import { ProgressBar, Stack, Text } from '@/components/ui';
import { formatCollection } from '@/utils/draws';
import { joinDetails } from '@/utils/text';

interface RoundCollectionProps {
  round: Round;
  shareCount: number;
  isOnTint?: boolean;
}

/** What has been collected for a round, against its pot. */
export function RoundCollection({
  round,
  shareCount,
  isOnTint,
}: RoundCollectionProps): ReactElement {
  const { t } = useTranslation();
  const collection = formatCollection(t, round);
  const paidShares = t('draw.paidShares', { paid: round.paidShareCount, total: shareCount });

  return (
    <Stack gap="sm">
      <ProgressBar
        value={round.collectedAmount}
        total={round.potAmount}
        accessibilityLabel={collection}
        isOnTint={isOnTint}
      />
      <Text variant="caption" color="neutral">
        {joinDetails(collection, paidShares)}
      </Text>
    </Stack>
  );
}
