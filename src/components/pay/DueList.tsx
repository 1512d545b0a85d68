import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeDueDate } from '@/components/payments/describeDue';
import { DueBalance } from '@/components/payments/DueBalance';
import {
  Badge,
  Banner,
  CheckboxRow,
  ListSkeleton,
  QueryPlaceholder,
  Row,
  SectionHeader,
  SectionListBody,
} from '@/components/ui';
import type { DueSelection } from '@/hooks/dues/useDueSelection';
import { spacing } from '@/theme';
import { describeRound } from '@/utils/describeRound';
import { type DueRound, type DueSection, groupIntoSections } from '@/utils/dueRounds';

/** Each selection re-renders the mounted cells, so fewer are kept than the default 21 screens. */
const MOUNTED_SCREEN_COUNT = 7;

interface DueRoundRowProps {
  round: DueRound;
  isSelected: boolean;
  onChange: DueSelection['setRoundsSelected'];
}

const DueRoundRow = memo(function DueRoundRow({ round, isSelected, onChange }: DueRoundRowProps) {
  const { t } = useTranslation();
  const shares = { roundNumber: round.roundNumber, shareCount: round.dueIds.length };
  return (
    <CheckboxRow
      title={round.groupName}
      subtitle={describeRound(t, shares, describeDueDate(t, round))}
      trailing={<DueBalance due={round} />}
      isChecked={isSelected}
      onChange={(isChecked) => onChange([round], isChecked)}
    >
      {round.hasPendingPayment && (
        <Row style={styles.badge}>
          <Badge tone="info" icon="hourglass-outline" label={t('pay.beingChecked')} />
        </Row>
      )}
    </CheckboxRow>
  );
});

interface DueListProps {
  selection: DueSelection;
  /** A notice above the first section. */
  children: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function DueList({ selection, children, onRefresh }: DueListProps): ReactElement {
  const { t } = useTranslation();
  const { roundsQuery, selectedRoundIds, setRoundsSelected } = selection;
  const sections = useMemo(() => groupIntoSections(roundsQuery.data ?? []), [roundsQuery.data]);
  const isPaidUp = sections[0]?.key === 'upcoming';

  function renderSectionHeader({ key, data }: DueSection): ReactElement {
    const isSelected = data.every((round) => selectedRoundIds.has(round.roundId));
    const action = {
      label: t(isSelected ? 'common.actions.clear' : 'pay.selectAll'),
      onPress: () => setRoundsSelected(data, !isSelected),
    };
    const hasAction = key !== 'upcoming' && data.length > 1;
    return (
      <SectionHeader title={t(`pay.sections.${key}`)} action={hasAction ? action : undefined} />
    );
  }

  return (
    <SectionListBody<DueRound, DueSection>
      isCard
      sections={sections}
      windowSize={MOUNTED_SCREEN_COUNT}
      keyExtractor={(round) => round.roundId}
      pagination={roundsQuery}
      onRefresh={onRefresh}
      ListHeaderComponent={
        children || isPaidUp ? (
          <>
            {children}
            {isPaidUp && <Banner tone="primary" message={t('pay.nothingDueNow')} />}
          </>
        ) : null
      }
      ListEmptyComponent={
        <QueryPlaceholder query={roundsQuery} skeleton={<ListSkeleton rowCount={5} />} />
      }
      renderSectionHeader={({ section }) => renderSectionHeader(section)}
      renderItem={({ item: round }) => (
        <DueRoundRow
          round={round}
          isSelected={selectedRoundIds.has(round.roundId)}
          onChange={setRoundsSelected}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ badge: { marginTop: spacing.xs } });
