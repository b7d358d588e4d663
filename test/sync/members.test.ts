import { randomUUID } from 'node:crypto';

import { waitUntil } from '../../dev/node/waitUntil';
import { getAccountBalance, getItem, getParty, getVoucher } from '../../src/database';
import { buildProfile } from '../support/builders';
import { saveParty, saveSale, saveStockedItem, sellItem } from '../support/saving';
import { callFunction, signInUser } from '../support/server';
import { readCollection } from '../support/serverData';
import { createDevice, disposeDevices, openShop, signInDevice, waitForState } from './devices';

afterEach(disposeDevices);

function waitForRejectedVoucherIds(businessId) {
  return waitUntil(async () => {
    const rejectedVouchers = await readCollection(`businesses/${businessId}/rejectedVouchers`);
    return rejectedVouchers.length > 0 && rejectedVouchers.map(({ voucher }) => voucher.id);
  });
}

test('a staff device has true quantities and no costs, suppliers or cash postings', async () => {
  const { device, addMember } = await openShop();
  const item = await saveStockedItem(device.books);
  const supplier = await saveParty(device.books, { type: 'supplier' });
  await device.sync();
  const staffDevice = await signInDevice(await addMember('staff'));

  await sellItem(staffDevice.books, item, 1);
  await staffDevice.sync();

  const { database } = staffDevice.books;
  expect(getItem(database, item.id)).toMatchObject({ qtyMilli: 9000, avgCostMicro: 0, cost: null });
  expect(getParty(database, supplier.id)).toBeNull();
  expect(getAccountBalance(database, 'cash')).toBe(0);
});

test('a user who is invited while on Business Setup can open that business', async () => {
  const { owner, businessId } = await openShop();
  const user = await signInUser();
  const device = createDevice();
  await device.session.signIn(user.customToken);

  await callFunction(
    'inviteStaff',
    { businessId, email: user.email, displayName: 'Counter 1', role: 'staff' },
    owner,
  );

  await waitForState(device.session.store, ({ memberships }) => memberships?.length === 1);
  await device.session.switchBusiness(businessId);

  expect(device.books.store.getState().member).toMatchObject({ role: 'staff', displayName: 'Counter 1' });
});

test('an accountant who becomes staff loses the costs on their device', async () => {
  const { owner, businessId, device, addMember } = await openShop();
  const item = await saveStockedItem(device.books);
  await device.sync();
  const member = await addMember('accountant');
  const memberDevice = await signInDevice(member);
  expect(getItem(memberDevice.books.database, item.id).valuePaise).toBe(50_000);

  await callFunction(
    'updateMember',
    { businessId, action: 'changeRole', userId: member.userId, role: 'staff' },
    owner,
  );
  await waitForState(
    memberDevice.session.store,
    (state) => state.phase === 'ready' && state.books.store.getState().member.role === 'staff',
  );
  await memberDevice.sync();

  expect(getItem(memberDevice.books.database, item.id)).toMatchObject({ qtyMilli: 10_000, valuePaise: 0 });
});

test('the offline bill of a removed member reaches the owner, who posts it', async () => {
  const { owner, businessId, device, addMember } = await openShop();
  const staff = await addMember('staff');
  const staffDevice = await signInDevice(staff);
  staffDevice.network.setConnected(false);
  const party = await saveParty(staffDevice.books);
  const sale = await saveSale(staffDevice.books, { party });
  await callFunction('updateMember', { businessId, action: 'remove', userId: staff.userId }, owner);

  staffDevice.network.setConnected(true);

  await waitForState(staffDevice.session.store, ({ phase }) => phase === 'needsBusiness');
  expect(await waitForRejectedVoucherIds(businessId)).toEqual([sale.id]);
  await callFunction('resolveRejectedVoucher', { businessId, voucherId: sale.id, action: 'post' }, owner);
  await device.sync();
  expect(getParty(device.books.database, party.id).balancePaise).toBe(100_000);
});

test('a member who was removed while signed out delivers their bill at the next sign-in', async () => {
  const { owner, businessId, addMember } = await openShop();
  const staff = await addMember('staff');
  const staffDevice = await signInDevice(staff);
  staffDevice.network.setConnected(false);
  const sale = await saveSale(staffDevice.books);
  await staffDevice.session.signOut();
  await callFunction('updateMember', { businessId, action: 'remove', userId: staff.userId }, owner);

  staffDevice.network.setConnected(true);
  await staffDevice.session.signIn(staff.customToken);

  expect(staffDevice.session.store.getState().phase).toBe('needsBusiness');
  expect(await waitForRejectedVoucherIds(businessId)).toEqual([sale.id]);
});

test('each business of a user has its own books', async () => {
  const { businessId, device } = await openShop();
  const sale = await saveSale(device.books);

  const profile = buildProfile({ name: 'Second Branch' });
  await device.session.createBusiness({ businessId: randomUUID(), profile, ownerName: 'Owner' });
  expect(getVoucher(device.books.database, sale.id)).toBeNull();

  await device.session.switchBusiness(businessId);
  expect(getVoucher(device.books.database, sale.id)).not.toBeNull();
});
