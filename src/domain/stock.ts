import { divideAndRound, multiplyByRatio, parsePaise, parseQtyMilli } from './decimal';

/** "Micro" amounts are millionths of a rupee. */
export const MICRO_PER_PAISA = 10_000;

export interface StockChange {
  /** Positive for stock in, negative for stock out. */
  qtyMilli: number;
  /** Unsigned total cost of the quantity, or null when it moves at the current average. */
  costMicro: number | null;
}

export interface StockLevel {
  qtyMilli: number;
  avgCostMicro: number;
}

export const EMPTY_STOCK_LEVEL: StockLevel = { qtyMilli: 0, avgCostMicro: 0 };

export function calculateCostMicro(qtyMilli: number, ratePaise: number): number {
  return divideAndRound(BigInt(Math.abs(qtyMilli)) * BigInt(ratePaise) * BigInt(MICRO_PER_PAISA), 1000n);
}

export function roundMicroToPaise(amountMicro: number): number {
  return multiplyByRatio(amountMicro, 1, MICRO_PER_PAISA);
}

function calculateAverageCost(level: StockLevel, { qtyMilli, costMicro }: StockChange): number {
  if (costMicro === null || qtyMilli === 0) return level.avgCostMicro;

  // Both values carry a factor of 1000, from the quantity's scale.
  const heldValue = BigInt(level.qtyMilli) * BigInt(level.avgCostMicro);
  const movedValue = BigInt(costMicro) * 1000n;
  const resultingQty = BigInt(level.qtyMilli + qtyMilli);

  if (qtyMilli > 0) {
    return level.qtyMilli <= 0
      ? divideAndRound(movedValue, BigInt(qtyMilli))
      : divideAndRound(heldValue + movedValue, resultingQty);
  }
  const isAverageDefined = resultingQty > 0n && heldValue >= movedValue;
  return isAverageDefined ? divideAndRound(heldValue - movedValue, resultingQty) : level.avgCostMicro;
}

export function applyStockChange(level: StockLevel, change: StockChange): StockLevel {
  return { qtyMilli: level.qtyMilli + change.qtyMilli, avgCostMicro: calculateAverageCost(level, change) };
}

export function calculateStockValue(level: StockLevel): number {
  return divideAndRound(BigInt(level.qtyMilli) * BigInt(level.avgCostMicro), 1000n * BigInt(MICRO_PER_PAISA));
}

/** Applies `moves` in order. A move without a `rate` uses the current average cost. */
export function calculateStockPosition(
  moves: readonly { qty: string; rate?: string }[],
): StockLevel & { stockValuePaise: number } {
  let level = EMPTY_STOCK_LEVEL;
  for (const { qty, rate } of moves) {
    const qtyMilli = parseQtyMilli(qty);
    const costMicro = rate === undefined ? null : calculateCostMicro(qtyMilli, parsePaise(rate));
    level = applyStockChange(level, { qtyMilli, costMicro });
  }
  return { ...level, stockValuePaise: calculateStockValue(level) };
}
