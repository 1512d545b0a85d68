import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DrawSkeleton } from '@/components/draw/DrawSkeleton';
import { DrawView } from '@/components/draw/DrawView';
import { Header, QueryPlaceholder, Screen, ScrollBody } from '@/components/ui';
import { useRound } from '@/hooks/rounds/useRound';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootScreenProps } from '@/types/navigation';

export function DrawScreen({ navigation, route }: RootScreenProps<'Draw'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const roundQuery = useRound(route.params.roundId);
  const round = roundQuery.data;

  if (round) {
    return <DrawView key={round.id} round={round} query={roundQuery} onBack={navigation.goBack} />;
  }

  // The error and offline states are drawn for the page color.
  const isLoading = isOnline && !roundQuery.error;
  return (
    <Screen
      isBrand={isLoading}
      header={
        <Header isTransparent={isLoading} title={t('draw.title')} onBack={navigation.goBack} />
      }
    >
      <ScrollBody>
        <QueryPlaceholder query={roundQuery} skeleton={<DrawSkeleton />} />
      </ScrollBody>
    </Screen>
  );
}
