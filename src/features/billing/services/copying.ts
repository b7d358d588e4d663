import omit from 'lodash/omit';

import { getItem, getParty, getVoucherDetail } from '../../../database';
import type { Database } from '../../../database/types';
import {
  calculateTotals,
  getDefaultPlaceOfSupply,
  getDisplayNumber,
  hasPermission,
  type Bill,
  type Business,
  type LineInput,
  type Voucher,
  type VoucherLine,
} from '../../../domain';
import type { Books } from '../../../sync/types';
import { createCartParty, setParty, type Cart, type CartKind } from './cart';
import { createEmptyCart, switchCart, type CartStore } from './cartStore';
import { getEarliestDate } from './detailsForm';

export interface CartRequest {
  partyId?: string;
  copyFromId?: string;
}

/** A bill without tax stores rates of zero, so a line takes its item's rate unless `hasRates` is true. */
function copyLine(database: Database, line: VoucherLine, hasRates: boolean): LineInput {
  const input = omit(line, 'taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise', 'amountPaise');
  const item = hasRates || line.itemId === null ? null : getItem(database, line.itemId)?.item;
  return item ? { ...input, gstRateBps: item.gstRateBps } : input;
}

/**
 * Returns `cart` with the party, lines and tax choices of `bill`. What was a default on `bill` follows
 * today's default, because the registration of `business` or the party's state may have changed since.
 */
export function copyBill(
  database: Database,
  business: Business,
  cart: Cart,
  bill: Bill & { note: string; deliveryAddress?: string },
): Cart {
  const isPurchase = cart.kind === 'purchase';
  const { registration, stateCode } = bill.business;
  const hasRates = bill.isGst && (isPurchase || registration !== 'composition');
  const earlierDefaultPlaceOfSupply = getDefaultPlaceOfSupply({ ...business, stateCode }, bill.party);
  return {
    ...cart,
    party: bill.party && createCartParty(getParty(database, bill.party.id)?.party ?? bill.party),
    lines: bill.lines.map((line, key) => ({ key, input: copyLine(database, line, hasRates) })),
    nextLineKey: bill.lines.length,
    billDiscountPaise: bill.billDiscountPaise,
    note: bill.note,
    deliveryAddress: bill.deliveryAddress ?? '',
    isGst: isPurchase || registration === business.registration ? bill.isGst : null,
    placeOfSupply: bill.placeOfSupply === earlierDefaultPlaceOfSupply ? null : bill.placeOfSupply,
  };
}

/** The copy keeps the date where it may, because a cancellation takes the amounts off that date. */
function copyVoucher(books: Books, emptyCart: Cart, voucher: Voucher): Cart {
  const { business, member } = books.store.getState();
  const canKeepDate =
    hasPermission(member.role, 'manage') &&
    voucher.date < books.getToday() &&
    voucher.date >= (getEarliestDate(emptyCart, business) ?? '');
  const hasCustomRoundOff = voucher.totals.totalPaise !== calculateTotals(voucher.lines).totalPaise;
  return {
    ...copyBill(books.database, business, emptyCart, voucher),
    date: canKeepDate ? voucher.date : null,
    supplierBillNumber: voucher.supplierBillNumber,
    supplierBillDate: voucher.supplierBillDate,
    supplierTotalPaise: hasCustomRoundOff ? voucher.totals.totalPaise : null,
    // A non-GST purchase or an unregistered supplier stores false without the user having chosen it.
    claimsInputCredit: voucher.isGst && voucher.party?.gstin ? voucher.claimsInputCredit : null,
    source: {
      id: voucher.id,
      number: getDisplayNumber(voucher),
      payments: voucher.payments,
      dueDate: voucher.dueDate,
    },
    convertedFromEstimateId: voucher.convertedFromEstimateId,
  };
}

/** Returns null unless `voucherId` names a refused or cancelled voucher of `kind`. */
function createCorrectionCart(books: Books, kind: CartKind, voucherId: string): Cart | null {
  const emptyCart = createEmptyCart(books, kind);
  for (const { change, reason } of books.store.getState().rejectedChanges) {
    if (change.kind !== 'voucher' || change.voucher.id !== voucherId || change.voucher.type !== kind)
      continue;
    const estimateId = reason === 'alreadyConverted' ? null : change.voucher.convertedFromEstimateId;
    // Saving under the same id replaces the rejected change, so a retry cannot post it as well.
    const voucher = { ...change.voucher, convertedFromEstimateId: estimateId };
    return copyVoucher(books, { ...emptyCart, id: voucherId }, voucher);
  }

  const detail = getVoucherDetail(books.database, voucherId);
  if (!detail?.reversal || detail.voucher.type !== kind) return null;
  const payments = detail.reversal.keepsPaymentsAsAdvance ? [] : detail.voucher.payments;
  return copyVoucher(books, emptyCart, { ...detail.voucher, payments, convertedFromEstimateId: null });
}

function findRequestedCart(
  books: Books,
  store: CartStore,
  { partyId, copyFromId }: CartRequest,
): Cart | null {
  const { cart, heldCarts } = store.getState();
  if (copyFromId) {
    const carts = [cart, ...heldCarts.map((heldCart) => heldCart.cart)];
    const startedCart = carts.find(({ source, lines }) => source?.id === copyFromId && lines.length > 0);
    return startedCart ?? createCorrectionCart(books, cart.kind, copyFromId);
  }
  if (!partyId || partyId === cart.party?.id) return cart;
  const party = getParty(books.database, partyId)?.party;
  return party ? setParty(createEmptyCart(books, cart.kind), party) : null;
}

/**
 * Makes the cart that a link asks for current, and holds the cart in progress.
 * Resolves with false when the link names nothing that can be opened.
 */
export async function openRequestedCart(
  books: Books,
  store: CartStore,
  request: CartRequest,
): Promise<boolean> {
  const cart = findRequestedCart(books, store, request);
  if (cart) await switchCart(books, store, cart);
  return cart !== null;
}
