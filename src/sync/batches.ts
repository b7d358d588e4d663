/** Returns the size of `value` as UTF-8 JSON. */
export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

export interface BatchLimits {
  maxCount: number;
  maxBytes: number;
}

/** Splits `values` in order, and reads them lazily. A value above `maxBytes` is a batch of its own. */
export function* splitIntoBatches<Value>(values: Iterable<Value>, limits: BatchLimits): Generator<Value[]> {
  let batch: Value[] = [];
  let batchBytes = 0;
  for (const value of values) {
    const valueBytes = countJsonBytes(value);
    if (batch.length > 0 && (batch.length === limits.maxCount || batchBytes + valueBytes > limits.maxBytes)) {
      yield batch;
      batch = [];
      batchBytes = 0;
    }
    batch.push(value);
    batchBytes += valueBytes;
  }
  if (batch.length > 0) yield batch;
}

/** Bounds one SQLite transaction of vouchers, so that the UI can run between them. A line is about 550 bytes. */
export const VOUCHER_TRANSACTION_LIMITS: BatchLimits = { maxCount: 10, maxBytes: 30_000 };
