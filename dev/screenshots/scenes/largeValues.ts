import type { Scene } from '../scene';
import { ALL_VARIANTS, PHONE_VARIANTS } from '../variants';

export const LARGE_VALUE_SCENES: Scene[] = [
  {
    name: 'large-books',
    user: 'wholesaler',
    async run(app) {
      await app.captureState('home', PHONE_VARIANTS);
      await app.openPath('/items');
      await app.captureState('items', PHONE_VARIANTS);
      await app.pressText(/^Ultra HD/);
      await app.captureState('item', PHONE_VARIANTS);
      await app.pressButton('Back');

      await app.openPath('/parties');
      await app.captureState('parties', PHONE_VARIANTS);
      await app.pressText(/^Park School/);
      await app.captureState('party', PHONE_VARIANTS);

      await app.pressText('Received by cheque');
      await app.captureState('receipt', PHONE_VARIANTS);
      await app.pressButton('More actions');
      await app.pressText('Cheque bounced');
      await app.captureState('bounce');
      await app.closeSheet();

      await app.openPath('/vouchers');
      await app.captureState('vouchers', PHONE_VARIANTS);
      await app.openPath('/reports/trial-balance');
      await app.captureState('trial-balance', PHONE_VARIANTS);
      await app.openPath('/reports/day-book');
      await app.captureState('day-book', PHONE_VARIANTS);
      await app.openPath('/reports/gst-attention');
      await app.captureState('gst-attention', PHONE_VARIANTS);
    },
  },
  {
    name: 'large-bill',
    user: 'wholesaler',
    async run(app) {
      await app.openPath('/bill');
      await app.pressText(/^Ultra HD/);
      await app.pressButton('Change customer');
      await app.pressText(/^Park School/);
      await app.captureState('cart', ALL_VARIANTS);

      await app.pressButton(/^Cash/);
      await app.captureState('cash-limit');
      await app.closeSheets();

      await app.pressButton('Pay later');
      await app.captureState('payment', PHONE_VARIANTS);
      await app.pressButton('Save bill');
      await app.waitForText('Next bill');
      await app.captureState('invoice', PHONE_VARIANTS);
    },
  },
];
