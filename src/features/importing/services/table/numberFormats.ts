import round from 'lodash/round';

import { DAY_MS } from '../../../../domain';

export type NumberFormatter = (value: number) => string;

/** The built-in formats of ECMA-376, section 18.8.30, that change how a number is read. */
export const BUILT_IN_FORMAT_CODES: Record<string, string> = {
  2: '0.00',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  14: 'mm-dd-yy',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  22: 'm/d/yy h:mm',
  39: '#,##0.00',
  40: '#,##0.00',
  43: '#,##0.00',
  44: '#,##0.00',
};

/** Excel keeps this many digits, and writes binary rounding error after them. */
const SIGNIFICANT_DIGITS = 15;
const UNIX_EPOCH_SERIAL = 25_569;
const LAST_DATE_SERIAL = 2_958_465;
const LITERALS = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;

/** A number with more digits than Excel keeps has lost some, and is written with an exponent. */
export function formatGeneralNumber(value: number): string {
  if (Math.abs(value) >= 10 ** SIGNIFICANT_DIGITS) return value.toExponential(5).toUpperCase();
  return String(Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGITS)));
}

function formatDateSerial(serial: number): string {
  if (!(serial >= 0 && serial <= LAST_DATE_SERIAL)) return formatGeneralNumber(serial);
  return new Date((serial - UNIX_EPOCH_SERIAL) * DAY_MS).toISOString().slice(0, 10);
}

function createSectionFormatter(section: string): NumberFormatter {
  const pattern = section.replace(LITERALS, '');
  if (pattern.includes('%')) return (value) => `${formatGeneralNumber(value * 100)}%`;
  if (/[dmy]/i.test(pattern)) return formatDateSerial;
  if (/^0{2,}$/.test(pattern)) return (value) => formatGeneralNumber(value).padStart(pattern.length, '0');

  const decimalCount = /\.(0{2,9})/.exec(pattern)?.[1]?.length;
  if (decimalCount === undefined) return formatGeneralNumber;
  return (value) => {
    // The result of a formula, such as 84.745762, is read as the cell shows it.
    const text = formatGeneralNumber(value);
    return /\.\d{4,}$|e-/.test(text) ? formatGeneralNumber(round(value, decimalCount)) : text;
  };
}

/** Tally writes a balance as a positive number, and its side only in the format. */
function findSide(section: string): string | undefined {
  return /\b(Dr|Cr)\b/i.exec(section.replace(/["\\]/g, '').replace(/0/g, ' '))?.[1];
}

/** Returns a formatter that keeps what `formatCode` means: a percentage, a date, padding, Dr or Cr. */
export function createNumberFormatter(formatCode: string): NumberFormatter {
  const [positiveSection = '', negativeSection = ''] = formatCode.split(';');
  const formatNumber = createSectionFormatter(positiveSection);
  const positiveSide = findSide(positiveSection);
  const negativeSide = findSide(negativeSection);
  return (value) => {
    if (value < 0 && negativeSide) return `${formatNumber(-value)} ${negativeSide}`;
    return positiveSide ? `${formatNumber(value)} ${positiveSide}` : formatNumber(value);
  };
}
