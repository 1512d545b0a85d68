import { use, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { brandColors, spacing, useTheme } from '@/theme';

import { BodyInsetContext } from './Screen';

export type RefreshHandler = () => Promise<unknown>;

/** Returns what every scrolling body shares: keyboard handling, bottom inset and pull to refresh. */
export function useBodyScrollProps(
  onRefresh: RefreshHandler | undefined,
): Pick<ScrollViewProps, 'keyboardShouldPersistTaps' | 'contentContainerStyle' | 'refreshControl'> {
  const { foreground } = useTheme();
  const bottomInset = use(BodyInsetContext);
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { flexGrow: 1, paddingBottom: bottomInset + spacing.lg },
    refreshControl: onRefresh && (
      // A refetch stays paused while offline, so its promise would keep the spinner on screen.
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={startRefresh}
        colors={[brandColors.green]}
        tintColor={foreground.accent}
      />
    ),
  };
}
