import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useAdapters } from '@/platform/AdaptersContext';

/** Explains a permission that is not granted, and offers the way to grant it. */
export function NotificationPermissionBanner(): ReactElement {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const { permission, requestPermission } = useNotificationPermission();

  const action = permission?.canAskAgain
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
