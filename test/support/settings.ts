import { callFunction } from '../../src/sync/firebase/callFunction';

/** Applies `update` to the user of `memberDevice`, as the owner of `shop`. */
export function updateMember(shop, memberDevice, update) {
  const businessId = shop.books.store.getState().business.id;
  const { userId } = memberDevice.books.store.getState().member;
  return callFunction(shop.services.firebase, 'updateMember', { businessId, userId, ...update });
}
