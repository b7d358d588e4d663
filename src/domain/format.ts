import { formatDecimal, SCALE } from './decimal';

const MINUS_SIGN = '−';

function groupDigits(digits: string): string {
  return digits.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

function formatMagnitude(paise: number): string {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  return `${groupDigits(digits.slice(0, -2))}.${digits.slice(-2)}`;
}

const getSign = (value: number) => (value < 0 ? MINUS_SIGN : '');

/** "11,23,000.00" */
export function formatAmount(paise: number): string {
  return getSign(paise) + formatMagnitude(paise);
}

/** "₹11,23,000.00" */
export function formatRupeesWithPaise(paise: number): string {
  return `${getSign(paise)}₹${formatMagnitude(paise)}`;
}

/** "₹674" for whole rupees, otherwise "₹123.32". */
export function formatRupees(paise: number): string {
  return formatRupeesWithPaise(paise).replace(/\.00$/, '');
}

/** "1,00,000" */
export function formatCount(count: number): string {
  return getSign(count) + groupDigits(String(Math.abs(count)));
}

/** "1,200.5" */
export function formatQty(qtyMilli: number): string {
  return getSign(qtyMilli) + formatDecimal(Math.abs(qtyMilli), SCALE.milli).replace(/^\d+/, groupDigits);
}

/** "18%" */
export function formatPercent(basisPoints: number): string {
  return `${formatDecimal(basisPoints, SCALE.basisPoints)}%`;
}

/** The rate of CGST or SGST. Half of 0.25% is 0.125%, so it has up to three decimals. */
export function formatHalfRate(gstRateBps: number): string {
  return `${formatDecimal(gstRateBps * 5, 3)}%`;
}

/** Joins the parts that are not blank with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
