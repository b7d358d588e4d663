import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { divideAndRound, multiplyByRatio, parseBasisPoints, parsePaise, parseQtyMilli } from './decimal';
import { VoucherError } from './voucher/errors';

/** GST rates in basis points, in the order that the rate picker offers them. */
export const GST_RATES_BPS = [0, 500, 1800, 4000, 10, 25, 100, 150, 300, 600, 750, 1200, 2800];

export const FULL_PERCENT_BPS = 10_000;

export interface TaxAmounts {
  taxablePaise: number;
  cgstPaise: number;
  sgstPaise: number;
  igstPaise: number;
}

export interface LineAmounts extends TaxAmounts {
  amountPaise: number;
}

export interface Totals extends TaxAmounts {
  roundOffPaise: number;
  totalPaise: number;
}

export interface LinePrice {
  qtyMilli: number;
  ratePaise: number;
  discountBps: number;
  gstRateBps: number;
  isTaxInclusive: boolean;
  /** A charge, such as freight, takes no share of the bill discount. */
  isCharge: boolean;
}

export interface InvoiceAmounts extends Totals {
  lines: LineAmounts[];
}

export function sumTaxes(amounts: TaxAmounts): number {
  return amounts.cgstPaise + amounts.sgstPaise + amounts.igstPaise;
}

export function sumTaxAmounts(rows: readonly TaxAmounts[]): TaxAmounts {
  return {
    taxablePaise: sumBy(rows, (row) => row.taxablePaise),
    cgstPaise: sumBy(rows, (row) => row.cgstPaise),
    sgstPaise: sumBy(rows, (row) => row.sgstPaise),
    igstPaise: sumBy(rows, (row) => row.igstPaise),
  };
}

export function roundToRupee(paise: number): number {
  return divideAndRound(BigInt(paise), 100n) * 100;
}

/** Sums `lines`. The total is rounded to the rupee unless `totalPaise` is given. */
export function calculateTotals(lines: readonly TaxAmounts[], totalPaise?: number): Totals {
  const amounts = sumTaxAmounts(lines);
  const unroundedPaise = amounts.taxablePaise + sumTaxes(amounts);
  const roundedPaise = totalPaise ?? roundToRupee(unroundedPaise);
  return { ...amounts, roundOffPaise: roundedPaise - unroundedPaise, totalPaise: roundedPaise };
}

/** Returns `qty × rate` less the line's own discount, in paise. */
export function calculateLineValue(line: Pick<LinePrice, 'qtyMilli' | 'ratePaise' | 'discountBps'>): number {
  const product =
    BigInt(line.qtyMilli) * BigInt(line.ratePaise) * BigInt(FULL_PERCENT_BPS - line.discountBps);
  return divideAndRound(product, 1000n * BigInt(FULL_PERCENT_BPS));
}

/** Splits `discountPaise` in proportion to `weights` by largest remainder, ties to the lower index. */
function allocateDiscount(discountPaise: number, weights: number[]): number[] {
  if (discountPaise === 0) return weights.map(() => 0);
  const totalWeight = sum(weights);
  if (discountPaise > totalWeight) {
    throw new VoucherError(
      'discountTooLarge',
      `billDiscountPaise ${discountPaise} exceeds line values ${totalWeight}`,
    );
  }

  const shares = weights.map((weight, index) => {
    const product = BigInt(discountPaise) * BigInt(weight);
    return {
      index,
      paise: Number(product / BigInt(totalWeight)),
      remainder: Number(product % BigInt(totalWeight)),
    };
  });
  const leftoverPaise = discountPaise - sumBy(shares, (share) => share.paise);
  const rankedShares = [...shares].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const share of rankedShares.slice(0, leftoverPaise)) share.paise += 1;
  return shares.map((share) => share.paise);
}

function calculateLineAmounts(valuePaise: number, line: LinePrice, isInterState: boolean): LineAmounts {
  const baseBps = FULL_PERCENT_BPS + (line.isTaxInclusive ? line.gstRateBps : 0);
  const igstPaise = isInterState ? multiplyByRatio(valuePaise, line.gstRateBps, baseBps) : 0;
  const cgstPaise = isInterState ? 0 : multiplyByRatio(valuePaise, line.gstRateBps, 2 * baseBps);
  const taxPaise = igstPaise + 2 * cgstPaise;
  const taxablePaise = line.isTaxInclusive ? valuePaise - taxPaise : valuePaise;
  return { taxablePaise, cgstPaise, sgstPaise: cgstPaise, igstPaise, amountPaise: taxablePaise + taxPaise };
}

/** Returns each of `lines` with its taxable value, taxes and amount. */
export function priceLines<Line extends LinePrice>(
  lines: readonly Line[],
  billDiscountPaise: number,
  isInterState: boolean,
): (Line & LineAmounts)[] {
  const values = lines.map(calculateLineValue);
  const weights = values.map((value, index) => (lines[index]?.isCharge ? 0 : value));
  const shares = allocateDiscount(billDiscountPaise, weights);
  return lines.map((line, index) => ({
    ...line,
    ...calculateLineAmounts((values[index] ?? 0) - (shares[index] ?? 0), line, isInterState),
  }));
}

export interface InvoiceInput {
  isGst: boolean;
  isInterState: boolean;
  billDiscount: string;
  lines: {
    qty: string;
    rate: string;
    discountPct: string;
    gstRate: string;
    isTaxInclusive: boolean;
    isCharge?: boolean;
  }[];
}

/** Runs `priceLines` and `calculateTotals` on decimal strings, the form that published examples have. */
export function calculateInvoice(input: InvoiceInput): InvoiceAmounts {
  const prices = input.lines.map((line) => ({
    qtyMilli: parseQtyMilli(line.qty),
    ratePaise: parsePaise(line.rate),
    discountBps: parseBasisPoints(line.discountPct),
    gstRateBps: input.isGst ? parseBasisPoints(line.gstRate) : 0,
    isTaxInclusive: line.isTaxInclusive,
    isCharge: line.isCharge ?? false,
  }));
  const lines = priceLines(prices, parsePaise(input.billDiscount), input.isInterState).map((line) => ({
    ...sumTaxAmounts([line]),
    amountPaise: line.amountPaise,
  }));
  return { ...calculateTotals(lines), lines };
}
