import { randomUUID } from 'node:crypto';

import { createUniqueEmail } from '../../dev/mail/inbox';
import { buildProfile } from '../support/builders';
import { callAuth, callFunction, signInUser } from '../support/server';
import { buildCurrentSale, createJpeg, createShop, getOutcome } from './shop';

let shop;
let users;

beforeAll(async () => {
  shop = await createShop();
  users = {
    owner: shop.owner,
    staff: await shop.addMember('staff'),
    accountant: await shop.addMember('accountant'),
    removed: await shop.addMember('staff'),
    otherOwner: (await createShop()).owner,
  };
  await shop.call('updateMember', { action: 'remove', userId: users.removed.userId });
  await shop.call('uploadAttachment', { attachmentId: 'logo', voucherId: null, base64: createJpeg() });
});

/** Builders of a valid request, without `businessId`. */
const REQUESTS = {
  createBusiness: () => ({ profile: buildProfile(), ownerName: 'Owner' }),
  inviteStaff: () => ({ email: createUniqueEmail(), displayName: 'Counter 2', role: 'staff' }),
  listInvitations: () => ({}),
  updateMember: () => ({ action: 'rename', userId: shop.owner.userId, displayName: 'Counter 3' }),
  finalizeInvoiceNumber: () => ({ vouchers: [] }),
  resolveRejectedVoucher: () => ({ voucherId: 'missing', action: 'discard' }),
  uploadAttachment: () => ({ attachmentId: randomUUID(), voucherId: null, base64: createJpeg() }),
  downloadAttachment: () => ({ attachmentId: 'logo' }),
  removeAttachment: () => ({ attachmentId: randomUUID() }),
  deleteAccount: () => ({ businessNames: [] }),
};

describe('authorization', () => {
  it.each(Object.keys(REQUESTS))('%s refuses a signed-out caller', async (name) => {
    const call = callFunction(name, { businessId: shop.businessId, ...REQUESTS[name]() });

    expect(await getOutcome(call)).toBe('unauthenticated');
  });

  it.each([
    ['inviteStaff', ['owner']],
    ['listInvitations', ['owner']],
    ['updateMember', ['owner']],
    ['resolveRejectedVoucher', ['owner']],
    ['uploadAttachment', ['owner']],
    ['removeAttachment', ['owner', 'staff']],
    ['downloadAttachment', ['owner', 'staff', 'accountant']],
  ])('%s serves %j only', async (name, allowedActors) => {
    for (const [actor, user] of Object.entries(users)) {
      const outcome = await getOutcome(shop.call(name, REQUESTS[name](), user));

      expect([actor, outcome]).toEqual([actor, allowedActors.includes(actor) ? 'ok' : 'permission-denied']);
    }
  });

  it.each([
    ['owner', { status: 'posted' }],
    ['staff', { status: 'posted' }],
    ['accountant', { status: 'refused', code: 'roleNotAllowed' }],
    ['removed', { status: 'awaitingOwner' }],
    ['otherOwner', { status: 'refused', code: 'notMember' }],
  ])('finalizeInvoiceNumber answers a sale by %s with %j', async (actor, expectedResult) => {
    expect(await shop.pushVouchers([buildCurrentSale(users[actor])], users[actor])).toMatchObject([
      expectedResult,
    ]);
  });

  it("createBusiness refuses the id of another user's business", async () => {
    const call = shop.call('createBusiness', REQUESTS.createBusiness(), users.otherOwner);

    expect(await getOutcome(call)).toBe('already-exists');
  });
});

describe('a caller who has not entered a code for their address', () => {
  const createBusiness = (user) =>
    callFunction('createBusiness', { businessId: randomUUID(), ...REQUESTS.createBusiness() }, user);

  it('is refused after signing up with a password', async () => {
    const credentials = { email: createUniqueEmail(), password: 'unverified', returnSecureToken: true };

    expect(await getOutcome(createBusiness(await callAuth('signUp', credentials)))).toBe('unauthenticated');
  });

  it('is refused after signing up anonymously', async () => {
    const user = await callAuth('signUp', { returnSecureToken: true });

    expect(await getOutcome(shop.call('finalizeInvoiceNumber', { vouchers: [] }, user))).toBe(
      'unauthenticated',
    );
  });

  it('cannot create a business under an address that they set through the Auth API', async () => {
    const user = await signInUser();
    await callAuth('update', { idToken: user.idToken, email: createUniqueEmail() });

    expect(await getOutcome(createBusiness(user))).toBe('unauthenticated');
  });
});

describe('malformed requests', () => {
  it.each([...Object.keys(REQUESTS), 'requestCode', 'verifyCode'])('%s refuses null', async (name) => {
    expect(await getOutcome(callFunction(name, null, shop.owner))).toBe('invalid-argument');
  });

  it.each(Object.keys(REQUESTS).filter((name) => name !== 'deleteAccount'))(
    '%s refuses a businessId that is a path',
    async (name) => {
      const call = shop.call(name, { ...REQUESTS[name](), businessId: `${shop.businessId}/items/bulb` });

      expect(await getOutcome(call)).toBe('invalid-argument');
    },
  );

  it.each([
    ['createBusiness', 'an unknown profile field', { profile: buildProfile({ plan: 'premium' }) }],
    [
      'createBusiness',
      'a wrong GSTIN check character',
      { profile: buildProfile({ gstin: '27AAPFU0939F1ZA' }) },
    ],
    ['createBusiness', 'a state that contradicts the GSTIN', { profile: buildProfile({ stateCode: '29' }) }],
    ['createBusiness', 'an unknown state', { profile: buildProfile({ gstin: '', stateCode: '55' }) }],
    ['inviteStaff', 'the owner role', { role: 'owner' }],
    ['inviteStaff', 'an invalid address', { email: 'counter' }],
    ['inviteStaff', 'an empty name', { displayName: '' }],
    ['updateMember', 'an unknown action', { action: 'promote' }],
    ['updateMember', 'the owner role', { action: 'changeRole', role: 'owner' }],
    ['updateMember', 'a numeric userId', { userId: 7 }],
    ['finalizeInvoiceNumber', 'a voucher without an id', { vouchers: [{}] }],
    ['finalizeInvoiceNumber', '101 vouchers', { vouchers: Array(101).fill({ id: 'sale' }) }],
    ['finalizeInvoiceNumber', 'over 1 MB', { vouchers: [{ id: 'sale', note: 'x'.repeat(1_000_000) }] }],
    ['resolveRejectedVoucher', 'an unknown action', { action: 'edit' }],
    ['uploadAttachment', 'a missing voucherId', { voucherId: undefined }],
    ['uploadAttachment', 'numeric content', { base64: 7 }],
    ['downloadAttachment', 'an attachmentId that is a path', { attachmentId: 'logo/chunks/0' }],
    ['deleteAccount', 'names that are not a list', { businessNames: 'Sample Stores' }],
  ])('%s refuses %s', async (name, _description, fields) => {
    expect(await getOutcome(shop.call(name, { ...REQUESTS[name](), ...fields }))).toBe('invalid-argument');
  });
});
