import times from 'lodash/times';

import { startDevice } from '../../../../test/simulation/device';
import { createCsv, listProblems, openImportShop } from '../../../../test/support/importing';
import { getAccountBalance } from '../../../database';
import { MINUTE_MS } from '../../../domain';
import { runTask, TaskCancelledError } from '../../tasks/runTask';
import { savePlan } from './savePlan';
import { suggestSettings, updateSettings } from './settings';
import { readTable } from './table/readTable';

const HEADER = 'Name,SKU,Barcode,Unit,Sale rate,Purchase rate,GST,HSN,Opening stock';
const RICE = 'Basmati rice,007,8901234567890,Kgs,120,96,5%,1006,10';

let shop;
beforeEach(async () => {
  shop = await openImportShop('items');
});

/** Plans one valid row in which the column `heading` holds `cell`. */
function planCell(heading, cell) {
  const cells = { Name: 'Tea', Price: '10', Cost: '5', GST: '5', [heading]: cell };
  return shop.planLines([Object.keys(cells).join(';'), Object.values(cells).join(';')]);
}

describe('cells', () => {
  test.each([
    ['Price', '1,23,456.00', { saleRatePaise: 12_345_600 }],
    ['Price', '₹ 99', { saleRatePaise: 9900 }],
    ['Price', 'Rs. 99/-', { saleRatePaise: 9900 }],
    ['Price', '९९', { saleRatePaise: 9900 }],
    ['GST', '18%', { gstRateBps: 1800 }],
    ['GST', '0.18', { gstRateBps: 1800 }],
    ['GST', '0.25', { gstRateBps: 25 }],
    ['GST', 'IGST@18%', { gstRateBps: 1800 }],
    ['GST', 'Exempted', { gstRateBps: 0, zeroRateKind: 'exempt' }],
    ['HSN', '401', { hsn: '0401' }],
    ['HSN', '1006.30.20', { hsn: '10063020' }],
    ['HSN', 'N/A', { hsn: '' }],
    ['Barcode', '36000291452', { barcode: '036000291452' }],
    ['Barcode', '36000291453', { barcode: '36000291453' }],
    ['Barcode', '="0012"', { barcode: '0012' }],
    ['Barcode', '8901234567890.0', { barcode: '8901234567890' }],
    ['Barcode', '8,901,234,567,890', { barcode: '8901234567890' }],
    ['HSN', '902.0', { hsn: '0902' }],
    ['Name', "'=Tea", { name: '=Tea' }],
    ['Unit', 'NOS', { unit: 'pcs', unitLabel: 'pcs' }],
    ['Unit', 'Dozen', { unit: 'custom', unitLabel: 'Dozen' }],
    ['Stock', '2.5 Kgs', { unit: 'kg' }],
    ['Inclusive Of Tax', 'Y', { isSaleTaxInclusive: true }],
  ])('reads %s "%s"', async (heading, cell, expected) => {
    expect((await planCell(heading, cell)).rows[0].change.subject.item).toMatchObject(expected);
  });

  test.each([
    ['Name', '', 'name missingName'],
    ['Name', '???? ???', 'name garbledText'],
    ['Name', 'à¤šà¤¾à¤¯', 'name garbledText'],
    ['Name', 'x'.repeat(201), 'name nameTooLong'],
    ['Price', '', 'saleRate missingSaleRate'],
    ['Price', '12,50', 'saleRate amount'],
    ['Price', '1.234', 'saleRate amountDecimals'],
    ['Price', '-5', 'saleRate negative'],
    ['Price', '18%', 'saleRate percentage'],
    ['Price', '#N/A', 'saleRate formulaError'],
    ['Price', '1.23E+05', 'saleRate shortenedNumber'],
    ['Name', '*****', 'name missingName'],
    ['GST', '9', 'gstRate gstRate'],
    ['GST', '0.18%', 'gstRate gstRate'],
    ['Barcode', '8.90123E+12', 'barcode shortenedNumber'],
    ['Barcode', '8901230000000', 'barcode shortenedNumber'],
    ['Stock', '5 dozen', 'openingQty qty'],
    ['Stock', '999999999', 'openingQty stockValueTooLarge'],
  ])('refuses %s "%s"', async (heading, cell, expected) => {
    expect(listProblems(await planCell(heading, cell))).toEqual([`2 ${expected}`]);
  });

  test('refuses a row that an unquoted comma has shifted', async () => {
    const plan = await shop.planLines(['Name,GST,Price,Cost', 'Tea,5,1,200,', 'Rice,5,90,']);
    expect(listProblems(plan)).toEqual(['2 null extraCells']);
  });

  test('refuses opening stock without a cost', async () => {
    expect(listProblems(await shop.planLines(['Name,Price,GST,Stock', 'Tea,10,5,3']))).toEqual([
      '2 openingQty missingCost',
    ]);
  });

  test('refuses a new item without a GST rate', async () => {
    expect(listProblems(await shop.planLines(['Name,Price', 'Tea,10']))).toEqual([
      '2 gstRate missingGstRate',
    ]);
  });

  test('applies the answers about GST to new items', async () => {
    await shop.importLines(['Name,Price', 'Tea,10'], { defaultGstRateBps: 500, isSaleTaxInclusive: true });
    expect(shop.listItemRows()[0].item).toMatchObject({ gstRateBps: 500, isSaleTaxInclusive: true });
  });
});

describe('whether rates include GST', () => {
  const getFlags = () => {
    const [{ item, cost }] = shop.listItemRows();
    return { sale: item.isSaleTaxInclusive, purchase: cost.isPurchaseTaxInclusive };
  };
  const importBulb = (isInclusive) =>
    shop.importLines(['Name,Price,Cost,GST', 'Bulb,100,50,18'], {
      isSaleTaxInclusive: isInclusive,
      isPurchaseTaxInclusive: isInclusive,
    });

  test.each([true, false])('the answer %s applies to the new rate of a stored item', async (answer) => {
    await importBulb(!answer);
    await shop.importLines(['Name,Price', 'Bulb,118'], { isSaleTaxInclusive: answer });
    expect(getFlags()).toEqual({ sale: answer, purchase: !answer });
  });

  test('importing the same rates again corrects a wrong answer', async () => {
    await importBulb(false);
    await importBulb(true);
    expect(getFlags()).toEqual({ sale: true, purchase: true });
  });

  test('a stored item keeps its flags when there is no answer', async () => {
    await importBulb(true);
    await shop.importLines(['Name,Price,Cost', 'Bulb,110,55']);
    expect(getFlags()).toEqual({ sale: true, purchase: true });
  });

  test('an answer does not apply to a rate that an empty cell keeps', async () => {
    await importBulb(false);
    await shop.importLines(['Name,Price,HSN', 'Bulb,,8539'], { isSaleTaxInclusive: true });
    expect(getFlags().sale).toBe(false);
  });

  test('a cell overrides the answer', async () => {
    await shop.importLines(['Name,Price,GST,Tax inclusive', 'Bulb,100,18,No'], { isSaleTaxInclusive: true });
    expect(getFlags().sale).toBe(false);
  });

  test('the heading MRP makes the sale rate inclusive, and not the purchase rate', async () => {
    await importBulb(false);
    await shop.importLines(['Name,MRP,Cost', 'Bulb,118,55']);
    expect(getFlags()).toEqual({ sale: true, purchase: false });
  });

  test('choosing another rate column suggests the answer again', async () => {
    const table = await runTask(readTable(createCsv('Name,Price,MRP', 'Bulb,100,118'), 'items'));
    const settings = updateSettings(table, suggestSettings(table), { mapping: { name: 0, saleRate: 2 } });
    expect(settings.isSaleTaxInclusive).toBe(true);
  });
});

describe('duplicates in one file', () => {
  test.each([
    ['name', 'Tea,,1,5', ' TEA ,,2,5'],
    ['name', 'Tea,A,1,5', 'Tea,,2,5'],
    ['sku', 'Tea,A,1,5', 'Rice,a,2,5'],
  ])('refuses a repeated %s', async (field, firstLine, secondLine) => {
    const plan = await shop.planLines(['Name,SKU,Price,GST', firstLine, secondLine]);
    expect(listProblems(plan)).toEqual([`3 ${field} duplicateRow`]);
  });

  test('keeps two items with one name and different codes apart', async () => {
    const lines = ['Name,SKU,Price,GST', 'Tea,A,1,5', 'Tea,B,2,5'];
    await shop.importLines(lines);
    expect((await shop.planLines(lines)).counts).toEqual({ new: 0, updated: 0, unchanged: 2, invalid: 0 });
  });
});

describe('saving', () => {
  const createLines = (rowCount) => [HEADER, ...times(rowCount, (index) => `Item ${index},,,,20,10,5,,1`)];

  test('planning writes nothing', async () => {
    await shop.planLines([HEADER, RICE]);
    expect(shop.listItemRows()).toEqual([]);
  });

  test('posts opening stock at the purchase rate', async () => {
    await shop.importLines([HEADER, RICE]);
    expect(shop.listItemRows()).toMatchObject([{ qtyMilli: 10_000, valuePaise: 96_000 }]);
    expect(getAccountBalance(shop.books.database, 'capital')).toBe(-96_000);
  });

  test('leaves claimable GST out of the cost of opening stock', async () => {
    await shop.importLines([HEADER, 'Bulb,,,,150,118,18,,1'], { isPurchaseTaxInclusive: true });
    expect(shop.listItemRows()).toMatchObject([{ valuePaise: 10_000 }]);
  });

  test('the server accepts every change', async () => {
    await shop.importLines(createLines(120));
    await shop.waitFor(shop.books.syncNow());
    expect(shop.books.store.getState()).toMatchObject({ rejectedChanges: [], status: { pendingCount: 0 } });
  });

  test('splits opening stock that is worth more than one voucher may be', async () => {
    await shop.importLines([HEADER, 'Gold,,,,1,"60,00,00,000",3,,1', 'Silver,,,,1,"60,00,00,000",3,,1']);
    expect(getAccountBalance(shop.books.database, 'stock')).toBe(120_000_000_000);
  });

  test('an interrupted import finishes when the file is imported again', async () => {
    const lines = createLines(120);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(savePlan(shop.books, await shop.planLines(lines), options)).rejects.toThrow(
      TaskCancelledError,
    );

    await shop.importLines(lines);

    expect(shop.listItemRows().map((row) => row.qtyMilli)).toEqual(times(120, () => 1000));
  });

  test('saving one plan twice posts its opening stock once', async () => {
    await savePlan(shop.books, await shop.importLines([HEADER, RICE]));
    expect(shop.listItemRows()).toMatchObject([{ qtyMilli: 10_000 }]);
  });

  test('two offline devices that import one file post its opening stock once', async () => {
    await shop.importLines(['Name,Sale rate,GST', 'Tea,10,5']);
    await shop.advanceTime(MINUTE_MS);
    const otherBooks = (await startDevice(shop.world, 'owner')).getBooks();
    const saveRecords = (records, vouchers) => shop.waitFor(otherBooks.saveRecords(records, vouchers));
    shop.network.setConnected(false);

    const plan = await shop.importLines(['Name,Purchase rate,Opening stock', 'Tea,8,10']);
    await savePlan({ ...otherBooks, saveRecords }, plan);
    shop.network.setConnected(true);
    await shop.advanceTime(MINUTE_MS);

    expect(shop.listItemRows()).toMatchObject([{ qtyMilli: 10_000 }]);
  });

  test('opening stock waits for the history', async () => {
    const { status } = shop.books.store.getState();
    shop.books.store.setState({ status: { ...status, historyProgress: { loadedCount: 1, totalCount: 9 } } });
    await expect(shop.importLines([HEADER, RICE])).rejects.toThrow('isWaitingForHistory');
  });
});

describe('importing again', () => {
  beforeEach(() => shop.importLines([HEADER, RICE], { isSaleTaxInclusive: true }));

  test('the same file changes nothing', async () => {
    const plan = await shop.planLines([HEADER, RICE]);
    expect(plan).toMatchObject({ counts: { unchanged: 1 }, skippedOpeningCount: 1 });
  });

  test('a new price updates the item and leaves its stock', async () => {
    await shop.importLines([HEADER, RICE.replace('120', '130')]);
    expect(shop.listItemRows()).toMatchObject([{ item: { saleRatePaise: 13_000 }, qtyMilli: 10_000 }]);
  });

  test('missing columns and empty cells keep the stored values', async () => {
    const [{ item, cost }] = shop.listItemRows();
    await shop.importLines(['Name,Price,HSN', 'Basmati rice,130,']);
    const expectedItem = { ...item, saleRatePaise: 13_000, updatedAt: expect.any(Number) };
    expect(shop.listItemRows()).toMatchObject([{ item: expectedItem, cost }]);
  });

  test('a code that lost its leading zeros still matches, and keeps them', async () => {
    expect((await shop.planLines(['Name,SKU', 'Basmati rice,7'])).counts.unchanged).toBe(1);
  });

  test('a barcode matches an item that was renamed', async () => {
    await shop.importLines(['Name,Barcode', 'Long rice,8901234567890']);
    expect(shop.listItemRows()).toMatchObject([{ item: { name: 'Long rice' } }]);
  });

  test('refuses a known name with another barcode', async () => {
    const plan = await shop.planLines(['Name,Barcode', 'Basmati rice,8901234567883']);
    expect(listProblems(plan)).toEqual(['2 name nameTaken']);
  });

  test('refuses a row whose codes belong to two items', async () => {
    await shop.importLines(['Name,SKU,Price,GST', 'Tea,TEA,1,5']);
    const plan = await shop.planLines(['Name,SKU,Barcode', 'Tea,TEA,8901234567890']);
    expect(listProblems(plan)).toEqual(['2 null codesOfTwoItems']);
  });
});
