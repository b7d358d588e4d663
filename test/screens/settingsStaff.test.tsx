import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUniqueEmail } from '../../dev/mail/inbox';
import { createBusiness, inviteMember, signIn, waitForEmptyOutbox } from '../../dev/node/device';
import { waitUntil } from '../../dev/node/waitUntil';
import { getParty, getVoucher } from '../../src/database';
import { createMoneyVoucher, createPayment, DAY_MS } from '../../src/domain';
import { systemScheduler } from '../../src/services/scheduler';
import { createTestServices } from '../fakes/services';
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
import { updateMember } from '../support/settings';

const waitForPostedVoucher = ({ books }, { id }) =>
  waitUntil(() => getVoucher(books.database, id)?.number && getVoucher(books.database, id));

describe('invitations', () => {
  it('leads the invited user to the business, not to Business Setup', async () => {
    const shop = await startShop();
    const email = createUniqueEmail();
    renderApp(shop, '/settings/staff');
    await pressButton('Invite staff');
    await fillField('Name', 'Accounts');
    await fillField('E-mail address', email);
    fireEvent.press(screen.getByRole('radio', { name: 'Accountant' }));
    await pressButton('Send invitation');
    await screen.findByText('Invited, not signed in yet');
    screen.unmount();

    const device = await startTestDevice();
    await signIn(device, email);
    renderApp(device, '/more');

    expect(await screen.findByText('Sample Stores · Accountant')).toBeOnTheScreen();
  });

  it('explains an address that is already a member, and keeps the form', async () => {
    const shop = await startShop();
    renderApp(shop, '/settings/invite');

    await fillField('Name', 'Counter 1');
    await fillField('E-mail address', shop.email);
    await pressButton('Send invitation');

    expect(await screen.findByText('This person is already in your business.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Counter 1');
  });

  it('withdraws an invitation', async () => {
    const shop = await startShop();
    await inviteMember(shop, { email: createUniqueEmail(), role: 'staff', displayName: 'Counter 2' });
    renderApp(shop, '/settings/staff');

    await pressButton('Counter 2');
    await pressButton('Withdraw invitation');
    await pressButton('Withdraw');

    expect(await screen.findByText('Work together')).toBeOnTheScreen();
  });
});

describe('members', () => {
  async function openMemberSheet() {
    const shop = await startShop();
    const counter = await startMemberDevice(shop, 'staff');
    renderApp(shop, '/settings/staff');
    await pressButton('Counter 1');
    return { shop, counter };
  }

  it('changes a role', async () => {
    const { shop } = await openMemberSheet();

    await pressButton('Make accountant');
    await pressButton('Change role');

    await expectToast(shop, 'Role changed');
    expect(await screen.findByRole('button', { name: 'Accountant' })).toHaveTextContent(/Counter 1/);
  });

  it('removes a member', async () => {
    const { counter } = await openMemberSheet();

    await pressButton('Remove from business');
    await pressButton('Remove');

    expect(await screen.findByText('Work together')).toBeOnTheScreen();
    await waitFor(() => expect(counter.session.store.getState().phase).toBe('needsBusiness'));
  });

  it('disables changes offline', async () => {
    const { shop } = await openMemberSheet();

    shop.services.network.setConnected(false);

    await screen.findByText('You are offline. This needs the internet.');
    expect(screen.getByRole('button', { name: 'Remove from business' })).toBeDisabled();
  });
});

describe('offline bills of a demoted member', () => {
  async function holdSales(saleCount) {
    const shop = await startShop();
    const counter = await startMemberDevice(shop, 'staff');
    counter.services.network.setConnected(false);
    const sales = [];
    while (sales.length < saleCount) sales.push(await saveSale(counter.books));
    await updateMember(shop, counter, { action: 'changeRole', role: 'accountant' });
    counter.services.network.setConnected(true);
    return { shop, counter, sales };
  }

  it('are counted in Settings', async () => {
    const { shop } = await holdSales(2);
    renderApp(shop, '/settings');

    expect(await screen.findByRole('button', { name: '2 to review' })).toHaveTextContent(/Staff and roles/);
  });

  it('are announced on Home and posted by the owner', async () => {
    const { shop, sales } = await holdSales(1);
    renderApp(shop);

    await pressButton('1 entry by former sales staff is not in your books yet.');
    await pressButton('Sale · Walk-in');
    await screen.findByText('Goods');
    await pressButton('Post to books');

    await screen.findByText('Nothing to review');
    expect(await waitForPostedVoucher(shop, sales[0])).toMatchObject({ createdByName: 'Counter 1' });
  });

  it('are all posted in the order of creation', async () => {
    const { shop, sales } = await holdSales(3);
    renderApp(shop, '/settings/review');

    await pressButton('Post all 3');
    await pressButton('Post to books');

    const vouchers = await Promise.all(sales.map((sale) => waitForPostedVoucher(shop, sale)));
    expect(vouchers.map(({ sequence }) => sequence)).toEqual([1, 2, 3]);
  });

  it('stay discarded when their creator retries', async () => {
    const { shop, counter } = await holdSales(1);
    renderApp(shop, '/settings/review');
    await pressButton('Sale · Walk-in');
    await pressButton('Discard');
    await pressButton('Discard for good');
    await screen.findByText('Nothing to review');
    screen.unmount();
    renderApp(counter, '/settings/sync');

    await pressButton('Retry');

    expect(await screen.findByText('The owner reviewed this entry and discarded it.')).toBeOnTheScreen();
  });
});

describe('a refused conversion', () => {
  /** Two devices convert one estimate, and the owner's is the second to sync. */
  async function refuseConversion() {
    const shop = await startShop();
    const counter = await startMemberDevice(shop, 'staff');
    shop.services.network.setConnected(false);
    const sale = await saveSale(shop.books, { convertedFromEstimateId: 'estimate' });
    await saveSale(counter.books, { convertedFromEstimateId: 'estimate' });
    await waitForEmptyOutbox(counter.books);
    renderApp(shop, '/settings/sync');
    await screen.findByText('Offline – 1 change pending');
    shop.services.network.setConnected(true);
    return { shop, sale };
  }

  it('shows a toast with the reason', async () => {
    const { shop } = await refuseConversion();

    await expectToast(shop, 'Not synced: This estimate is already an invoice.');
  });

  it('is saved as a new bill', async () => {
    const { shop, sale } = await refuseConversion();

    await pressButton('Save as new bill');
    await pressButton('Check payment and save');
    await pressButton('Save bill');

    expect(await waitForPostedVoucher(shop, sale)).toMatchObject({
      sequence: 2,
      convertedFromEstimateId: null,
    });
    expect(shop.books.store.getState().rejectedChanges).toEqual([]);
  });

  it('is discarded after a confirmation', async () => {
    await refuseConversion();

    await pressButton('Discard');
    await pressButton('Discard for good');

    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
  });
});

it('discards a refused receipt once it has been entered again', async () => {
  let clockErrorMs = 0;
  const scheduler = { ...systemScheduler, getTime: () => Date.now() + clockErrorMs };
  const device = await startTestDevice({ ...createTestServices(), scheduler });
  await signIn(device, createUniqueEmail());
  const books = await createBusiness(device);
  const party = await saveParty(books);
  await books.syncNow();
  device.services.network.setConnected(false);
  clockErrorMs = 3 * DAY_MS;
  await books.saveVoucher(
    createMoneyVoucher(books.createVoucherContext(), 'receipt', {
      party,
      payments: [createPayment('cash', 40_000)],
    }),
  );
  clockErrorMs = 0;
  device.services.network.setConnected(true);
  renderApp(device, '/settings/sync');

  await pressButton('Enter again');
  await fillField('Amount received', '400');
  await pressButton('Save');
  await expectToast(device, 'Money in of ₹400 saved');
  await pressButton('Back');
  await pressButton('Yes, discard the copy');

  await screen.findByText('Everything is backed up');
  expect(getParty(books.database, party.id).balancePaise).toBe(-40_000);
});
