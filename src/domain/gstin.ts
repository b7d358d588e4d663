import { isStateCode } from './states';

const BASE36_DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const STANDARD_GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;

export function normalizeGstin(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

export function getGstinStateCode(gstin: string): string {
  return normalizeGstin(gstin).slice(0, 2);
}

/** Returns the Luhn mod 36 check character for the first 14 characters of `gstin`. */
export function calculateGstinCheckCharacter(gstin: string): string {
  let sum = 0;
  for (const [index, character] of [...gstin.slice(0, 14)].entries()) {
    const product = BASE36_DIGITS.indexOf(character) * (index % 2 === 0 ? 1 : 2);
    sum += Math.floor(product / 36) + (product % 36);
  }
  return BASE36_DIGITS.charAt((36 - (sum % 36)) % 36);
}

/** Also true for government and UN registrations, which do not follow the standard pattern. */
export function hasValidGstinChecksum(text: string): boolean {
  const gstin = normalizeGstin(text);
  return (
    /^[0-9A-Z]{15}$/.test(gstin) &&
    isStateCode(getGstinStateCode(gstin)) &&
    gstin.endsWith(calculateGstinCheckCharacter(gstin))
  );
}

export function isValidGstin(text: string): boolean {
  return STANDARD_GSTIN_PATTERN.test(normalizeGstin(text)) && hasValidGstinChecksum(text);
}
