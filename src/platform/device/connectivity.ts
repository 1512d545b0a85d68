import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityAdapter } from '@/platform/adapters';

// By default NetInfo probes a third party's address. The API client probes Zur's own /health.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: ConnectivityAdapter = {
  // `isConnected` is null while the state is unknown.
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
