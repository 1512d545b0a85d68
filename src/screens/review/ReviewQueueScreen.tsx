import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupReviewList } from '@/components/review/GroupReviewList';
import { PayoutReviewList } from '@/components/review/PayoutReviewList';
import { Header, IconButton, Screen, SegmentedControl } from '@/components/ui';
import { useDashboard } from '@/hooks/dashboard/useDashboard';
import type { RootScreenProps } from '@/types/navigation';

const SEGMENTS = ['groups', 'money'] as const;

export function ReviewQueueScreen({ navigation }: RootScreenProps<'ReviewQueue'>): ReactElement {
  const { t } = useTranslation();
  const counts = useDashboard().data?.reviewQueue;
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>(
    counts?.groupCount === 0 ? 'money' : 'groups',
  );

  const header = (
    <Header
      title={t('reviewQueue.title')}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="document-text-outline"
          variant="onBrand"
          label={t('reviewQueue.auditLog.title')}
          onPress={() => navigation.navigate('ReviewAuditLog')}
        />
      }
    >
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`reviewQueue.segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      {segment === 'groups' ? <GroupReviewList /> : <PayoutReviewList />}
    </Screen>
  );
}
