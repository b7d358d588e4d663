import type { Driver } from '../driver';
import type { Scene } from '../scene';
import { ALL_VARIANTS, PHONE_VARIANTS } from '../variants';

const PRICE_LIST_ROWS = [
  'Item name,SKU,Unit,Sale rate,Purchase rate,GST rate,Opening stock',
  'Mango pickle 500 g,PKL-500,pcs,180,130,5,24',
  'Groundnut oil,OIL-GN,ltr,210,172,5,40',
  'Basmati rice,RICE-01,kg,125,89,5,',
  'Jaggery,JAG-01,kg,sixty,48,0,10',
];

export function chooseCsvFile(app: Driver, rows: string[]): Promise<void> {
  const buffer = Buffer.from(rows.join('\n'));
  return app.chooseFile('Choose a file', { name: 'prices.csv', mimeType: 'text/csv', buffer });
}

export const IMPORT_SCENES: Scene[] = [
  {
    name: 'import',
    user: 'owner',
    async run(app) {
      await app.openPath('/import');
      await app.captureState('start', ALL_VARIANTS);

      await app.pressText('Parties');
      await app.captureState('start-parties');
      await app.pressText('Items');
      await chooseCsvFile(app, PRICE_LIST_ROWS.slice(0, 1));
      await app.waitForText(/^This sheet has no rows/);
      await app.captureState('file-error');

      await chooseCsvFile(app, PRICE_LIST_ROWS);
      await app.waitForText('Match the columns');
      await app.captureState('columns', PHONE_VARIANTS);
      await app.pressFirstRow('Sale rate');
      await app.captureState('column-picker');
      await app.closeSheet();

      await app.pressButton('Check the rows');
      await app.waitForText('Check and import');
      await app.captureState('problems', ALL_VARIANTS);
      await app.pressText('New');
      await app.captureState('new-rows');

      await app.pressButton(/^Import \d/);
      await app.waitForText('See your items');
      await app.captureState('result', PHONE_VARIANTS);
    },
  },
];
