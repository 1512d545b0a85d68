import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { CoveredContext, useIsCovered } from '@/hooks/useIsCovered';

function CoveredProvider({ children }: { children: ReactNode }): ReactElement {
  const isParentCovered = useIsCovered();
  const isFocused = useIsFocused();
  return <CoveredContext value={isParentCovered || !isFocused}>{children}</CoveredContext>;
}

/** The `screenLayout` of each navigator. It tells a screen when another one covers it. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <CoveredProvider>{children}</CoveredProvider>;
}
