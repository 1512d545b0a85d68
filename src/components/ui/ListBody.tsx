import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  SectionList,
  StyleSheet,
  View,
  type FlatListProps,
  type SectionListProps,
} from 'react-native';

import { spacing, useTheme } from '@/theme';

import { Button } from './Button';
import { ListCardItem } from './Card';
import { useBodyScrollProps, type RefreshHandler } from './useBodyScrollProps';
import { type Pagination, useNextPageLoader } from './useNextPageLoader';

interface SharedListProps {
  onRefresh?: RefreshHandler;
  pagination?: Pagination;
  /** Draws the rows (of each section) as one card with dividers, instead of with gaps. */
  isCard?: boolean;
}

function NextPageStatus({ pagination }: { pagination: Pagination }): ReactElement | null {
  const { t } = useTranslation();
  const { foreground } = useTheme();

  if (pagination.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={foreground.accent}
        style={styles.spinner}
      />
    );
  }
  return pagination.isFetchNextPageError ? (
    <Button
      label={t('common.actions.retry')}
      variant="text"
      onPress={() => void pagination.fetchNextPage()}
    />
  ) : null;
}

function useListProps(
  onRefresh: RefreshHandler | undefined,
  pagination: Pagination | undefined,
): ReturnType<typeof useBodyScrollProps> &
  Pick<
    FlatListProps<unknown>,
    'ListHeaderComponentStyle' | 'ListFooterComponent' | 'onEndReached' | 'onEndReachedThreshold'
  > {
  const scrollProps = useBodyScrollProps(onRefresh);
  const loadNextPage = useNextPageLoader(pagination);
  return {
    ...scrollProps,
    contentContainerStyle: [scrollProps.contentContainerStyle, styles.content],
    ListHeaderComponentStyle: styles.header,
    ListFooterComponent: pagination && <NextPageStatus pagination={pagination} />,
    onEndReached: loadNextPage,
    // In screens. The default is 2 points, which shows a spinner at the end of every page.
    onEndReachedThreshold: 1,
  };
}

function wrapRow(
  row: ReactNode,
  index: number,
  rowCount: number,
  isCard: boolean,
  hasDivider = true,
): ReactElement {
  return isCard ? (
    <ListCardItem isFirst={index === 0} isLast={index === rowCount - 1} hasDivider={hasDivider}>
      {row}
    </ListCardItem>
  ) : (
    <View style={index > 0 && styles.spacedRow}>{row}</View>
  );
}

/** A screen's body for a long list: a `FlatList` with page margins, refresh and pagination. */
export function ListBody<Item>({
  onRefresh,
  pagination,
  isCard = false,
  hasDividers,
  renderItem,
  ...listProps
}: SharedListProps & { hasDividers?: boolean } & Omit<
    FlatListProps<Item>,
    'onRefresh'
  >): ReactElement {
  const rowCount = listProps.data?.length ?? 0;
  return (
    <FlatList<Item>
      {...useListProps(onRefresh, pagination)}
      {...listProps}
      renderItem={(info) => wrapRow(renderItem?.(info), info.index, rowCount, isCard, hasDividers)}
    />
  );
}

/** `ListBody` for a `SectionList`. */
export function SectionListBody<Item, Section>({
  onRefresh,
  pagination,
  isCard = false,
  renderItem,
  renderSectionHeader,
  ...listProps
}: SharedListProps & Omit<SectionListProps<Item, Section>, 'onRefresh'>): ReactElement {
  return (
    <SectionList<Item, Section>
      {...useListProps(onRefresh, pagination)}
      stickySectionHeadersEnabled={false}
      renderSectionFooter={() => <View style={styles.spacedRow} />}
      {...listProps}
      renderSectionHeader={(info) => (
        <View style={styles.sectionHeader}>{renderSectionHeader?.(info)}</View>
      )}
      renderItem={(info) =>
        wrapRow(renderItem?.(info), info.index, info.section.data.length, isCard)
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
  sectionHeader: { marginBottom: spacing.sm },
  spacedRow: { marginTop: spacing.md },
  spinner: { padding: spacing.lg },
});
