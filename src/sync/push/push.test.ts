import times from 'lodash/times';

import { openSimulatedShop } from '../../../test/simulation/shop';
import { buildParty, buildSale } from '../../../test/support/builders';
import { saveParty, saveSale } from '../../../test/support/saving';
import { getAccountBalance, getAttachment, getParty } from '../../database';
import { MINUTE_MS } from '../../domain';
import { TransportError } from '../transport';

async function queueSales({ books, network, waitFor }, count) {
  network.setConnected(false);
  const sales = await waitFor(Promise.all(times(count, () => saveSale(books))));
  network.setConnected(true);
  return sales;
}

/** Makes every call that holds the voucher fail as a whole. Returns the function that ends this. */
function failCallsWithVoucher(server, voucherId) {
  const { finalizeVouchers } = server;
  server.finalizeVouchers = async (userId, vouchers) => {
    if (vouchers.some(({ id }) => id === voucherId)) throw new TransportError('failed', 'Internal error');
    return finalizeVouchers(userId, vouchers);
  };
  return () => (server.finalizeVouchers = finalizeVouchers);
}

test('queued bills are pushed in batches of 100', async () => {
  const shop = await openSimulatedShop();
  await queueSales(shop, 130);

  await shop.advanceTime(MINUTE_MS);

  expect(shop.link.batchSizes).toEqual([100, 30]);
  expect(shop.server.documents.vouchers.size).toBe(130);
});

test('a refusal in the middle of a long queue rejects only its own bill', async () => {
  const shop = await openSimulatedShop();
  const refusedSale = (await queueSales(shop, 130))[57];
  failCallsWithVoucher(shop.server, refusedSale.id);

  await shop.advanceTime(5 * MINUTE_MS);

  expect(shop.books.store.getState()).toMatchObject({
    rejectedChanges: [{ change: { voucher: { id: refusedSale.id } } }],
    status: { pendingCount: 0 },
  });
});

test('a bill whose acknowledgement is lost is sent again and posted once', async () => {
  const { books, server, faults, link, waitFor, advanceTime } = await openSimulatedShop();
  await advanceTime(MINUTE_MS);
  faults.injectOnce('lostAcknowledgement');

  await waitFor(saveSale(books));
  await advanceTime(MINUTE_MS);

  expect(link.batchSizes).toEqual([1, 1]);
  expect([...server.documents.vouchers.values()]).toMatchObject([{ number: 'INV/2627/0001' }]);
  expect(books.store.getState().status.pendingCount).toBe(0);
});

test('a connected network that does not reach the server counts as offline until it does', async () => {
  const { books, link, waitFor, advanceTime } = await openSimulatedShop();
  link.isReachable = false;
  await waitFor(saveSale(books));

  await advanceTime(5 * MINUTE_MS);
  expect(books.store.getState().status).toMatchObject({ isOnline: false, pendingCount: 1 });

  link.isReachable = true;
  await advanceTime(2 * MINUTE_MS);
  expect(books.store.getState().status).toMatchObject({ isOnline: true, pendingCount: 0 });
});

test('a server that fails every call refuses nothing', async () => {
  const shop = await openSimulatedShop();
  await shop.advanceTime(MINUTE_MS);
  shop.faults.probabilities.serverError = 1;

  await shop.waitFor(saveSale(shop.books));
  await shop.advanceTime(5 * MINUTE_MS);

  expect(shop.books.store.getState()).toMatchObject({ rejectedChanges: [], status: { pendingCount: 1 } });
});

test('a bill that fails its batch is isolated, refused and undone', async () => {
  const shop = await openSimulatedShop();
  const sales = await queueSales(shop, 5);
  failCallsWithVoucher(shop.server, sales[1].id);

  await shop.advanceTime(MINUTE_MS);

  const rejected = { reason: 'serverError', change: { voucher: { id: sales[1].id } } };
  expect(shop.events).toMatchObject([{ type: 'changeRefused', rejected }]);
  expect(getAccountBalance(shop.books.database, 'cash')).toBe(400_000);
});

describe('a refused bill', () => {
  async function openShopWithRefusedBill() {
    const shop = await openSimulatedShop();
    const [sale] = await queueSales(shop, 1);
    const restoreServer = failCallsWithVoucher(shop.server, sale.id);
    await shop.advanceTime(MINUTE_MS);
    restoreServer();
    return { ...shop, sale, key: shop.books.store.getState().rejectedChanges[0].key };
  }

  test('is still listed after a restart', async () => {
    const { device, key, waitFor } = await openShopWithRefusedBill();

    await waitFor(device.restart());

    expect(device.getBooks().store.getState()).toMatchObject({
      rejectedChanges: [{ key }],
      status: { pendingCount: 0 },
    });
  });

  test('is posted after a retry', async () => {
    const { books, sale, key, waitFor } = await openShopWithRefusedBill();

    await waitFor(books.retryRejectedChange(key));

    expect(await waitFor(books.waitForFinalNumber(sale.id, MINUTE_MS))).toMatchObject({
      number: 'INV/2627/0001',
    });
    expect(books.store.getState().rejectedChanges).toEqual([]);
  });

  test('is replaced by a correction with the same id', async () => {
    const { books, sale, waitFor } = await openShopWithRefusedBill();

    await waitFor(
      books.saveVoucher(buildSale({ note: 'Corrected' }, books.createVoucherContext({ id: sale.id }))),
    );

    expect(await waitFor(books.waitForFinalNumber(sale.id, MINUTE_MS))).toMatchObject({
      note: 'Corrected',
      sequence: 1,
    });
    expect(books.store.getState().rejectedChanges).toEqual([]);
  });
});

test('only the refused record of a change is undone and listed', async () => {
  const { books, server, waitFor, advanceTime } = await openSimulatedShop();
  const [acceptedParty, refusedParty] = times(2, () => buildParty(books.createRecordMetadata()));
  const { writeRecords } = server;
  server.writeRecords = (userId, records) => {
    if (records.some(({ record }) => record.id === refusedParty.id))
      throw new TransportError('denied', 'Denied');
    writeRecords(userId, records);
  };

  await waitFor(
    books.saveRecords([acceptedParty, refusedParty].map((record) => ({ collection: 'parties', record }))),
  );
  await advanceTime(MINUTE_MS);

  expect(getParty(books.database, acceptedParty.id)).not.toBeNull();
  expect(getParty(books.database, refusedParty.id)).toBeNull();
  expect(books.store.getState().rejectedChanges).toMatchObject([
    { change: { records: [{ record: { id: refusedParty.id } }] } },
  ]);
});

test('a stale edit is not refused when reading the newer version fails once', async () => {
  const { books, server, network, getTime, waitFor, advanceTime } = await openSimulatedShop();
  network.setConnected(false);
  const party = await waitFor(saveParty(books));
  const newerParty = { ...party, name: 'Newer name', updatedAt: getTime() + 1000 };
  server.writeRecords('owner', [{ collection: 'parties', record: newerParty }]);
  jest.spyOn(server, 'assertRole').mockImplementationOnce(() => {
    throw new TransportError('failed', 'Internal error');
  });

  network.setConnected(true);
  await advanceTime(MINUTE_MS);

  expect(books.store.getState().rejectedChanges).toEqual([]);
  expect(getParty(books.database, party.id).party).toEqual(newerParty);
});

test('the last of several offline edits wins after the clock was set forward', async () => {
  const { books, device, server, network, waitFor, advanceTime } = await openSimulatedShop();
  network.setConnected(false);
  device.hardware.clockErrorMs = 60 * MINUTE_MS;
  for (const name of ['First', 'Second', 'Third']) await waitFor(saveParty(books, { id: 'bakery', name }));

  network.setConnected(true);
  await advanceTime(MINUTE_MS);

  expect(server.documents.parties.get('bakery').name).toBe('Third');
});

test('an upload that never ends does not delay a later bill', async () => {
  const { books, server, files, waitFor, advanceTime } = await openSimulatedShop();
  server.uploadAttachment = () => new Promise(() => undefined);
  await files.writeDocument('logo.png', 'AA==');
  await waitFor(
    books.saveAttachment({
      attachmentId: 'logo',
      voucherId: null,
      fileName: 'logo.png',
      mimeType: 'image/png',
      sizeBytes: 1,
    }),
  );
  await advanceTime(5000);

  const sale = await waitFor(saveSale(books));

  expect(await waitFor(books.waitForFinalNumber(sale.id, 3000))).toMatchObject({ sequence: 1 });
  expect(getAttachment(books.database, 'logo').isPending).toBe(true);
});

test('waitForFinalNumber returns the provisional bill at once when offline', async () => {
  const { books, network, waitFor } = await openSimulatedShop();
  network.setConnected(false);
  const sale = await waitFor(saveSale(books));

  expect(await books.waitForFinalNumber(sale.id, 3000)).toEqual(sale);
});

test.each([
  ['earlier', -MINUTE_MS],
  ['later', MINUTE_MS],
])(
  "an offline profile edit merges with another device's %s edit of another field",
  async (_order, offsetMs) => {
    const { books, server, network, waitFor, advanceTime } = await openSimulatedShop();
    await advanceTime(2 * MINUTE_MS);
    network.setConnected(false);
    await waitFor(books.saveProfile({ terms: 'No returns' }));
    server.writeProfile('owner', { upiId: 'shop@bank' }, books.getNow() + offsetMs);

    network.setConnected(true);
    await advanceTime(MINUTE_MS);

    expect(server.state.business).toMatchObject({ terms: 'No returns', upiId: 'shop@bank' });
    expect(books.store.getState().business).toEqual(server.state.business);
  },
);
