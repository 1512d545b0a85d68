import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';
import type { PayoutStage } from '@/utils/payouts';

const STAGE_STYLES: Record<PayoutStage, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'gold', icon: 'time' },
  held: { tone: 'gold', icon: 'pause' },
  sent: { tone: 'info', icon: 'paper-plane' },
  confirmed: { tone: 'primary', icon: 'checkmark-circle' },
};

export function PayoutStageBadge({ stage }: { stage: PayoutStage }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`payouts.stages.${stage}`)} {...STAGE_STYLES[stage]} />;
}
