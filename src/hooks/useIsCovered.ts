import { createContext, use } from 'react';

export const CoveredContext = createContext(false);

/** True while the lock or another screen covers the calling component, which stays mounted. */
export function useIsCovered(): boolean {
  return use(CoveredContext);
}
