import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { openSocket } from '@/api/openSocket';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';

import { applySocketEvent, invalidateLiveQueries } from './applySocketEvent';
import { useRoundServices } from './useRoundServices';

/**
 * Applies the server's events to the query cache while the app is online and in the foreground.
 * React Query itself refetches when either returns.
 */
export function useLiveEvents(): void {
  const { apiBaseUrl, tokens } = useServices();
  const services = useRoundServices();
  const isOnline = useIsOnline();
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!isOnline || !isFocused) return undefined;
    return openSocket({
      apiBaseUrl,
      tokens,
      // After a failed request, the screens' own queries fetch the same data and show the error.
      onEvent: (event) => void applySocketEvent(services, event).catch(() => undefined),
      onReconnect: () => invalidateLiveQueries(services.queryClient),
    });
  }, [apiBaseUrl, isFocused, isOnline, services, tokens]);
}
