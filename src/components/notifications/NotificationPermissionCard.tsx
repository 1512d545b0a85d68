import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Stack, Text, Tile } from '@/components/ui';
import { usePermissionOffer } from '@/hooks/notifications/usePermissionOffer';

/** Explains the permission before the system asks for it. Render it for a member of a group. */
export function NotificationPermissionCard(): ReactElement | null {
  const { t } = useTranslation();
  const offer = usePermissionOffer();
  if (!offer.isVisible) return null;

  return (
    <Card>
      <Row>
        <Tile icon="notifications" tone="gold" />
        <Stack gap="none" isFlexible>
          <Text variant="label">{t('notifications.permission.offerTitle')}</Text>
          <Text variant="caption" color="muted">
            {t('notifications.permission.offerMessage')}
          </Text>
        </Stack>
      </Row>
      <Row gap="xs" isWrapping>
        <Button
          label={t('notifications.permission.enable')}
          variant="tinted"
          isCompact
          style={styles.button}
          onPress={() => void offer.accept()}
        />
        <Button
          label={t('common.actions.notNow')}
          variant="text"
          isCompact
          style={styles.button}
          onPress={() => void offer.dismiss()}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
