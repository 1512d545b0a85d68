import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';

interface NothingToPayProps {
  hasActiveGroups: boolean;
  /** Set when only the chosen group has nothing to pay. */
  onShowAllGroups?: () => void;
}

export function NothingToPay({
  hasActiveGroups,
  onShowAllGroups,
}: NothingToPayProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = t(hasActiveGroups ? 'pay.empty.settledMessage' : 'pay.empty.message');

  return (
    <EmptyState
      icon="checkmark-done"
      title={t('pay.empty.title')}
      message={onShowAllGroups ? t('pay.empty.groupMessage') : message}
    >
      {onShowAllGroups ? (
        <Button label={t('pay.empty.showAll')} onPress={onShowAllGroups} />
      ) : (
        <Button
          label={t('pay.empty.discover')}
          icon="compass-outline"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Groups', params: { segment: 'discover' } })
          }
        />
      )}
    </EmptyState>
  );
}
