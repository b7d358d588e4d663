import {
  buildBusiness,
  buildContext,
  buildItem,
  buildParty,
  buildSale,
} from '../../../../test/support/builders';
import { createTestDatabase, saveRecords } from '../../../../test/support/database';
import { createItemLine } from '../../../domain';
import { createCart } from './cart';
import { copyBill } from './copying';
import { priceCart } from './pricing';

const item = buildItem();
const movedParty = buildParty({ stateCode: '29' });
const database = createTestDatabase();
saveRecords(database, { items: [item], parties: [movedParty] });

const REGULAR = buildBusiness();
const UNREGISTERED = buildBusiness({ registration: 'unregistered', gstin: '' });

/** One line of ₹100 plus 18%. */
const buildBill = (business, fields = {}) =>
  buildSale({ lines: [createItemLine(item)], ...fields }, buildContext({ business }));

const priceCopy = (bill, business) =>
  priceCart(copyBill(database, business, createCart('cart', 'sale'), bill), business).bill.totals;

it('charges GST on a bill from before the business registered', () => {
  expect(priceCopy(buildBill(UNREGISTERED, { isGst: false }), REGULAR).totalPaise).toBe(11_800);
});

it('charges GST on a bill from before the business left the composition scheme', () => {
  expect(priceCopy(buildBill(buildBusiness({ registration: 'composition' })), REGULAR).totalPaise).toBe(
    11_800,
  );
});

it('charges no GST once the business is unregistered', () => {
  expect(priceCopy(buildBill(REGULAR), UNREGISTERED).totalPaise).toBe(10_000);
});

it('keeps the choice of a non-GST bill', () => {
  expect(priceCopy(buildBill(REGULAR, { isGst: false }), REGULAR).totalPaise).toBe(10_000);
});

it('keeps a walk-in intra-state after the business changes its state', () => {
  expect(priceCopy(buildBill(REGULAR), buildBusiness({ stateCode: '29' })).igstPaise).toBe(0);
});

it('charges IGST once the party is in another state', () => {
  const bill = buildBill(REGULAR, { party: { ...movedParty, stateCode: '27' } });

  expect(priceCopy(bill, REGULAR).igstPaise).toBe(1800);
});

it('keeps a chosen place of supply', () => {
  expect(priceCopy(buildBill(REGULAR, { placeOfSupply: '29' }), REGULAR).igstPaise).toBe(1800);
});
