import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { radius, spacing, useTheme, type Tone } from '@/theme';
import { joinDetails } from '@/utils/text';

import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'checkmark-circle',
  gold: 'time',
  info: 'information-circle',
  danger: 'alert-circle',
  neutral: 'information-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const { tones } = useTheme();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? joinDetails(title, message) : null);

  return (
    <Row gap="sm" align="flex-start" style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tone} />
      <Stack gap="none" isFlexible>
        <Stack
          gap="none"
          accessible
          role={isAlert ? 'alert' : undefined}
          aria-live={isAlert ? 'off' : 'polite'}
        >
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text color={tone} style={styles.message}>
            {message}
          </Text>
        </Stack>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

/** Shows the message for a thrown value, and nothing when there is none. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radius.control },
  message: { fontSize: 14, lineHeight: 21 },
  action: { paddingVertical: 11, marginBottom: -spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
