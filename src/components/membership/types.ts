import type { Group, Membership } from '@/api/generated/types.gen';

export interface MembershipSheetProps {
  group: Group;
  membership: Membership;
  onClose: () => void;
}
