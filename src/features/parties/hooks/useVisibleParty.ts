import { getParty, type PartyRow } from '../../../database';
import { canViewParty } from '../../../domain';
import { useMember, useQuery } from '../../session';

/** Looks up a route's party id. Returns null for an unknown id, and for a supplier when the role is staff. */
export function useVisibleParty(id: string | undefined): PartyRow | null {
  const { role } = useMember();
  const row = useQuery(getParty, String(id));
  return row && canViewParty(role, row.party) ? row : null;
}
