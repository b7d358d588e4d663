import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTab, pressText, renderApp, startShop } from '../support/app';
import { waitForInvoice } from '../support/billing';
import { saveStockedItem } from '../support/saving';

it('acceptance 6: selling 1 of 6 at reorder level 5 raises a notification and lists the item as low', async () => {
  const shop = await startShop();
  await saveStockedItem(shop.books, { reorderLevelMilli: 5000 }, 6);
  await saveStockedItem(shop.books, { name: 'Tube light', reorderLevelMilli: 5000 }, 6);
  renderApp(shop, '/bill');

  await pressText('LED bulb');
  await pressButton('Cash ₹118');
  await waitForInvoice();

  await waitFor(() =>
    expect(shop.services.notifications.show.mock.calls).toMatchObject([[{ title: 'Low stock: LED bulb' }]]),
  );
  screen.unmount();
  renderApp(shop, '/items');
  await screen.findByText('Tube light');
  await pressTab('Low stock (1)');
  await waitFor(() => expect(screen.queryByText('Tube light')).toBeNull());
  expect(screen.getByText('LED bulb')).toBeOnTheScreen();
});
