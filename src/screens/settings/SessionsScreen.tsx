import type { ReactElement } from 'react';

import { Header, Screen } from '@/components/ui';

export function SessionsScreen(): ReactElement {
  return <Screen header={<Header />}>{null}</Screen>;
}
