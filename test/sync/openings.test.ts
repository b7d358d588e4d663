import { randomUUID } from 'node:crypto';

import { getAccountBalance } from '../../src/database';
import { getOpeningBalance } from '../../src/database/queries/openingBalances';
import {
  createOpeningVouchers,
  toOpeningBalanceValues,
} from '../../src/features/accounts/services/openingBalance';
import { disposeDevices, openShop, signInDevice } from './devices';

afterEach(disposeDevices);

/** Saves what the account form saves for an opening cash balance of `openingAmount` rupees. */
function setOpeningCash({ books }, openingAmount) {
  const existing = getOpeningBalance(books.database, 'cash');
  const defaultValues = toOpeningBalanceValues(existing, 'debit', books.getToday());
  const change = {
    voucherId: randomUUID(),
    target: { accountId: 'cash' },
    existing,
    defaultValues,
    values: { ...defaultValues, openingAmount },
  };
  return books.saveRecords([], createOpeningVouchers(books, change));
}

const getCashPaise = ({ books }) => getAccountBalance(books.database, 'cash');

test('an opening balance that two devices set counts once', async () => {
  const { owner, device } = await openShop();
  const offlineDevice = await signInDevice(owner);
  offlineDevice.network.setConnected(false);
  await setOpeningCash(offlineDevice, '5000');
  await setOpeningCash(device, '5000');

  await device.sync();
  await offlineDevice.reconnect();
  await device.sync();

  expect([device, offlineDevice].map(getCashPaise)).toEqual([500_000, 500_000]);
});

test('successive offline corrections of an opening balance are all posted', async () => {
  const { device } = await openShop();
  device.network.setConnected(false);
  for (const openingAmount of ['5000', '0', '4200']) await setOpeningCash(device, openingAmount);

  await device.reconnect();

  expect(getCashPaise(device)).toBe(420_000);
});
