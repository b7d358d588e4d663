import { object, string, type InferType } from 'yup';

import {
  amountRule,
  FULL_PERCENT_BPS,
  multiplyByRatio,
  parseBasisPoints,
  parsePaise,
  percentRule,
} from '../../../domain';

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

export function calculateDiscount({ unit, discount }: DiscountValues, discountablePaise: number): number {
  if (unit === 'rupees') return parsePaise(discount);
  return multiplyByRatio(discountablePaise, parseBasisPoints(discount), FULL_PERCENT_BPS);
}
