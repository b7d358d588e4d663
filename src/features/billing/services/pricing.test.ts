import { buildBusiness, buildContext, buildItem, buildParty } from '../../../../test/support/builders';
import { createItemLine } from '../../../domain';
import { appendLine, createCart, createCartParty } from './cart';
import { createCartVoucher, priceCart } from './pricing';
import { listSaleWarnings } from './warnings';

const business = buildBusiness();
const registeredParty = createCartParty(buildParty({ gstin: '27AAPFU0939F1ZV' }));

/** One line of ₹100 plus 18%. */
function buildCart(fields = {}, lineFields = {}) {
  return { ...appendLine(createCart('cart', 'sale'), createItemLine(buildItem(), lineFields)), ...fields };
}

describe('priceCart', () => {
  it.each([
    ['regular', true, 11_800],
    ['composition', true, 10_000],
    ['unregistered', false, 10_000],
  ])('defaults a %s business to isGst %s and a total of %i paise', (registration, isGst, totalPaise) => {
    expect(priceCart(buildCart(), buildBusiness({ registration })).bill).toMatchObject({
      isGst,
      totals: { totalPaise },
    });
  });

  it('charges IGST for a chosen place of supply in another state', () => {
    expect(priceCart(buildCart({ placeOfSupply: '29' }), business).bill.totals.igstPaise).toBe(1800);
  });

  it('reports a discount above the lines instead of throwing', () => {
    expect(priceCart(buildCart({ billDiscountPaise: 10_001 }), business).error).toBe('discountTooLarge');
  });

  it('reports a total above ₹100 crore', () => {
    expect(priceCart(buildCart({}, { ratePaise: 100_000_000_000 }), business).error).toBe('amountTooLarge');
  });
});

describe('a purchase', () => {
  const buildPurchase = (fields) => buildCart({ kind: 'purchase', party: registeredParty, ...fields });

  it('has no GST by default from a supplier without a GSTIN', () => {
    expect(priceCart(buildPurchase({ party: null }), business).bill.totals.totalPaise).toBe(10_000);
  });

  it('rounds off to the supplier’s total', () => {
    expect(priceCart(buildPurchase({ supplierTotalPaise: 11_750 }), business).bill.totals.roundOffPaise).toBe(
      -50,
    );
  });

  it('reports a supplier’s total that is more than ₹1 away', () => {
    expect(priceCart(buildPurchase({ supplierTotalPaise: 11_901 }), business).error).toBe('roundOffTooLarge');
  });

  it('adds the tax to the cost when credit is not claimed', () => {
    const cart = buildPurchase({ claimsInputCredit: false });
    const voucher = createCartVoucher(buildContext(), cart, business, { payments: [], dueDate: null });

    expect(voucher.stockMoves).toMatchObject([{ costMicro: 118_000_000 }]);
  });
});

describe('warnings', () => {
  const addressedParty = createCartParty(buildParty({ address: '12 Market Road' }));

  it.each([
    ['a small sale', {}, {}, []],
    ['a registered buyer and no HSN', { party: registeredParty }, { hsn: '' }, ['missingHsn']],
    ['a walk-in at ₹50,000 taxable', {}, { ratePaise: 5_000_000, gstRateBps: 0 }, ['missingBuyerDetails']],
    ['goods above ₹50,000 with tax', { party: addressedParty }, { ratePaise: 4_500_000 }, ['eWayBill']],
    ['a service above ₹50,000', { party: addressedParty }, { ratePaise: 6_000_000, hsn: '9983' }, []],
  ])('are right for %s', (_, fields, lineFields, expectedWarnings) => {
    expect(listSaleWarnings(priceCart(buildCart(fields, lineFields), business).bill)).toEqual(
      expectedWarnings,
    );
  });
});
