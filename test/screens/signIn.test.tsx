import { fireEvent, screen } from '@testing-library/react-native';

import { createUniqueEmail, getSignInCode } from '../../dev/mail/inbox';
import { signIn } from '../../dev/node/device';
import { fillField, pressButton, renderApp, startShop, startTestDevice } from '../support/app';
import { saveParty } from '../support/saving';

afterEach(() => jest.restoreAllMocks());

async function renderSetup() {
  const device = await startTestDevice();
  await signIn(device, createUniqueEmail());
  renderApp(device);
}

it('shows the remaining attempts under a wrong code', async () => {
  const email = createUniqueEmail();
  renderApp(await startTestDevice());
  await fillField('E-mail address', email);
  await pressButton('Send code');
  await screen.findByText('Enter your code');

  await fillField('6-digit code', (await getSignInCode(email)) === '000000' ? '111111' : '000000');

  expect(await screen.findByText('That code is wrong. 4 tries left.')).toBeOnTheScreen();
});

it('keeps the e-mail address when the server is unreachable', async () => {
  const device = await startTestDevice();
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  renderApp(device);

  await fillField('E-mail address', 'shop@example.com');
  await pressButton('Send code');

  expect(await screen.findByText("Can't reach server, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('shop@example.com');
});

it('keeps the business name when the GSTIN is wrong', async () => {
  await renderSetup();

  await fillField('Business name', 'Sample Stores');
  await fillField('GSTIN', '27AAPFU0939F1ZW');
  await pressButton('Create business');

  expect(await screen.findByText('This GSTIN is not valid. Check all 15 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Sample Stores');
});

it('does not ask a composition business whether its prices include GST', async () => {
  await renderSetup();

  await fillField('GSTIN', '27AAPFU0939F1ZV');
  fireEvent.press(await screen.findByRole('radio', { name: 'Composition' }));

  expect(screen.queryByText('Do your prices include GST?')).toBeNull();
});

it('does not count a supplier as the first customer', async () => {
  const shop = await startShop();
  await saveParty(shop.books, { type: 'supplier' });
  renderApp(shop);

  expect(await screen.findByText('Keep their khata and send reminders')).toBeOnTheScreen();
});

it('opens the dashboard after a restart without a network', async () => {
  const shop = await startShop();
  await shop.session.stop();
  shop.services.network.setConnected(false);

  renderApp(await startTestDevice(shop.services));

  expect(await screen.findByText('Sample Stores')).toBeOnTheScreen();
});

it('applies the chosen theme to native dialogs', async () => {
  const shop = await startShop();
  renderApp(shop);

  await pressButton('Use dark theme');

  await screen.findByLabelText('Use light theme');
  expect(shop.services.setNativeTheme).toHaveBeenLastCalledWith('dark');
});

it('keeps the chosen theme after a restart', async () => {
  const shop = await startShop();
  const { unmount } = renderApp(shop);
  await pressButton('Use dark theme');
  await screen.findByLabelText('Use light theme');
  unmount();

  renderApp(shop);

  expect(await screen.findByLabelText('Use light theme')).toBeOnTheScreen();
});

it('follows the language of the phone', async () => {
  const device = await startTestDevice();

  renderApp({ ...device, services: { ...device.services, systemLanguage: 'hi' } });

  expect(await screen.findByText('कोड भेजें')).toBeOnTheScreen();
});
