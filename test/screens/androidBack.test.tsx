import { screen, waitFor } from '@testing-library/react-native';

import { createUniqueEmail } from '../../dev/mail/inbox';
import { fillField, pressButton, renderApp, startTestDevice } from '../support/app';
import { pressAndroidBack } from '../support/backButton';
import { openBillWithItem, SEARCH_LABEL } from '../support/billing';

it('returns from the sign-in code to the e-mail address', async () => {
  const email = createUniqueEmail();
  renderApp(await startTestDevice());
  await fillField('E-mail address', email);
  await pressButton('Send code');
  await screen.findByText('Enter your code');

  await pressAndroidBack();

  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue(email);
});

it('closes the search results of a bill', async () => {
  await openBillWithItem();
  await fillField(SEARCH_LABEL, 'Jaggery');
  await screen.findByText('Nothing matches “Jaggery”.');

  await pressAndroidBack();

  await waitFor(() => expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue(''));
});

it('closes only the top sheet', async () => {
  await openBillWithItem();
  await pressButton('Date, place of supply, note');
  await pressButton('Place of supply');
  await screen.findByText('Bihar (10)');

  await pressAndroidBack();

  await waitFor(() => expect(screen.queryByText('Bihar (10)')).toBeNull());
  expect(screen.getByText('Bill details')).toBeOnTheScreen();
});
