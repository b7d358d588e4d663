import { buildParty } from '../../../../test/support/builders';
import { calculateGstinCheckCharacter } from '../../../domain';
import { isUnusualGstin, partySchema, toParty, toPartyValues } from './partySchema';

const parseParty = (fields) =>
  toParty(partySchema.validateSync({ ...toPartyValues({ name: 'Corner Bakery' }), ...fields }), buildParty());

it.each([
  [{ name: '  ' }, 'validation.required'],
  [{ name: 'x'.repeat(201) }, 'validation.nameTooLong'],
  [{ phone: '12345' }, 'validation.mobile'],
  [{ email: 'shop' }, 'validation.email'],
  [{ gstin: '27AAPFU0939F1ZX' }, 'validation.gstin'],
  [{ gstin: '27AAPFU0939F1ZV', stateCode: '29' }, 'validation.stateMismatch'],
  [{ creditDays: '1.5' }, 'validation.creditDays'],
])('refuses invalid field %#', (fields, message) => {
  expect(() => parseParty(fields)).toThrow(message);
});

it('takes a blank state from a lower-case GSTIN', () => {
  expect(parseParty({ gstin: '27aapfu0939f1zv' })).toMatchObject({
    gstin: '27AAPFU0939F1ZV',
    stateCode: '27',
  });
});

it('stores the 10 digits of a mobile number', () => {
  expect(parseParty({ phone: '+91 98765-43210' }).phone).toBe('9876543210');
});

it('distinguishes 0 credit days from null', () => {
  expect(['0', ''].map((creditDays) => parseParty({ creditDays }).creditDays)).toEqual([0, null]);
});

it('accepts a government GSTIN and reports it as unusual', () => {
  const prefix = '27MUMA12345B1D';
  const { gstin } = parseParty({ gstin: prefix + calculateGstinCheckCharacter(prefix) });

  expect(isUnusualGstin(gstin)).toBe(true);
});
