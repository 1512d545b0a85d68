import type { ReactElement } from 'react';

import type { Group } from '@/api/generated/types.gen';
import { Tile } from '@/components/ui';
import type { Tone } from '@/theme';
import { getInitials } from '@/utils/text';

const CYCLE_TONES: Record<Group['cycle'], Tone> = {
  daily: 'primary',
  weekly: 'info',
  monthly: 'gold',
};

export function GroupTile({ name, cycle }: Pick<Group, 'name' | 'cycle'>): ReactElement {
  return <Tile label={getInitials(name)} tone={CYCLE_TONES[cycle]} />;
}
