import { useState } from 'react';

import { useDashboard } from './useDashboard';

/** False until the dashboard's first request has answered, failed or paused offline. */
export function useHasDashboardSettled(): boolean {
  const { isFetching } = useDashboard();
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && !isFetching) setHasSettled(true);
  return hasSettled;
}
