import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentLine } from '@/api/generated/types.gen';
import { RoundBalanceBadge } from '@/components/records/RoundBalanceBadge';
import { Amount, Button, ListCard, ListRow, SplitBar, Tile } from '@/components/ui';
import type { Tone } from '@/theme';
import { describeRound } from '@/utils/describeRound';
import { getDueTiming } from '@/utils/dueRounds';

import { TIMING_TONES } from './describeDue';

/** A payment can have 2,000 lines, and the card is not virtualized. */
const LINE_BATCH_SIZE = 25;

interface PaymentLinesProps {
  lines: readonly PaymentLine[];
}

function getLineTone(line: PaymentLine): Tone {
  const timing = getDueTiming(line);
  if (line.roundBalance > 0 && timing !== 'overdue') return 'info';
  return timing === 'upcoming' ? 'primary' : TIMING_TONES[timing];
}

export function PaymentLinesBar({ lines }: PaymentLinesProps): ReactElement {
  const segments = lines.map((line) => ({ value: line.amount, tone: getLineTone(line) }));
  return <SplitBar segments={lines.length > LINE_BATCH_SIZE ? sumByTone(segments) : segments} />;
}

function sumByTone(segments: { value: number; tone: Tone }[]): { value: number; tone: Tone }[] {
  const sums = new Map<Tone, number>();
  for (const { value, tone } of segments) sums.set(tone, (sums.get(tone) ?? 0) + value);
  return Array.from(sums, ([tone, value]) => ({ value, tone }));
}

function PaymentLineRow({ line, position }: { line: PaymentLine; position: number }): ReactElement {
  const { t } = useTranslation();
  const timingLabel = {
    overdue: t('pay.split.overdue'),
    today: false as const,
    upcoming: t('pay.split.paidAhead'),
  }[getDueTiming(line)];

  return (
    <ListRow
      leading={<Tile label={position} tone={getLineTone(line)} />}
      title={line.groupName}
      subtitle={describeRound(t, line, timingLabel)}
      trailing={
        <>
          <Amount santim={line.amount} isUnitHidden />
          <RoundBalanceBadge roundBalance={line.roundBalance} />
        </>
      }
    />
  );
}

/** The server's split, one row for each group and round, in the order in which they are filled. */
export function PaymentLines({ lines }: PaymentLinesProps): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(LINE_BATCH_SIZE);

  return (
    <ListCard>
      {lines.slice(0, visibleCount).map((line, index) => (
        <PaymentLineRow
          key={`${line.groupId}:${line.roundNumber}`}
          line={line}
          position={index + 1}
        />
      ))}
      {lines.length > visibleCount && (
        <Button
          variant="text"
          label={t('pay.split.showMore', { count: lines.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + LINE_BATCH_SIZE)}
        />
      )}
    </ListCard>
  );
}
