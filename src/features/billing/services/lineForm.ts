import { boolean, object, string, type InferType } from 'yup';

import {
  amountRule,
  calculateLineValue,
  divideAndRound,
  formatDecimal,
  formatUnlessZero,
  FULL_PERCENT_BPS,
  gstRateRule,
  hsnRule,
  LIMITS,
  nameRule,
  noteRule,
  ONE_UNIT_MILLI,
  parseBasisPoints,
  parseDecimal,
  parsePaise,
  parseQtyMilli,
  percentRule,
  positiveQtyRule,
  REQUIRED_MESSAGE,
  SCALE,
  type LineInput,
} from '../../../domain';

type PriceTexts = Record<'qty' | 'rate' | 'discountPct', string>;

/** Returns null while one of the texts is not a valid number. */
function parsePrice({ qty, rate, discountPct }: PriceTexts) {
  if (!amountRule.isValidSync(rate) || !percentRule.isValidSync(discountPct)) return null;
  return {
    qtyMilli: parseDecimal(qty, SCALE.milli) ?? 0,
    ratePaise: parsePaise(rate),
    discountBps: parseBasisPoints(discountPct),
  };
}

export const lineSchema = object({
  description: nameRule.required(REQUIRED_MESSAGE),
  qty: positiveQtyRule,
  rate: amountRule.required(REQUIRED_MESSAGE).test('lineValue', 'validation.amountTooLarge', (_, context) => {
    const price = parsePrice(context.parent);
    return !price || calculateLineValue(price) <= LIMITS.maxAmountPaise;
  }),
  discountPct: percentRule,
  /** Sets `qty` as it is typed, and is not saved. */
  targetAmount: amountRule,
  gstRateBps: gstRateRule,
  isTaxInclusive: boolean().defined(),
  hsn: hsnRule,
  note: noteRule,
  accountId: string().nullable().defined(),
});

export type LineValues = InferType<typeof lineSchema>;

export function createLineValues(line: LineInput): LineValues {
  return {
    description: line.description,
    qty: formatDecimal(line.qtyMilli, SCALE.milli),
    rate: formatUnlessZero(line.ratePaise, SCALE.paise),
    discountPct: formatUnlessZero(line.discountBps, SCALE.basisPoints),
    targetAmount: '',
    gstRateBps: line.gstRateBps,
    isTaxInclusive: line.isTaxInclusive,
    hsn: line.hsn,
    note: line.note,
    accountId: line.accountId,
  };
}

export function applyLineValues(line: LineInput, values: LineValues): LineInput {
  return {
    ...line,
    description: values.description,
    qtyMilli: parseQtyMilli(values.qty),
    ratePaise: parsePaise(values.rate),
    discountBps: parseBasisPoints(values.discountPct),
    gstRateBps: values.gstRateBps ?? 0,
    isTaxInclusive: values.isTaxInclusive,
    hsn: values.hsn,
    note: values.note,
    accountId: values.accountId,
  };
}

/**
 * Returns the quantity, as text, that costs `values.targetAmount` after the line's discount and
 * tax. Returns null when the amount or the price is blank, zero or invalid.
 */
export function calculateQtyForAmount(values: LineValues, isTaxed: boolean): string | null {
  const price = parsePrice(values);
  const targetPaise = parseDecimal(values.targetAmount, SCALE.paise) ?? 0;
  if (!price || targetPaise <= 0) return null;

  const addedTaxBps = isTaxed && !values.isTaxInclusive ? (values.gstRateBps ?? 0) : 0;
  const scaledUnitPrice =
    BigInt(price.ratePaise) *
    BigInt(FULL_PERCENT_BPS - price.discountBps) *
    BigInt(FULL_PERCENT_BPS + addedTaxBps);
  if (scaledUnitPrice === 0n) return null;
  const scaledTarget = BigInt(targetPaise) * BigInt(ONE_UNIT_MILLI * FULL_PERCENT_BPS * FULL_PERCENT_BPS);
  return formatDecimal(divideAndRound(scaledTarget, scaledUnitPrice), SCALE.milli);
}
