import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  createBusiness,
  inviteMember,
  signIn,
  waitForBooks,
  waitForEmptyOutbox,
} from '../../dev/node/device';
import { createUniqueEmail, getSignInCode } from '../../dev/mail/inbox';
import { waitUntil } from '../../dev/node/waitUntil';
import { confirmAction } from '../../src/components';
import { listVouchers } from '../../src/database';
import { SessionContext } from '../../src/features/session';
import { useAccountDeletion } from '../../src/features/settings/hooks/useAccountDeletion';
import { ServicesContext } from '../../src/services';
import { darkTheme } from '../../src/theme';
import {
  expectToast,
  fillField,
  pressButton,
  pressRadio,
  renderApp,
  startMemberDevice,
  startShop,
  startTestDevice,
} from '../support/app';
import { saveParty, saveSale } from '../support/saving';

async function signInThroughScreens(email) {
  await fillField('E-mail address', email);
  await pressButton('Send code');
  await screen.findByText('Enter your code');
  await fillField('6-digit code', await getSignInCode(email));
}

const getStoredText = async ({ services: { storage } }) =>
  JSON.stringify(await storage.multiGet(await storage.getAllKeys()));

describe('preferences', () => {
  it('changes the language to Hindi', async () => {
    renderApp(await startShop(), '/settings');

    await pressRadio('हिन्दी');

    expect(await screen.findByText('स्टाफ़ और भूमिकाएँ')).toBeOnTheScreen();
  });

  it('changes the theme to dark', async () => {
    renderApp(await startShop(), '/settings');

    await pressRadio('Dark');

    expect(await screen.findByText('Printers')).toHaveStyle({ color: darkTheme.colors.text });
  });
});

it('puts the changed display name on the next bill', async () => {
  const shop = await startShop();
  renderApp(shop, '/settings');

  await pressButton(shop.email);
  await fillField('Name', 'Main counter');
  await pressButton('Save');
  await screen.findByText('Main counter');

  expect((await saveSale(shop.books)).createdByName).toBe('Main counter');
});

it('switches to another business and opens its Home', async () => {
  const [shop, bakery] = await Promise.all([startShop(), startShop({ name: 'Corner Bakery' })]);
  await inviteMember(bakery, { email: shop.email, role: 'accountant', displayName: 'Accounts' });
  renderApp(shop, '/settings');

  await pressButton('Switch business');
  await pressButton('Corner Bakery');

  expect(await screen.findByRole('heading', { name: 'Corner Bakery' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New bill' })).toBeNull();
});

/** A staff member bills offline, and then switches to a business of their own. */
async function leaveBillInJoinedBusiness() {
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

it('shows which other business has changes that are not synced', async () => {
  renderApp(await leaveBillInJoinedBusiness(), '/settings');

  await pressButton('Switch business');

  expect(await screen.findByText(/· 1 change not synced$/)).toBeOnTheScreen();
});

it('leaves a business whose first sync cannot finish', async () => {
  const [shop, bakery] = await Promise.all([startShop(), startShop({ name: 'Corner Bakery' })]);
  await inviteMember(bakery, { email: shop.email, role: 'staff', displayName: 'Counter 1' });
  await waitUntil(() => shop.session.store.getState().memberships.length === 2);
  shop.services.network.setConnected(false);
  await shop.session.switchBusiness(bakery.books.store.getState().business.id);
  renderApp(shop);

  await pressButton('Switch business');
  await pressButton('Sample Stores');

  expect(await screen.findByRole('heading', { name: 'Sample Stores' })).toBeOnTheScreen();
});

it('opens the privacy policy from About', async () => {
  const shop = await startShop();
  renderApp(shop, '/settings');

  await pressButton('About Tarazu');
  await pressButton('Privacy policy');

  expect(shop.services.links.openUrl).toHaveBeenCalledWith('https://example.com/privacy');
});

describe('signing out', () => {
  it('withdraws a question that was open', async () => {
    const shop = await startShop();
    renderApp(shop, '/settings');
    await screen.findByText('Sync status');
    const answer = confirmAction({ title: 'Discard the bill?', message: '', confirmLabel: 'Discard' });

    await shop.session.signOut();

    expect(await answer).toBe(false);
  });

  it('warns of a change in a business that is not open', async () => {
    renderApp(await leaveBillInJoinedBusiness(), '/settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 change has not reached the server/)).toBeOnTheScreen();
  });

  it('asks first in Business Setup', async () => {
    const device = await startTestDevice();
    await signIn(device, createUniqueEmail());
    renderApp(device);

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('warns on the retry screen when the books cannot be opened', async () => {
    const shop = await startShop();
    shop.services.network.setConnected(false);
    await saveSale(shop.books);
    await shop.session.stop();
    jest.spyOn(shop.services.databases, 'open').mockRejectedValue(new Error('The disk is full'));
    await shop.session.start();
    renderApp(shop);

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 change has not reached the server/)).toBeOnTheScreen();
  });

  it('warns while the outbox is not empty', async () => {
    const shop = await startShop();
    shop.services.network.setConnected(false);
    await saveSale(shop.books);
    renderApp(shop, '/settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 change has not reached the server/)).toBeOnTheScreen();
  });

  it('shows the next user nothing of the previous one', async () => {
    const [shop, bakeryDevice] = await Promise.all([startShop(), startTestDevice()]);
    const bakeryEmail = createUniqueEmail();
    await signIn(bakeryDevice, bakeryEmail);
    await createBusiness(bakeryDevice, { name: 'Station Bakery' });
    shop.services.network.setConnected(false);
    await saveSale(shop.books, { party: await saveParty(shop.books, { name: 'Lakeview Caterers' }) });
    renderApp(shop, '/settings');
    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    await screen.findByLabelText('E-mail address');
    shop.services.network.setConnected(true);

    await signInThroughScreens(bakeryEmail);

    await screen.findByRole('heading', { name: 'Station Bakery' });
    expect(screen.getByLabelText('To collect ₹0')).toBeOnTheScreen();
    act(() => router.push('/parties'));
    await screen.findByRole('heading', { name: 'Parties' });
    act(() => router.push('/settings/sync'));
    expect(await screen.findByLabelText('Changes pending 0')).toBeOnTheScreen();
    expect(screen.queryByText(/Lakeview|Sample Stores/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('account deletion', () => {
  it('refuses an owner who types another name', async () => {
    renderApp(await startShop(), '/settings/delete-account');

    await fillField('Type “Sample Stores” to confirm', 'Sample');
    await pressButton('Delete my account');

    expect(await screen.findByText('Type the name exactly as shown.')).toBeOnTheScreen();
  });

  it('offers the export first', async () => {
    const shop = await startShop();
    renderApp(shop, '/settings/delete-account');

    await pressButton('Export all data');

    await waitFor(() =>
      expect(shop.services.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ mimeType: 'application/json' }),
      ),
    );
  });

  it("deletes an owner's business on the server and on the device", async () => {
    const shop = await startShop();
    const businessId = shop.books.store.getState().business.id;
    await saveSale(shop.books);
    await waitForEmptyOutbox(shop.books);
    renderApp(shop, '/settings/delete-account');

    await fillField('Type “Sample Stores” to confirm', 'sample stores ');
    await pressButton('Delete my account');

    await expectToast(shop, 'Your account was deleted');
    expect(await getStoredText(shop)).not.toContain(businessId);
    await signInThroughScreens(shop.email);
    expect(await screen.findByRole('button', { name: 'Create business' })).toBeOnTheScreen();
  });

  it("leaves a staff member's bills with the business", async () => {
    const shop = await startShop();
    const counter = await startMemberDevice(shop, 'staff');
    await saveSale(counter.books);
    renderApp(counter, '/settings/delete-account');

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await expectToast(counter, 'Your account was deleted');
    await shop.books.syncNow();
    expect(listVouchers(shop.books.database, { limit: 10 })).toMatchObject([{ totalPaise: 100_000 }]);
  });

  it('is refused while a bill for a business that is not open cannot be pushed', async () => {
    const shop = await leaveBillInJoinedBusiness();
    const onError = jest.fn();
    const { result } = renderHook(() => useAccountDeletion(onError), {
      wrapper: ({ children }) => (
        <ServicesContext value={shop.services}>
          <SessionContext value={shop.session}>{children}</SessionContext>
        </ServicesContext>
      ),
    });

    await result.current(['Sample Stores']);

    expect(onError).toHaveBeenCalledWith(expect.stringContaining('have not reached the owner'));
  });

  it('is available in Business Setup', async () => {
    const device = await startTestDevice();
    await signIn(device, createUniqueEmail());
    renderApp(device);

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await expectToast(device, 'Your account was deleted');
    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });
});

describe.each(['staff', 'accountant'])('the %s role', (role) => {
  it("has no link to the owner's settings", async () => {
    renderApp(await startMemberDevice(await startShop(), role), '/settings');
    await screen.findByText('Sync status');

    expect(screen.queryByText(/Business profile|Staff and roles|Export all data/)).toBeNull();
  });

  it("cannot open the owner's settings by deep link", async () => {
    renderApp(await startMemberDevice(await startShop(), role), '/settings');
    await screen.findByText('Sync status');

    for (const path of ['/settings/business', '/settings/staff', '/settings/invite', '/settings/review']) {
      act(() => router.push(path));
      expect(await screen.findByText('Not available')).toBeOnTheScreen();
      await pressButton('Back');
      await screen.findByText('Sync status');
    }
  });
});
