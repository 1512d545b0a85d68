import { useOfflinePrefetch } from './records/useOfflinePrefetch';
import { useLiveEvents } from './rounds/useLiveEvents';
import { useNotificationDelivery } from './notifications/useNotificationDelivery';
import { useAccountLanguageSync } from './useLanguage';

/** Runs what lasts for the whole signed-in session, whichever screen is shown. */
export function useSessionEffects(): void {
  useAccountLanguageSync();
  useLiveEvents();
  useOfflinePrefetch();
  useNotificationDelivery();
}
