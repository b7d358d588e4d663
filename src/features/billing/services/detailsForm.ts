import { boolean, object, string, type InferType } from 'yup';

import {
  addDays,
  amountRule,
  codeRule,
  formatDecimal,
  getDefaultPlaceOfSupply,
  getFirstUnlockedDate,
  noteRule,
  parsePaise,
  SCALE,
  type Business,
  type CalendarDate,
  type Estimate,
} from '../../../domain';
import type { Cart } from './cart';
import { getPlaceOfSupply, priceCart } from './pricing';

const DEFAULT_VALIDITY_DAYS = 15;

export function getValidUntil(cart: Cart, today: CalendarDate): CalendarDate {
  return cart.validUntil ?? addDays(cart.date ?? today, DEFAULT_VALIDITY_DAYS);
}

/** The books lock applies to vouchers, and an estimate is not one. */
export function getEarliestDate(cart: Cart, business: Business): CalendarDate | undefined {
  return cart.kind === 'estimate' ? undefined : getFirstUnlockedDate(business.booksLockedThrough);
}

function parseSupplierTotal(text: string): number | null {
  return text === '' ? null : parsePaise(text);
}

export function createDetailsSchema(cart: Cart, business: Business, today: CalendarDate) {
  const earliestDate = getEarliestDate(cart, business) ?? '';
  const matchesLines = (text: string) =>
    !amountRule.isValidSync(text) ||
    priceCart({ ...cart, supplierTotalPaise: parseSupplierTotal(text) }, business).error !==
      'roundOffTooLarge';

  return object({
    date: string()
      .defined()
      .test('notFuture', 'voucherErrors.futureDate', (date) => date <= today)
      .test('notLocked', 'voucherErrors.booksLocked', (date) => date >= earliestDate),
    placeOfSupply: string().defined(),
    deliveryAddress: noteRule,
    note: noteRule,
    supplierBillNumber: codeRule,
    supplierBillDate: string()
      .nullable()
      .defined()
      .test('notFuture', 'voucherErrors.futureDate', (date) => date === null || date <= today),
    supplierTotal: amountRule.test('matchesLines', 'voucherErrors.roundOffTooLarge', matchesLines),
    claimsInputCredit: boolean().defined(),
    estimateKind: string<Estimate['kind']>().defined(),
    validUntil: string()
      .defined()
      .test(
        'notBeforeDate',
        'estimates.validityTooEarly',
        (date, context) => cart.kind !== 'estimate' || date >= context.parent.date,
      ),
  });
}

export type DetailsValues = InferType<ReturnType<typeof createDetailsSchema>>;

export function createDetailsValues(cart: Cart, business: Business, today: CalendarDate): DetailsValues {
  return {
    date: cart.date ?? today,
    placeOfSupply: getPlaceOfSupply(cart, business),
    deliveryAddress: cart.deliveryAddress,
    note: cart.note,
    supplierBillNumber: cart.supplierBillNumber,
    supplierBillDate: cart.supplierBillDate,
    supplierTotal:
      cart.supplierTotalPaise === null ? '' : formatDecimal(cart.supplierTotalPaise, SCALE.paise),
    claimsInputCredit: cart.claimsInputCredit ?? business.claimsInputCredit,
    estimateKind: cart.estimateKind,
    validUntil: getValidUntil(cart, today),
  };
}

/** A date or place of supply that equals its default continues to follow the default. */
export function applyDetailsValues(
  cart: Cart,
  { date, placeOfSupply, supplierTotal, ...values }: DetailsValues,
  business: Business,
  today: CalendarDate,
): Cart {
  return {
    ...cart,
    ...values,
    date: date === today ? null : date,
    placeOfSupply: placeOfSupply === getDefaultPlaceOfSupply(business, cart.party) ? null : placeOfSupply,
    supplierTotalPaise: parseSupplierTotal(supplierTotal),
  };
}
