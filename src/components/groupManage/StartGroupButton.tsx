import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { Button, Text } from '@/components/ui';

import { describeStartBlockers } from './StartChecklist';

interface StartGroupButtonProps {
  group: Group;
  onPress: () => void;
}

/** Says why it is disabled, since the checklist may have scrolled away. */
export function StartGroupButton({ group, onPress }: StartGroupButtonProps): ReactElement {
  const { t } = useTranslation();
  const [blocker] = describeStartBlockers(t, group);
  return (
    <>
      {blocker ? (
        <Text variant="caption" color="muted" align="center">
          {blocker}
        </Text>
      ) : null}
      <Button
        label={t('groupManage.start.action')}
        icon="play"
        isDisabled={blocker !== undefined}
        onPress={onPress}
      />
    </>
  );
}
