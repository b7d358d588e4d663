import times from 'lodash/times';

import { getVoucher } from '../../src/database';
import { createLine, LIMITS } from '../../src/domain';
import { buildItem, buildParty, buildSale } from '../support/builders';
import { disposeDevices, openShop } from './devices';

afterEach(disposeDevices);

/** Repeats `character` up to `length` UTF-16 code units, which is what the forms count. */
const createText = (character, length) => ''.padEnd(length, character);

test.each([
  ['Devanagari', 'क'],
  ['surrogate pairs', '🍎'],
  ['a truncated surrogate pair', 'a🍎'],
])('the server accepts the longest name and address in %s', async (_case, character) => {
  const { device } = await openShop();
  const { books } = device;
  const name = createText(character, LIMITS.maxNameLength);
  const address = createText(character, LIMITS.maxNoteLength);
  const party = buildParty({ ...books.createRecordMetadata(), name, address });

  await books.saveProfile({ name, address });
  await books.saveRecords([
    { collection: 'parties', record: party },
    { collection: 'items', record: buildItem({ ...books.createRecordMetadata(), name }) },
  ]);
  await books.saveVoucher(buildSale({ party, deliveryAddress: address }, books.createVoucherContext()));
  await device.sync();

  expect(books.store.getState().rejectedChanges.map(({ change, reason }) => [change.kind, reason])).toEqual(
    [],
  );
});

test('the server posts a bill of 500 lines with the longest descriptions', async () => {
  const { device } = await openShop();
  const line = createLine({ description: createText('क', LIMITS.maxNameLength), ratePaise: 100 });
  const lines = times(LIMITS.maxVoucherLines, () => line);

  const sale = await device.books.saveVoucher(buildSale({ lines }, device.books.createVoucherContext()));
  await device.sync();

  expect(getVoucher(device.books.database, sale.id).sequence).toBe(1);
});
