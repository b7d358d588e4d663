import { screen } from '@testing-library/react-native';
import { collection, getDocs } from 'firebase/firestore';

import { createUniqueEmail, getSignInCode } from '../../dev/mail/inbox';
import { waitForBooks } from '../../dev/node/device';
import { fillField, pressButton, renderApp, startTestDevice } from '../support/app';

const DEFAULT_ACCOUNTS = [
  'Cash',
  'Bank',
  'UPI',
  'Card',
  'Sales',
  'Purchases',
  'Output CGST',
  'Output SGST',
  'Output IGST',
  'Input CGST',
  'Input SGST',
  'Input IGST',
  'Stock',
  'Capital',
  'Round-off',
];

it('acceptance 1: a new user signs up and sets up a business with zeros and the default accounts', async () => {
  const device = await startTestDevice();
  const email = createUniqueEmail();
  renderApp(device);

  await fillField('E-mail address', email);
  await pressButton('Send code');
  await screen.findByText('Enter your code');
  await fillField('6-digit code', await getSignInCode(email));
  await fillField('Business name', 'Sample Stores');
  await fillField('GSTIN', '27aapfu0939f1zv');
  await screen.findByText('Maharashtra (27)');
  await pressButton('Create business');

  expect(await screen.findByRole('button', { name: 'Today’s sales' })).toHaveTextContent(/₹0\s*0 bills/);
  expect(screen.getByLabelText('To collect ₹0')).toBeOnTheScreen();
  expect(screen.getByLabelText('To pay ₹0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Low stock 0 items')).toBeOnTheScreen();
  const { business } = (await waitForBooks(device)).store.getState();
  const accounts = await getDocs(
    collection(device.services.firebase.firestore, 'businesses', business.id, 'accounts'),
  );
  expect(accounts.docs.map((account) => account.get('name'))).toEqual(
    expect.arrayContaining(DEFAULT_ACCOUNTS),
  );
});
