import type { ReactElement } from 'react';

import { type IconName, Row, Stack, Text, Tile } from '@/components/ui';
import type { Tone } from '@/theme';

interface ExplanationRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function ExplanationRow({ icon, tone, title, message }: ExplanationRowProps): ReactElement {
  return (
    <Row align="flex-start">
      <Tile icon={icon} tone={tone} />
      <Stack gap="none" isFlexible>
        <Text role="heading" variant="label">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </Stack>
    </Row>
  );
}
