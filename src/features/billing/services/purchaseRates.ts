import { getRecord } from '../../../database';
import type { CollectionRecord, Voucher } from '../../../domain';
import type { Books } from '../../../sync/types';

/** Gives each item of `purchase` that has no purchase rate the rate just paid, which the next purchase starts from. */
export async function saveMissingPurchaseRates(books: Books, purchase: Voucher): Promise<void> {
  const costs = purchase.lines.flatMap(({ itemId, ratePaise, isTaxInclusive }): CollectionRecord[] => {
    if (
      itemId === null ||
      ratePaise === 0 ||
      getRecord(books.database, 'itemCosts', itemId)?.purchaseRatePaise
    )
      return [];
    const record = {
      ...books.createRecordMetadata(itemId),
      purchaseRatePaise: ratePaise,
      // A purchase without GST is entered at the whole price.
      isPurchaseTaxInclusive: isTaxInclusive || !purchase.isGst,
    };
    return [{ collection: 'itemCosts', record }];
  });
  await books.saveRecords(costs);
}
