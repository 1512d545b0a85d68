import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  action?: { label: string; onPress: () => void };
  /** A small muted title, such as the day above a list's rows. */
  isMinor?: boolean;
}

export function SectionHeader({
  title,
  subtitle,
  action,
  isMinor = false,
}: SectionHeaderProps): ReactElement {
  return (
    <Row gap="sm" style={styles.header}>
      <Stack gap="none" isFlexible>
        <Text
          role="heading"
          variant={isMinor ? 'caption' : 'heading'}
          weight="semibold"
          color={isMinor ? 'muted' : 'default'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} variant="text" isCompact style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  // The 44-point target overlaps the gaps around the header instead of widening them.
  action: { maxWidth: '55%', marginVertical: -10, paddingHorizontal: 0 },
});
