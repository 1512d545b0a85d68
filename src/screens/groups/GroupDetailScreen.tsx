import type { ReactElement } from 'react';

import { Header, Screen } from '@/components/ui';

export function GroupDetailScreen(): ReactElement {
  return <Screen header={<Header />}>{null}</Screen>;
}
