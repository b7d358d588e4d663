import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { inviteMember } from '../../dev/node/device';
import { waitUntil } from '../../dev/node/waitUntil';
import { darkTheme } from '../../src/theme';
import { fillField, pressButton, pressRadio, renderApp, startMemberDevice, startShop } from '../support/app';
import { saveSale } from '../support/saving';
import { leaveBillInJoinedBusiness } from '../support/settings';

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
