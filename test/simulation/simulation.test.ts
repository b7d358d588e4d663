import type { VoucherStore } from '../../functions/src/vouchers/store';
import { VOUCHER_TYPES } from '../../src/domain';
import { simulateRun } from './run';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15];

/** Returns a store that finds no posted voucher by id, so that finalisation is not idempotent. */
function hidePostedVouchers(store: VoucherStore): VoucherStore {
  return {
    runTransaction: (businessId, operation) =>
      store.runTransaction(businessId, (transaction) =>
        operation({
          ...transaction,
          getAll: (collection, ids) => transaction.getAll(collection, collection === 'vouchers' ? [] : ids),
        }),
      ),
  };
}

test('seeded runs with faults post every voucher type and break no invariant', async () => {
  const postedTypes = new Set();
  for (const seed of SEEDS) {
    const result = await simulateRun(seed);
    expect({ seed, violation: result.violation }).toEqual({ seed, violation: null });
    result.postedTypes.forEach((type) => postedTypes.add(type));
  }
  expect(postedTypes).toEqual(new Set(VOUCHER_TYPES));
}, 240_000);

test('a run detects a server that is not idempotent', async () => {
  const { violation } = await simulateRun(1, { wrapStore: hidePostedVouchers });

  expect(String(violation)).toMatch(/was posted twice/);
});
