import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { LockGate } from '@/components/lock/LockGate';
import { SessionEffects } from '@/components/session/SessionEffects';
import { ToastProvider } from '@/components/ui';
import { useSessionStatus } from '@/hooks/auth/useSessionStatus';
import { useRestoreLanguage } from '@/hooks/useLanguage';
import { ServicesContext } from '@/hooks/useServices';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Adapters } from '@/platform/adapters';
import { AdaptersContext } from '@/platform/AdaptersContext';
import { LockScreen } from '@/screens/lock/LockScreen';
import { createServices } from '@/store/createServices';
import { useAppFonts } from '@/theme';

interface AppProps {
  apiBaseUrl: string;
  adapters: Adapters;
}

export function App({ apiBaseUrl, adapters }: AppProps): ReactElement {
  const [services] = useState(() => createServices(apiBaseUrl, adapters));
  useEffect(() => services.start(), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          <ServicesContext value={services}>
            <StoreProvider store={services.store}>
              <QueryClientProvider client={services.queryClient}>
                <AppContent />
              </QueryClientProvider>
            </StoreProvider>
          </ServicesContext>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement | null {
  const areFontsLoaded = useAppFonts();
  const isLanguageRestored = useRestoreLanguage();
  const status = useSessionStatus();
  const isReady = areFontsLoaded && isLanguageRestored && status !== 'restoring';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <LockGate lockScreen={<LockScreen />}>
      <ToastProvider>
        <RootNavigator status={status} />
        {status === 'signedIn' && <SessionEffects />}
      </ToastProvider>
    </LockGate>
  );
}
