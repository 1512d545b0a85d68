import type { ReactElement } from 'react';

import { CodeEntryScreen } from '@/components/auth/CodeEntryScreen';
import { useVerifyCode } from '@/hooks/auth/useVerifyCode';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/types/navigation';

export function CodeScreen({ navigation, route }: RootScreenProps<'Code'>): ReactElement {
  const { phone } = route.params;
  const { sessionManager } = useServices();
  const verifyCode = useVerifyCode();

  async function signIn(code: string): Promise<void> {
    await sessionManager.signIn(await verifyCode(phone, code));
  }

  return <CodeEntryScreen phone={phone} submitCode={signIn} onBack={navigation.goBack} />;
}
