import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme, type ForegroundColor } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** A decorative icon: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'default' }: IconProps): ReactElement {
  const { foreground } = useTheme();
  return <Ionicons name={name} size={size} color={foreground[color]} aria-hidden />;
}
