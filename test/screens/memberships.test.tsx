import { screen } from '@testing-library/react-native';

import { createUniqueEmail } from '../../dev/mail/inbox';
import { inviteMember, signIn, waitForBooks } from '../../dev/node/device';
import { waitUntil } from '../../dev/node/waitUntil';
import { callFunction } from '../../src/sync/firebase/callFunction';
import {
  expectToast,
  fillField,
  pressButton,
  renderApp,
  startMemberDevice,
  startShop,
  startTestDevice,
} from '../support/app';
import { saveSale } from '../support/saving';

const getBusiness = (books) => books.store.getState().business;
const inviteAsStaff = (shop, email) => inviteMember(shop, { email, role: 'staff', displayName: 'Counter 1' });

async function signInOnNewDevice(email) {
  const device = await startTestDevice();
  await signIn(device, email);
  return device;
}

describe('an invitation to an existing user', () => {
  it('is announced, and leaves their business open', async () => {
    const [shop, bakery] = await Promise.all([startShop(), startShop({ name: 'Corner Bakery' })]);
    renderApp(shop);

    await inviteAsStaff(bakery, shop.email);

    await expectToast(shop, expect.stringMatching(/^You were added to Corner Bakery as Sales executive/));
    expect(shop.session.store.getState().books).toBe(shop.books);
  });

  it.each(['owner', 'staff'])(
    'does not change which business opens on the new phone of a user with role %s',
    async (role) => {
      const [shop, bakery] = await Promise.all([startShop(), startShop({ name: 'Corner Bakery' })]);
      const { email } = role === 'owner' ? shop : await startMemberDevice(shop, role);
      await inviteAsStaff(bakery, email);

      const books = await waitForBooks(await signInOnNewDevice(email));

      expect(getBusiness(books).name).toBe('Sample Stores');
    },
  );

  it('leaves the setup form open until they choose the business', async () => {
    const email = createUniqueEmail();
    const [bakery, device] = await Promise.all([
      startShop({ name: 'Corner Bakery' }),
      signInOnNewDevice(email),
    ]);
    renderApp(device);
    await fillField('Business name', 'Station Hotel');

    await inviteAsStaff(bakery, email);

    await screen.findByText('You were added to Corner Bakery as Sales executive.');
    expect(screen.getByDisplayValue('Station Hotel')).toBeOnTheScreen();
    await pressButton('Open');
    expect(await screen.findByRole('heading', { name: 'Corner Bakery' })).toBeOnTheScreen();
  });
});

describe('leaving a business', () => {
  it('ends the membership', async () => {
    const counter = await startMemberDevice(await startShop(), 'staff');
    renderApp(counter, '/settings');

    await pressButton('Leave this business');
    await pressButton('Leave');

    expect(await screen.findByText('Set up your business')).toBeOnTheScreen();
  });

  it('waits for the changes that are not synced', async () => {
    const counter = await startMemberDevice(await startShop(), 'staff');
    counter.services.network.setConnected(false);
    await saveSale(counter.books);
    renderApp(counter, '/settings');

    await pressButton('Leave this business');

    await expectToast(counter, expect.stringMatching(/^Some changes on this phone have not synced/));
  });
});

it('shows a toast when a business that is not on screen refuses a change', async () => {
  const [shop, bakery] = await Promise.all([startShop(), startShop({ name: 'Corner Bakery' })]);
  const businessId = getBusiness(bakery.books).id;
  await inviteAsStaff(bakery, shop.email);
  await waitUntil(() => shop.session.store.getState().memberships.length === 2);
  await shop.session.switchBusiness(businessId);
  const bakeryBooks = await waitForBooks(shop);
  shop.services.network.setConnected(false);
  await saveSale(bakeryBooks);
  await shop.session.switchBusiness(getBusiness(shop.books).id);
  const { userId } = shop.session.store.getState().user;
  await callFunction(bakery.services.firebase, 'updateMember', {
    businessId,
    action: 'changeRole',
    userId,
    role: 'accountant',
  });
  renderApp(shop);

  shop.services.network.setConnected(true);

  await expectToast(shop, expect.stringMatching(/^Not synced in Corner Bakery: /));
});
