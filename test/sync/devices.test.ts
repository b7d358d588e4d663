import { randomUUID } from 'node:crypto';

import times from 'lodash/times';

import {
  getAccountBalance,
  getAttachment,
  getItem,
  getItemTotals,
  getParty,
  getVoucher,
  listVouchers,
} from '../../src/database';
import { createReversal, HOUR_MS, parseNumber } from '../../src/domain';
import { DOCUMENTS_PER_PAGE } from '../../src/sync/pull/pullDocuments';
import { buildItem, buildProfile } from '../support/builders';
import { saveItem, saveParty, saveSale, saveStockedItem, sellItem } from '../support/saving';
import { signInUser } from '../support/server';
import { adminFirestore, readCollection } from '../support/serverData';
import { createDevice, disposeDevices, openShop, signInDevice, waitForState } from './devices';

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

afterEach(disposeDevices);

test('a new user creates a business and gets a final number for the first bill', async () => {
  const device = createDevice();
  await device.session.signIn((await signInUser()).customToken);
  expect(device.session.store.getState().phase).toBe('needsBusiness');

  await device.session.createBusiness({
    businessId: randomUUID(),
    profile: buildProfile(),
    ownerName: 'Owner',
  });
  const sale = await saveSale(device.books);

  const posted = await device.books.waitForFinalNumber(sale.id, 60_000);
  expect(posted.number).toMatch(/^INV\/\d{4}\/0001$/);
});

test('a bill, an item and a profile edit reach a second device without a manual sync', async () => {
  const { owner, device } = await openShop();
  const { books } = await signInDevice(owner);

  await sellItem(device.books, await saveStockedItem(device.books, { id: 'bulb' }), 2);
  await device.books.saveProfile({ name: 'Corner Stores' });

  await waitForState(books.store, () => getItem(books.database, 'bulb')?.qtyMilli === 8000);
  await waitForState(books.store, ({ business }) => business.name === 'Corner Stores');
  expect(getAccountBalance(books.database, 'cash')).toBe(23_600);
});

test('replaying the queue twice gives one invoice of 236, one number and a stock of 8', async () => {
  const { businessId, device } = await openShop();
  const item = await saveStockedItem(device.books);
  await device.sync();
  device.network.setConnected(false);
  await sellItem(device.books, item, 2);
  const storedValues = await device.storage.multiGet(await device.storage.getAllKeys());
  await device.reconnect();

  device.network.setConnected(false);
  for (const [key, value] of storedValues) await device.storage.setItem(key, value);
  await device.restart();
  expect(device.books.store.getState().status.pendingCount).toBe(1);
  await device.reconnect();

  const sales = (await readCollection(`businesses/${businessId}/vouchers`)).filter(
    ({ type }) => type === 'sale',
  );
  expect(sales.map((sale) => [parseNumber(sale.number).counter, sale.totals.totalPaise])).toEqual([
    [1, 23_600],
  ]);
  expect(getItem(device.books.database, item.id).qtyMilli).toBe(8000);
});

test('three valid bills sync after a refused change', async () => {
  const { owner, device } = await openShop();
  const sale = await saveSale(device.books);
  await device.sync();
  const otherDevice = await signInDevice(owner);
  device.network.setConnected(false);
  for (const { books } of [otherDevice, device]) {
    const options = { reason: 'Entered twice', keepsPaymentsAsAdvance: false };
    await books.saveVoucher(createReversal(books.createVoucherContext(), sale, options));
  }
  await otherDevice.sync();
  const bills = await Promise.all(times(3, () => saveSale(device.books)));

  await device.reconnect();

  expect(device.books.store.getState().rejectedChanges).toMatchObject([{ reason: 'originalCancelled' }]);
  expect(bills.map(({ id }) => parseNumber(getVoucher(device.books.database, id).number).counter)).toEqual([
    2, 3, 4,
  ]);
  expect(getAccountBalance(device.books.database, 'cash')).toBe(300_000);
});

test('an edit from a device one hour fast does not replace a later edit', async () => {
  const { owner, device } = await openShop();
  const item = await saveStockedItem(device.books);
  await device.sync();
  const fastDevice = await signInDevice(owner);
  fastDevice.clock.errorMs = HOUR_MS;

  await saveItem(fastDevice.books, { ...item, saleRatePaise: 10_000 });
  await fastDevice.sync();
  await device.sync();
  await saveItem(device.books, { ...item, saleRatePaise: 11_000 });
  await device.sync();
  await fastDevice.sync();

  for (const { books } of [device, fastDevice]) {
    expect(books.store.getState().rejectedChanges).toEqual([]);
    expect(getItem(books.database, item.id).item.saleRatePaise).toBe(11_000);
  }
});

test('an older offline edit is superseded by the newer one and is not listed as refused', async () => {
  const { owner, device } = await openShop();
  const party = await saveParty(device.books);
  await device.sync();
  const otherDevice = await signInDevice(owner);
  device.network.setConnected(false);
  await saveParty(device.books, { id: party.id, name: 'Older name' });
  await otherDevice.sync();
  await saveParty(otherDevice.books, { id: party.id, name: 'Newer name' });
  await otherDevice.sync();

  await device.reconnect();

  expect(getParty(device.books.database, party.id).party.name).toBe('Newer name');
  expect(device.books.store.getState().rejectedChanges).toEqual([]);
});

test('signing in on a new device restores records that span several pages', async () => {
  const { owner, device } = await openShop();
  const items = times(DOCUMENTS_PER_PAGE + 20, () => buildItem(device.books.createRecordMetadata()));
  await device.books.saveRecords(items.map((record) => ({ collection: 'items', record })));
  const party = await saveParty(device.books);
  await saveSale(device.books, { party });
  await device.sync();

  const { books } = await signInDevice(owner);

  expect(getItemTotals(books.database).itemCount).toBe(items.length);
  expect(getParty(books.database, party.id).balancePaise).toBe(100_000);
});

test('a malformed record is skipped and the next one arrives', async () => {
  const { businessId, device } = await openShop();
  const items = adminFirestore.collection(`businesses/${businessId}/items`);
  await items.doc('broken').set({ id: 'broken', name: 7, serverUpdatedAt: new Date() });
  await items.doc('valid').set({ ...buildItem({ id: 'valid' }), serverUpdatedAt: new Date() });

  await device.sync();

  expect(getItem(device.books.database, 'broken')).toBeNull();
  expect(getItem(device.books.database, 'valid')).not.toBeNull();
});

test('a proof attached offline uploads after its bill and reaches a staff device', async () => {
  const { device, addMember } = await openShop();
  device.network.setConnected(false);
  const sale = await saveSale(device.books);
  await device.files.writeDocument('proof.png', PNG_BASE64);
  const upload = {
    attachmentId: 'proof',
    voucherId: sale.id,
    fileName: 'proof.png',
    mimeType: 'image/png',
    sizeBytes: 70,
  };
  await device.books.saveAttachment(upload);
  await device.reconnect();

  const { books } = await signInDevice(await addMember('staff'));

  expect(getAttachment(books.database, 'proof')).toMatchObject({ voucherId: sale.id, isPending: false });
});

test('three clients that each push 200 offline bills at once get 600 gapless numbers and equal figures', async () => {
  const { owner, device, addMember } = await openShop();
  const item = await saveStockedItem(device.books);
  const party = await saveParty(device.books);
  await device.sync();
  const devices = [device, await signInDevice(owner), await signInDevice(await addMember('staff'))];
  for (const { network, books } of devices) {
    network.setConnected(false);
    await Promise.all(times(200, () => sellItem(books, item, 1, { party })));
  }

  await Promise.all(devices.map(({ reconnect }) => reconnect()));
  await Promise.all(devices.map(({ sync }) => sync()));

  for (const { books } of devices) {
    const sales = listVouchers(books.database, { types: ['sale'], limit: 1000 });
    const counters = sales
      .map((sale) => parseNumber(sale.number).counter)
      .sort((first, second) => first - second);
    expect(counters).toEqual(times(600, (index) => index + 1));
    expect(getItem(books.database, item.id).qtyMilli).toBe(-590_000);
    expect(getParty(books.database, party.id).balancePaise).toBe(600 * 11_800);
  }
}, 600_000);
