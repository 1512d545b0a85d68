import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Countdown, ListCard, ListRow, Tile } from '@/components/ui';

import type { ResultState } from './ResultHeader';

interface ResultExplanationProps {
  state: Exclude<ResultState, 'confirmed'>;
  expiresAt: string;
}

/** What an unconfirmed payment means for the member's money and dues. */
export function ResultExplanation({ state, expiresAt }: ResultExplanationProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListCard>
      <ListRow
        leading={<Tile icon={state === 'waiting' ? 'card' : 'shield-checkmark'} />}
        title={t(`pay.result.${state}.summary`)}
        subtitle={t(`pay.result.${state}.message`)}
      />
      {state === 'waiting' && (
        <ListRow
          leading={<Tile icon="time" tone="gold" />}
          title={t('pay.result.timeLeft')}
          trailing={<Countdown target={expiresAt} color="gold" />}
        />
      )}
      {(state === 'failed' || state === 'expired') && (
        <ListRow
          leading={<Tile icon="wallet" tone="info" />}
          title={t('pay.result.lateConfirmation.summary')}
          subtitle={t('pay.result.lateConfirmation.message')}
        />
      )}
    </ListCard>
  );
}
