import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { Card, KeyValueRow } from '@/components/ui';
import { formatDate } from '@/utils/dates';
import { formatDrawTime } from '@/utils/groups';
import { formatMoney } from '@/utils/money';

export function GroupTerms({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <KeyValueRow label={t('groups.terms.cycle')} value={t(`common.cycles.${group.cycle}`)} />
      <KeyValueRow label={t('groups.terms.perShare')} value={formatMoney(t, group.shareAmount)} />
      <KeyValueRow label={t('groups.terms.pot')} value={formatMoney(t, group.potAmount)} />
      <KeyValueRow
        label={t('groups.terms.sharesTaken')}
        value={t('groups.fraction', { part: group.filledShareCount, total: group.totalShares })}
      />
      <KeyValueRow
        label={t('groups.terms.memberLimit')}
        value={t('common.shareCount', { count: group.maxSharesPerMember })}
      />
      <KeyValueRow label={t('groups.terms.startDate')} value={formatDate(t, group.startDate)} />
      <KeyValueRow label={t('groups.terms.lastRound')} value={formatDate(t, group.endDate)} />
      <KeyValueRow label={t('groups.terms.drawTime')} value={formatDrawTime(group)} />
    </Card>
  );
}
