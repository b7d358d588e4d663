import type { Scene } from '../scene';

export const ROLE_SCENES: Scene[] = [
  {
    name: 'staff',
    user: 'staff',
    async run(app) {
      await app.captureState('home');

      for (const name of ['items', 'reports', 'more', 'settings']) {
        await app.openPath(`/${name}`);
        await app.captureState(name);
      }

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
