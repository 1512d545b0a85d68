import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/ui';
import { spacing } from '@/theme';

/** The two ways into a group. `isPrimary` makes them the screen's main action. */
export function GroupActions({ isPrimary = false }: { isPrimary?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row gap="sm" isWrapping>
      <Button
        label={t('home.discover')}
        icon="compass-outline"
        variant={isPrimary ? 'primary' : 'tinted'}
        style={styles.button}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Groups', params: { segment: 'discover' } })
        }
      />
      <Button
        label={t('home.create')}
        icon="add"
        variant="tinted"
        style={styles.button}
        onPress={() => navigation.navigate('GroupForm')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: spacing.xs },
});
