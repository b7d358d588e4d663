import { sql } from 'drizzle-orm';
import times from 'lodash/times';

import { buildSale } from '../../../test/support/builders';
import { createTestDatabase, postVouchers } from '../../../test/support/database';

const FORCED_MERGE_SEGMENT_COUNT = 16;

it('keeps each level of the voucher index below the size at which a commit merges all of it', () => {
  const database = createTestDatabase();

  const segmentCounts = times(80, () => {
    postVouchers(database, buildSale());
    return database.values(sql`select count(*) from voucherSearch_segdir group by level`).flat();
  });

  expect(Math.max(...segmentCounts.flat())).toBeLessThan(FORCED_MERGE_SEGMENT_COUNT);
});
