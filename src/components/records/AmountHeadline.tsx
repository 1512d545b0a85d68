import type { ReactElement, ReactNode } from 'react';

import { Amount, Row, Skeleton, Stack, Text } from '@/components/ui';

interface AmountHeadlineProps {
  label: string;
  amount: number;
  badge: ReactNode;
}

/** The amount of a receipt or a payout and its status, for the green header. */
export function AmountHeadline({ label, amount, badge }: AmountHeadlineProps): ReactElement {
  return (
    <Stack gap="none">
      <Row gap="sm">
        <Stack isFlexible>
          <Text variant="caption" color="onBrandMuted">
            {label}
          </Text>
        </Stack>
        {badge}
      </Row>
      <Amount santim={amount} variant="display" color="onBrand" />
    </Stack>
  );
}

export function AmountHeadlineSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={80} isOnBrand />
      <Skeleton width={160} height={40} isOnBrand />
    </>
  );
}
