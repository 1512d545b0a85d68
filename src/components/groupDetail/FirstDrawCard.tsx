import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { GroupProgress } from '@/components/groups/GroupProgress';
import { Card, Countdown, Row, Stack, Text } from '@/components/ui';
import { useHasFirstDrawPassed } from '@/hooks/groups/useHasFirstDrawPassed';
import { formatDrawDate } from '@/utils/groups';

/** The planned first draw of a group that has not started, and how full the group is. */
export function FirstDrawCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const hasPassed = useHasFirstDrawPassed(group);

  return (
    <Card variant="gold">
      <Row>
        <Stack gap="none" isFlexible>
          <Text variant="label">{t('groupDetail.firstDraw')}</Text>
          <Text variant="caption" color="gold">
            {hasPassed
              ? t(
                  group.isOrganizer
                    ? 'groupDetail.ownStartDatePassed'
                    : 'groupDetail.startDatePassed',
                )
              : formatDrawDate(t, group, group.startDate)}
          </Text>
        </Stack>
        {!hasPassed && (
          <Countdown
            target={group.firstDrawAt}
            variant="title"
            color="gold"
            allowFontScaling={false}
          />
        )}
      </Row>
      <GroupProgress group={group} isOnTint />
    </Card>
  );
}
