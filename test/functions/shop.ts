import { randomUUID } from 'node:crypto';

import { getIndiaDate } from '../../src/domain';
import { buildContext, buildPendingVoucher, buildSale } from '../support/builders';
import { addTestMember, callFunction, createTestBusiness, signInUser } from '../support/server';

/** Creates a business with a new owner. */
export async function createShop() {
  const owner = await signInUser();
  const business = await createTestBusiness(owner);
  const businessId = business.id;
  return {
    owner,
    business,
    businessId,
    root: `businesses/${businessId}`,
    addMember: (role) => addTestMember(owner, businessId, role),
    call: (name, request = {}, user = owner) => callFunction(name, { businessId, ...request }, user),
    async pushVouchers(drafts, user = owner) {
      const request = { businessId, vouchers: drafts.map(buildPendingVoucher) };
      return (await callFunction('finalizeInvoiceNumber', request, user)).results;
    },
  };
}

export function buildCurrentContext(user) {
  const createdAt = Date.now();
  return buildContext({ id: randomUUID(), createdBy: user.userId, createdAt, date: getIndiaDate(createdAt) });
}

export const buildCurrentSale = (user, fields = {}) => buildSale(fields, buildCurrentContext(user));

export function createJpeg(byteCount = 100) {
  const bytes = Buffer.alloc(byteCount, randomUUID());
  bytes.set([0xff, 0xd8, 0xff]);
  return bytes.toString('base64');
}

/** Returns "ok", or the failed call's reason or code. */
export const getOutcome = (call) =>
  call.then(
    () => 'ok',
    (error) => error.reason ?? error.code,
  );

/** Repeats `call` while it reports contention, as the app does. */
export async function retryWhileUnavailable(call) {
  try {
    return await call();
  } catch (error) {
    if (error.code !== 'unavailable') throw error;
    return retryWhileUnavailable(call);
  }
}
