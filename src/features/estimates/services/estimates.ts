import { getEstimate, type EstimateRow } from '../../../database';
import type { Database } from '../../../database/types';
import { canEditRecord, VoucherError, type Business, type Estimate, type Member } from '../../../domain';
import type { Books } from '../../../sync/types';
import { createCart, type Cart } from '../../billing/services/cart';
import { copyBill } from '../../billing/services/copying';
import { getValidUntil } from '../../billing/services/detailsForm';
import { priceCart } from '../../billing/services/pricing';
import { getLatestRecord } from '../../session/saving';

/** An expired estimate can still be extended, cancelled or converted. */
export function isEstimateActive({ status }: EstimateRow): boolean {
  return status === 'open' || status === 'expired';
}

export function canChangeEstimate(member: Member, row: EstimateRow): boolean {
  return isEstimateActive(row) && canEditRecord(member, row.estimate);
}

export function createEstimateCart(database: Database, business: Business, estimate: Estimate): Cart {
  return {
    ...copyBill(database, business, createCart(estimate.id, 'estimate'), estimate),
    date: estimate.date,
    estimateKind: estimate.kind,
    validUntil: estimate.validUntil,
  };
}

/** Saves `cart` as a new estimate, or as the new version of the estimate with its id. */
export async function saveEstimateCart(books: Books, cart: Cart): Promise<void> {
  const today = books.getToday();
  const date = cart.date ?? today;
  const previous = getEstimate(books.database, cart.id, today);
  if (previous?.status === 'converted') {
    throw new VoucherError('alreadyConverted', `The estimate with id "${cart.id}" is already converted`);
  }
  const validUntil = getValidUntil(cart, today);
  const record: Estimate = {
    ...books.createRecordMetadata(cart.id),
    ...priceCart(cart, books.store.getState().business).bill,
    number: previous?.estimate.number ?? (await books.reserveEstimateNumber({ date })),
    kind: cart.estimateKind,
    date,
    // A cart that was left past its chosen validity is valid for the day of saving.
    validUntil: validUntil < date ? date : validUntil,
    deliveryAddress: cart.deliveryAddress,
    note: cart.note,
    isCancelled: previous?.estimate.isCancelled ?? false,
  };
  await books.saveRecords([{ collection: 'estimates', record }]);
}

export function cancelEstimate(books: Books, estimate: Estimate): Promise<void> {
  return books.saveRecords([
    {
      collection: 'estimates',
      record: { ...getLatestRecord(books, 'estimates', estimate), isCancelled: true },
    },
  ]);
}
