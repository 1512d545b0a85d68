import type { ReactElement } from 'react';

import type { Group, Membership } from '@/api/generated/types.gen';
import { CancelGroupSheet } from '@/components/groupManage/CancelGroupSheet';
import { SubmitGroupSheet } from '@/components/groupManage/SubmitGroupSheet';
import { AcceptTermsSheet } from '@/components/membership/AcceptTermsSheet';
import { ChangeSharesSheet } from '@/components/membership/ChangeSharesSheet';
import { JoinSheet } from '@/components/membership/JoinSheet';
import { LeaveSheet } from '@/components/membership/LeaveSheet';
import type { GroupAction } from '@/utils/groupActions';

import { GroupMenuSheet } from './GroupMenuSheet';

export interface OpenGroupSheet {
  kind: GroupAction | 'menu';
  /** The membership when the sheet opened, so that the sheet outlives a change to it. */
  membership: Membership | null;
}

interface GroupSheetsProps {
  sheet: OpenGroupSheet;
  group: Group;
  joinCode: string | undefined;
  onAction: (action: GroupAction) => void;
  onClose: () => void;
}

/** Renders the one sheet that is open on the group's screen. */
export function GroupSheets({
  sheet: { kind, membership },
  joinCode,
  onAction,
  ...sheetProps
}: GroupSheetsProps): ReactElement | null {
  switch (kind) {
    case 'menu':
      return <GroupMenuSheet {...sheetProps} onAction={onAction} />;
    case 'join':
      return <JoinSheet {...sheetProps} joinCode={joinCode} />;
    case 'submit':
      return <SubmitGroupSheet {...sheetProps} isVisible />;
    case 'cancel':
      return <CancelGroupSheet {...sheetProps} isVisible />;
    case 'changeShares':
      return membership && <ChangeSharesSheet {...sheetProps} membership={membership} />;
    case 'acceptTerms':
      return membership && <AcceptTermsSheet {...sheetProps} membership={membership} />;
    case 'leave':
    case 'withdraw':
      return membership && <LeaveSheet {...sheetProps} membership={membership} />;
    default:
      return null;
  }
}
