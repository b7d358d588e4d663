import kebabCase from 'lodash/kebabCase';

import type { Scene } from '../scene';
import { ALL_VARIANTS, PHONE_VARIANTS } from '../variants';

export const BOOKS_SCENES: Scene[] = [
  {
    name: 'home',
    user: 'owner',
    async run(app) {
      await app.captureState('main', ALL_VARIANTS);
      await app.openPath('/more');
      await app.captureState('more', ALL_VARIANTS);
    },
  },
  {
    name: 'item',
    user: 'owner',
    async run(app) {
      await app.openPath('/items');
      await app.captureState('list', ALL_VARIANTS);
      await app.pressButton('Sort items');
      await app.captureState('sort');
      await app.closeSheet();
      await app.fillField('Search items', 'Papaya');
      await app.captureState('no-results');

      await app.fillField('Search items', 'Basmati');
      await app.pressText('Basmati rice');
      await app.captureState('detail', ALL_VARIANTS);
      await app.pressButton('Archive item');
      await app.captureState('archive');
      await app.closeSheet();
      await app.pressButton('Edit item');
      await app.captureState('edit');
      await app.pressButton('Back');
      await app.pressText('Adjust stock');
      await app.captureState('adjustment', PHONE_VARIANTS);
      await app.pressButton('Item');
      await app.captureState('picker');
      await app.returnToHome();

      await app.openPath('/items/edit');
      await app.captureState('form', ALL_VARIANTS);
      await app.pressButton('Other');
      await app.captureState('gst-rates');
      await app.closeSheet();
      await app.pressButton('Scan barcode');
      await app.captureState('scanner');
      await app.closeSheet();
      await app.pressButton('Save item');
      await app.captureState('form-error');
      await app.fillField('Item name', 'Mango');
      await app.pressButton('Back');
      await app.captureState('discard');
    },
  },
  {
    name: 'party',
    user: 'owner',
    async run(app) {
      await app.openPath('/parties');
      await app.captureState('list', ALL_VARIANTS);
      await app.pressText('Suppliers');
      await app.captureState('suppliers');
      await app.pressText('Customers');
      await app.pressText('Lakeview Caterers');
      await app.captureState('ledger', ALL_VARIANTS);
      await app.pressText(/^Unpaid bills/);
      await app.captureState('unpaid');
      await app.pressButton('Send statement');
      await app.captureState('statement');
      await app.closeSheet();
      await app.pressButton('More actions');
      await app.captureState('menu');
      await app.pressText('Archive');
      await app.captureState('archive');
      await app.closeSheet();

      await app.pressButton('Record receipt');
      await app.fillField('Amount received', '2000');
      await app.captureState('receipt', ALL_VARIANTS);
      await app.returnToHome();

      await app.openPath('/parties/edit?type=customer');
      await app.captureState('form', PHONE_VARIANTS);
      await app.fillField('GSTIN', '29ABCDE');
      await app.pressButton('Save');
      await app.captureState('form-error');
      await app.pressButton('Pick from contacts');
      await app.captureState('contacts-denied');
      await app.closeSheets();
      await app.fillField('GSTIN', '');
      await app.fillField('Name', 'Station Hotel');
      await app.pressButton('Save');
      await app.captureState('duplicate');
    },
  },
  {
    name: 'voucher',
    user: 'owner',
    async run(app) {
      await app.openPath('/vouchers');
      await app.captureState('list', ALL_VARIANTS);
      await app.pressButton('Status');
      await app.captureState('status-filter');
      await app.closeSheet();
      await app.pressButton('Date');
      await app.captureState('date-filter');
      await app.closeSheet();
      await app.pressButton('New entry');
      await app.captureState('new-entry', PHONE_VARIANTS);
      await app.closeSheet();

      await app.fillField('Search number, party or note', 'Station');
      await app.captureState('search');
      await app.pressFirstRow(/Station Hotel.*INV/);
      await app.captureState('detail', ALL_VARIANTS);
      await app.pressButton('More actions');
      await app.captureState('menu');
      await app.pressText('Cancel this entry');
      await app.captureState('cancel', PHONE_VARIANTS);
      await app.closeSheet();
      await app.pressButton('More actions');
      await app.pressText('Cancel and correct');
      await app.captureState('correct');
      await app.closeSheet();
      await app.pressButton('More actions');
      await app.pressText('Return items');
      await app.captureState('return', PHONE_VARIANTS);
    },
  },
  {
    name: 'voucher-type',
    user: 'owner',
    async run(app) {
      for (const type of ['purchase', 'payment', 'journal', 'creditNote', 'adjustment', 'reversal']) {
        await app.openPath(`/vouchers?type=${type}`);
        await app.pressFirstRow(/\/\d{4}/);
        await app.captureState(kebabCase(type));
        await app.returnToHome();
      }
    },
  },
  {
    name: 'money',
    user: 'owner',
    async run(app) {
      await app.openPath('/vouchers/payment');
      await app.pressText('Expense');
      await app.captureState('expense');
      await app.pressButton('Paid for');
      await app.captureState('accounts');
      await app.closeSheet();
      await app.pressButton('Save');
      await app.captureState('expense-error');
      await app.returnToHome();

      await app.openPath('/vouchers/transfer');
      await app.captureState('transfer', PHONE_VARIANTS);
      await app.returnToHome();
      await app.openPath('/vouchers/journal');
      await app.captureState('journal', PHONE_VARIANTS);
      await app.pressButton('Save');
      await app.captureState('journal-error');
    },
  },
  {
    name: 'account',
    user: 'owner',
    async run(app) {
      await app.openPath('/accounts');
      await app.captureState('list', ALL_VARIANTS);
      await app.pressButton('Add account');
      await app.captureState('form');
      await app.closeSheet();
      await app.openPath('/accounts/bank');
      await app.captureState('ledger', ALL_VARIANTS);
      await app.pressButton('Edit account');
      await app.captureState('edit');
    },
  },
];
