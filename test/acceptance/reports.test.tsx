import { screen } from '@testing-library/react-native';

import { createItemLine, createMoneyVoucher, createPayment, createPurchase } from '../../src/domain';
import { pressText, renderApp, startShop } from '../support/app';
import { buildItem, buildParty, buildSale } from '../support/builders';

it('acceptance 9: after several vouchers, the Trial Balance’s debit total equals its credit total', async () => {
  const shop = await startShop();
  const { books } = shop;
  const item = buildItem(books.createRecordMetadata());
  const customer = buildParty(books.createRecordMetadata());
  const supplier = buildParty({
    ...books.createRecordMetadata(),
    type: 'supplier',
    gstin: '27AAACR5055K1Z7',
  });
  await books.saveRecords([
    { collection: 'items', record: item },
    { collection: 'parties', record: customer },
    { collection: 'parties', record: supplier },
  ]);
  await books.saveVoucher(
    createPurchase(books.createVoucherContext(), {
      party: supplier,
      isGst: true,
      lines: [createItemLine(item, { qtyMilli: 10_000, ratePaise: 7000 })],
      billDiscountPaise: 0,
      payments: [],
      claimsInputCredit: true,
    }),
  );
  const lines = [createItemLine(item, { qtyMilli: 2000 })];
  await books.saveVoucher(buildSale({ party: customer, lines }, books.createVoucherContext()));
  const payments = [createPayment('upi', 10_000)];
  await books.saveVoucher(
    createMoneyVoucher(books.createVoucherContext(), 'receipt', { party: customer, payments }),
  );
  renderApp(shop, '/reports');

  await pressText('Trial Balance');

  await screen.findByText('Debits and credits match');
  // Debits: UPI 100, Input GST 126, Customers 136, Purchases 700. Credits: Output GST 36, Suppliers 826, Sales 200.
  expect(screen.getByRole('button', { name: 'Total' })).toHaveTextContent('Total1,062.001,062.00');
});
