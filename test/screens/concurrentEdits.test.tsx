import { act, screen, waitFor } from '@testing-library/react-native';

import { getRecord } from '../../src/database';
import { createOpeningBalance } from '../../src/domain';
import { fillField, pressButton, renderApp, startShop } from '../support/app';
import { saveCostedItem } from '../support/billing';
import { expectServerToAcceptChanges, getBalance } from '../support/books';
import { saveParty } from '../support/saving';

// Each test changes the books while a screen is open, as a sync from another device does.

const saveItemRate = (books, item) =>
  act(() => books.saveRecords([{ collection: 'items', record: { ...item, saleRatePaise: 12_000 } }]));

it('keeps a changed rate when the item is renamed', async () => {
  const { books, ...shop } = await startShop();
  const item = await saveCostedItem(books);
  renderApp(shop, `/items/edit?id=${item.id}`);
  await fillField('Item name', 'LED tube');

  await saveItemRate(books, item);
  await pressButton('Save item');

  await waitFor(() => expect(getRecord(books.database, 'items', item.id).name).toBe('LED tube'));
  expect(getRecord(books.database, 'items', item.id).saleRatePaise).toBe(12_000);
});

it('keeps a changed rate when the item is archived', async () => {
  const { books, ...shop } = await startShop();
  const item = await saveCostedItem(books);
  renderApp(shop, `/items/${item.id}`);
  await pressButton('Archive item');

  await saveItemRate(books, item);
  await pressButton('Archive');

  await screen.findByText('Restore item');
  expect(getRecord(books.database, 'items', item.id).saleRatePaise).toBe(12_000);
});

it('keeps a new opening balance when the party is renamed', async () => {
  const { books, ...shop } = await startShop();
  const party = await saveParty(books);
  renderApp(shop, `/parties/edit?id=${party.id}`);
  await fillField('Name', 'Station Hotel');

  await act(() => books.saveVoucher(createOpeningBalance(books.createVoucherContext(), { party }, 500_000)));
  await pressButton('Save');

  await waitFor(() => expect(getRecord(books.database, 'parties', party.id).name).toBe('Station Hotel'));
  expect(getBalance(books, party.id)).toBe(500_000);
});

it('keeps a new books lock when the business is renamed', async () => {
  const { books, ...shop } = await startShop();
  renderApp(shop, '/settings/business');
  await fillField('Business name', 'Corner Stores');

  await act(() => books.saveProfile({ booksLockedThrough: '2026-03-31' }));
  await pressButton('Save');

  await waitFor(() => expect(books.store.getState().business.name).toBe('Corner Stores'));
  await expectServerToAcceptChanges(books);
  expect(books.store.getState().business).toMatchObject({
    name: 'Corner Stores',
    booksLockedThrough: '2026-03-31',
  });
});
