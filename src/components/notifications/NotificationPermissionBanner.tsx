import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useAdapters } from '@/platform/AdaptersContext';

export function NotificationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const { permission, requestPermission } = useNotificationPermission();
  if (!permission || permission.isGranted) return null;

  const action = permission.canAskAgain
    ? { label: t('notifications.permission.enable'), onPress: () => void requestPermission() }
    : {
        label: t('notifications.permission.openSettings'),
        onPress: () => void notifications.openSystemSettings(),
      };
  return (
    <Banner
      tone="gold"
      icon="notifications-off"
      title={t('notifications.permission.deniedTitle')}
      message={t('notifications.permission.deniedMessage')}
      action={action}
    />
  );
}
