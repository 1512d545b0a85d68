import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoundDetail } from '@/api/generated/types.gen';
import {
  Amount,
  Button,
  Card,
  Divider,
  KeyValueRow,
  Row,
  Skeleton,
  Stack,
  Text,
} from '@/components/ui';
import { formatMoney } from '@/utils/money';

/** The winner's own figures. `round.payout` arrives one request after the result. */
export function WinnerCard({ round }: { round: RoundDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { payout } = round;

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('draw.winner.title')}
      </Text>
      <KeyValueRow label={t('draw.winner.pot')} value={formatMoney(t, round.potAmount)} />
      {payout ? (
        <>
          <KeyValueRow
            label={t('draw.winner.deductions')}
            value={
              payout.deductionAmount > 0
                ? formatMoney(t, -payout.deductionAmount)
                : t('draw.winner.noDeductions')
            }
            valueColor={payout.deductionAmount > 0 ? 'danger' : 'default'}
          />
          <Divider />
          <Row accessible gap="xs" justify="space-between" isWrapping>
            <Text variant="label">
              {t(payout.status === 'confirmed' ? 'draw.winner.received' : 'draw.winner.net')}
            </Text>
            <Amount santim={payout.amount} variant="title" color="accent" />
          </Row>
          <Button
            label={t('draw.winner.openPayout')}
            variant="tinted"
            isCompact
            onPress={() => navigation.navigate('Payout', { payoutId: payout.id })}
          />
        </>
      ) : (
        <Stack accessible aria-busy aria-label={t('common.loading')}>
          <Skeleton />
          <Skeleton height={44} />
        </Stack>
      )}
    </Card>
  );
}
