import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

export function App(): ReactElement {
  return <SafeAreaProvider />;
}
