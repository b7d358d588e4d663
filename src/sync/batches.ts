import type { Voucher } from '../domain';

/** Returns the size of `value` as UTF-8 JSON. */
export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

export interface BatchLimits {
  maxCount: number;
  maxBytes: number;
}

/** Splits `values` in order, and reads them lazily. A value above `maxSize` is a batch of its own. */
export function* splitBySize<Value>(
  values: Iterable<Value>,
  getSize: (value: Value) => number,
  maxSize: number,
  maxCount = Infinity,
): Generator<Value[]> {
  let batch: Value[] = [];
  let batchSize = 0;
  for (const value of values) {
    const size = getSize(value);
    if (batch.length > 0 && (batch.length === maxCount || batchSize + size > maxSize)) {
      yield batch;
      batch = [];
      batchSize = 0;
    }
    batch.push(value);
    batchSize += size;
  }
  if (batch.length > 0) yield batch;
}

/** Splits `values` in order. A value above `maxBytes` is a batch of its own. */
export function splitIntoBatches<Value>(values: Iterable<Value>, limits: BatchLimits): Generator<Value[]> {
  return splitBySize(values, countJsonBytes, limits.maxBytes, limits.maxCount);
}

const countRows = ({ lines, stockMoves, postings }: Voucher) =>
  1 + lines.length + stockMoves.length + postings.length;

/** A save waits for the transaction that is running, so this bounds its delay. A typical bill is 11 rows. */
const ROWS_PER_TRANSACTION = 500;

/** Splits `values` into SQLite transactions. */
export function splitIntoTransactions<Value>(
  values: Iterable<Value>,
  getVoucher: (value: Value) => Voucher,
): Generator<Value[]> {
  return splitBySize(values, (value) => countRows(getVoucher(value)), ROWS_PER_TRANSACTION);
}
