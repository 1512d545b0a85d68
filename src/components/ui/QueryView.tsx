import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { EmptyState, ErrorState } from './EmptyState';
import { OfflineNotice } from './OfflineNotice';
import { ScrollBody } from './ScrollBody';
import { Stack } from './Stack';

/** The part of a `useQuery` or `useInfiniteQuery` result that decides what is shown. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
  /** For use inside a `ScrollBody` or a `Sheet`. Otherwise `children` returns the screen's body. */
  isInline?: boolean;
}

/** Says that a query's cached data may be out of date, and why. */
export function QueryNotice({
  query,
  isInline,
}: Pick<QueryViewProps<unknown>, 'query' | 'isInline'>): ReactElement {
  return (
    <OfflineNotice
      updatedAt={query.dataUpdatedAt}
      onRetry={query.error ? () => void query.refetch() : undefined}
      isInline={isInline}
    />
  );
}

/** Stands in for a query that has no data: the offline state, the error or the skeleton. */
export function QueryPlaceholder({
  query,
  skeleton,
}: Pick<QueryViewProps<unknown>, 'query' | 'skeleton'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <Stack accessible aria-busy aria-label={t('common.loading')}>
      {skeleton}
    </Stack>
  );
}

/** Shows a query's skeleton, offline state, error or content. Cached content is never hidden. */
export function QueryView<Data>({
  query,
  skeleton,
  children,
  isInline = false,
}: QueryViewProps<Data>): ReactElement {
  if (query.data === undefined) {
    const placeholder = <QueryPlaceholder query={query} skeleton={skeleton} />;
    return isInline ? placeholder : <ScrollBody>{placeholder}</ScrollBody>;
  }

  return (
    <>
      <QueryNotice query={query} isInline={isInline} />
      {children(query.data)}
    </>
  );
}
