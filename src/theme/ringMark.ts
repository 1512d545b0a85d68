import { brandColors } from './themes';

/** The side of the square that the circles of the mark are placed in. */
export const RING_MARK_SIZE = 240;

const SHARE_COUNT = 10;
const RING_RADIUS = 96;

export interface MarkCircle {
  cx: number;
  cy: number;
  r: number;
  fill: string;
  opacity: number;
}

/** Returns the circles of the mark: a gold share with a halo, then shares that brighten towards it. */
export function buildRingMarkCircles(): MarkCircle[] {
  return Array.from({ length: SHARE_COUNT }).flatMap((_, index): MarkCircle[] => {
    const angle = (2 * Math.PI * (index + 1)) / SHARE_COUNT;
    const center = {
      cx: RING_MARK_SIZE / 2 + RING_RADIUS * Math.sin(angle),
      cy: RING_MARK_SIZE / 2 - RING_RADIUS * Math.cos(angle),
    };
    if (index > 0)
      return [{ ...center, r: 13, fill: brandColors.mint, opacity: 0.14 + index * 0.085 }];
    return [
      { ...center, r: 28, fill: brandColors.gold, opacity: 0.3 },
      { ...center, r: 21, fill: brandColors.gold, opacity: 1 },
    ];
  });
}
