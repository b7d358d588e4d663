import { buildBusiness, buildItem } from '../../../../test/support/builders';
import { createItemLine } from '../../../domain';
import { appendLine, changeQty, createCart } from './cart';
import { applyDetailsValues, createDetailsSchema, createDetailsValues } from './detailsForm';
import { applyDiscountValues, createDiscountSchema, createDiscountValues } from './discountForm';
import { applyLineValues, calculateQtyForAmount, createLineValues, lineSchema } from './lineForm';
import { priceCart } from './pricing';

describe('the line form', () => {
  const line = createItemLine(buildItem());
  const buildValues = (fields) => ({ ...createLineValues(line), ...fields });

  it.each([
    ['1,200.50', 120_050],
    ['₹ 99', 9900],
  ])('accepts the rate "%s"', (rate, expectedPaise) => {
    expect(applyLineValues(line, lineSchema.validateSync(buildValues({ rate }))).ratePaise).toBe(
      expectedPaise,
    );
  });

  it('refuses a line worth more than ₹100 crore', () => {
    const values = buildValues({ qty: '2', rate: '60,00,00,000' });

    expect(() => lineSchema.validateSync(values)).toThrow('validation.amountTooLarge');
  });

  it.each([
    [{ rate: '46', gstRateBps: 0, targetAmount: '20' }, '0.435'],
    [{ targetAmount: '59' }, '0.5'],
    [{ targetAmount: '59', isTaxInclusive: true }, '0.59'],
    [{ targetAmount: '59', discountPct: '50' }, '1'],
    [{ targetAmount: '20', rate: '0' }, null],
    [{ targetAmount: 'ten' }, null],
  ])('converts the amount of %j to the quantity %s', (fields, expectedQty) => {
    expect(calculateQtyForAmount(buildValues(fields), true)).toBe(expectedQty);
  });
});

describe('the discount form', () => {
  const cart = appendLine(createCart('cart', 'sale'), createItemLine(buildItem()));

  it.each([
    ['percent', 1500],
    ['rupees', 750],
  ])('gives a discount of 7.5 %s as %i paise after the ₹100 line is doubled', (unit, expectedPaise) => {
    const doubledCart = changeQty(applyDiscountValues(cart, { unit, discount: '7.5' }), 0, 1000);

    expect(priceCart(doubledCart, buildBusiness()).bill.billDiscountPaise).toBe(expectedPaise);
  });

  it('shows a percentage again as it was entered', () => {
    const values = { unit: 'percent', discount: '7.5' };

    expect(createDiscountValues(applyDiscountValues(cart, values))).toEqual(values);
  });

  it('refuses more than the lines are worth', () => {
    const values = { unit: 'rupees', discount: '200.01' };

    expect(() => createDiscountSchema(20_000).validateSync(values)).toThrow('voucherErrors.discountTooLarge');
  });
});

describe('the details form', () => {
  const today = '2026-06-15';
  const cart = createCart('cart', 'sale');
  const business = buildBusiness({ booksLockedThrough: '2026-05-31' });
  const values = createDetailsValues(cart, business, today);

  it.each([
    ['2026-06-16', 'voucherErrors.futureDate'],
    ['2026-05-31', 'voucherErrors.booksLocked'],
  ])('refuses the date %s with %s', (date, expectedError) => {
    expect(() => createDetailsSchema(cart, business, today).validateSync({ ...values, date })).toThrow(
      expectedError,
    );
  });

  it('dates a cart left overnight on the next day', () => {
    const editedCart = applyDetailsValues(cart, values, business, today);

    expect(createDetailsValues(editedCart, business, '2026-06-16').date).toBe('2026-06-16');
  });
});
