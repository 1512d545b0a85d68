import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NextDue } from '@/api/generated/types.gen';
import { describeDueDate, TIMING_TONES } from '@/components/payments/describeDue';
import { DueBalance } from '@/components/payments/DueBalance';
import { ListCard, ListRow, SectionHeader, Tile } from '@/components/ui';
import { describeRound } from '@/utils/describeRound';
import { getDueTiming } from '@/utils/dueRounds';
import { getInitials } from '@/utils/text';

export function NextDues({ dues }: { dues: NextDue[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader
        title={t('home.nextDues')}
        action={{
          label: t('common.actions.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Pay' }),
        }}
      />
      <ListCard>
        {dues.map((due) => (
          <ListRow
            key={`${due.groupId}:${due.roundNumber}`}
            leading={
              <Tile label={getInitials(due.groupName)} tone={TIMING_TONES[getDueTiming(due)]} />
            }
            title={due.groupName}
            subtitle={describeRound(t, due, describeDueDate(t, due))}
            trailing={<DueBalance due={due} />}
            onPress={() => navigation.navigate('GroupDetail', { groupId: due.groupId })}
          />
        ))}
      </ListCard>
    </>
  );
}
