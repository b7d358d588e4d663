import { REPORT_NAMES } from '../../../src/features/reports/model';
import type { Scene } from '../scene';
import { ALL_VARIANTS, PHONE_VARIANTS } from '../variants';

export const REPORT_SCENES: Scene[] = [
  {
    name: 'report-grid',
    user: 'owner',
    async run(app) {
      await app.openPath('/reports');
      await app.captureState('main', ALL_VARIANTS);
    },
  },
  {
    name: 'report-sheets',
    user: 'owner',
    async run(app) {
      await app.openPath('/reports/trial-balance');
      await app.captureState('trial-balance', ALL_VARIANTS);
      await app.pressButton('Export');
      await app.captureState('export');
      await app.closeSheet();
      await app.pressText('Custom');
      await app.captureState('dates');
      await app.closeSheet();

      await app.openPath('/reports/stock-summary');
      await app.pressText('Basmati rice');
      await app.captureState('row');
      await app.closeSheet();

      await app.openPath('/reports/day-close');
      await app.pressButton('Count the cash');
      await app.captureState('count-cash');
    },
  },
  ...REPORT_NAMES.map((name): Scene => ({
    name: `report-${name}`,
    user: 'owner',
    async run(app) {
      await app.openPath(`/reports/${name}`);
      if (name === 'party-statement') await app.pressText('Lakeview Caterers');
      await app.captureState('main', [...PHONE_VARIANTS, 'tablet']);
    },
  })),
];
