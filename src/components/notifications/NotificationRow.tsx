import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notification } from '@/api/generated/types.gen';
import { Icon, Row, Stack, Text, Tile, Touchable } from '@/components/ui';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { createStyles, MAX_CHROME_FONT_SCALE, radius, spacing } from '@/theme';
import { formatTime } from '@/utils/dates';
import { formatNotificationText } from '@/utils/notificationText';
import { joinDetails } from '@/utils/text';

import { getNotificationAppearance } from './notificationAppearance';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

/** The whole row is the button, so the inline action only names what a press does. */
export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSmallScreen = useIsSmallScreen();
  const { title, message } = formatNotificationText(t, notification.body);
  const { icon, tone, action } = getNotificationAppearance(notification.body);
  const time = formatTime(notification.createdAt);
  const isUnread = notification.readAt === null;
  const actionLabel = isUnread && action && t(`notifications.actions.${action}`);
  const timestamp = (
    <Row gap="xs" style={styles.time}>
      <Text variant="caption" color="muted">
        {time}
      </Text>
      {isUnread && <View style={styles.unreadMark} />}
    </Row>
  );

  return (
    <Touchable
      aria-label={joinDetails(
        isUnread && t('notifications.unread'),
        title,
        message,
        time,
        actionLabel,
      )}
      onPress={() => onPress()}
    >
      <Row align="flex-start" style={styles.row}>
        <Tile icon={icon} tone={tone} />
        <Stack gap="none" isFlexible>
          <Row gap="sm" align="flex-start">
            <Text variant="label" weight={isUnread ? 'bold' : 'regular'} style={styles.title}>
              {title}
            </Text>
            {!isSmallScreen && timestamp}
          </Row>
          <Text variant="caption" color={isUnread ? 'default' : 'muted'}>
            {message}
          </Text>
          {isSmallScreen && timestamp}
          {actionLabel && (
            <Row gap="xs" style={styles.action}>
              <Text
                variant="caption"
                weight="semibold"
                color="primary"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={styles.actionLabel}
              >
                {actionLabel}
              </Text>
              <Icon name="chevron-forward" size={14} color="primary" />
            </Row>
          )}
        </Stack>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ foreground, tones }) => ({
  row: { paddingVertical: spacing.md },
  title: { flex: 1 },
  time: { paddingTop: 2 },
  unreadMark: { width: 8, height: 8, borderRadius: 4, backgroundColor: foreground.accent },
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: tones.primary.tint,
  },
  actionLabel: { flexShrink: 1 },
}));
