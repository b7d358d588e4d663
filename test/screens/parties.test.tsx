import { screen, waitFor } from '@testing-library/react-native';

import { waitUntil } from '../../dev/node/waitUntil';
import { countParties, findPartyBy, getParty, listAccounts } from '../../src/database';
import { addDays } from '../../src/domain';
import {
  fillField,
  pressButton,
  pressRadio,
  pressTab,
  pressText,
  renderApp,
  startMemberDevice,
  startShop,
} from '../support/app';
import { expectServerToAcceptChanges, getBalance, waitForBalance } from '../support/books';
import { saveParty, saveSale } from '../support/saving';

const NOT_ALLOWED_TEXT = 'Your role cannot open this page. Ask the owner if you need it.';

const waitForParty = (books, type, name) => waitUntil(() => findPartyBy(books.database, type, 'name', name));

describe('the party editor', () => {
  it('saves a supplier with the state of its GSTIN and an opening balance', async () => {
    const shop = await startShop();
    renderApp(shop, '/parties');

    await pressTab('Suppliers');
    await pressButton('Add supplier');
    await fillField('Name', 'Metro Wholesale');
    await fillField('GSTIN', '29aagcb7383j1z4');
    await fillField('Opening balance', '5,000');
    await pressButton('Save');

    expect(await screen.findByText('Cr · you owe')).toBeOnTheScreen();
    expect(await waitForParty(shop.books, 'supplier', 'Metro Wholesale')).toMatchObject({
      party: { gstin: '29AAGCB7383J1Z4', stateCode: '29' },
      balancePaise: -500_000,
    });
    await expectServerToAcceptChanges(shop.books);
  });

  it('shows a wrong mobile number at its field and keeps the typed name', async () => {
    const shop = await startShop();
    renderApp(shop, '/parties/edit');

    await fillField('Name', 'Station Hotel');
    await fillField('Mobile number', '12345');
    await pressButton('Save');

    expect(await screen.findByText('Enter a 10-digit mobile number.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Station Hotel');
    expect(countParties(shop.books.database)).toBe(0);
  });

  it('takes the name and the mobile number from a contact', async () => {
    const shop = await startShop();
    const contact = {
      status: 'picked',
      name: 'Station Hotel',
      phones: ['022 2345', '+91 98765 43210'],
      email: '',
    };
    shop.services.contacts.pickContact.mockResolvedValue(contact);
    renderApp(shop, '/parties/edit');

    await pressButton('Pick from contacts');

    expect(await screen.findByDisplayValue('9876543210')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Station Hotel');
  });
});

describe('the party list and detail', () => {
  it('filters the overdue parties', async () => {
    const shop = await startShop();
    const date = addDays(shop.books.getToday(), -12);
    await saveSale(shop.books, { party: await saveParty(shop.books), dueDate: date }, date);
    await saveParty(shop.books, { name: 'Green Nursery' });
    renderApp(shop, '/parties');

    await pressRadio('Overdue (1)');

    await waitUntil(() => screen.queryByText('Green Nursery') === null);
    expect(screen.getByText('Overdue by 12 days')).toBeOnTheScreen();
  });

  it('archives a party after a confirmation', async () => {
    const shop = await startShop();
    const party = await saveParty(shop.books);
    renderApp(shop, `/parties/${party.id}`);

    await pressButton('More actions');
    await pressText('Archive');
    await screen.findByText('Archive Corner Bakery?');
    await pressButton('Archive');

    await waitFor(() => expect(countParties(shop.books.database, { isArchived: true })).toBe(1));
  });

  it('restores an archived party', async () => {
    const shop = await startShop();
    const party = await saveParty(shop.books, { deleted: true });
    renderApp(shop, `/parties/${party.id}`);

    await pressButton('Restore');

    await waitFor(() => expect(getParty(shop.books.database, party.id).party.deleted).toBe(false));
  });

  it('shares the statement as a PDF', async () => {
    const shop = await startShop();
    const party = await saveParty(shop.books);
    await saveSale(shop.books, { party });
    renderApp(shop, `/parties/${party.id}`);

    await pressButton('Send statement');
    await pressButton('Share PDF');
    await pressText('Other apps');

    await waitFor(() => expect(shop.services.pdf.createFile).toHaveBeenCalled());
    expect(shop.services.pdf.createFile.mock.calls[0][0]).toContain('1,000.00');
  });
});

describe('accounts', () => {
  it('adds an account with an opening balance', async () => {
    const shop = await startShop();
    renderApp(shop, '/accounts');

    await pressButton('Add account');
    await fillField('Account name', 'Shop loan');
    await pressRadio('Liability');
    await fillField('Opening balance', '20000');
    await pressButton('Save');

    expect(await screen.findByText('Cr · you owe')).toBeOnTheScreen();
    expect(listAccounts(shop.books.database).at(-1)).toMatchObject({
      account: { name: 'Shop loan', group: 'liability' },
      balancePaise: -2_000_000,
    });
    await expectServerToAcceptChanges(shop.books);
  });

  it('corrects the opening balance of Cash', async () => {
    const shop = await startShop();
    renderApp(shop, '/accounts/cash');

    for (const amount of [900, 700]) {
      await pressButton('Edit account');
      await fillField('Opening balance', String(amount));
      await pressButton('Save');
      await waitForBalance(shop.books, 'cash', amount * 100);
      await waitUntil(() => screen.queryByLabelText('Save') === null);
    }

    expect(getBalance(shop.books, 'capital')).toBe(-70_000);
    await expectServerToAcceptChanges(shop.books);
  });
});

describe('roles', () => {
  it('shows staff no suppliers, even by a link', async () => {
    const staff = await startMemberDevice(await startShop(), 'staff');
    renderApp(staff, '/parties?type=supplier');

    expect(await screen.findByRole('button', { name: 'Add customer' })).toBeOnTheScreen();
    expect(screen.queryByText('Suppliers')).toBeNull();
    expect(screen.queryByText('To pay')).toBeNull();
  });

  it('does not let staff edit a customer that the owner created', async () => {
    const shop = await startShop();
    const party = await saveParty(shop.books);
    await expectServerToAcceptChanges(shop.books);
    renderApp(await startMemberDevice(shop, 'staff'), `/parties/edit?id=${party.id}`);

    expect(await screen.findByText(NOT_ALLOWED_TEXT)).toBeOnTheScreen();
  });
});
