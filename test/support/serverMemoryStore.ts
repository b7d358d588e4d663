import sortBy from 'lodash/sortBy';

import type {
  BusinessCollection,
  BusinessDocuments,
  BusinessTransaction,
  VoucherStore,
} from '../../functions/src/vouchers/store';
import type { Business } from '../../src/domain';
import { createMutex } from '../../src/sync/runtime/mutex';

export type MemoryDocuments = {
  [Collection in BusinessCollection]: Map<string, BusinessDocuments[Collection]>;
};

/** A store for one business. It runs transactions one at a time and, as Firestore does, rejects a read after a write. */
export function createMemoryVoucherStore(business: Business) {
  const state = { business };
  const documents: MemoryDocuments = {
    members: new Map(),
    revocations: new Map(),
    counters: new Map(),
    vouchers: new Map(),
    staffVouchers: new Map(),
    rejectedVouchers: new Map(),
    discardedVouchers: new Map(),
    openingStocks: new Map(),
    upgrades: new Map(),
    parties: new Map(),
    items: new Map(),
    accounts: new Map(),
  };

  function createTransaction(writes: (() => void)[]): BusinessTransaction {
    async function runRead<Result>(getResult: () => Result): Promise<Result> {
      if (writes.length > 0) throw new Error(`The transaction read after ${writes.length} writes`);
      return getResult();
    }
    return {
      getBusiness: () => runRead(() => state.business),
      getAll: (collection, ids) =>
        runRead(() => new Map([...documents[collection]].filter(([id]) => ids.includes(id)))),
      findExistingIds: (collection, ids) =>
        runRead(() => new Set(ids.filter((id) => documents[collection].has(id)))),
      findVouchers: (field, ids) =>
        runRead(() =>
          [...documents.vouchers.values()].filter((voucher) => ids.some((id) => id === voucher[field])),
        ),
      findOpeningStocks: (itemIds) =>
        runRead(() =>
          [...documents.openingStocks.values()].filter((stock) =>
            stock.itemIds.some((id) => itemIds.includes(id)),
          ),
        ),
      listOpeningVouchers: (afterId, limit) =>
        runRead(() =>
          sortBy([...documents.vouchers.values()], 'id')
            .filter(({ id, type }) => type === 'opening' && (afterId === null || id > afterId))
            .slice(0, limit),
        ),
      set: (collection, id, document) => writes.push(() => documents[collection].set(id, document)),
      delete: (collection, id) => writes.push(() => documents[collection].delete(id)),
    };
  }

  const mutex = createMutex();
  const store: VoucherStore = {
    runTransaction: (_businessId, operation) =>
      mutex.runExclusive(async () => {
        const writes: (() => void)[] = [];
        const result = await operation(createTransaction(writes));
        for (const write of writes) write();
        return result;
      }),
  };
  return { store, documents, state };
}
