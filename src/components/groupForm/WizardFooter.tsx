import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Group } from '@/api/generated/types.gen';
import { Button, ErrorBanner, OfflineNotice, Row } from '@/components/ui';
import type { GroupForm } from '@/hooks/groupManage/useGroupForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getAdjacentStep } from '@/utils/groupForm';

interface WizardFooterProps {
  form: GroupForm;
  group: Group | undefined;
}

export function WizardFooter({ form, group }: WizardFooterProps): ReactElement {
  const { t } = useTranslation();
  const previousStep = getAdjacentStep(form.step, -1);
  const nextStep = getAdjacentStep(form.step, 1);
  if (!nextStep) return <SaveButtons form={form} group={group} />;

  return (
    <Row gap="sm" align="stretch">
      {previousStep && (
        <Button
          label={t('groupForm.actions.previous')}
          variant="tinted"
          onPress={() => void form.goToStep(previousStep)}
        />
      )}
      <Button
        label={t('common.actions.next')}
        onPress={() => void form.goToStep(nextStep)}
        style={styles.next}
      />
    </Row>
  );
}

function SaveButtons({ form, group }: WizardFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOpen = group?.status === 'open';

  function getSaveLabel(): string {
    if (isOpen) return t('groupForm.actions.saveChanges');
    if (!group && form.values.visibility === 'private') return t('groupForm.actions.create');
    return t(`groupManage.submit.${form.values.visibility}.confirm`);
  }

  return (
    <>
      <OfflineNotice isInline />
      {isOnline && <ErrorBanner error={form.saveError} />}
      <Button
        label={getSaveLabel()}
        isLoading={form.pendingSave === 'final'}
        isDisabled={!isOnline || form.pendingSave === 'draft'}
        onPress={() => form.save({ isDraft: false })}
      />
      {!isOpen && (
        <Button
          label={t('groupForm.actions.saveDraft')}
          variant="text"
          isCompact
          isLoading={form.pendingSave === 'draft'}
          isDisabled={!isOnline || form.pendingSave === 'final'}
          onPress={() => form.save({ isDraft: true })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ next: { flex: 1 } });
