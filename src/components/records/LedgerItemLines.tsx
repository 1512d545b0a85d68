import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LedgerItem } from '@/api/generated/types.gen';
import { Amount, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/theme';
import { describeRound } from '@/utils/describeRound';

const MAXIMUM_LINE_COUNT = 4;
const TILE_SIZE = 40;

/** The first lines of a payment or a deduction. Its receipt has them all. */
export function LedgerItemLines({ item }: { item: LedgerItem }): ReactElement {
  const { t } = useTranslation();
  const { lines, refundAmount } = item;
  const hasSeveralGroups = lines.some((line) => line.groupId !== lines[0]?.groupId);
  const visibleLines =
    lines.length > MAXIMUM_LINE_COUNT ? lines.slice(0, MAXIMUM_LINE_COUNT - 1) : lines;
  const hiddenLineCount = lines.length - visibleLines.length;

  return (
    <Stack gap="none" style={styles.lines}>
      {visibleLines.map((line) => (
        <Line
          key={`${line.groupId}/${line.roundNumber}`}
          label={hasSeveralGroups ? line.groupName : describeRound(t, line)}
          detail={hasSeveralGroups ? t('common.roundNumber', { number: line.roundNumber }) : null}
          amount={line.amount}
        />
      ))}
      {hiddenLineCount > 0 && <Line label={t('ledger.moreLines', { count: hiddenLineCount })} />}
      {refundAmount > 0 && <Line label={t('receipts.overpayment')} amount={refundAmount} />}
    </Stack>
  );
}

interface LineProps {
  label: string;
  /** Stays whole when a long `label` is shortened. */
  detail?: string | null;
  amount?: number;
}

function Line({ label, detail, amount }: LineProps): ReactElement {
  return (
    <Row gap="sm">
      <Row gap="none" isFlexible>
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted" style={styles.detail}>{` · ${detail}`}</Text>
        ) : null}
      </Row>
      {amount ? <Amount santim={amount} isUnitHidden variant="caption" color="muted" /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: { marginTop: -spacing.sm, marginBottom: spacing.md, marginLeft: TILE_SIZE + spacing.md },
  label: { flexShrink: 1 },
  detail: { flexShrink: 0 },
});
