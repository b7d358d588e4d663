import type { Voucher } from '../../../src/domain';
import type { BusinessTransaction, OpeningStock, VoucherStore } from './store';

// A query cannot filter by a field of a voucher's lines, so `openingStocks` lists the items of each opening voucher.

const UPGRADE_ID = 'openingStocks';
export const VOUCHERS_PER_UPGRADE_PAGE = 200;

/** Returns null unless `voucher` sets the opening stock of an item. */
export function toOpeningStock({ id, type, stockMoves }: Voucher): OpeningStock | null {
  if (type !== 'opening' || stockMoves.length === 0) return null;
  return { voucherId: id, itemIds: stockMoves.map((move) => move.itemId) };
}

async function getUpgrade(transaction: BusinessTransaction) {
  const upgrades = await transaction.getAll('upgrades', [UPGRADE_ID]);
  return upgrades.get(UPGRADE_ID) ?? { lastVoucherId: null, isComplete: false };
}

/** True when `openingStocks` also lists the vouchers that were posted before that collection existed. */
export async function areOpeningStocksIndexed(transaction: BusinessTransaction): Promise<boolean> {
  return (await getUpgrade(transaction)).isComplete;
}

/** Returns true when no page is left. */
async function indexNextPage(transaction: BusinessTransaction): Promise<boolean> {
  const upgrade = await getUpgrade(transaction);
  if (upgrade.isComplete) return true;

  const vouchers = await transaction.listOpeningVouchers(upgrade.lastVoucherId, VOUCHERS_PER_UPGRADE_PAGE);
  for (const voucher of vouchers) {
    const openingStock = toOpeningStock(voucher);
    if (openingStock) transaction.set('openingStocks', voucher.id, openingStock);
  }
  const isComplete = vouchers.length < VOUCHERS_PER_UPGRADE_PAGE;
  transaction.set('upgrades', UPGRADE_ID, { lastVoucherId: vouchers.at(-1)?.id ?? null, isComplete });
  return isComplete;
}

/** Adds the stored opening vouchers to `openingStocks`. Each page commits, so an interrupted run resumes. */
export async function indexOpeningStocks(store: VoucherStore, businessId: string): Promise<void> {
  let isComplete = false;
  while (!isComplete) isComplete = await store.runTransaction(businessId, indexNextPage);
}
