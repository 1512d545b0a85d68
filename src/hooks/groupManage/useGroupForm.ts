import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { isApiError } from '@/api/ApiError';
import type { Group, GroupDetail, NewGroup, SchedulePreview } from '@/api/generated/types.gen';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import {
  buildFormValues,
  ERROR_FIELDS,
  GROUP_FORM_STEPS,
  GROUP_LIMITS,
  groupFormSchema,
  STEP_FIELDS,
  type GroupFormField,
  type GroupFormStep,
  type GroupFormValues,
} from '@/utils/groupForm';

import { useSaveGroup } from './useGroupActions';
import { useSchedulePreview } from './useSchedulePreview';

const FIELD_LIMITS: Partial<Record<GroupFormField, object>> = GROUP_LIMITS;

export interface GroupForm {
  step: GroupFormStep;
  /** Stops at the first earlier step that has an error. */
  goToStep(step: GroupFormStep): Promise<void>;
  values: GroupFormValues;
  setValue<Field extends GroupFormField>(field: Field, value: GroupFormValues[Field]): void;
  getFieldError(field: GroupFormField): string | undefined;
  isDirty: boolean;
  /** The parsed values. Undefined while any is invalid. */
  terms: NewGroup | undefined;
  preview: UseQueryResult<SchedulePreview>;
  save(options: { isDraft: boolean }): void;
  /** What is being saved now. */
  pendingSave: 'draft' | 'final' | undefined;
  /** A failed save that concerns no single field. */
  saveError: unknown;
  savedGroup: GroupDetail | undefined;
}

function getErrorField(error: unknown): GroupFormField | undefined {
  return isApiError(error) ? ERROR_FIELDS[error.code] : undefined;
}

/** The state of the wizard that edits `group`, or creates one without it. */
export function useGroupForm(group: Group | undefined): GroupForm {
  const getErrorMessage = useErrorMessage();
  const [step, setStep] = useState<GroupFormStep>('about');
  const form = useForm({
    defaultValues: buildFormValues(group),
    resolver: zodResolver(groupFormSchema),
  });
  const { errors, isDirty } = form.formState;
  const values = useWatch({ control: form.control }) as GroupFormValues;
  const terms = groupFormSchema.safeParse(values).data;
  const isScheduleShown = step === 'dates' || step === 'summary';
  const preview = useSchedulePreview(
    terms && isScheduleShown ? { ...terms, timezone: group?.timezone } : undefined,
  );
  const saveMutation = useSaveGroup(group?.id);

  function findServerError(field: GroupFormField): unknown {
    return [saveMutation.error, preview.error].find((error) => getErrorField(error) === field);
  }

  function getFieldError(field: GroupFormField): string | undefined {
    const code = errors[field]?.message;
    const error = code ? { code, parameters: FIELD_LIMITS[field] } : findServerError(field);
    return error ? getErrorMessage(error) : undefined;
  }

  function setValue(field: GroupFormField, value: GroupFormValues[GroupFormField]): void {
    form.setValue(field, value, { shouldDirty: true });
    form.clearErrors(field);
    if (saveMutation.isError) saveMutation.reset();
  }

  async function goToStep(target: GroupFormStep): Promise<void> {
    for (const earlierStep of GROUP_FORM_STEPS.slice(0, GROUP_FORM_STEPS.indexOf(target))) {
      const fields = STEP_FIELDS[earlierStep];
      if (!(await form.trigger(fields)) || fields.some(findServerError)) {
        return setStep(earlierStep);
      }
    }
    setStep(target);
  }

  function showErrorStep(error: unknown): void {
    const field = getErrorField(error);
    const errorStep = GROUP_FORM_STEPS.find((name) => field && STEP_FIELDS[name].includes(field));
    setStep(errorStep ?? 'summary');
  }

  function saveGroup({ isDraft }: { isDraft: boolean }): void {
    if (terms) saveMutation.mutate({ ...terms, isDraft }, { onError: showErrorStep });
  }

  const saveKind = saveMutation.variables?.isDraft ? 'draft' : 'final';
  return {
    step,
    goToStep,
    values,
    setValue,
    getFieldError,
    isDirty,
    terms,
    preview,
    save: saveGroup,
    pendingSave: saveMutation.isPending ? saveKind : undefined,
    saveError: getErrorField(saveMutation.error) ? undefined : saveMutation.error,
    savedGroup: saveMutation.data,
  };
}
