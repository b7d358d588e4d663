import { number, string } from 'yup';

import { parseDecimal, SCALE } from './decimal';
import { hasValidGstinChecksum, isValidGstin, normalizeGstin } from './gstin';
import { LIMITS } from './limits';
import { normalizeMobileNumber } from './phone';
import { FULL_PERCENT_BPS } from './tax';
import { isValidUpiId } from './upi';

// Yup rules for text inputs, shared by forms and imports. Each message is a translation key.
// Every rule accepts blank text; chain `.required(REQUIRED_MESSAGE)` for a mandatory input.

export const REQUIRED_MESSAGE = 'validation.required';

const createTextRule = () => string().trim().defined();

function createCheckedRule(message: string, isValid: (text: string) => boolean) {
  return createTextRule().test(message, message, (text) => !text || isValid(text));
}

function createDecimalRule(scale: number, maximum: number, messages: { invalid: string; tooLarge: string }) {
  return createTextRule().test('decimal', (text, { createError }) => {
    if (!text) return true;
    const value = parseDecimal(text, scale);
    if (value === null) return createError({ message: messages.invalid });
    if (value < 0) return createError({ message: 'validation.negative' });
    return value <= maximum || createError({ message: messages.tooLarge });
  });
}

const isNonZero = (text: string | undefined) => parseDecimal(text ?? '', SCALE.milli) !== 0;

export const nameRule = createTextRule().max(LIMITS.maxNameLength, 'validation.nameTooLong');
export const codeRule = createTextRule().max(LIMITS.maxCodeLength, 'validation.codeTooLong');
export const noteRule = createTextRule().max(LIMITS.maxNoteLength, 'validation.noteTooLong');

export const amountRule = createDecimalRule(SCALE.paise, LIMITS.maxAmountPaise, {
  invalid: 'validation.amount',
  tooLarge: 'validation.amountTooLarge',
});
export const qtyRule = createDecimalRule(SCALE.milli, LIMITS.maxQtyMilli, {
  invalid: 'validation.qty',
  tooLarge: 'validation.qtyTooLarge',
});
export const percentRule = createDecimalRule(SCALE.basisPoints, FULL_PERCENT_BPS, {
  invalid: 'validation.percent',
  tooLarge: 'validation.percent',
});
export const creditDaysRule = createDecimalRule(0, LIMITS.maxCreditDays, {
  invalid: 'validation.creditDays',
  tooLarge: 'validation.creditDays',
});
export const positiveAmountRule = amountRule
  .required(REQUIRED_MESSAGE)
  .test('nonZero', 'validation.zero', isNonZero);
export const positiveQtyRule = qtyRule
  .required(REQUIRED_MESSAGE)
  .test('nonZero', 'validation.zero', isNonZero);

export const emailRule = createCheckedRule('validation.email', (text) => /@.+\..+$/.test(text))
  .lowercase()
  .max(LIMITS.maxNameLength, 'validation.email')
  .email('validation.email');
export const mobileRule = createCheckedRule(
  'validation.mobile',
  (text) => normalizeMobileNumber(text) !== null,
);
export const hsnRule = createCheckedRule('validation.hsn', (text) => /^(\d{4}|\d{6}|\d{8})$/.test(text));
export const upiIdRule = createCheckedRule('validation.upiId', isValidUpiId);
export const businessGstinRule = createCheckedRule('validation.gstin', isValidGstin).transform(
  normalizeGstin,
);
export const partyGstinRule = createCheckedRule('validation.gstin', hasValidGstinChecksum).transform(
  normalizeGstin,
);

/** For the `stateCode` field of an object that also has a `gstin` field. */
export const stateCodeRule = createTextRule().test(
  'matchesGstin',
  'validation.stateMismatch',
  (stateCode, context) => {
    const gstin = normalizeGstin(String(context.parent.gstin ?? ''));
    return !stateCode || !hasValidGstinChecksum(gstin) || gstin.startsWith(stateCode);
  },
);

/** A rate in basis points. It is null until the user has chosen one. */
export const gstRateRule = number()
  .nullable()
  .defined()
  .test('chosen', 'validation.gstRate', (rateBps) => rateBps !== null);
