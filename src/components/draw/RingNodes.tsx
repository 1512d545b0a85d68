import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Share } from '@/api/generated/types.gen';
import { Icon, Text } from '@/components/ui';
import { brandColors, lightTheme } from '@/theme';
import { computeShareFrame, type RingLayout } from '@/utils/ringLayout';

const DIAL_LABEL_SIZE = 26;
const DIAL_MARGIN = 20;
const DISC_MARGIN = 5;
/** The member's own dots stay easy to find among 100. */
const MIN_OWN_NODE_SIZE = 15;

export type NodeKind = 'own' | 'eligible' | 'won';

export const nodeStyles = StyleSheet.create({
  own: {
    zIndex: 1,
    backgroundColor: lightTheme.tones.info.solid,
    borderWidth: 1.5,
    borderColor: brandColors.white,
  },
  eligible: { backgroundColor: brandColors.mint },
  won: { backgroundColor: brandColors.raised },
});

interface RingNodesProps {
  layout: RingLayout;
  shares: Share[];
  eligibleShares: Share[];
  userId: string | null;
  /** Lets the winner stand out. */
  isDimmed: boolean;
}

/** One node for each share of the group, clockwise from the top. */
export const RingNodes = memo(function RingNodes({
  layout,
  shares,
  eligibleShares,
  userId,
  isDimmed,
}: RingNodesProps): ReactElement {
  const eligibleIds = new Set(eligibleShares.map((share) => share.id));
  const discRadius = layout.radius - layout.nodeSize / 2 - DISC_MARGIN;

  function renderNode(share: Share): ReactElement {
    const eligibleKind = share.userId === userId ? 'own' : 'eligible';
    const kind: NodeKind = eligibleIds.has(share.id) ? eligibleKind : 'won';
    const isMuted = isDimmed && kind === 'eligible';
    const size = {
      own: Math.max(layout.nodeSize, MIN_OWN_NODE_SIZE),
      eligible: layout.nodeSize,
      won: layout.nodeSize * 0.8,
    }[kind];
    const frame = computeShareFrame(layout, share.index, size);
    return (
      <View key={share.id} style={[styles.box, nodeStyles[kind], isMuted && styles.muted, frame]}>
        {layout.areNodesNumbered &&
          (kind === 'won' ? (
            <Icon name="checkmark" size={size / 2} color="onBrandMuted" />
          ) : (
            <Text
              variant={size < 34 ? 'badge' : 'label'}
              weight="bold"
              color={kind === 'own' || isMuted ? 'onBrand' : 'onGold'}
              allowFontScaling={false}
            >
              {share.index}
            </Text>
          ))}
      </View>
    );
  }

  function renderDialLabel({ id, index }: Share): ReactElement {
    const radius = layout.radius - layout.nodeSize / 2 - DIAL_MARGIN;
    return (
      <View
        key={id}
        style={[styles.box, computeShareFrame(layout, index, DIAL_LABEL_SIZE, radius)]}
      >
        <Text variant="badge" color="onBrandMuted" allowFontScaling={false}>
          {index}
        </Text>
      </View>
    );
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.box, styles.disc, computeShareFrame(layout, 1, 2 * discRadius, 0)]} />
      {shares.map(renderNode)}
      <View style={StyleSheet.absoluteFill}>
        {!layout.areNodesNumbered &&
          !isDimmed &&
          shares.filter(({ index }) => index % layout.dialStep === 0).map(renderDialLabel)}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  box: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: 200 },
  layer: { zIndex: 0 },
  // Dark enough for gold text to have a contrast of 4.5:1.
  disc: { backgroundColor: `${brandColors.deepGreen}B3` },
  muted: { backgroundColor: `${brandColors.white}2E` },
});
