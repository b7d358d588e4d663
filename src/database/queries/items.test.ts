import times from 'lodash/times';

import { buildItem, buildItemCost } from '../../../test/support/builders';
import { createTestDatabase, postVouchers, saveRecords } from '../../../test/support/database';
import { buildItemSale, buildOpeningStock } from '../../../test/support/databaseDrafts';
import {
  findItemBy,
  findItemByCode,
  getItem,
  getItemTotals,
  hasItemHistory,
  listItems,
  searchItems,
} from '..';

const rice = buildItem({
  name: 'Basmati Rice 500g',
  sku: 'RICE-01',
  barcode: '8901234567890',
  reorderLevelMilli: 5000,
});
const flour = buildItem({ name: 'Rice flour', sku: 'FL-2', barcode: '0012345678905' });
const lentils = buildItem({ name: 'तूर दाल' });
const archived = buildItem({ name: 'Rice bran', sku: 'OLD', deleted: true });
let database;

beforeEach(() => {
  database = createTestDatabase();
  saveRecords(database, { items: [rice, flour, lentils, archived] });
});

const getItems = (rows) => rows.map((row) => row.item);
const findItems = (text, limit = 10) => getItems(searchItems(database, text, limit));

describe('searchItems', () => {
  it.each([
    ['word prefixes in any order and case', 'ri BAS', rice],
    ['a size typed with a space', '500 g', rice],
    ['part of a SKU', 'fl-', flour],
    ['the start of a barcode', '890123', rice],
    ['a barcode without its leading zero', '012345678905', flour],
    ['a Hindi prefix', 'दा', lentils],
  ])('finds %s', (_description, text, expected) => {
    expect(findItems(text)).toEqual([expected]);
  });

  it.each(['"', '*', '%', 'rice OR flour', 'NEAR(', "'; drop table items; --"])(
    'treats %s as text',
    (text) => {
      expect(findItems(text)).toEqual([]);
    },
  );

  it('requires every term, however many are typed', () => {
    expect([findItems('basmati rice 5 g'), findItems('basmati rice 5 k')]).toEqual([[rice], []]);
  });

  it('leaves out archived items', () => {
    expect([...findItems('bran'), ...findItems('OLD')]).toEqual([]);
  });

  it('puts an often sold item first among more matches than the limit', () => {
    const bags = times(30, (index) => buildItem({ name: `Rice bag ${index}` }));
    saveRecords(database, { items: bags });
    postVouchers(
      database,
      buildItemSale(bags[29], 1),
      buildItemSale(bags[29], 1),
      buildItemSale(bags[20], 1),
    );
    expect(findItems('r', 2)).toEqual([bags[29], bags[20]]);
  });

  it('puts an exact SKU before an often sold item', () => {
    const cooker = buildItem({ name: 'Cooker', sku: 'Rice' });
    saveRecords(database, { items: [cooker] });
    postVouchers(database, buildItemSale(flour, 1));
    expect(findItems('rice')).toEqual([cooker, flour, rice]);
  });

  it('lists an unsold item whose whole name is typed', () => {
    const plainRice = buildItem({ name: 'Rice' });
    saveRecords(database, { items: [plainRice] });
    postVouchers(database, buildItemSale(rice, 1), buildItemSale(flour, 1));
    expect(findItems('rice', 2)).toEqual([rice, plainRice]);
  });

  it('finds a renamed item by its new name only', () => {
    const renamed = { ...lentils, name: 'Toor dal', updatedAt: 2 };
    saveRecords(database, { items: [renamed] });
    expect([findItems('toor'), findItems('तूर')]).toEqual([[renamed], []]);
  });

  it('lists the often sold items for blank text', () => {
    postVouchers(database, buildItemSale(lentils, 1));
    expect(findItems(' ')).toEqual([lentils, rice, flour]);
  });
});

describe('lookups', () => {
  it('find an item by barcode or SKU', () => {
    expect(getItems(['012345678905', ' rice-01'].map((code) => findItemByCode(database, code)))).toEqual([
      flour,
      rice,
    ]);
  });

  it('do not match a blank code with an item that has none', () => {
    expect(findItemByCode(database, '')).toBeNull();
  });

  it('find a duplicate other than the item being edited', () => {
    expect(findItemBy(database, 'name', 'RICE  FLOUR').item).toEqual(flour);
    expect(findItemBy(database, 'name', 'Rice flour', flour.id)).toBeNull();
  });

  it("include the item's cost record when there is one", () => {
    const cost = {
      id: rice.id,
      createdBy: 'owner',
      updatedAt: 1,
      deleted: false,
      purchaseRatePaise: 80,
      isPurchaseTaxInclusive: false,
    };
    saveRecords(database, { itemCosts: [cost] });
    expect([getItem(database, rice.id).cost, getItem(database, flour.id).cost]).toEqual([cost, null]);
  });
});

describe('with stock', () => {
  beforeEach(() => postVouchers(database, buildOpeningStock(rice, 2, 500), buildOpeningStock(flour, 20, 10)));

  it.each([
    [{}, [rice, flour, lentils]],
    [{ offset: 2 }, [lentils]],
    [{ filter: 'low' }, [rice]],
    [{ filter: 'low', sort: 'value' }, [rice]],
    [{ filter: 'outOfStock' }, [lentils]],
    [{ filter: 'archived', search: 'rice' }, [archived]],
    [{ search: '8901' }, [rice]],
    [{ sort: 'qty' }, [lentils, rice, flour]],
    [{ sort: 'value' }, [rice, flour, lentils]],
  ])('listItems applies %j', (query, expected) => {
    expect(getItems(listItems(database, { ...query, limit: 10 }))).toEqual(expected);
  });

  it('searchItems returns the rows that getItem does', () => {
    const cost = { ...buildItemCost(), id: rice.id };
    saveRecords(database, { itemCosts: [cost] });
    expect(searchItems(database, 'rice', 10)).toEqual([rice, flour].map(({ id }) => getItem(database, id)));
  });

  it('listItems matches both names and barcodes when very many barcodes match', () => {
    const nameMatch = buildItem({ name: 'Adapter 777' });
    const barcodeMatches = times(1001, (index) =>
      buildItem({ name: `Tea ${1000 + index}`, barcode: `777${index}` }),
    );
    saveRecords(database, { items: [nameMatch, ...barcodeMatches] });
    expect(getItems(listItems(database, { search: '777', limit: 2 }))).toEqual([
      nameMatch,
      barcodeMatches[0],
    ]);
  });

  it('getItemTotals counts and values the items', () => {
    expect(getItemTotals(database)).toEqual({
      itemCount: 3,
      archivedCount: 1,
      lowStockCount: 1,
      outOfStockCount: 1,
      stockValuePaise: 120_000,
    });
  });

  it('hasItemHistory is true only for an item on a voucher', () => {
    expect([rice, lentils].map(({ id }) => hasItemHistory(database, id))).toEqual([true, false]);
  });
});
