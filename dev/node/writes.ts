import * as writes from '../../src/database';

// The writes of `src/database`, run to their end in one call, for tests and generators of data.

function createBlockingWrite<Arguments extends unknown[], Result>(
  write: (...parameters: Arguments) => writes.WriteSteps<Result>,
): (...parameters: Arguments) => Result {
  return (...parameters) => {
    const steps = write(...parameters);
    let step = steps.next();
    while (!step.done) step = steps.next();
    return step.value;
  };
}

export const applyPendingRecords = createBlockingWrite(writes.applyPendingRecords);
export const applyServerRecords = createBlockingWrite(writes.applyServerRecords);
export const applyVouchers = createBlockingWrite(writes.applyVouchers);
export const discardPendingRecords = createBlockingWrite(writes.discardPendingRecords);
export const recomputeItemFigures = createBlockingWrite(writes.recomputeItemFigures);
export const removePendingVouchers = createBlockingWrite(writes.removePendingVouchers);
