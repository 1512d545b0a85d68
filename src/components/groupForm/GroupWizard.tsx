import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { Group, GroupDetail } from '@/api/generated/types.gen';
import { Banner, Header, Screen, ScrollBody, Stack } from '@/components/ui';
import { useGroupForm } from '@/hooks/groupManage/useGroupForm';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';
import { getAdjacentStep, STEP_FIELDS } from '@/utils/groupForm';

import { AboutStep } from './AboutStep';
import { DatesStep } from './DatesStep';
import { DiscardSheet } from './DiscardSheet';
import { SharesStep } from './SharesStep';
import { StepIndicator } from './StepIndicator';
import { SummaryStep } from './SummaryStep';
import { WizardFooter } from './WizardFooter';

interface GroupWizardProps {
  /** The group to edit. Without it, the wizard creates one. */
  group?: Group;
  onExit: () => void;
  onSaved: (group: GroupDetail) => void;
}

export function GroupWizard({ group, onExit, onSaved }: GroupWizardProps): ReactElement {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const form = useGroupForm(group);
  const { step, terms, savedGroup } = form;
  const previousStep = savedGroup ? undefined : getAdjacentStep(step, -1);
  const exit = useExitConfirmation(
    form.isDirty && !savedGroup,
    previousStep && (() => void form.goToStep(previousStep)),
  );
  const hasFieldError = STEP_FIELDS[step].some((field) => form.getFieldError(field));
  const canSaveDraft = terms !== undefined && group?.status !== 'open';

  // An effect, so that navigation follows the render that lifts the guard against leaving.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedGroup) handleSaved(savedGroup);
  }, [savedGroup]);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  useEffect(() => {
    if (hasFieldError) scrollView.current?.scrollTo({ y: 0 });
  }, [hasFieldError]);

  // The header scrolls, which leaves a small phone room for the fields above the keyboard.
  const header = (
    <Header title={t(group ? 'groupForm.editTitle' : 'groupForm.createTitle')} onBack={onExit}>
      <StepIndicator currentStep={step} onSelect={(target) => void form.goToStep(target)} />
    </Header>
  );

  return (
    <Screen footer={<WizardFooter form={form} group={group} />}>
      <ScrollBody ref={scrollView} header={header}>
        <Stack gap="lg">
          {group?.rejectReason ? (
            <Banner
              tone="gold"
              icon="chatbox-ellipses"
              title={t('groupDetail.banners.rejectedTitle')}
              message={group.rejectReason}
            />
          ) : null}
          {step === 'about' && <AboutStep form={form} />}
          {step === 'shares' && <SharesStep form={form} />}
          {step === 'dates' && <DatesStep form={form} />}
          {step === 'summary' && terms && <SummaryStep form={form} terms={terms} group={group} />}
        </Stack>
      </ScrollBody>
      <DiscardSheet
        exit={exit}
        onSaveDraft={canSaveDraft ? () => form.save({ isDraft: true }) : undefined}
      />
    </Screen>
  );
}
