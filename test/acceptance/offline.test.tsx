import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { waitForEmptyOutbox } from '../../dev/node/device';
import { routes } from '../../src/features/routes';
import { pressButton, renderApp, startMemberDevice, startShop } from '../support/app';
import { submitSearch } from '../support/billing';
import { saveStockedItem } from '../support/saving';

it('acceptance 10: a bill made in airplane mode syncs on reconnection and appears on a second device', async () => {
  const shop = await startShop();
  await saveStockedItem(shop.books, { sku: 'LED-09' });
  await waitForEmptyOutbox(shop.books);
  const counter = await startMemberDevice(shop, 'staff');
  await counter.books.syncNow();
  counter.services.network.setConnected(false);
  renderApp(counter, '/bill');
  await screen.findByText('Offline – 0 changes pending');

  await submitSearch('LED-09');
  await pressButton('Cash ₹118');
  await screen.findByText('Offline – 1 change pending');
  act(() => router.push(routes.syncStatus));
  expect(await screen.findByLabelText('Changes pending 1')).toBeOnTheScreen();

  counter.services.network.setConnected(true);
  expect(await screen.findByLabelText('Changes pending 0')).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();

  screen.unmount();
  renderApp(shop, '/vouchers');
  expect(await screen.findByRole('button', { name: /INV\/\d{4}\/0001$/ })).toHaveTextContent(/Walk-in.*₹118/);
});
