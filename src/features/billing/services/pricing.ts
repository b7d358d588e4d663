import sumBy from 'lodash/sumBy';

import {
  calculateLineValue,
  createPurchase,
  createSale,
  FULL_PERCENT_BPS,
  getDefaultPlaceOfSupply,
  LIMITS,
  multiplyByRatio,
  pricePurchase,
  priceSale,
  type Bill,
  type Business,
  type CalendarDate,
  type Payment,
  type VoucherContext,
  type VoucherDraft,
  type VoucherErrorCode,
} from '../../../domain';
import type { Cart } from './cart';

export interface Pricing {
  bill: Bill;
  /** Why the cart cannot be saved. `bill` then leaves out the discount or total that is at fault. */
  error: VoucherErrorCode | null;
}

export interface Settlement {
  payments: Payment[];
  dueDate: CalendarDate | null;
}

/** Only a supplier with a GSTIN charges GST, so a purchase follows its supplier. */
export function isGstCart(cart: Cart, business: Business): boolean {
  if (cart.kind === 'purchase') return cart.isGst ?? Boolean(cart.party?.gstin);
  if (business.registration === 'composition') return true;
  return cart.isGst ?? business.registration === 'regular';
}

/** False for a composition business's sales, which show the GSTIN and charge no tax. */
export function isTaxedCart(cart: Cart, business: Business): boolean {
  return isGstCart(cart, business) && (cart.kind === 'purchase' || business.registration !== 'composition');
}

export function getPlaceOfSupply(cart: Cart, business: Business): string {
  return cart.placeOfSupply ?? getDefaultPlaceOfSupply(business, cart.party);
}

/** Returns the value of the lines that share the bill discount. */
export function sumDiscountableValue(cart: Cart): number {
  return sumBy(cart.lines, ({ input }) => (input.isCharge ? 0 : calculateLineValue(input)));
}

export function calculateBillDiscount(cart: Cart): number {
  return cart.billDiscountBps > 0
    ? multiplyByRatio(sumDiscountableValue(cart), cart.billDiscountBps, FULL_PERCENT_BPS)
    : cart.billDiscountPaise;
}

function createBillInput(cart: Cart, business: Business) {
  return {
    party: cart.party,
    isGst: isGstCart(cart, business),
    placeOfSupply: getPlaceOfSupply(cart, business),
    lines: cart.lines.map((line) => line.input),
    billDiscountPaise: calculateBillDiscount(cart),
    totalPaise: cart.supplierTotalPaise ?? undefined,
  };
}

export function priceCart(cart: Cart, business: Business): Pricing {
  if (cart.billDiscountPaise > 0 && cart.billDiscountPaise > sumDiscountableValue(cart)) {
    return { bill: priceCart({ ...cart, billDiscountPaise: 0 }, business).bill, error: 'discountTooLarge' };
  }
  const input = createBillInput(cart, business);
  const bill = cart.kind === 'purchase' ? pricePurchase(business, input) : priceSale(business, input);
  if (Math.abs(bill.totals.roundOffPaise) > LIMITS.maxPurchaseRoundOffPaise) {
    return {
      bill: priceCart({ ...cart, supplierTotalPaise: null }, business).bill,
      error: 'roundOffTooLarge',
    };
  }
  if (bill.totals.totalPaise > LIMITS.maxAmountPaise) return { bill, error: 'amountTooLarge' };
  return { bill, error: cart.lines.length === 0 ? 'noLines' : null };
}

export function createCartVoucher(
  context: VoucherContext,
  cart: Cart,
  business: Business,
  settlement: Settlement,
): VoucherDraft {
  const input = { ...createBillInput(cart, business), ...settlement, note: cart.note };
  if (cart.kind !== 'purchase') {
    return createSale(context, {
      ...input,
      convertedFromEstimateId: cart.convertedFromEstimateId,
      deliveryAddress: cart.deliveryAddress,
    });
  }
  return createPurchase(context, {
    ...input,
    claimsInputCredit: cart.claimsInputCredit ?? business.claimsInputCredit,
    supplierBillNumber: cart.supplierBillNumber,
    supplierBillDate: cart.supplierBillDate,
  });
}
