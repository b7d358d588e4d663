import { createUniqueEmail, getMails } from '../../dev/mail/inbox';
import { callAuth, createTestBusiness, signInUser } from '../support/server';
import { adminFirestore, readDocument } from '../support/serverData';
import { buildCurrentSale, createShop, getOutcome } from './shop';

let shop;

async function openNewShop() {
  shop = await createShop();
}

const sendInvitation = (email, role = 'staff') =>
  shop.call('inviteStaff', { email, displayName: 'Counter 1', role });
const listInvitations = async () => (await shop.call('listInvitations')).invitations;
const readMember = (user) => readDocument(`${shop.root}/members/${user.userId}`);
const readMembership = async (user) =>
  (await readDocument(`users/${user.userId}`))?.memberships[shop.businessId];

describe('inviteStaff', () => {
  beforeEach(openNewShop);

  it('mails a plain-text invitation that names the business', async () => {
    const email = createUniqueEmail();
    await sendInvitation(email);

    expect(await getMails(email)).toMatchObject([
      { text: expect.stringContaining('"Sample Stores"'), html: '' },
    ]);
  });

  it('keeps a business name with line breaks on one line of the mail', async () => {
    const email = createUniqueEmail();
    const { id: businessId } = await createTestBusiness(shop.owner, { name: 'Corner\r\n\r\nBakery' });

    await shop.call('inviteStaff', { businessId, email, displayName: 'Counter 1', role: 'staff' });

    expect(await getMails(email)).toMatchObject([{ text: expect.stringContaining('"Corner Bakery"') }]);
  });

  it('keeps one invitation for an address, with the latest role', async () => {
    const email = createUniqueEmail();
    await sendInvitation(email);
    await sendInvitation(email.toUpperCase(), 'accountant');

    expect(await listInvitations()).toEqual([
      { email, displayName: 'Counter 1', role: 'accountant', invitedAt: expect.any(Number) },
    ]);
  });

  it('turns the invitation into a membership when the address signs in', async () => {
    const email = createUniqueEmail();
    await sendInvitation(email);

    const user = await signInUser(email);

    expect(await readMembership(user)).toEqual({
      businessId: shop.businessId,
      businessName: 'Sample Stores',
      role: 'staff',
      joinedAt: expect.any(Number),
    });
    expect(await listInvitations()).toEqual([]);
  });

  it('adds an existing user at once, beside their own business', async () => {
    const { owner: user, businessId } = await createShop();

    await sendInvitation(user.email, 'accountant');

    expect((await readDocument(`users/${user.userId}`)).memberships).toMatchObject({
      [businessId]: { role: 'owner' },
      [shop.businessId]: { role: 'accountant' },
    });
  });

  it('does not add an account that claimed the address without a code', async () => {
    const email = createUniqueEmail();
    await callAuth('signUp', { email, password: 'unverified', returnSecureToken: true });

    await sendInvitation(email);

    expect(await listInvitations()).toHaveLength(1);
  });

  it("refuses the owner's own address", async () => {
    expect(await getOutcome(sendInvitation(shop.owner.email))).toBe('alreadyMember');
  });

  it('reinstates a removed member', async () => {
    const staff = await shop.addMember('staff');
    await shop.call('updateMember', { action: 'remove', userId: staff.userId });

    await sendInvitation(staff.email);

    expect((await readMember(staff)).removedAt).toBeNull();
  });

  it('refuses the 21st invitation in a day', async () => {
    const sendTimes = Array(19).fill(Date.now());
    await adminFirestore.doc(`invitationLimits/${shop.owner.userId}`).set({ sendTimes });
    await sendInvitation(createUniqueEmail());

    expect(await getOutcome(sendInvitation(createUniqueEmail()))).toBe('rateLimited');
  });
});

describe('updateMember', () => {
  beforeAll(openNewShop);

  it('withdraws an invitation', async () => {
    const email = createUniqueEmail();
    await sendInvitation(email);

    await shop.call('updateMember', { action: 'withdrawInvitation', email });

    expect(await readMembership(await signInUser(email))).toBeUndefined();
  });

  it('changes the role in the member document and the membership', async () => {
    const staff = await shop.addMember('staff');

    await shop.call('updateMember', { action: 'changeRole', userId: staff.userId, role: 'accountant' });

    expect([(await readMember(staff)).role, (await readMembership(staff)).role]).toEqual([
      'accountant',
      'accountant',
    ]);
  });

  it('renames the owner', async () => {
    await shop.call('updateMember', {
      action: 'rename',
      userId: shop.owner.userId,
      displayName: 'Main counter',
    });

    expect((await readMember(shop.owner)).displayName).toBe('Main counter');
  });

  it('lets a member rename themselves', async () => {
    const staff = await shop.addMember('staff');

    await shop.call(
      'updateMember',
      { action: 'rename', userId: staff.userId, displayName: 'Counter 2' },
      staff,
    );

    expect((await readMember(staff)).displayName).toBe('Counter 2');
  });

  it('refuses a member who changes their own role', async () => {
    const staff = await shop.addMember('staff');

    const call = shop.call(
      'updateMember',
      { action: 'changeRole', userId: staff.userId, role: 'accountant' },
      staff,
    );

    expect(await getOutcome(call)).toBe('permission-denied');
  });

  it('refuses a member who withdraws an invitation', async () => {
    const staff = await shop.addMember('staff');

    const call = shop.call(
      'updateMember',
      { action: 'withdrawInvitation', email: createUniqueEmail() },
      staff,
    );

    expect(await getOutcome(call)).toBe('permission-denied');
  });

  it('marks a removed member and deletes their membership', async () => {
    const staff = await shop.addMember('staff');

    await shop.call('updateMember', { action: 'remove', userId: staff.userId });

    expect((await readMember(staff)).removedAt).toEqual(expect.any(Number));
    expect(await readMembership(staff)).toBeUndefined();
  });

  it.each(['staff', 'accountant'])('lets a member with role %s leave', async (role) => {
    const user = await shop.addMember(role);

    await shop.call('updateMember', { action: 'remove', userId: user.userId }, user);

    expect(await readMembership(user)).toBeUndefined();
  });

  it('does not let staff remove another member', async () => {
    const [staff, { userId }] = await Promise.all([shop.addMember('staff'), shop.addMember('accountant')]);

    expect(await getOutcome(shop.call('updateMember', { action: 'remove', userId }, staff))).toBe(
      'permission-denied',
    );
  });

  it('accepts a repeated removal', async () => {
    const { userId } = await shop.addMember('staff');
    await shop.call('updateMember', { action: 'remove', userId });

    expect(await getOutcome(shop.call('updateMember', { action: 'remove', userId }))).toBe('ok');
  });

  it.each([{ action: 'remove' }, { action: 'changeRole', role: 'staff' }])(
    'refuses %j on the owner',
    async (update) => {
      expect(await getOutcome(shop.call('updateMember', { ...update, userId: shop.owner.userId }))).toBe(
        'failed-precondition',
      );
    },
  );

  it('refuses a role for a user who is not a member', async () => {
    const call = shop.call('updateMember', { action: 'changeRole', userId: 'stranger', role: 'staff' });

    expect(await getOutcome(call)).toBe('not-found');
  });

  it('holds no sale of a removed accountant for the owner', async () => {
    const accountant = await shop.addMember('accountant');
    await shop.call('updateMember', { action: 'remove', userId: accountant.userId });

    expect(await shop.pushVouchers([buildCurrentSale(accountant)], accountant)).toMatchObject([
      { code: 'notMember' },
    ]);
  });
});

describe('resolveRejectedVoucher', () => {
  beforeEach(openNewShop);

  it.each([
    ['post', expect.objectContaining({ status: 'posted', sequence: 1 })],
    ['discard', null],
  ])("applies '%s' to the offline sale of a demoted member", async (action, expectedResult) => {
    const staff = await shop.addMember('staff');
    const sale = buildCurrentSale(staff);
    await shop.call('updateMember', { action: 'changeRole', userId: staff.userId, role: 'accountant' });
    expect(await shop.pushVouchers([sale], staff)).toMatchObject([{ status: 'awaitingOwner' }]);

    const { result } = await shop.call('resolveRejectedVoucher', { voucherId: sale.id, action });

    expect(result).toEqual(expectedResult);
    expect(await readDocument(`${shop.root}/rejectedVouchers/${sale.id}`)).toBeUndefined();
  });
});
