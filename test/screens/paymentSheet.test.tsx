import { fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '../../src/domain';
import { fillField, pickDate, pressButton, renderApp } from '../support/app';
import { pressAndroidBack } from '../support/backButton';
import { BARCODE, startStockedShop, submitSearch } from '../support/billing';
import { saveParty } from '../support/saving';

const toggleMethod = async (name) => fireEvent.press(await screen.findByRole('checkbox', { name }));

/** Opens the sheet on UPI, for a customer's bill of ₹118. */
async function openPaymentSheet() {
  const shop = await startStockedShop();
  const party = await saveParty(shop.books);
  renderApp(shop, `/bill?partyId=${party.id}`);
  await submitSearch(BARCODE);
  await pressButton('UPI, card, split');
  await screen.findByText('Take payment');
  return shop;
}

it('asks before closing after a due date was picked', async () => {
  const { books } = await openPaymentSheet();
  await toggleMethod('UPI');
  await pickDate(/Due date/, addDays(books.getToday(), 10));

  await pressAndroidBack();

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('closes without a question when only a method was chosen', async () => {
  await openPaymentSheet();
  await toggleMethod('Card');

  await pressAndroidBack();

  expect(screen.queryByText('Take payment')).toBeNull();
});

it('restores the number of a cheque that is deselected and selected again', async () => {
  await openPaymentSheet();
  await toggleMethod('Cheque');
  await fillField('Cheque number', '004512');

  await toggleMethod('Cheque');
  await toggleMethod('Cheque');

  expect(screen.getByLabelText('Cheque number')).toHaveDisplayValue('004512');
});
