import { createUniqueEmail } from '../../dev/mail/inbox';
import { waitUntil } from '../../dev/node/waitUntil';
import { SYSTEM_ACCOUNTS } from '../../src/domain';
import { buildProfile } from '../support/builders';
import { callAuth, callFunction, signInUser } from '../support/server';
import { adminFirestore, readCollection, readDocument } from '../support/serverData';
import { buildCurrentSale, createJpeg, createShop, getOutcome } from './shop';

describe('createBusiness', () => {
  let shop;

  beforeAll(async () => {
    shop = await createShop();
  });

  it('makes the caller the owner', async () => {
    const { userId, email } = shop.owner;

    expect(await readCollection(`${shop.root}/members`)).toEqual([
      { userId, email, displayName: 'Owner', role: 'owner', removedAt: null },
    ]);
  });

  it("lists the business in the caller's memberships", async () => {
    const { businessId } = shop;

    expect(await readDocument(`users/${shop.owner.userId}`)).toEqual({
      memberships: { [businessId]: { businessId, businessName: 'Sample Stores', role: 'owner' } },
    });
  });

  it('creates the system accounts', async () => {
    const accounts = await readCollection(`${shop.root}/accounts`);

    expect(accounts.map((account) => account.id).sort()).toEqual(Object.keys(SYSTEM_ACCOUNTS).sort());
  });

  it('returns the first business for a repeated call', async () => {
    const response = await shop.call('createBusiness', {
      profile: buildProfile({ name: 'Other' }),
      ownerName: 'Other',
    });

    expect(response.business).toEqual(shop.business);
  });
});

describe('syncBusinessName', () => {
  it("copies a new name into a member's membership", async () => {
    const shop = await createShop();
    const staff = await shop.addMember('staff');
    const readName = async () =>
      (await readDocument(`users/${staff.userId}`)).memberships[shop.businessId].businessName;

    await adminFirestore.doc(shop.root).update({ name: 'Corner Bakery' });
    await waitUntil(async () => (await readName()) !== 'Sample Stores');

    expect(await readName()).toBe('Corner Bakery');
  });
});

describe('deleteAccount', () => {
  const deleteAccount = (user, businessNames = []) => callFunction('deleteAccount', { businessNames }, user);

  it("keeps everything without the business's name", async () => {
    const shop = await createShop();

    expect(await getOutcome(deleteAccount(shop.owner, ['Other']))).toBe('nameMismatch');
    expect(await readDocument(shop.root)).toBeDefined();
  });

  describe('by an owner', () => {
    let shop;
    let staff;

    beforeAll(async () => {
      shop = await createShop();
      staff = await shop.addMember('staff');
      await shop.call('inviteStaff', { email: createUniqueEmail(), displayName: 'Counter 2', role: 'staff' });
      await shop.pushVouchers([buildCurrentSale(shop.owner)]);
      await shop.call('uploadAttachment', { attachmentId: 'logo', voucherId: null, base64: createJpeg() });
      await deleteAccount(shop.owner, ['Sample Stores']);
    });

    it('deletes the business and all its collections', async () => {
      expect(await readDocument(shop.root)).toBeUndefined();
      expect(await adminFirestore.doc(shop.root).listCollections()).toEqual([]);
    });

    it('deletes its invitations', async () => {
      expect(
        (await adminFirestore.collection('invites').where('businessId', '==', shop.businessId).get()).size,
      ).toBe(0);
    });

    it("removes it from the other members' memberships", async () => {
      expect(await readDocument(`users/${staff.userId}`)).toEqual({ memberships: {} });
    });

    it('deletes the user document and the account', async () => {
      expect(await readDocument(`users/${shop.owner.userId}`)).toBeUndefined();
      expect((await callAuth('lookup', { idToken: shop.owner.idToken })).error.message).toBe(
        'USER_NOT_FOUND',
      );
    });

    it('lets the address start again as a new user', async () => {
      expect((await signInUser(shop.owner.email)).userId).not.toBe(shop.owner.userId);
    });
  });

  it('erases the address from a business that removed the user earlier', async () => {
    const shop = await createShop();
    const staff = await shop.addMember('staff');
    await shop.call('updateMember', { action: 'remove', userId: staff.userId });

    await deleteAccount(staff);

    expect(await readDocument(`${shop.root}/members/${staff.userId}`)).toMatchObject({ email: '' });
  });

  it('keeps the bills and the seller name of a staff member, and erases their address', async () => {
    const shop = await createShop();
    const staff = await shop.addMember('staff');
    await shop.pushVouchers([buildCurrentSale(staff)], staff);

    await deleteAccount(staff);

    expect(await readCollection(`${shop.root}/vouchers`)).toHaveLength(1);
    expect(await readDocument(`${shop.root}/members/${staff.userId}`)).toMatchObject({
      displayName: 'Counter 1',
      email: '',
      removedAt: expect.any(Number),
    });
  });
});
