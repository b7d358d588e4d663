import { negate } from '../decimal';
import { calculateCostMicro, MICRO_PER_PAISA, type StockChange } from '../stock';
import { getLineCost } from './posting';
import type { StockMove, VoucherDraft, VoucherLine } from './types';

function getStockChange(voucher: VoucherDraft, line: VoucherLine): StockChange {
  const { qtyMilli, ratePaise } = line;
  const purchaseCostMicro = getLineCost(line, voucher.claimsInputCredit) * MICRO_PER_PAISA;
  switch (voucher.type) {
    case 'sale':
      return { qtyMilli: negate(qtyMilli), costMicro: null };
    case 'purchase':
      return { qtyMilli, costMicro: purchaseCostMicro };
    case 'debitNote':
      return { qtyMilli: negate(qtyMilli), costMicro: purchaseCostMicro };
    case 'opening':
      return { qtyMilli, costMicro: calculateCostMicro(qtyMilli, ratePaise) };
    case 'adjustment':
      return {
        qtyMilli,
        costMicro: qtyMilli > 0 && ratePaise > 0 ? calculateCostMicro(qtyMilli, ratePaise) : null,
      };
    default:
      return { qtyMilli, costMicro: null };
  }
}

export function reverseStockMoves(moves: readonly StockMove[]): StockMove[] {
  return moves.map((move) => ({ ...move, qtyMilli: negate(move.qtyMilli) }));
}

/** Returns the stock moves that follow from a voucher's lines. A reversal's moves are its input. */
export function deriveStockMoves(voucher: VoucherDraft): StockMove[] {
  if (voucher.type === 'reversal') return voucher.stockMoves;
  return voucher.lines.flatMap((line) =>
    line.itemId !== null && line.tracksStock && line.accountId === null
      ? [{ itemId: line.itemId, ...getStockChange(voucher, line) }]
      : [],
  );
}
