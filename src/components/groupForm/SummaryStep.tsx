import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group, NewGroup } from '@/api/generated/types.gen';
import {
  Banner,
  Card,
  KeyValueRow,
  QueryPlaceholder,
  SectionHeader,
  Stack,
  Text,
} from '@/components/ui';
import type { GroupForm } from '@/hooks/groupManage/useGroupForm';
import type { GroupFormStep } from '@/utils/groupForm';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { PotCard } from './PotCard';
import { ScheduleGrid } from './ScheduleGrid';
import { ScheduleSummary, ScheduleSummarySkeleton } from './ScheduleSummary';

type Notice = 'acceptanceNotice' | 'reviewNotice' | 'publicNotice';

/** What saving can set in motion for the group as it is now. */
function listNotices(group: Group | undefined, terms: NewGroup): Notice[] {
  const notices: Notice[] = group && group.memberCount > 1 ? ['acceptanceNotice'] : [];
  if (terms.visibility === 'public')
    notices.push(group?.verified ? 'reviewNotice' : 'publicNotice');
  return notices;
}

interface SummaryStepProps {
  form: GroupForm;
  terms: NewGroup;
  /** The group that is being edited. */
  group: Group | undefined;
}

export function SummaryStep({ form, terms, group }: SummaryStepProps): ReactElement {
  const { t } = useTranslation();

  function renderStepHeader(step: GroupFormStep, subtitle?: string): ReactElement {
    return (
      <SectionHeader
        title={t(`groupForm.steps.${step}`)}
        subtitle={subtitle}
        action={{ label: t('common.actions.edit'), onPress: () => void form.goToStep(step) }}
      />
    );
  }

  const preview = form.preview.data;

  return (
    <Stack>
      {listNotices(group, terms).map((notice) => (
        <Banner key={notice} message={t(`groupForm.summary.${notice}`)} />
      ))}
      {renderStepHeader('about')}
      <Card>
        <Stack gap="none">
          <Text variant="heading">{terms.name}</Text>
          <Text variant="caption" color="muted">
            {t(`common.visibilities.${terms.visibility}`)}
          </Text>
        </Stack>
        {terms.description ? <Text>{terms.description}</Text> : null}
      </Card>
      {renderStepHeader('shares')}
      <PotCard shareAmount={terms.shareAmount} totalShares={terms.totalShares} />
      <Card>
        <KeyValueRow
          label={t('groupForm.maxSharesPerMember.label')}
          value={t('common.shareCount', { count: terms.maxSharesPerMember })}
        />
        <KeyValueRow
          label={t('groupForm.organizerShareCount.label')}
          value={t('common.shareCount', { count: terms.organizerShareCount })}
        />
        <KeyValueRow
          label={t('groupForm.summary.myContribution')}
          value={formatMoney(t, terms.shareAmount * terms.organizerShareCount)}
        />
      </Card>
      {renderStepHeader(
        'dates',
        joinDetails(
          t(`common.cycles.${terms.cycle}`),
          t('groups.card.nextDraw', { time: terms.drawTime }),
        ),
      )}
      {preview ? (
        <>
          <ScheduleSummary {...preview} />
          <SectionHeader title={t('groupForm.summary.schedule')} isMinor />
          <ScheduleGrid schedule={preview.schedule} />
        </>
      ) : (
        <QueryPlaceholder query={form.preview} skeleton={<ScheduleSummarySkeleton />} />
      )}
    </Stack>
  );
}
