import { createDevice } from '../../../test/simulation/device';
import { openSimulatedShop } from '../../../test/simulation/shop';
import { createWorld } from '../../../test/simulation/world';
import { saveSale } from '../../../test/support/saving';
import { getVoucher } from '../../database';
import { MINUTE_MS } from '../../domain';
import { writeBooksFile } from '../booksFiles';

async function openShopWithOfflineBill(role?) {
  const shop = await openSimulatedShop(role);
  shop.network.setConnected(false);
  return { ...shop, session: shop.device.getSession(), sale: await shop.waitFor(saveSale(shop.books)) };
}

test('the books open after a restart without a network', async () => {
  const { device, link, sale, waitFor } = await openShopWithOfflineBill();
  link.isReachable = false;

  await waitFor(device.restart());

  const { store, database } = device.getBooks();
  expect(store.getState()).toMatchObject({
    business: { name: 'Sample Stores' },
    status: { isOnline: false, pendingCount: 1 },
  });
  expect(getVoucher(database, sale.id)).toEqual(sale);
});

test('a first sign-in that cannot reach the server fails, and recovers when it can', async () => {
  const world = createWorld(1);
  const device = createDevice(world, 'owner');
  device.hardware.link.isReachable = false;

  await world.timeline.waitFor(device.restart());
  expect(device.getSession().store.getState()).toMatchObject({ phase: 'failed', cause: 'network' });

  device.hardware.link.isReachable = true;
  await world.timeline.advanceTime(MINUTE_MS);
  expect(device.getSession().store.getState().phase).toBe('ready');
});

test("the next user sees neither the previous user's bill nor their storage", async () => {
  const { books, server, device, session, sale, waitFor } = await openShopWithOfflineBill();
  await waitFor(books.storage.setItem('cart', '{}'));
  server.setRole('accountant', 'accountant');

  await waitFor(session.signOut());
  await waitFor(session.signIn('accountant'));

  expect(getVoucher(device.getBooks().database, sale.id)).toBeNull();
  expect(await device.getBooks().storage.getAllKeys()).toEqual([]);
});

test('two users of one device get different provisional numbers', async () => {
  const { server, device, session, sale, waitFor } = await openShopWithOfflineBill();
  server.setRole('staff', 'staff');
  await waitFor(session.signIn('staff'));

  const staffSale = await waitFor(saveSale(device.getBooks()));

  expect(staffSale.provisionalNumber).not.toBe(sale.provisionalNumber);
});

test('the outbox survives a sign-out', async () => {
  const { server, network, session, sale, waitFor, advanceTime } = await openShopWithOfflineBill();
  await waitFor(session.signOut());
  network.setConnected(true);

  await waitFor(session.signIn('owner'));
  await advanceTime(MINUTE_MS);

  expect(server.documents.vouchers.has(sale.id)).toBe(true);
});

test('credentials that are no longer valid sign the user out', async () => {
  const { device, link, waitFor, advanceTime } = await openSimulatedShop();
  link.userId = null;

  await waitFor(device.restart());
  await advanceTime(1000);

  expect(device.getSession().store.getState().phase).toBe('signedOut');
});

test('a member removed while the app was closed delivers their bill and keeps nothing', async () => {
  const { server, device, network, storage, databaseNames, sale, waitFor, advanceTime } =
    await openShopWithOfflineBill('staff');
  device.kill();
  server.setRole('staff', null);
  network.setConnected(true);

  await waitFor(device.restart());
  await advanceTime(MINUTE_MS);

  expect([...server.documents.rejectedVouchers.keys()]).toEqual([sale.id]);
  expect(databaseNames.size).toBe(0);
  expect((await storage.getAllKeys()).filter((key) => key.includes('/businesses/'))).toEqual([]);
});

test('eraseLocalData leaves no key, database or file', async () => {
  const { books, session, storage, databaseNames, files, waitFor } = await openShopWithOfflineBill();
  await waitFor(writeBooksFile(files, books.storage, 'proof.png', 'AA=='));

  await waitFor(session.eraseLocalData());

  expect(await storage.getAllKeys()).toEqual([]);
  expect(databaseNames.size).toBe(0);
  expect(files.contents.size).toBe(0);
});

test('stop leaves no timer and no listener while a request is in progress', async () => {
  const { books, server, device, link, waitFor, advanceTime, countTimers } = await openSimulatedShop();
  link.isReachable = false;
  const sale = await waitFor(saveSale(books));
  const finalNumber = books.waitForFinalNumber(sale.id, MINUTE_MS);
  await advanceTime(1000);

  await waitFor(device.getSession().stop());

  expect(await finalNumber).toEqual(sale);
  expect(countTimers()).toBe(0);
  expect(server.listeners.size).toBe(0);
});
