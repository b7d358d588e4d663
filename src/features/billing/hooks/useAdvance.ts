import { getAccountBalance } from '../../../database';
import type { Database } from '../../../database/types';
import { useIsHistoryComplete, useQuery } from '../../session';
import type { CartKind, CartParty } from '../services/cart';

function getPartyBalance(database: Database, partyId: string | null): number {
  return partyId === null ? 0 : getAccountBalance(database, partyId);
}

export function usePartyBalance(party: CartParty | null): number {
  return useQuery(getPartyBalance, party?.id ?? null);
}

/** Returns the part of a bill of `totalPaise` that the advance on the khata of `party` will settle. */
export function useAdvance(kind: CartKind, party: CartParty | null, totalPaise: number): number {
  const balancePaise = usePartyBalance(party);
  const isBalanceKnown = useIsHistoryComplete();
  const advancePaise = kind === 'purchase' ? balancePaise : -balancePaise;
  return isBalanceKnown && advancePaise > 0 ? Math.min(advancePaise, totalPaise) : 0;
}
