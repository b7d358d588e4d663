import { object, string, type InferType } from 'yup';

import {
  amountRule,
  formatDecimal,
  formatUnlessZero,
  parseBasisPoints,
  parsePaise,
  percentRule,
  SCALE,
} from '../../../domain';
import type { Cart } from './cart';

/** `discountablePaise` is the value of the lines that share the discount. */
export function createDiscountSchema(discountablePaise: number) {
  const rupeesRule = amountRule.test(
    'withinValue',
    'voucherErrors.discountTooLarge',
    (text) => !amountRule.isValidSync(text) || parsePaise(text) <= discountablePaise,
  );
  return object({
    unit: string<'rupees' | 'percent'>().defined(),
    discount: string()
      .defined()
      .when('unit', ([unit]) => (unit === 'percent' ? percentRule : rupeesRule)),
  });
}

export type DiscountValues = InferType<ReturnType<typeof createDiscountSchema>>;

export function createDiscountValues({ billDiscountPaise, billDiscountBps }: Cart): DiscountValues {
  if (billDiscountBps > 0)
    return { unit: 'percent', discount: formatDecimal(billDiscountBps, SCALE.basisPoints) };
  return { unit: 'rupees', discount: formatUnlessZero(billDiscountPaise, SCALE.paise) };
}

export function applyDiscountValues(cart: Cart, { unit, discount }: DiscountValues): Cart {
  return {
    ...cart,
    billDiscountPaise: unit === 'rupees' ? parsePaise(discount) : 0,
    billDiscountBps: unit === 'percent' ? parseBasisPoints(discount) : 0,
  };
}
