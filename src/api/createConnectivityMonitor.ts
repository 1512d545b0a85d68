import { onlineManager } from '@tanstack/react-query';

import type { ConnectivityAdapter, Unsubscribe } from '@/platform/adapters';

const FIRST_PROBE_DELAY_MS = 1_000;
const MAXIMUM_PROBE_DELAY_MS = 15_000;

export interface ConnectivityMonitor {
  start(): Unsubscribe;
  setServerReachable(isReachable: boolean): void;
}

/**
 * Keeps React Query's `onlineManager` current: online means a network link and a reachable server.
 * While only the server is missing, it calls `probeServer` with backoff until one call resolves.
 */
export function createConnectivityMonitor(
  connectivity: ConnectivityAdapter,
  probeServer: () => Promise<unknown>,
): ConnectivityMonitor {
  let isRunning = false;
  let isConnected = true;
  let isServerReachable = true;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleProbe(delayMs: number): void {
    clearTimeout(probeTimer);
    if (isRunning && isConnected && !isServerReachable) {
      probeTimer = setTimeout(() => {
        probeServer().then(
          () => setServerReachable(true),
          () => scheduleProbe(Math.min(delayMs * 2, MAXIMUM_PROBE_DELAY_MS)),
        );
      }, delayMs);
    }
  }

  function publishState(): void {
    onlineManager.setOnline(isConnected && isServerReachable);
    scheduleProbe(FIRST_PROBE_DELAY_MS);
  }

  function setServerReachable(isReachable: boolean): void {
    if (isRunning && isReachable !== isServerReachable) {
      isServerReachable = isReachable;
      publishState();
    }
  }

  function startMonitor(): Unsubscribe {
    isRunning = true;
    const unsubscribe = connectivity.subscribe((hasLink) => {
      // On a new link, requests resume without waiting for the next probe.
      isServerReachable ||= hasLink && !isConnected;
      isConnected = hasLink;
      publishState();
    });
    return () => {
      isRunning = false;
      clearTimeout(probeTimer);
      unsubscribe();
    };
  }

  return { start: startMonitor, setServerReachable };
}
