import { screen } from '@testing-library/react-native';

import { waitForEmptyOutbox } from '../../dev/node/device';
import { pressText, renderApp, startMemberDevice, startShop } from '../support/app';
import { saveSale } from '../support/saving';

it.each([
  ['the banner', '/', 'Restoring your books, 1,200 of 1,00,000. Balances are incomplete.'],
  ['a progress bar', '/settings/sync', '1,200 of 1,00,000'],
])('groups the digits of the counts in %s', async (_name, path, expected) => {
  const shop = await startShop();
  const historyProgress = { loadedCount: 1200, totalCount: 100_000 };
  shop.books.store.setState(({ status }) => ({ status: { ...status, historyProgress } }));
  renderApp(shop, path);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

describe('Home', () => {
  it('shows no first steps while the history is being restored', async () => {
    const shop = await startShop();
    const historyProgress = { loadedCount: 0, totalCount: 250 };
    shop.books.store.setState(({ status }) => ({ status: { ...status, historyProgress } }));
    renderApp(shop, '/');

    expect(await screen.findByText(/Charts appear when your books are restored/)).toBeOnTheScreen();
    expect(screen.queryByText('First steps')).toBeNull();
  });

  it('links to a refused change', async () => {
    const shop = await startShop();
    const counter = await startMemberDevice(shop, 'staff');
    shop.services.network.setConnected(false);
    await saveSale(shop.books, { convertedFromEstimateId: 'estimate' });
    await saveSale(counter.books, { convertedFromEstimateId: 'estimate' });
    await waitForEmptyOutbox(counter.books);
    shop.services.network.setConnected(true);
    renderApp(shop, '/');

    await pressText('1 change is not in your books. Check it now.');

    expect(await screen.findByText('This estimate is already an invoice.')).toBeOnTheScreen();
  });
});
