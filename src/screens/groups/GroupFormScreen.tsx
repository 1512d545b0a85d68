import type { ReactElement } from 'react';

import { Header, Screen } from '@/components/ui';

export function GroupFormScreen(): ReactElement {
  return <Screen header={<Header />}>{null}</Screen>;
}
