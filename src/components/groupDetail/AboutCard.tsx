import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { Banner, Card, Row, Stack, Text, Tile } from '@/components/ui';
import { formatMemberName, getInitials } from '@/utils/text';

export function AboutCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const organizerName = formatMemberName(t, group.organizerName);

  return (
    <Card>
      <Row>
        <Tile label={getInitials(organizerName, 2)} isRound />
        <Stack gap="none" isFlexible>
          <Text variant="label">{organizerName}</Text>
          <Text variant="caption" color="muted">
            {t('groups.member.organizer')}
          </Text>
        </Stack>
      </Row>
      {group.description ? <Text>{group.description}</Text> : null}
      {group.verified && (
        <Banner
          tone="primary"
          icon="shield-checkmark"
          title={t('groups.badges.verified')}
          message={t('groupDetail.overview.verified')}
        />
      )}
    </Card>
  );
}
