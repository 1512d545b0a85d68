import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSkeleton, Skeleton, Stack } from '@/components/ui';
import { computeRingLayout, computeShareFrame } from '@/utils/ringLayout';

import { useRingSize } from './DrawRing';
import { nodeStyles } from './RingNodes';

const NODE_COUNT = 10;

export function DrawSkeleton(): ReactElement {
  const size = useRingSize();
  const layout = computeRingLayout(NODE_COUNT, size);
  return (
    <>
      <Stack align="center" justify="center" style={[styles.ring, { width: size, height: size }]}>
        {Array.from({ length: NODE_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.node,
              nodeStyles.won,
              computeShareFrame(layout, index + 1, layout.nodeSize),
            ]}
          />
        ))}
        <Skeleton width={120} height={44} isOnBrand />
        <Skeleton width={80} isOnBrand />
      </Stack>
      <Skeleton height={72} isOnBrand />
      <ListSkeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  node: { position: 'absolute', borderRadius: 100 },
});
