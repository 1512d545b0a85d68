import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LedgerItem } from '@/api/generated/types.gen';
import { Amount, Row, Stack, Text } from '@/components/ui';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { spacing } from '@/theme';
import { describeGroupRound, describeRound } from '@/utils/describeRound';

const MAXIMUM_LINE_COUNT = 4;
const TILE_SIZE = 40;

/** The first lines of a payment or a deduction. Its receipt has them all. */
export function LedgerItemLines({ item }: { item: LedgerItem }): ReactElement {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const { lines, refundAmount } = item;
  const hasSeveralGroups = lines.some((line) => line.groupId !== lines[0]?.groupId);
  const visibleLines =
    lines.length > MAXIMUM_LINE_COUNT ? lines.slice(0, MAXIMUM_LINE_COUNT - 1) : lines;
  const hiddenLineCount = lines.length - visibleLines.length;

  return (
    <Stack gap="xs" style={[styles.lines, !isSmallScreen && styles.indented]}>
      {visibleLines.map((line) => (
        <Line
          key={`${line.groupId}/${line.roundNumber}`}
          label={hasSeveralGroups ? describeGroupRound(t, line) : describeRound(t, line)}
          amount={line.amount}
        />
      ))}
      {hiddenLineCount > 0 && <Line label={t('ledger.moreLines', { count: hiddenLineCount })} />}
      {refundAmount > 0 && <Line label={t('receipts.overpayment')} amount={refundAmount} />}
    </Stack>
  );
}

function Line({ label, amount }: { label: string; amount?: number }): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      <Stack isFlexible>
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </Stack>
      {amount ? <Amount santim={amount} isUnitHidden variant="caption" color="muted" /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: { marginTop: -spacing.sm, marginBottom: spacing.md },
  indented: { marginLeft: TILE_SIZE + spacing.md },
});
