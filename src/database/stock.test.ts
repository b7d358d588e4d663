import { applyVouchers } from '../../dev/node/writes';
import { buildItem, buildParty, buildPendingVoucher, buildPostedVoucher } from '../../test/support/builders';
import { createTestDatabase, postVouchers, saveRecords } from '../../test/support/database';
import {
  buildItemPurchase,
  buildItemSale,
  buildOpeningStock,
  buildReturn,
  buildReversal,
} from '../../test/support/databaseDrafts';
import { getItem, getItemTotals, listItemMoves, listItemStockLevels, listStockLevels } from '.';

const item = buildItem({ reorderLevelMilli: 5000 });
let database;

beforeEach(() => {
  database = createTestDatabase();
  saveRecords(database, { items: [item] });
});

function getStock() {
  const { qtyMilli, avgCostMicro, valuePaise } = getItem(database, item.id);
  return { qty: qtyMilli / 1000, avgCost: avgCostMicro / 1_000_000, value: valuePaise / 100 };
}

describe('average cost', () => {
  it('is 60 after 10 at 50 and 10 at 70', () => {
    postVouchers(database, buildOpeningStock(item, 10, 50), buildItemPurchase(item, 10, 70));
    expect(getStock()).toEqual({ qty: 20, avgCost: 60, value: 1200 });
  });

  it('becomes the incoming rate after negative stock', () => {
    postVouchers(database, buildItemSale(item, 5), buildItemPurchase(item, 5, 70));
    expect(getStock()).toEqual({ qty: 0, avgCost: 70, value: 0 });
  });

  it('leaves out a cancelled purchase', () => {
    const [, purchase] = postVouchers(
      database,
      buildOpeningStock(item, 10, 50),
      buildItemPurchase(item, 10, 70),
    );
    postVouchers(database, buildReversal(purchase));
    expect(getStock()).toEqual({ qty: 10, avgCost: 50, value: 500 });
  });

  it('takes a purchase return out at its original cost', () => {
    const secondLot = buildItemPurchase(item, 10, 100, { party: buildParty({ type: 'supplier' }) });
    const [, purchase] = postVouchers(database, buildItemPurchase(item, 10, 50), secondLot);
    postVouchers(database, buildReturn(purchase, 10));
    expect(getStock().value).toBe(500);
  });

  it('applies a back-dated purchase before the later sales', () => {
    postVouchers(database, buildOpeningStock(item, 10, 50), buildItemSale(item, 10));
    postVouchers(database, buildItemPurchase(item, 10, 70, { date: '2026-06-01' }));
    expect(getStock()).toEqual({ qty: 10, avgCost: 60, value: 600 });
  });
});

describe('moves', () => {
  it('are listed newest first, with pending ones last within their date', () => {
    applyVouchers(database, [buildPendingVoucher(buildItemSale(item, 3))]);
    postVouchers(database, buildItemPurchase(item, 10, 50));
    expect(listItemMoves(database, item.id, { limit: 10 })).toMatchObject([
      { qtyMilli: -3000, runningQtyMilli: 7000, voucher: { type: 'sale' } },
      { qtyMilli: 10_000, runningQtyMilli: 10_000, voucher: { type: 'purchase' } },
    ]);
  });

  it('have the running quantity on a later page', () => {
    postVouchers(
      database,
      buildItemPurchase(item, 10, 50),
      ...[1, 2, 3].map((qty) => buildItemSale(item, qty)),
    );
    const moves = listItemMoves(database, item.id, { limit: 2, offset: 1 });
    expect(moves.map((move) => move.runningQtyMilli)).toEqual([7000, 9000]);
  });

  it('of opening stock do not count before their date', () => {
    postVouchers(
      database,
      buildOpeningStock(item, 10, 50),
      buildItemPurchase(item, 2, 70, { date: '2026-06-01' }),
    );
    expect(listStockLevels(database, '2026-06-14', { limit: 10 })).toMatchObject([
      { qtyMilli: 2000, valuePaise: 14_000 },
    ]);
  });
});

it('listItemStockLevels returns only the given items', () => {
  saveRecords(database, { items: [buildItem()] });
  postVouchers(database, buildItemPurchase(item, 2, 70));
  expect(listItemStockLevels(database, '2026-06-15', [item.id])).toEqual([
    { itemId: item.id, qtyMilli: 2000, avgCostMicro: 70_000_000, valuePaise: 14_000 },
  ]);
});

describe('low stock', () => {
  const sellUnits = (qty) =>
    applyVouchers(database, [buildPendingVoucher(buildItemSale(item, qty))]).lowStockItemIds;

  beforeEach(() => postVouchers(database, buildOpeningStock(item, 6, 50)));

  it('is reported once for each crossing of the reorder level', () => {
    expect([sellUnits(1), sellUnits(1)]).toEqual([[item.id], []]);
    postVouchers(database, buildItemPurchase(item, 10, 50));
    expect(sellUnits(10)).toEqual([item.id]);
  });

  it('is not reported again when the sale is posted', () => {
    const sale = buildItemSale(item, 1);
    applyVouchers(database, [buildPendingVoucher(sale)]);
    expect(applyVouchers(database, [buildPostedVoucher(sale, 2)]).lowStockItemIds).toEqual([]);
  });

  it.each([
    [{}, 1],
    [{ reorderLevelMilli: null }, 0],
    [{ tracksStock: false }, 0],
    [{ deleted: true }, 0],
  ])('after an edit of %j has a count of %i', (fields, expectedCount) => {
    sellUnits(1);
    saveRecords(database, { items: [{ ...item, ...fields, updatedAt: 2 }] });
    expect(getItemTotals(database).lowStockCount).toBe(expectedCount);
  });
});
