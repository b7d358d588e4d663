import pick from 'lodash/pick';

import type { Item, Party, PartySnapshot, Voucher, VoucherLine } from '../../../src/domain';

// These records have `updatedAt` 0, so the real record replaces them whenever it arrives.

export function createPartyFromSnapshot(snapshot: PartySnapshot, createdBy: string): Party {
  return { ...snapshot, email: '', creditDays: null, createdBy, updatedAt: 0, deleted: false };
}

export function createItemFromLine(id: string, line: VoucherLine, voucher: Voucher, ownerId: string): Item {
  // Staff read items, and the rate on any other voucher type is a cost.
  const isSale = voucher.type === 'sale';
  return {
    ...pick(line, 'hsn', 'unit', 'unitLabel', 'zeroRateKind', 'tracksStock', 'gstRateBps'),
    id,
    name: line.description || id,
    sku: '',
    barcode: '',
    saleRatePaise: isSale ? line.ratePaise : 0,
    isSaleTaxInclusive: isSale && line.isTaxInclusive,
    reorderLevelMilli: null,
    createdBy: ownerId,
    updatedAt: 0,
    // Only the owner may add to the catalogue, so an item from a staff bill starts archived.
    deleted: voucher.createdBy !== ownerId,
  };
}
