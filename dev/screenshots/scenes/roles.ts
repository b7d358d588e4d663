import type { Scene } from '../scene';
import { PHONE_VARIANTS } from '../variants';

export const ROLE_SCENES: Scene[] = [
  {
    name: 'staff',
    user: 'staff',
    async run(app) {
      await app.captureState('home', PHONE_VARIANTS);

      for (const name of ['parties', 'items', 'reports', 'more', 'vouchers', 'settings']) {
        await app.openPath(`/${name}`);
        await app.captureState(name);
      }

      await app.pressText('Leave this business');
      await app.captureState('leave');
      await app.returnToHome();

      await app.openPath('/purchase');
      await app.captureState('not-allowed');
    },
  },
  {
    name: 'accountant',
    user: 'accountant',
    async run(app) {
      await app.captureState('home');

      for (const name of ['more', 'vouchers', 'parties']) {
        await app.openPath(`/${name}`);
        await app.captureState(name);
      }

      await app.pressText('Lakeview Caterers');
      await app.captureState('party');
    },
  },
];
