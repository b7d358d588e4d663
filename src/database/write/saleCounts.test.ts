import times from 'lodash/times';

import { buildItem, buildSale } from '../../../test/support/builders';
import { createTestDatabase, postVouchers, saveRecords } from '../../../test/support/database';
import { createItemLine } from '../../domain';
import { items } from '../schema';

it('counts every line of an item whose sales take several steps', () => {
  const database = createTestDatabase();
  const item = buildItem();
  const buildLongSale = () => buildSale({ lines: times(300, () => createItemLine(item)) });
  postVouchers(database, ...times(4, buildLongSale));

  saveRecords(database, { items: [item] });

  expect(database.select().from(items).get().saleCount).toBe(1200);
});
