import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Card, Divider, Field, Stepper, TextField } from '@/components/ui';
import type { GroupForm } from '@/hooks/groupManage/useGroupForm';
import { capShareCounts, GROUP_LIMITS, parseNumberField } from '@/utils/groupForm';

import { PotCard } from './PotCard';

export function SharesStep({ form }: { form: GroupForm }): ReactElement {
  const { t } = useTranslation();
  const totalSharesInput = useRef<TextInput>(null);
  const { values } = form;
  const shareAmount = parseNumberField(values, 'shareAmount');
  const totalShares = parseNumberField(values, 'totalShares');
  const counts = capShareCounts({
    ...values,
    totalShares: totalShares ?? GROUP_LIMITS.totalShares.maximum,
  });

  return (
    <>
      <TextField
        label={t('groupForm.shareAmount.label')}
        hint={t('groupForm.shareAmount.hint')}
        error={form.getFieldError('shareAmount')}
        suffix={t('common.birr')}
        inputMode="decimal"
        submitBehavior="submit"
        value={values.shareAmount}
        onChangeText={(text) => form.setValue('shareAmount', text)}
        onSubmitEditing={() => totalSharesInput.current?.focus()}
      />
      <TextField
        ref={totalSharesInput}
        label={t('groupForm.totalShares.label')}
        hint={t('groupForm.totalShares.hint', GROUP_LIMITS.totalShares)}
        error={form.getFieldError('totalShares')}
        inputMode="numeric"
        value={values.totalShares}
        onChangeText={(text) => form.setValue('totalShares', text)}
      />
      {shareAmount !== undefined && totalShares !== undefined && (
        <PotCard shareAmount={shareAmount} totalShares={totalShares} />
      )}
      <Card>
        <Field
          label={t('groupForm.maxSharesPerMember.label')}
          isLabelHidden
          error={form.getFieldError('maxSharesPerMember')}
        >
          <Stepper
            label={t('groupForm.maxSharesPerMember.label')}
            hint={t('groupForm.maxSharesPerMember.hint')}
            value={counts.maxSharesPerMember}
            min={1}
            max={counts.totalShares}
            onChange={(count) => form.setValue('maxSharesPerMember', count)}
          />
        </Field>
        <Divider />
        <Stepper
          label={t('groupForm.organizerShareCount.label')}
          hint={t('groupForm.organizerShareCount.hint')}
          value={counts.organizerShareCount}
          min={1}
          max={counts.maxSharesPerMember}
          onChange={(count) => form.setValue('organizerShareCount', count)}
        />
      </Card>
    </>
  );
}
