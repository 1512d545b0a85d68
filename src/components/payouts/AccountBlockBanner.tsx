import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { formatRecentTime } from '@/utils/dates';

/** Tells a member that a change of payout account blocks transfers until `unblockAt`. */
export function AccountBlockBanner({
  unblockAt,
}: {
  unblockAt: string | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (unblockAt === null) return null;
  const time = formatRecentTime(t, unblockAt);
  return <Banner icon="shield-checkmark" message={t('payouts.blocked', { time })} />;
}
