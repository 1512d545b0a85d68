const MAX_NODE_SIZE = 48;
/** A smaller node cannot hold a legible two-digit number. */
const MIN_NUMBERED_NODE_SIZE = 22;
const MAX_DOT_SIZE = 12;
/** The part of the circumference that the nodes cover. */
const NODE_FILL_RATIO = 0.88;
/** Room outside the ring for the enlarged node of the winner. */
const RING_MARGIN = 32;

export interface RingLayout {
  size: number;
  shareCount: number;
  radius: number;
  nodeSize: number;
  /** False when the nodes are dots. A dial inside the ring then numbers every `dialStep`-th one. */
  areNodesNumbered: boolean;
  dialStep: number;
}

export function computeRingLayout(shareCount: number, size: number): RingLayout {
  const radius = size / 2 - RING_MARGIN;
  const arcLength = (2 * Math.PI * radius) / shareCount;
  const nodeSize = Math.min(MAX_NODE_SIZE, size / 7.5, arcLength * NODE_FILL_RATIO);
  const areNodesNumbered = nodeSize >= MIN_NUMBERED_NODE_SIZE;
  return {
    size,
    shareCount,
    radius,
    nodeSize: areNodesNumbered ? nodeSize : Math.min(nodeSize, MAX_DOT_SIZE),
    areNodesNumbered,
    dialStep: shareCount > 50 ? 10 : 5,
  };
}

/** Degrees clockwise from the top, where share 1 is. */
export function getShareAngle({ shareCount }: RingLayout, shareIndex: number): number {
  return (360 * (shareIndex - 1)) / shareCount;
}

/** Returns the frame of a square of `boxSize` centered on the share's ray, `radius` from the center. */
export function computeShareFrame(
  layout: RingLayout,
  shareIndex: number,
  boxSize: number,
  radius = layout.radius,
): { left: number; top: number; width: number; height: number } {
  const radians = (getShareAngle(layout, shareIndex) * Math.PI) / 180;
  const origin = (layout.size - boxSize) / 2;
  return {
    left: origin + radius * Math.sin(radians),
    top: origin - radius * Math.cos(radians),
    width: boxSize,
    height: boxSize,
  };
}
