import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createUniqueEmail, getSignInCode } from '../../dev/mail/inbox';
import { createBusiness, signIn, waitForEmptyOutbox } from '../../dev/node/device';
import { confirmAction } from '../../src/components';
import { listVouchers } from '../../src/database';
import { SessionContext } from '../../src/features/session';
import { useAccountDeletion } from '../../src/features/settings/hooks/useAccountDeletion';
import { ServicesContext } from '../../src/services';
import {
  expectToast,
  fillField,
  pressButton,
  renderApp,
  startMemberDevice,
  startShop,
  startTestDevice,
} from '../support/app';
import { saveParty, saveSale } from '../support/saving';
import { leaveBillInJoinedBusiness } from '../support/settings';

async function signInThroughScreens(email) {
  await fillField('E-mail address', email);
  await pressButton('Send code');
  await screen.findByText('Enter your code');
  await fillField('6-digit code', await getSignInCode(email));
}

const getStoredText = async ({ services: { storage } }) =>
  JSON.stringify(await storage.multiGet(await storage.getAllKeys()));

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
