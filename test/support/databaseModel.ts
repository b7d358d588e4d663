import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { applyStockChange, EMPTY_STOCK_LEVEL, type PostedVoucher, type StockLevel } from '../../src/domain';

// The bookkeeping rules, computed from the whole history without the database's incremental methods.

const isCancelled = (vouchers, { id }) =>
  vouchers.some((other) => other.type === 'reversal' && other.originalVoucherId === id);

export function listActiveVouchers(vouchers: PostedVoucher[]): PostedVoucher[] {
  return vouchers.filter((voucher) => voucher.type !== 'reversal' && !isCancelled(vouchers, voucher));
}

export function calculateModelStock(
  vouchers: PostedVoucher[],
  itemId: string,
  date = '9999-12-31',
): StockLevel {
  return sortBy(listActiveVouchers(vouchers), [({ type }) => type !== 'opening', 'date', 'sequence'])
    .filter((voucher) => voucher.date <= date)
    .flatMap((voucher) => voucher.stockMoves.filter((move) => move.itemId === itemId))
    .reduce(applyStockChange, EMPTY_STOCK_LEVEL);
}

export function calculateModelBalance(vouchers: PostedVoucher[], accountId: string): number {
  const postings = vouchers.flatMap((voucher) =>
    voucher.postings.filter((row) => row.accountId === accountId),
  );
  return sumBy(postings, (posting) => posting.debitPaise - posting.creditPaise);
}

/** Returns the signed remainder of each of the party's unsettled vouchers, by voucher id. */
export function calculateModelDues(vouchers: PostedVoucher[], partyId: string): Record<string, number> {
  const entries = sortBy(vouchers, ['date', 'sequence']).flatMap((voucher) =>
    voucher.postings
      .filter((posting) => posting.accountId === partyId)
      .map((posting) => ({ id: voucher.id, paise: posting.debitPaise - posting.creditPaise })),
  );
  const getEntries = (id) => entries.filter((entry) => entry.id === id);

  const matchEntries = (firstEntries, secondEntries, limitPaise = Infinity) => {
    for (const first of firstEntries) {
      for (const second of secondEntries.filter((entry) => entry.paise * first.paise < 0)) {
        const paise = Math.min(Math.abs(first.paise), Math.abs(second.paise), limitPaise);
        first.paise -= Math.sign(first.paise) * paise;
        second.paise -= Math.sign(second.paise) * paise;
        limitPaise -= paise;
      }
    }
  };
  const matchWithOriginals = (...types) => {
    for (const voucher of vouchers.filter(({ type }) => types.includes(type))) {
      matchEntries(getEntries(voucher.id), getEntries(voucher.originalVoucherId));
    }
  };

  matchWithOriginals('reversal');
  matchWithOriginals('payment', 'receipt');
  for (const { id } of vouchers) matchEntries(getEntries(id), getEntries(id));
  matchWithOriginals('creditNote', 'debitNote');
  for (const { id, allocations } of vouchers) {
    for (const { voucherId, amountPaise } of allocations)
      matchEntries(getEntries(id), getEntries(voucherId), amountPaise);
  }
  matchEntries(entries, entries);

  const unsettledIds = entries.filter((entry) => entry.paise !== 0).map((entry) => entry.id);
  return Object.fromEntries(unsettledIds.map((id) => [id, sumBy(getEntries(id), 'paise')]));
}
