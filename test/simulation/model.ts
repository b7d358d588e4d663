import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { applyStockChange, EMPTY_STOCK_LEVEL, type StockLevel, type Voucher } from '../../src/domain';

// These recompute each figure from all the vouchers, and share no code with src/database.

export function calculateBalance(vouchers: Voucher[], accountId: string): number {
  const postings = vouchers
    .flatMap((voucher) => voucher.postings)
    .filter((posting) => posting.accountId === accountId);
  return sumBy(postings, (posting) => posting.debitPaise - posting.creditPaise);
}

export function calculateStockLevel(vouchers: Voucher[], itemId: string): StockLevel {
  const cancelledIds = vouchers
    .filter(({ type }) => type === 'reversal')
    .map((reversal) => reversal.originalVoucherId);
  const standingVouchers = vouchers.filter(
    ({ id, type }) => type !== 'reversal' && !cancelledIds.includes(id),
  );
  return sortBy(standingVouchers, [({ type }) => type !== 'opening', 'date', 'sequence'])
    .flatMap((voucher) => voucher.stockMoves)
    .filter((move) => move.itemId === itemId)
    .reduce(applyStockChange, EMPTY_STOCK_LEVEL);
}
