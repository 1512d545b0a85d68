import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/generated/types.gen';
import { ListRow, Text, Tile } from '@/components/ui';
import { formatPhone } from '@/utils/phone';
import { formatMemberName, getInitials, joinDetails } from '@/utils/text';

interface MemberRowProps {
  member: Member;
  trailing?: ReactNode;
  /** Shown under the member's details. */
  children?: ReactNode;
}

export function MemberRow({ member, trailing, children }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { shareIndexes, phone } = member;
  const roles = joinDetails(
    member.isMe && t('common.you'),
    member.isOrganizer && t('groups.member.organizer'),
  );
  const name = formatMemberName(t, member.displayName);

  return (
    <ListRow
      leading={
        <Tile label={getInitials(name, 2)} tone={member.isMe ? 'info' : 'primary'} isRound />
      }
      title={name}
      subtitle={joinDetails(
        t('common.shareCount', { count: member.shares }),
        shareIndexes.length > 0 &&
          t('groups.member.shareNumbers', { numbers: shareIndexes.join(', ') }),
      )}
      trailing={trailing}
    >
      {roles ? (
        <Text variant="caption" color="info">
          {roles}
        </Text>
      ) : null}
      {phone ? (
        <Text variant="caption" color="muted" selectable>
          {formatPhone(phone)}
        </Text>
      ) : null}
      {children}
    </ListRow>
  );
}
