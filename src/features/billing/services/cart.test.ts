import times from 'lodash/times';

import { buildItem, buildParty } from '../../../../test/support/builders';
import { createItemLine, createLine } from '../../../domain';
import {
  addItemLine,
  appendLine,
  changeQty,
  createCart,
  createCartItemLine,
  getChargeTaxFields,
  removeLine,
  setParty,
  sumStockQtys,
} from './cart';

const item = buildItem();
const itemLine = createItemLine(item);
const buildCart = (...lines) => lines.reduce(appendLine, createCart('cart', 'sale'));
const listQtys = (cart) => cart.lines.map((line) => line.input.qtyMilli);

it('merges a repeated item into its line', () => {
  expect(listQtys(addItemLine(buildCart(itemLine), itemLine).cart)).toEqual([2000]);
});

it('gives a charge the GST rate and HSN of the line with the highest value', () => {
  const cart = buildCart(
    createLine({ description: 'Rice', ratePaise: 9000, gstRateBps: 500, hsn: '1006' }),
    createLine({ description: 'Bolts', qtyMilli: 3000, ratePaise: 4000, gstRateBps: 1800, hsn: '7318' }),
    createLine({ description: 'Packing', ratePaise: 50_000, isCharge: true }),
  );

  expect(getChargeTaxFields(cart)).toMatchObject({ gstRateBps: 1800, hsn: '7318' });
});

it('does not merge into a line that has a serial number', () => {
  const cart = buildCart({ ...itemLine, note: 'IMEI 3520' });

  expect(listQtys(addItemLine(cart, itemLine).cart)).toEqual([1000, 1000]);
});

it('refuses a new line after 500', () => {
  const cart = buildCart(...times(500, () => createLine({ description: 'Goods' })));

  expect(addItemLine(cart, itemLine)).toBeNull();
});

it('removes a line whose quantity falls below zero', () => {
  expect(changeQty(buildCart({ ...itemLine, qtyMilli: 500 }), 0, -1000).lines).toEqual([]);
});

it('drops the bill discount with the last line', () => {
  expect(removeLine({ ...buildCart(itemLine), billDiscountPaise: 500 }, 0).billDiscountPaise).toBe(0);
});

it('resets the place of supply for a different party', () => {
  const cart = { ...setParty(buildCart(), buildParty()), placeOfSupply: '29' };

  expect(setParty(cart, buildParty()).placeOfSupply).toBeNull();
});

it('clears the delivery address of the previous party', () => {
  const cart = { ...setParty(buildCart(), buildParty()), deliveryAddress: 'Godown 2' };

  expect(setParty(cart, buildParty()).deliveryAddress).toBe('');
});

it('uses the purchase rate and its tax flag on a purchase', () => {
  const cost = { purchaseRatePaise: 7000, isPurchaseTaxInclusive: true };

  expect(createCartItemLine('purchase', item, cost)).toMatchObject({ ratePaise: 7000, isTaxInclusive: true });
});

it('sums an item over its lines for the stock check', () => {
  const untrackedLine = createItemLine(buildItem({ tracksStock: false }));

  expect([...sumStockQtys([itemLine, untrackedLine, itemLine])]).toEqual([[item.id, 2000]]);
});
