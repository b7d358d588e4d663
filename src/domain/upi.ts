import { formatAmount } from './format';

const MAX_NOTE_LENGTH = 50;
/** The usual limit of one UPI payment. A link that fixes a larger amount could not be paid even in parts. */
const MAX_FIXED_AMOUNT_PAISE = 10_000_000;

export interface UpiPaymentRequest {
  upiId: string;
  payeeName: string;
  amountPaise: number;
  note: string;
}

export function isValidUpiId(text: string): boolean {
  return /^[\w.-]{2,64}@[a-z][a-z0-9.]{1,63}$/i.test(text);
}

/** Returns the `upi://pay` link that a payment QR code encodes. */
export function createUpiLink({ upiId, payeeName, amountPaise, note }: UpiPaymentRequest): string {
  const parameters = [
    `pa=${encodeURIComponent(upiId).replace('%40', '@')}`,
    `pn=${encodeURIComponent(payeeName)}`,
    ...(amountPaise <= MAX_FIXED_AMOUNT_PAISE ? [`am=${formatAmount(amountPaise).replaceAll(',', '')}`] : []),
    'cu=INR',
  ];
  if (note) parameters.push(`tn=${encodeURIComponent([...note].slice(0, MAX_NOTE_LENGTH).join(''))}`);
  return `upi://pay?${parameters.join('&')}`;
}
