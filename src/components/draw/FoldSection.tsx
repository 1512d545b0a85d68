import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Stack } from '@/components/ui';

/** A card's padding and first line. Any less of it reads as a stray edge. */
const MIN_VISIBLE_CARD_HEIGHT = 40;

interface FoldSectionProps {
  /** The section height at which the next card starts exactly at the viewport's bottom. */
  foldHeight: number;
  children: ReactNode;
}

/** The top of a scrolling body. It extends to the fold if only the next card's edge would show. */
export function FoldSection({ foldHeight, children }: FoldSectionProps): ReactElement {
  const [contentHeight, setContentHeight] = useState(0);
  const isNearFold = foldHeight - contentHeight < MIN_VISIBLE_CARD_HEIGHT;
  return (
    <View style={isNearFold && { minHeight: foldHeight }}>
      <Stack onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}>
        {children}
      </Stack>
    </View>
  );
}
