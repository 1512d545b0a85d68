import { AppState } from 'react-native';

import type { AppStateAdapter } from '@/platform/adapters';

export const appState: AppStateAdapter = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(status === 'active' || status === 'background' ? status : 'inactive'),
    );
    return () => subscription.remove();
  },
};
