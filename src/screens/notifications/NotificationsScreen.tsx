import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notification } from '@/api/generated/types.gen';
import { NotificationPermissionBanner } from '@/components/notifications/NotificationPermissionBanner';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import {
  Button,
  DayListBody,
  EmptyState,
  Header,
  IconButton,
  ListSkeleton,
  QueryView,
  Screen,
  useToast,
} from '@/components/ui';
import { openNotificationTarget } from '@/hooks/notifications/openNotificationTarget';
import { useMarkRead, useNotifications, useUnreadCount } from '@/hooks/notifications/useInbox';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { RootScreenProps } from '@/types/navigation';

export function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const notificationsQuery = useNotifications();
  const { data: unreadCount = 0, refetch: refetchUnreadCount } = useUnreadCount();
  const { mutate: markRead } = useMarkRead();
  const { permission } = useNotificationPermission();

  function markAllRead(): void {
    markRead({}, { onError: (error) => showToast(getErrorMessage(error), 'error') });
  }

  function openNotification({ id, body, readAt }: Notification): void {
    if (readAt === null) markRead({ id });
    openNotificationTarget(navigation, body);
  }

  const header = (
    <Header
      title={t('notifications.title')}
      subtitle={unreadCount > 0 ? t('notifications.unreadCount', { count: unreadCount }) : ''}
      onBack={navigation.goBack}
      actions={
        unreadCount > 0 && (
          <IconButton
            icon="checkmark-done"
            variant="onBrand"
            label={t('notifications.markAllRead')}
            onPress={markAllRead}
          />
        )
      }
    />
  );

  const emptyState = (
    <EmptyState
      icon="notifications-outline"
      title={t('notifications.empty.title')}
      message={t('notifications.empty.message')}
    >
      <Button
        label={t('notifications.empty.action')}
        variant="tinted"
        onPress={() => navigation.popTo('Tabs', { screen: 'Groups' })}
      />
    </EmptyState>
  );

  return (
    <Screen header={header}>
      <QueryView query={notificationsQuery} skeleton={<ListSkeleton rowCount={6} />}>
        {(notifications) => (
          <DayListBody
            items={notifications}
            getInstant={(notification) => notification.createdAt}
            keyExtractor={(notification) => notification.id}
            renderItem={({ item }) => (
              <NotificationRow notification={item} onPress={() => openNotification(item)} />
            )}
            pagination={notificationsQuery}
            onRefresh={() => Promise.all([notificationsQuery.refetch(), refetchUnreadCount()])}
            ListHeaderComponent={
              permission?.isGranted === false ? <NotificationPermissionBanner /> : null
            }
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryView>
    </Screen>
  );
}
