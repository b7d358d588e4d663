import type { VoucherDraft } from './types';

// The opening vouchers of a party, account or item form a chain, and each link takes one successor.
// Two devices that are offline therefore cannot both add the same opening figure. The server also checks
// the other items of an opening stock, which its link does not name.

/** Returns the id of the party, account or first item whose opening figure `opening` sets. */
export function getOpeningTargetId({ party, accountId, lines }: VoucherDraft): string | null {
  return party?.id ?? accountId ?? lines[0]?.itemId ?? null;
}

/** Appends `opening` to the chain of its target. `lastVoucherId` is the target's last opening voucher. */
export function linkOpening(opening: VoucherDraft, lastVoucherId?: string): VoucherDraft {
  return { ...opening, originalVoucherId: lastVoucherId ?? getOpeningTargetId(opening) };
}
