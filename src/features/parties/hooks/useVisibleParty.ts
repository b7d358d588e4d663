import { getParty, type PartyRow } from '../../../database';
import { usePermission, useQuery } from '../../session';

/** Looks up a route's party id. Returns null for an unknown id, and for a supplier when the role is staff. */
export function useVisibleParty(id: string | undefined): PartyRow | null {
  const canViewSuppliers = usePermission('viewBooks');
  const row = useQuery(getParty, String(id));
  return row?.party.type === 'supplier' && !canViewSuppliers ? null : row;
}
