import { randomUUID } from 'node:crypto';

import { disableNetwork } from 'firebase/firestore';

import { waitUntil } from '../../dev/node/waitUntil';
import { getVoucher } from '../../src/database';
import { buildProfile } from '../support/builders';
import { saveSale } from '../support/saving';
import { createTestBusiness } from '../support/server';
import { readDocument } from '../support/serverData';
import { disposeDevices, openShop, waitForState } from './devices';

afterEach(disposeDevices);

/** The user bills offline in their first business, and then switches to their second. */
async function leaveBillInFirstBusiness() {
  const { businessId, device } = await openShop();
  const secondId = randomUUID();
  await device.session.createBusiness({ businessId: secondId, profile: buildProfile(), ownerName: 'Owner' });
  await device.session.switchBusiness(businessId);
  device.network.setConnected(false);
  const sale = await saveSale(device.books);
  await device.session.switchBusiness(secondId);
  const readPostedSale = () => readDocument(`businesses/${businessId}/vouchers/${sale.id}`);
  return { businessId, device, sale, readPostedSale };
}

describe('a pending bill of a business that is not open', () => {
  it('is counted in the outboxes', async () => {
    const { businessId, device } = await leaveBillInFirstBusiness();

    expect(await device.session.listOutboxes()).toContainEqual({
      businessId,
      role: 'owner',
      pendingCount: 1,
      rejectedCount: 0,
    });
  });

  it('is pushed when the network returns after a restart', async () => {
    const { device, readPostedSale } = await leaveBillInFirstBusiness();
    await device.restart();

    device.network.setConnected(true);

    expect(await waitUntil(readPostedSale)).toMatchObject({ sequence: 1 });
  });

  it('is posted once when the user switches back during its push', async () => {
    const { businessId, device, sale } = await leaveBillInFirstBusiness();
    await device.session.syncNow();

    device.network.setConnected(true);
    await device.session.switchBusiness(businessId);
    await device.sync();

    expect(getVoucher(device.books.database, sale.id)).toMatchObject({ sequence: 1 });
  });
});

it('stays in the open business when another one cannot be opened for the first time', async () => {
  const { owner, businessId, device } = await openShop();
  const { id: secondId } = await createTestBusiness(owner);
  await waitForState(device.session.store, (state) => state.memberships?.length === 2);
  await disableNetwork(device.firebase.firestore);

  await expect(device.session.switchBusiness(secondId)).rejects.toMatchObject({ kind: 'unreachable' });

  expect(device.books.store.getState().business.id).toBe(businessId);
});
