/** Number of decimal digits held by each integer unit. */
export const SCALE = { paise: 2, basisPoints: 2, milli: 3 } as const;

export const ONE_UNIT_MILLI = 1000;

const UNIT_SYMBOLS = /^(?:₹|rs\.?|inr)\s*|\s*(?:%|\/-)$/gi;
// Commas must form Indian or Western digit groups, so the ambiguous "1,5" is rejected.
const DECIMAL_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;

/**
 * Parses typed text such as "1,200.50" or "₹ 99" into an integer of `scale` decimal digits.
 * Returns null for text that is not a number or has more significant decimals than `scale`.
 */
export function parseDecimal(text: string, scale: number): number | null {
  const signedText = text.trim().replace(UNIT_SYMBOLS, '');
  const isNegative = /^[-−]/.test(signedText);
  const unsignedText = isNegative ? signedText.slice(1).replace(UNIT_SYMBOLS, '') : signedText;
  const match = DECIMAL_PATTERN.exec(unsignedText);
  if (!match || !/\d/.test(unsignedText)) return null;

  const wholeDigits = (match[1] ?? '').replaceAll(',', '');
  const fractionDigits = match[2] ?? '';
  if (/[1-9]/.test(fractionDigits.slice(scale))) return null;

  const value = Number(wholeDigits + fractionDigits.slice(0, scale).padEnd(scale, '0'));
  if (!Number.isSafeInteger(value)) return null;
  return isNegative ? negate(value) : value;
}

/** Parses text that a form has already validated. Blank text is zero. */
export function requireDecimal(text: string, scale: number): number {
  const value = text.trim() === '' ? 0 : parseDecimal(text, scale);
  if (value === null) {
    throw new RangeError(`text must be a decimal with at most ${scale} decimals, got "${text}"`);
  }
  return value;
}

export const parsePaise = (text: string) => requireDecimal(text, SCALE.paise);
export const parseQtyMilli = (text: string) => requireDecimal(text, SCALE.milli);
export const parseBasisPoints = (text: string) => requireDecimal(text, SCALE.basisPoints);

/** Formats a scaled integer without grouping or trailing zeros, as an input field holds it. */
export function formatDecimal(value: number, scale: number): string {
  const digits = String(Math.abs(value)).padStart(scale + 1, '0');
  const wholeDigits = digits.slice(0, digits.length - scale);
  const fractionDigits = digits.slice(digits.length - scale).replace(/0+$/, '');
  return `${value < 0 ? '-' : ''}${wholeDigits}${fractionDigits && '.'}${fractionDigits}`;
}

/** Like `formatDecimal`, for an input field that is blank when `value` is zero. */
export function formatUnlessZero(value: number, scale: number): string {
  return value === 0 ? '' : formatDecimal(value, scale);
}

/** Divides by a positive `denominator`, rounding halves away from zero. */
export function divideAndRound(numerator: bigint, denominator: bigint): number {
  const magnitude = numerator < 0n ? -numerator : numerator;
  const quotient = (2n * magnitude + denominator) / (2n * denominator);
  return Number(numerator < 0n ? -quotient : quotient);
}

/** Returns `round(value × numerator ÷ denominator)` for integer arguments. */
export function multiplyByRatio(value: number, numerator: number, denominator: number): number {
  return divideAndRound(BigInt(value) * BigInt(numerator), BigInt(denominator));
}

/** Negates `value` without producing -0, which JSON and Firestore store differently. */
export function negate(value: number): number {
  return 0 - value;
}
