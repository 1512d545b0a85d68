import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Field, ListCard, RadioRow, TextField, Tile } from '@/components/ui';
import type { GroupForm } from '@/hooks/groupManage/useGroupForm';
import { GROUP_LIMITS, VISIBILITIES } from '@/utils/groupForm';
import { countCharacters } from '@/utils/text';

const VISIBILITY_ICONS = { private: 'lock-closed', public: 'earth' } as const;

export function AboutStep({ form }: { form: GroupForm }): ReactElement {
  const { t } = useTranslation();
  const descriptionInput = useRef<TextInput>(null);
  const { values } = form;

  return (
    <>
      <TextField
        label={t('groupForm.name.label')}
        placeholder={t('groupForm.name.placeholder')}
        error={form.getFieldError('name')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        value={values.name}
        onChangeText={(text) => form.setValue('name', text)}
        onSubmitEditing={() => descriptionInput.current?.focus()}
      />
      <TextField
        ref={descriptionInput}
        label={t('groupForm.description.label')}
        placeholder={t('groupForm.description.placeholder')}
        hint={t('groupForm.description.length', {
          length: countCharacters(values.description),
          maximum: GROUP_LIMITS.description.maximumLength,
        })}
        error={form.getFieldError('description')}
        multiline
        value={values.description}
        onChangeText={(text) => form.setValue('description', text)}
      />
      <Field label={t('groupForm.visibility.label')}>
        <ListCard>
          {VISIBILITIES.map((visibility) => (
            <RadioRow
              key={visibility}
              leading={<Tile icon={VISIBILITY_ICONS[visibility]} />}
              title={t(`common.visibilities.${visibility}`)}
              subtitle={t(`groupForm.visibility.${visibility}`)}
              isSelected={values.visibility === visibility}
              onPress={() => form.setValue('visibility', visibility)}
            />
          ))}
        </ListCard>
      </Field>
    </>
  );
}
