import times from 'lodash/times';

import { createMemoryStorage } from '../../../dev/node/storage';
import { buildParty, buildPendingVoucher, buildSale } from '../../../test/support/builders';
import { loadOutbox } from './outbox';

const buildVoucherChange = () => ({ kind: 'voucher', voucher: buildPendingVoucher(buildSale()) });

/** About 1.1 MB of UTF-8. */
function buildLargeChange() {
  const fields = { name: 'क'.repeat(200), address: 'क'.repeat(500) };
  const records = times(500, () => ({ collection: 'parties', record: buildParty(fields) }));
  return { kind: 'records', records, vouchers: [buildPendingVoucher(buildSale())] };
}

const listPendingChanges = (outbox) => [...outbox.pending.values()].map(({ change }) => change);

test('changes keep their order across a reload', async () => {
  const storage = createMemoryStorage();
  const changes = times(12, buildVoucherChange);
  for (const change of changes) await (await loadOutbox(storage)).addChange(change, 1);

  expect(listPendingChanges(await loadOutbox(storage))).toEqual(changes);
});

test('adding a change makes one write and no read', async () => {
  const storage = createMemoryStorage();
  const outbox = await loadOutbox(storage);
  await outbox.addChange(buildVoucherChange(), 1);
  const spies = Object.keys(storage).map((method) => jest.spyOn(storage, method));

  await outbox.addChange(buildVoucherChange(), 2);

  expect(spies.flatMap((spy) => spy.mock.calls)).toHaveLength(1);
});

test('a requeued change returns to its original position', async () => {
  const outbox = await loadOutbox(createMemoryStorage());
  const changes = times(2, buildVoucherChange);
  for (const change of changes) await outbox.addChange(change, 1);
  const [firstEntry] = outbox.pending.values();

  await outbox.requeueEntry(await outbox.rejectEntry(firstEntry, firstEntry.change, 'serverError'));

  expect(listPendingChanges(outbox)).toEqual(changes);
});

test('a large change is stored in values below 1 MB and read back whole', async () => {
  const storage = createMemoryStorage();
  const change = buildLargeChange();

  await (await loadOutbox(storage)).addChange(change, 1);

  const values = await storage.multiGet(await storage.getAllKeys());
  expect(Math.max(...values.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
  expect(listPendingChanges(await loadOutbox(storage))).toEqual([change]);
});

test('removing a large change removes its parts', async () => {
  const storage = createMemoryStorage();
  const outbox = await loadOutbox(storage);
  await outbox.addChange(buildLargeChange(), 1);

  await outbox.removeEntries([...outbox.pending.values()]);

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a large change whose last write fails leaves nothing after a reload', async () => {
  const storage = createMemoryStorage();
  const setItem = (key, value) =>
    key.includes('parts/') ? storage.setItem(key, value) : Promise.reject(new Error('Full'));
  const outbox = await loadOutbox({ ...storage, setItem });
  await expect(outbox.addChange(buildLargeChange(), 1)).rejects.toThrow('Full');

  await loadOutbox(storage);

  expect(await storage.getAllKeys()).toEqual([]);
});
