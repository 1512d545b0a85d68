import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Stack } from './Stack';
import { useBodyScrollProps, type RefreshHandler } from './useBodyScrollProps';

interface ScrollBodyProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
  /** A tall `Header` that scrolls away with the content, instead of the `Screen`'s fixed one. */
  header?: ReactNode;
  onRefresh?: RefreshHandler;
}

/** A screen's body for content of bounded length, with page margins and gaps between children. */
export function ScrollBody({ ref, children, header, onRefresh }: ScrollBodyProps): ReactElement {
  return (
    <ScrollView ref={ref} {...useBodyScrollProps(onRefresh)}>
      {header}
      <Stack style={styles.content}>{children}</Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
