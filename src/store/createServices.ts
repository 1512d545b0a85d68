import { focusManager, type QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient } from '@/api/createApiClient';
import { createConnectivityMonitor } from '@/api/createConnectivityMonitor';
import { createQueryClient } from '@/api/createQueryClient';
import { getHealth } from '@/api/generated/sdk.gen';
import type { Adapters, Unsubscribe } from '@/platform/adapters';

import { createSessionManager, type SessionManager } from './createSessionManager';
import { type AppStore, createAppStore } from './store';

/** The objects that live as long as the app. */
export interface Services extends ApiClient {
  apiBaseUrl: string;
  queryClient: QueryClient;
  sessionManager: SessionManager;
  store: AppStore;
  /** Restores the session and follows the network and the app state. */
  start(): Unsubscribe;
}

export function createServices(apiBaseUrl: string, adapters: Adapters): Services {
  const store = createAppStore();
  const queryClient = createQueryClient();
  const monitor = createConnectivityMonitor(adapters.connectivity, () => getHealth({ client }));
  const { client, tokens } = createApiClient({
    baseUrl: apiBaseUrl,
    secureStorage: adapters.secureStorage,
    onSessionExpired: () => void sessionManager.signOut({ hasExpired: true }),
    onReachabilityChange: monitor.setServerReachable,
  });
  const sessionManager = createSessionManager({ adapters, queryClient, store, tokens });

  function startServices(): Unsubscribe {
    const stopMonitor = monitor.start();
    const unsubscribeFromAppState = adapters.appState.subscribe((status) =>
      focusManager.setFocused(status !== 'background'),
    );
    void sessionManager.restoreSession();
    return () => {
      stopMonitor();
      unsubscribeFromAppState();
      focusManager.setFocused(undefined);
      sessionManager.dispose();
    };
  }

  return { apiBaseUrl, client, tokens, queryClient, sessionManager, store, start: startServices };
}
