import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { VerifiedRoundDetail } from '@/api/verifiedRounds';
import { Banner, Card, CopyButton, Row, Sheet, Text, Tile } from '@/components/ui';
import { formatDrawValues, splitIntoBlocks } from '@/utils/draws';

import { ValueBox } from './ValueBox';

interface CheckSheetProps {
  round: VerifiedRoundDetail;
  isVisible: boolean;
  onClose: () => void;
}

/** Explains the draw in plain words, with the values that reproduce it. */
export function CheckSheet({ round, isVisible, onClose }: CheckSheetProps): ReactElement {
  const { t } = useTranslation();
  const { savedSeedHash, selection } = round.verification;

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('draw.check.title')}
      footer={
        <CopyButton
          value={formatDrawValues(t, round, round.verification)}
          label={t('draw.check.copyAll')}
          variant="tinted"
        />
      }
    >
      <CheckStep number={1} title={t('draw.check.sealTitle')} message={t('draw.check.seal')}>
        <ValueBox
          label={t('draw.values.seedHash')}
          value={savedSeedHash}
          displayValue={splitIntoBlocks(savedSeedHash)}
        />
      </CheckStep>
      <CheckStep number={2} title={t('draw.check.seedTitle')} message={t('draw.check.seed')}>
        {round.seed !== null && <ValueBox label={t('draw.values.seed')} value={round.seed} />}
      </CheckStep>
      <CheckStep number={3} title={t('draw.check.winnerTitle')} message={t('draw.check.winner')}>
        <ValueBox label={t('draw.values.roundId')} value={round.id} />
        {selection && (
          <>
            <ValueBox
              label={t('draw.values.digest')}
              value={selection.digest}
              displayValue={splitIntoBlocks(selection.digest)}
            />
            <ValueBox
              label={t('draw.values.eligibleShares')}
              value={selection.eligibleShareIndexes.join(', ')}
            />
            <Text weight="semibold">
              {t('draw.check.outcome', {
                divisor: selection.eligibleShareIndexes.length,
                remainder: selection.remainder,
                number: selection.winnerShareIndex,
              })}
            </Text>
          </>
        )}
      </CheckStep>
      <Banner title={t('draw.check.limitsTitle')} message={t('draw.check.limits')} />
    </Sheet>
  );
}

interface CheckStepProps {
  number: number;
  title: string;
  message: string;
  children: ReactNode;
}

function CheckStep({ number, title, message, children }: CheckStepProps): ReactElement {
  return (
    <Card>
      <Row>
        <Tile label={number} size={32} isRound />
        <Text role="heading" variant="label" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text>{message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
