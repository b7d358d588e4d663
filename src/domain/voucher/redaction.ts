import { createEmptyDraft } from './draft';
import type { BusinessSnapshot, Voucher } from './types';

const BLANK_BUSINESS: BusinessSnapshot = {
  name: '',
  registration: 'unregistered',
  gstin: '',
  stateCode: '',
  address: '',
  phone: '',
};

/** True for the vouchers whose printed content staff may read. */
export function isVisibleToStaff(voucher: Pick<Voucher, 'type' | 'party'>): boolean {
  if (voucher.type === 'sale' || voucher.type === 'creditNote') return true;
  return voucher.type === 'receipt' && voucher.party?.type === 'customer';
}

/**
 * Returns the copy of `voucher` that staff receive, or null when it affects neither stock nor a
 * customer. The copy gives true quantities and dues, and no cost or other account's postings.
 */
export function redactForStaff(voucher: Voucher): Voucher | null {
  const postings = voucher.postings.filter((posting) => posting.partyType === 'customer');
  const stockMoves = voucher.stockMoves.map((move) => ({ ...move, costMicro: null }));
  if (isVisibleToStaff(voucher)) return { ...voucher, postings, stockMoves };

  const isReversal = voucher.type === 'reversal';
  const affectsCustomer = postings.length > 0;
  if (!affectsCustomer && stockMoves.length === 0 && !isReversal) return null;

  const { id, date, sequence, postedAt } = voucher;
  const context = { id, date, createdAt: 0, createdBy: '', createdByName: '', business: BLANK_BUSINESS };
  return {
    ...createEmptyDraft(context, voucher.type),
    provisionalNumber: '',
    number: voucher.number === null ? null : '',
    sequence,
    postedAt,
    postings,
    stockMoves,
    allocations: affectsCustomer ? voucher.allocations : [],
    originalVoucherId: isReversal || affectsCustomer ? voucher.originalVoucherId : null,
    keepsPaymentsAsAdvance: voucher.keepsPaymentsAsAdvance,
  };
}
