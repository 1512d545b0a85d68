import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Row, Stack, Tile } from '@/components/ui';
import { createStyles, spacing, type Tone } from '@/theme';

const TILE_SIZE = 36;

interface TimelineEntryProps {
  roundNumber: number;
  tone: Tone;
  isLast: boolean;
  children: ReactNode;
}

/** A round's number on the line that joins the rounds, with `children` beside it. */
export function TimelineEntry({
  roundNumber,
  tone,
  isLast,
  children,
}: TimelineEntryProps): ReactElement {
  const styles = useStyles();
  return (
    <Row align="stretch">
      <Stack gap="none" align="center">
        <View style={[styles.lineAbove, roundNumber > 1 && styles.line]} />
        <Tile label={roundNumber} tone={tone} size={TILE_SIZE} isRound />
        <View style={[styles.lineBelow, !isLast && styles.line]} />
      </Stack>
      <Stack gap="none" isFlexible style={styles.details}>
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { width: 2, backgroundColor: colors.divider },
  lineAbove: { height: spacing.md + 2 },
  lineBelow: { flex: 1 },
  details: { paddingVertical: spacing.md },
}));
