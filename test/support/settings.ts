import { inviteMember, waitForBooks } from '../../dev/node/device';
import { waitUntil } from '../../dev/node/waitUntil';
import { callFunction } from '../../src/sync/firebase/callFunction';
import { startShop } from './app';
import { saveSale } from './saving';

/** Applies `update` to the user of `memberDevice`, as the owner of `shop`. */
export function updateMember(shop, memberDevice, update) {
  const businessId = shop.books.store.getState().business.id;
  const { userId } = memberDevice.books.store.getState().member;
  return callFunction(shop.services.firebase, 'updateMember', { businessId, userId, ...update });
}

/** A staff member bills offline, and then switches to a business of their own. */
export async function leaveBillInJoinedBusiness() {
  const [shop, bakery] = await Promise.all([startShop(), startShop({ name: 'Corner Bakery' })]);
  const getBusinessId = ({ books }) => books.store.getState().business.id;
  await inviteMember(bakery, { email: shop.email, role: 'staff', displayName: 'Counter 1' });
  await waitUntil(() => shop.session.store.getState().memberships.length === 2);
  await shop.session.switchBusiness(getBusinessId(bakery));
  const bakeryBooks = await waitForBooks(shop);
  shop.services.network.setConnected(false);
  await saveSale(bakeryBooks);
  await shop.session.switchBusiness(getBusinessId(shop));
  return shop;
}
