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

/** Shows a query's skeleton, offline state, error or content. Cached content is never hidden. */
export function QueryView<Data>({
  query,
  skeleton,
  children,
  isInline = false,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function refetchQuery(): void {
    void query.refetch();
  }

  if (query.data !== undefined) {
    return (
      <>
        <OfflineNotice
          updatedAt={query.dataUpdatedAt}
          onRetry={query.error ? refetchQuery : undefined}
          isInline={isInline}
        />
        {children(query.data)}
      </>
    );
  }

  function renderPlaceholder(): ReactElement {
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
    if (query.error) return <ErrorState error={query.error} onRetry={refetchQuery} />;
    return (
      <Stack accessible aria-busy aria-label={t('common.loading')}>
        {skeleton}
      </Stack>
    );
  }

  return isInline ? renderPlaceholder() : <ScrollBody>{renderPlaceholder()}</ScrollBody>;
}
