import { isSystemAccountId, type Party, type Voucher } from '../../../src/domain';
import { toOpeningStock } from './openingStocks';
import type { BusinessTransaction, Counters, OpeningStock } from './store';

/** One document holds every counter, so all the postings of a business are serialized on it. */
export const COUNTERS_ID = 'vouchers';

/** The stored data that a batch of vouchers depends on. */
export interface BatchContext {
  counters: Counters;
  /** Posted vouchers that the batch names, or that name the same originals or estimates, by id. */
  linkedVouchers: Map<string, Voucher>;
  /** Opening stocks that share an item with one of the batch and are not cancelled, by voucher id. */
  openingStocks: Map<string, OpeningStock>;
  parties: Map<string, Party>;
  accountIds: Set<string>;
  itemIds: Set<string>;
}

async function loadLinkedVouchers(
  transaction: BusinessTransaction,
  vouchers: readonly Voucher[],
): Promise<Map<string, Voucher>> {
  const originalIds = vouchers.flatMap((voucher) => voucher.originalVoucherId ?? []);
  const estimateIds = vouchers.flatMap((voucher) => voucher.convertedFromEstimateId ?? []);
  const [originals, dependents, conversions] = await Promise.all([
    transaction.getAll('vouchers', originalIds),
    transaction.findVouchers('originalVoucherId', originalIds),
    transaction.findVouchers('convertedFromEstimateId', estimateIds),
  ]);
  const dependentIds = dependents.map((dependent) => dependent.id);
  const dependentReversals = await transaction.findVouchers('originalVoucherId', dependentIds);

  const linkedVouchers = [...originals.values(), ...dependents, ...conversions, ...dependentReversals];
  return new Map(linkedVouchers.map((voucher) => [voucher.id, voucher]));
}

async function loadOpeningStocks(
  transaction: BusinessTransaction,
  vouchers: readonly Voucher[],
): Promise<Map<string, OpeningStock>> {
  const itemIds = vouchers.flatMap((voucher) => toOpeningStock(voucher)?.itemIds ?? []);
  const matches = await transaction.findOpeningStocks(itemIds);
  const openingStocks = new Map(matches.map((openingStock) => [openingStock.voucherId, openingStock]));
  const dependents = await transaction.findVouchers('originalVoucherId', [...openingStocks.keys()]);
  for (const { type, originalVoucherId } of dependents) {
    if (type === 'reversal' && originalVoucherId !== null) openingStocks.delete(originalVoucherId);
  }
  return openingStocks;
}

export async function loadBatchContext(
  transaction: BusinessTransaction,
  vouchers: readonly Voucher[],
): Promise<BatchContext> {
  const targetIds = vouchers
    .flatMap(({ party, postings }) => [party?.id ?? [], postings.map((posting) => posting.accountId)].flat())
    .filter((id) => !isSystemAccountId(id));
  const itemIds = vouchers.flatMap((voucher) => voucher.lines.flatMap((line) => line.itemId ?? []));

  const [linkedVouchers, openingStocks, parties, accountIds, existingItemIds] = await Promise.all([
    loadLinkedVouchers(transaction, vouchers),
    loadOpeningStocks(transaction, vouchers),
    transaction.getAll('parties', targetIds),
    transaction.findExistingIds('accounts', targetIds),
    transaction.findExistingIds('items', itemIds),
  ]);
  // Read last, because other transactions of the business contend for this document until the commit.
  const counters = await transaction.getAll('counters', vouchers.length > 0 ? [COUNTERS_ID] : []);
  return {
    counters: counters.get(COUNTERS_ID) ?? { lastSequence: 0, lastCounterBySeries: {} },
    linkedVouchers,
    openingStocks,
    parties,
    accountIds,
    itemIds: existingItemIds,
  };
}
