import times from 'lodash/times';

import { openSimulatedShop } from '../../../test/simulation/shop';
import { buildItem, buildParty, buildSale } from '../../../test/support/builders';
import { saveItem, saveParty, saveSale, saveStockedItem, sellItem } from '../../../test/support/saving';
import { getAccountBalance, getItem, getParty, getVoucher } from '../../database';
import { addDays, createLine, createOpeningBalance, createReversal } from '../../domain';

async function openOfflineShop(role?) {
  const shop = await openSimulatedShop(role);
  shop.network.setConnected(false);
  return { ...shop, getPendingCount: () => shop.device.getBooks().store.getState().status.pendingCount };
}

describe('saveVoucher', () => {
  test('a double tap saves one bill', async () => {
    const { books, waitFor, getPendingCount } = await openOfflineShop();
    const draft = buildSale({}, books.createVoucherContext());

    const [first, second] = await waitFor(Promise.all([books.saveVoucher(draft), books.saveVoucher(draft)]));

    expect(second).toEqual(first);
    expect(getPendingCount()).toBe(1);
  });

  test('concurrent bills get consecutive provisional numbers', async () => {
    const { books, waitFor } = await openOfflineShop();

    const sales = await waitFor(Promise.all(times(2, () => saveSale(books))));

    expect(sales[0].provisionalNumber).toMatch(/^INV\/2627\/0001-[A-Z2-9]{3}$/);
    expect(sales[1].provisionalNumber).toBe(sales[0].provisionalNumber.replace('0001', '0002'));
  });

  test("the first provisional number is the owner's first number", async () => {
    const { books, waitFor } = await openOfflineShop();
    await waitFor(books.saveProfile({ firstNumberSeries: 'INV/2627/', firstNumber: 501 }));

    expect((await waitFor(saveSale(books))).provisionalNumber).toMatch(/^INV\/2627\/0501-/);
  });

  test('a failed database write still saves the bill, and is repaired', async () => {
    const { books, fullUntil, getTime, waitFor, advanceTime } = await openOfflineShop();
    fullUntil.database = getTime() + 5000;

    const sale = await waitFor(saveSale(books));
    expect(getVoucher(books.database, sale.id)).toBeNull();
    await advanceTime(60_000);

    expect(getAccountBalance(books.database, 'cash')).toBe(100_000);
  });

  test('a failed outbox write rejects and changes nothing', async () => {
    const { books, fullUntil, waitFor, getPendingCount } = await openOfflineShop();
    fullUntil.storage = Infinity;

    await expect(waitFor(saveSale(books))).rejects.toThrow('full');

    expect(getPendingCount()).toBe(0);
    expect(getAccountBalance(books.database, 'cash')).toBe(0);
  });

  test('a lost replica is rebuilt from the outbox', async () => {
    const { books, device, databases, databaseNames, waitFor } = await openOfflineShop();
    await waitFor(saveSale(books));
    device.kill();
    await databases.delete([...databaseNames][0]);

    await waitFor(device.restart());

    expect(getAccountBalance(device.getBooks().database, 'cash')).toBe(100_000);
  });

  test('a sale that reaches the reorder level raises lowStock once', async () => {
    const { books, events, waitFor } = await openOfflineShop();
    const item = await waitFor(saveStockedItem(books, { reorderLevelMilli: 9000 }));

    await waitFor(sellItem(books, item, 1));
    await waitFor(sellItem(books, item, 1));

    expect(events).toEqual([{ type: 'lowStock', itemIds: [item.id] }]);
  });

  test.each([
    ['owner', 1, 'futureDate'],
    ['staff', -1, 'roleNotAllowed'],
    ['accountant', 0, 'roleNotAllowed'],
  ])('a sale by the %s dated %i days from today is refused as %s', async (role, dayCount, code) => {
    const { books, waitFor } = await openOfflineShop(role);
    const context = books.createVoucherContext({ date: addDays(books.getToday(), dayCount) });

    await expect(waitFor(books.saveVoucher(buildSale({}, context)))).rejects.toMatchObject({ code });
  });

  test('a voucher dated on the lock date is refused', async () => {
    const { books, waitFor } = await openOfflineShop();
    await waitFor(books.saveProfile({ booksLockedThrough: books.getToday() }));

    await expect(waitFor(saveSale(books))).rejects.toMatchObject({ code: 'booksLocked' });
  });

  test('a second cancellation is refused', async () => {
    const { books, waitFor } = await openOfflineShop();
    const sale = await waitFor(saveSale(books));
    const options = { reason: 'Mistake', keepsPaymentsAsAdvance: false };
    const cancelSale = () =>
      waitFor(books.saveVoucher(createReversal(books.createVoucherContext(), sale, options)));
    await cancelSale();

    await expect(cancelSale()).rejects.toMatchObject({ code: 'originalCancelled' });
  });

  test('a bill too large for one call is refused', async () => {
    const { books, waitFor } = await openOfflineShop();
    const line = createLine({ description: 'क'.repeat(200), note: 'क'.repeat(500), ratePaise: 100 });

    await expect(waitFor(saveSale(books, { lines: times(500, () => line) }))).rejects.toMatchObject({
      code: 'tooManyLines',
    });
  });

  test('a voucher with an unknown field is refused', async () => {
    const { books, waitFor } = await openOfflineShop();
    const draft = { ...buildSale({}, books.createVoucherContext()), tendered: 1 };

    await expect(waitFor(books.saveVoucher(draft))).rejects.toMatchObject({ code: 'malformed' });
  });
});

describe('saveRecords', () => {
  test('an edit has a later updatedAt than the previous version after the clock moves back', async () => {
    const { books, device, waitFor } = await openOfflineShop();
    const item = await waitFor(saveStockedItem(books));
    const { updatedAt } = getItem(books.database, item.id).item;
    device.hardware.clockErrorMs = -60_000;

    await waitFor(saveItem(books, item));

    expect(getItem(books.database, item.id).item.updatedAt).toBe(updatedAt + 1);
  });

  test('an invalid opening voucher saves no record', async () => {
    const { books, waitFor } = await openOfflineShop();
    const party = buildParty(books.createRecordMetadata());
    const opening = createOpeningBalance(books.createVoucherContext({ date: '2099-01-01' }), { party }, 100);

    const saving = books.saveRecords([{ collection: 'parties', record: party }], [opening]);

    await expect(waitFor(saving)).rejects.toMatchObject({ code: 'futureDate' });
    expect(getParty(books.database, party.id)).toBeNull();
  });

  test('staff cannot save an item or a supplier', async () => {
    const { books, waitFor } = await openOfflineShop('staff');

    await expect(waitFor(saveItem(books, buildItem()))).rejects.toMatchObject({ code: 'roleNotAllowed' });
    await expect(waitFor(saveParty(books, { type: 'supplier' }))).rejects.toMatchObject({
      code: 'roleNotAllowed',
    });
  });

  test('a customer cannot become a supplier', async () => {
    const { books, waitFor } = await openOfflineShop();
    const { id } = await waitFor(saveParty(books));

    await expect(waitFor(saveParty(books, { id, type: 'supplier' }))).rejects.toMatchObject({
      code: 'malformed',
    });
  });

  test('more than 500 records are refused', async () => {
    const { books, waitFor } = await openOfflineShop();
    const records = times(501, () => ({ collection: 'items', record: buildItem() }));

    await expect(waitFor(books.saveRecords(records))).rejects.toThrow(RangeError);
  });
});
