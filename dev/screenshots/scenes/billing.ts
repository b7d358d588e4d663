import type { Driver } from '../driver';
import type { Scene } from '../scene';
import { ALL_VARIANTS, PHONE_VARIANTS } from '../variants';

const SEARCH_LABEL = 'Name, SKU or barcode';

async function addSampleLines(app: Driver): Promise<void> {
  for (const name of ['Basmati rice', 'LED bulb 9 W', 'Detergent 1 kg']) {
    await app.submitField(SEARCH_LABEL, name);
  }
  await app.pressButton('One more LED bulb 9 W');
}

export const BILLING_SCENES: Scene[] = [
  {
    name: 'bill',
    user: 'owner',
    async run(app) {
      await app.openPath('/bill');
      await app.captureState('empty');

      await addSampleLines(app);
      await app.captureState('cart', ALL_VARIANTS);

      await app.fillField(SEARCH_LABEL, 'b');
      await app.captureState('search', PHONE_VARIANTS);
      await app.submitField(SEARCH_LABEL, '8901234567890');
      await app.captureState('unknown-code');
      await app.pressButton('Add as a new item');
      await app.captureState('new-item');
      await app.closeSheet();
      await app.fillField(SEARCH_LABEL, '');

      await app.pressButton('Scan barcode');
      await app.captureState('scanner');
      await app.pressButton('Stop scanning');

      await app.pressButton('Edit Basmati rice');
      await app.captureState('line', PHONE_VARIANTS);
      await app.closeSheet();
      await app.pressText('Add an amount');
      await app.fillField('Amount', '50');
      await app.pressButton('Add');
      await app.captureState('amount-without-gst-rate', PHONE_VARIANTS);
      await app.closeSheet();
      await app.pressText('Add discount or charges');
      await app.captureState('discount');
      await app.pressText('Add a charge, such as delivery');
      await app.captureState('charge');
      await app.closeSheet();
      await app.pressText('Date, place of supply, note');
      await app.captureState('details');
      await app.closeSheet();
      await app.pressButton('Hold or resume a bill');
      await app.captureState('hold');
      await app.fillField('Name for this bill', 'Table 4');
      await app.pressButton('Hold bill');
      await app.pressButton('Hold or resume a bill');
      await app.captureState('held', PHONE_VARIANTS);
      await app.pressText('Table 4');
      await app.pressButton('Change customer');
      await app.captureState('customers');
      await app.pressText('Add customer');
      await app.captureState('new-customer');
      await app.closeSheets();

      await app.pressButton('UPI, card, split');
      await app.page.getByRole('checkbox', { name: 'Cash' }).click();
      await app.fillField('Cash amount', '200');
      await app.pressText('Left to pay');
      await app.captureState('payment', ALL_VARIANTS);

      await app.pressButton('Save bill');
      await app.waitForText('Saved and paid');
      await app.waitForText(/^INV/);
      await app.captureState('invoice', ALL_VARIANTS);

      await app.pressButton('Share');
      await app.captureState('share');
      await app.closeSheet();
      await app.pressButton('Print thermal');
      await app.captureState('no-printer');
      await app.closeSheet();
      await app.pressButton('Add proof photo');
      await app.captureState('proof-source');
      await app.closeSheet();

      const buffer = await app.page.getByTitle(/^Preview of/).screenshot();
      await app.pressButton('Add proof photo');
      await app.chooseFile('Choose from gallery', { name: 'proof.png', mimeType: 'image/png', buffer });
      await app.pressButton('Proof photo 1');
      await app.captureState('proof');
      await app.pressButton('Remove photo');
      await app.captureState('proof-removal');
      await app.pressButton('Cancel');
      await app.closeSheet();
      await app.captureState('invoice-with-proof');
    },
  },
  {
    name: 'purchase',
    user: 'owner',
    async run(app) {
      await app.openPath('/purchase');
      await app.pressButton('Change supplier');
      await app.pressText('City Wholesale Market');
      await app.submitField(SEARCH_LABEL, 'Basmati rice');
      await app.captureState('cart', PHONE_VARIANTS);

      await app.pressText('Add bill number and date');
      await app.captureState('details');
      await app.closeSheet();
      await app.pressButton('Pay later');
      await app.captureState('payment');
    },
  },
  {
    name: 'estimate',
    user: 'owner',
    async run(app) {
      await app.openPath('/estimates');
      await app.captureState('list', ALL_VARIANTS);
      await app.pressFirstRow('Lakeview Caterers');
      await app.captureState('preview', PHONE_VARIANTS);
      await app.pressButton('More actions');
      await app.captureState('menu');
      await app.pressText('Cancel estimate');
      await app.captureState('cancel');
      await app.returnToHome();

      await app.openPath('/estimates/edit');
      await addSampleLines(app);
      await app.captureState('editor', PHONE_VARIANTS);
    },
  },
  {
    name: 'offline',
    user: 'owner',
    async run(app) {
      await app.page.context().setOffline(true);
      await app.openPath('/bill');
      await addSampleLines(app);
      await app.pressButton(/^Cash ₹/);
      await app.waitForText('Next bill');
      await app.captureState('invoice', PHONE_VARIANTS);

      await app.openPath('/parties');
      await app.captureState('parties');
      await app.openPath('/settings/sync');
      await app.captureState('sync', PHONE_VARIANTS);
      await app.openPath('/settings/staff');
      await app.captureState('staff');
    },
  },
];
