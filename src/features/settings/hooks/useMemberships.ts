import type { Membership } from '../../../domain';
import { useBusiness, useSessionState } from '../../session';

/** The user's businesses. The open one has the name in its books, which may not have synced yet. */
export function useMemberships(): Membership[] {
  const state = useSessionState();
  const { id, name } = useBusiness();
  if (state.phase !== 'ready') return [];
  return state.memberships.map((membership) =>
    membership.businessId === id ? { ...membership, businessName: name } : membership,
  );
}
