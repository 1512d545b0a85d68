import { useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { useAdapters } from '@/platform/AdaptersContext';
import { NOTIFICATION_OFFER_ANSWERED_KEY } from '@/platform/storageKeys';

import { useNotificationPermission } from './useNotificationPermission';

interface PermissionOffer {
  isVisible: boolean;
  accept(): Promise<void>;
  dismiss(): Promise<void>;
}

/** Offers the notification permission until the member has answered once on this phone. */
export function usePermissionOffer(): PermissionOffer {
  const { storage } = useAdapters();
  const queryClient = useQueryClient();
  const { permission, requestPermission } = useNotificationPermission();
  const queryKey = queryKeys.device.notificationOffer;
  const { data: isAnswered = true } = useQuery({
    queryKey,
    queryFn: async () => (await storage.getItem(NOTIFICATION_OFFER_ANSWERED_KEY)) !== null,
    networkMode: 'always',
  });

  async function dismissOffer(): Promise<void> {
    await storage.setItem(NOTIFICATION_OFFER_ANSWERED_KEY, 'true');
    queryClient.setQueryData(queryKey, true);
  }

  async function acceptOffer(): Promise<void> {
    await requestPermission();
    await dismissOffer();
  }

  const canRequest = permission !== undefined && !permission.isGranted && permission.canAskAgain;
  return { isVisible: canRequest && !isAnswered, accept: acceptOffer, dismiss: dismissOffer };
}
