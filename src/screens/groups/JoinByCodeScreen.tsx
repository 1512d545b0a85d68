import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/api/ApiError';
import { GroupCard, GroupCardSkeleton } from '@/components/groups/GroupCard';
import {
  Button,
  CodeInput,
  Header,
  OfflineNotice,
  QueryPlaceholder,
  Screen,
  ScrollBody,
  SectionHeader,
} from '@/components/ui';
import { useGroupByJoinCode } from '@/hooks/groups/useGroupByJoinCode';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { RootScreenProps } from '@/types/navigation';
import { extractJoinCode } from '@/utils/joinCode';
import { formatMemberName } from '@/utils/text';

export function JoinByCodeScreen({
  navigation,
  route,
}: RootScreenProps<'JoinByCode'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const linkedCode = route.params?.code;
  const [entry, setEntry] = useState({ linkedCode, text: linkedCode ?? '' });
  // A link that arrives while the screen is open replaces what was typed.
  const code = extractJoinCode(entry.linkedCode === linkedCode ? entry.text : (linkedCode ?? ''));
  const groupQuery = useGroupByJoinCode(code);
  const isUnknownCode = isApiError(groupQuery.error, 'join_code_not_found');
  const group = isUnknownCode ? undefined : groupQuery.data;
  const isLookupPending = groupQuery.isEnabled && !group && !isUnknownCode;

  function openGroup(): void {
    if (group) navigation.replace('GroupDetail', { groupId: group.id, joinCode: code });
  }

  return (
    <Screen
      header={<Header title={t('groups.joinByCode.title')} onBack={navigation.goBack} />}
      footer={
        <Button label={t('groups.joinByCode.open')} isDisabled={!group} onPress={openGroup} />
      }
    >
      {!isLookupPending && <OfflineNotice />}
      <ScrollBody>
        <CodeInput
          label={t('groups.joinByCode.label')}
          hint={group ? undefined : t('groups.joinByCode.hint')}
          error={isUnknownCode ? getErrorMessage(groupQuery.error) : undefined}
          value={code}
          onChangeText={(text) => setEntry({ linkedCode, text })}
          extractCode={extractJoinCode}
          autoFocus={!linkedCode}
          inputMode="text"
          autoCapitalize="characters"
          autoComplete="off"
          textContentType="none"
          onSubmitEditing={openGroup}
        />
        {group && (
          <>
            <SectionHeader
              title={t('groups.joinByCode.found')}
              subtitle={t('groups.organizedBy', { name: formatMemberName(t, group.organizerName) })}
            />
            <GroupCard group={group} onPress={openGroup} />
          </>
        )}
        {isLookupPending && (
          <QueryPlaceholder query={groupQuery} skeleton={<GroupCardSkeleton cardCount={1} />} />
        )}
      </ScrollBody>
    </Screen>
  );
}
