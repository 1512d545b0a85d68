import { useAppSelector } from '@/store/store';

/** Returns the signed-in member's id, which is known offline too. Null when signed out. */
export function useUserId(): string | null {
  return useAppSelector((state) => state.session.userId);
}
