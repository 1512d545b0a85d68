import type { ReactElement } from 'react';

import { useHasDashboardSettled } from '@/hooks/dashboard/useHasDashboardSettled';
import { useNotificationDelivery } from '@/hooks/notifications/useNotificationDelivery';
import { useOfflinePrefetch } from '@/hooks/records/useOfflinePrefetch';
import { useLiveEvents } from '@/hooks/rounds/useLiveEvents';
import { useAccountLanguageSync } from '@/hooks/useLanguage';

/**
 * Runs what lasts for the whole signed-in session, whichever screen is shown. It sends nothing before
 * the dashboard has answered, so that Home's request has a weak connection to itself.
 */
export function SessionEffects(): ReactElement | null {
  useOfflinePrefetch();
  return useHasDashboardSettled() ? <DeferredEffects /> : null;
}

function DeferredEffects(): null {
  useAccountLanguageSync();
  useLiveEvents();
  useNotificationDelivery();
  return null;
}
