import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { GroupWizard } from '@/components/groupForm/GroupWizard';
import { Header, QueryPlaceholder, Screen, ScrollBody, Skeleton, useToast } from '@/components/ui';
import { useGroup } from '@/hooks/groups/useGroup';
import type { RootScreenProps } from '@/types/navigation';

export function GroupFormScreen({ navigation, route }: RootScreenProps<'GroupForm'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const groupId = route.params?.groupId;

  // `pop` leaves the wizard from any step, whereas `goBack` goes to the previous step.
  function exitWizard(): void {
    navigation.pop();
  }

  function handleSaved(group: Group): void {
    if (group.status === 'draft') showToast(t('groupForm.saved.draft'));
    else if (group.status === 'pendingReview') showToast(t('groupManage.submit.public.done'));
    else showToast(t(groupId ? 'groupForm.saved.changes' : 'groupManage.submit.private.done'));

    if (groupId) return exitWizard();
    navigation.replace('GroupDetail', { groupId: group.id });
    if (group.joinCode) navigation.navigate('Invite', { groupId: group.id });
  }

  return groupId ? (
    <GroupEditor groupId={groupId} onExit={exitWizard} onSaved={handleSaved} />
  ) : (
    <GroupWizard onExit={exitWizard} onSaved={handleSaved} />
  );
}

interface GroupEditorProps {
  groupId: string;
  onExit: () => void;
  onSaved: (group: Group) => void;
}

function GroupEditor({ groupId, onExit, onSaved }: GroupEditorProps): ReactElement {
  const { t } = useTranslation();
  const groupQuery = useGroup(groupId);
  if (groupQuery.data)
    return <GroupWizard group={groupQuery.data} onExit={onExit} onSaved={onSaved} />;

  const skeleton = [52, 96, 160].map((height) => <Skeleton key={height} height={height} />);
  return (
    <Screen header={<Header title={t('groupForm.editTitle')} onBack={onExit} />}>
      <ScrollBody>
        <QueryPlaceholder query={groupQuery} skeleton={skeleton} />
      </ScrollBody>
    </Screen>
  );
}
