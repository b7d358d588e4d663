import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getItem, listItems } from '../../src/database';
import { fillField, pressButton, renderApp, startMemberDevice, startShop } from '../support/app';
import { saveStockedItem, sellItem } from '../support/saving';

async function fillNewItem() {
  await fillField('Item name', 'Basmati rice');
  await fillField('Sale rate', '₹ 1,200.50');
  fireEvent.press(screen.getByRole('radio', { name: '5%' }));
}

it('values opening stock at the purchase rate', async () => {
  const shop = await startShop();
  renderApp(shop, '/items/edit');

  await fillNewItem();
  await fillField('Purchase rate', '900');
  await fillField('Opening quantity', '2.5');
  await pressButton('Save item');

  await waitFor(() =>
    expect(listItems(shop.books.database, { limit: 2 })).toMatchObject([
      { item: { saleRatePaise: 120_050 }, qtyMilli: 2500, valuePaise: 225_000 },
    ]),
  );
});

it('names the item that already has a barcode', async () => {
  const shop = await startShop();
  await saveStockedItem(shop.books, { barcode: '8901234567890' }, 6);
  renderApp(shop, '/items/edit');

  await fillNewItem();
  await fillField('Barcode', '8901234567890');
  await pressButton('Save item');

  expect(await screen.findByText('LED bulb already has this barcode.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Basmati rice');
});

it('shows an error at a negative opening quantity', async () => {
  renderApp(await startShop(), '/items/edit');

  await fillNewItem();
  await fillField('Opening quantity', '-3');
  await pressButton('Save item');

  expect(await screen.findByText('This cannot be below zero.')).toBeOnTheScreen();
});

it('does not ask a composition business why the GST is 0%', async () => {
  renderApp(await startShop({ registration: 'composition' }), '/items/edit');

  expect(await screen.findByRole('radio', { name: '0%' })).toBeChecked();
  expect(screen.queryByText('Why is the GST 0%?')).toBeNull();
});

it('asks before leaving a changed item', async () => {
  renderApp(await startShop(), '/items/edit');

  await fillField('Item name', 'Basmati rice');
  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  await pressButton('Keep editing');
});

it('posts the difference from a counted quantity', async () => {
  const shop = await startShop();
  const item = await saveStockedItem(shop.books, {}, 6);
  renderApp(shop, `/items/${item.id}`);

  await pressButton('Set counted quantity');
  await fillField('Counted quantity', '4');
  await pressButton('Save adjustment');

  expect(await screen.findByText('−2 pcs')).toBeOnTheScreen();
});

it('keeps the stock of an archived item', async () => {
  const shop = await startShop();
  const item = await saveStockedItem(shop.books, {}, 6);
  renderApp(shop, `/items/${item.id}`);

  await pressButton('Archive item');
  await pressButton('Archive');

  await screen.findByText('Restore item');
  expect(getItem(shop.books.database, item.id)).toMatchObject({ item: { deleted: true }, qtyMilli: 6000 });
});

it('notifies the owner when a sale on another device reaches the reorder level', async () => {
  const shop = await startShop();
  const item = await saveStockedItem(shop.books, { reorderLevelMilli: 5000 }, 6);
  await shop.books.syncNow();
  const staff = await startMemberDevice(shop, 'staff');
  renderApp(shop);
  await screen.findByText('Sample Stores');

  await sellItem(staff.books, item, 1);

  await waitFor(() =>
    expect(shop.services.notifications.show).toHaveBeenCalledWith({
      title: 'Low stock: LED bulb',
      body: '5 pcs left. Time to order more.',
      path: `/items/${item.id}`,
    }),
  );
});

it('opens the item when its notification is tapped', async () => {
  const shop = await startShop();
  const item = await saveStockedItem(shop.books, {}, 6);
  renderApp(shop);
  await screen.findByText('Sample Stores');

  shop.services.notifications.subscribeToTaps.mock.lastCall[0](`/items/${item.id}`);

  expect(await screen.findByText('Stock in and out')).toBeOnTheScreen();
});

it('shows staff the quantity and no value', async () => {
  const shop = await startShop();
  await saveStockedItem(shop.books, {}, 6);
  await shop.books.syncNow();

  renderApp(await startMemberDevice(shop, 'staff'), '/items');

  expect(await screen.findByText('6 pcs')).toBeOnTheScreen();
  expect(screen.queryByText('Stock value')).toBeNull();
});

it('refuses a deep link to the item editor for staff', async () => {
  renderApp(await startMemberDevice(await startShop(), 'staff'), '/items/edit');

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});
