import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyles, MAX_CHROME_FONT_SCALE, radius, spacing } from '@/theme';
import { formatRecentTime } from '@/utils/dates';
import { toServerTime } from '@/utils/serverClock';

import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface OfflineNoticeProps {
  /** When the content on screen was fetched, in epoch milliseconds on the phone's clock. */
  updatedAt?: number;
  /** Set while the last refresh has failed. The notice then also shows online, with Retry. */
  onRetry?: () => void;
  /** Rounds the notice, for use among cards instead of directly under the header. */
  isInline?: boolean;
}

/** Says why content may be out of date, and shows nothing when it is current. */
export function OfflineNotice({
  updatedAt,
  onRetry,
  isInline = false,
}: OfflineNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline && !onRetry) return null;

  const message = updatedAt
    ? t(isOnline ? 'common.refreshFailed' : 'common.offline.lastUpdated', {
        time: formatRecentTime(t, toServerTime(updatedAt)),
      })
    : t('common.offline.title');

  return (
    <Row gap="sm" aria-live="polite" style={[styles.notice, isInline && styles.inline]}>
      <Icon
        name={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
        size={18}
        color="neutral"
      />
      <Text
        variant="caption"
        color="neutral"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {isOnline && onRetry && (
        <Button
          label={t('common.actions.retry')}
          variant="text"
          isCompact
          onPress={onRetry}
          style={styles.retry}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: { paddingHorizontal: spacing.lg, backgroundColor: colors.subtle },
  inline: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  message: { flex: 1, paddingVertical: 10 },
  retry: { paddingHorizontal: spacing.xs },
}));
