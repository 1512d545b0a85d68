import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { spacing } from '@/theme';

export const COLUMN_GAP = spacing.md;

/** `equal` and `fitted` columns share a line, evenly or by content. `stacked` ones do not fit it. */
export type ColumnLayout = 'equal' | 'fitted' | 'stacked';

export function selectColumnLayout(contentWidths: number[], rowWidth: number): ColumnLayout {
  // Every column but the last ends in a gap.
  const widths = contentWidths.map((width, index) =>
    index < contentWidths.length - 1 ? width + COLUMN_GAP : width,
  );
  if (Math.max(...widths) <= rowWidth / widths.length) return 'equal';
  return widths.reduce((sum, width) => sum + width) <= rowWidth ? 'fitted' : 'stacked';
}

interface ColumnMeasurement {
  layout: ColumnLayout;
  measureRow: (event: LayoutChangeEvent) => void;
  /** The text must keep its own width in every layout, or the layouts would alternate. */
  measureText: (event: LayoutChangeEvent, columnIndex: number, part: 'label' | 'value') => void;
}

/** Selects a layout from the rendered texts, whose width depends on the language and text size. */
export function useColumnLayout(columnCount: number): ColumnMeasurement {
  const [layout, setLayout] = useState<ColumnLayout>('equal');
  const widths = useRef({ row: 0, label: [] as number[], value: [] as number[] });

  function updateLayout(): void {
    const { row, label, value } = widths.current;
    // The row has no width before its first layout, or while its screen is hidden.
    if (row === 0) return;
    const contentWidths = Array.from({ length: columnCount }, (_, index) =>
      Math.max(label[index] ?? 0, value[index] ?? 0),
    );
    setLayout(selectColumnLayout(contentWidths, row));
  }

  return {
    layout,
    measureRow({ nativeEvent }) {
      widths.current.row = nativeEvent.layout.width;
      updateLayout();
    },
    measureText({ nativeEvent }, columnIndex, part) {
      widths.current[part][columnIndex] = nativeEvent.layout.width;
      updateLayout();
    },
  };
}
