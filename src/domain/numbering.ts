import { getFinancialYear, GST_YEAR_START_MONTH, type CalendarDate } from './dates';
import type { BusinessProfile } from './records';
import type { VoucherType } from './voucher/types';

const FIXED_PREFIXES = {
  purchase: 'PUR',
  receipt: 'RCT',
  payment: 'PAY',
  journal: 'JV',
  creditNote: 'CN',
  debitNote: 'DN',
  adjustment: 'ADJ',
  opening: 'OPN',
  reversal: 'REV',
  estimate: 'EST',
} as const satisfies Record<Exclude<VoucherType, 'sale'> | 'estimate', string>;

export const RESERVED_PREFIXES: readonly string[] = Object.values(FIXED_PREFIXES);
export const INVOICE_PREFIX_PATTERN = /^[A-Z0-9][A-Z0-9-]{0,3}$/;

/** Returns the text that precedes the counter in a document's number, such as "INV/2627/". */
export function getSeries(
  document: { type: VoucherType | 'estimate'; date: CalendarDate; isGst: boolean },
  business: Pick<BusinessProfile, 'invoicePrefix' | 'fyStartMonth' | 'gstin'>,
): string {
  const year = getFinancialYear(document.date, business.gstin ? GST_YEAR_START_MONTH : business.fyStartMonth);
  const yearCode = year.from.slice(2, 4) + year.to.slice(2, 4);
  const prefix = document.type === 'sale' ? business.invoicePrefix : FIXED_PREFIXES[document.type];
  // GSTR-1 lists the numbers of GST bills and credit notes, which those without GST must not interrupt.
  const isOutsideGstSeries = (document.type === 'sale' || document.type === 'creditNote') && !document.isGst;
  return `${prefix}/${yearCode}${isOutsideGstSeries ? 'N' : '/'}`;
}

export function getFirstCounter(
  series: string,
  business: Pick<BusinessProfile, 'firstNumberSeries' | 'firstNumber'>,
): number {
  return series === business.firstNumberSeries ? business.firstNumber : 1;
}

export function formatFinalNumber(series: string, counter: number): string {
  return series + String(counter).padStart(4, '0');
}

export function formatProvisionalNumber(series: string, counter: number, deviceSuffix: string): string {
  return `${formatFinalNumber(series, counter)}-${deviceSuffix}`;
}

/** Splits a final or provisional number. Returns null when `number` is neither. */
export function parseNumber(number: string): { series: string; counter: number } | null {
  const [, series, counter] = /^([^/]+\/\d{4}[/N])(\d+)(?:-\w+)?$/.exec(number) ?? [];
  return series && counter ? { series, counter: Number(counter) } : null;
}

/** Returns the final number, or the provisional one until the server assigns it. */
export function getDisplayNumber(voucher: { number: string | null; provisionalNumber: string }): string {
  return voucher.number ?? voucher.provisionalNumber;
}
