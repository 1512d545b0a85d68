import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { spacing, type Tone } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Tile } from './Tile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The buttons of the next actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: EmptyStateProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();
  return (
    <Stack
      gap={isSmallScreen ? 'md' : 'lg'}
      align="center"
      style={!isSmallScreen && styles.container}
    >
      <Tile icon={icon} tone={tone} size={isSmallScreen ? 48 : 72} isRound />
      <Stack gap="xs" style={styles.section}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {children ? (
        <Stack gap="sm" style={styles.section}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.actions.retry')} icon="refresh" variant="tinted" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  section: { width: '100%', maxWidth: 320 },
});
