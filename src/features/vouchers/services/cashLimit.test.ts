import { buildParty, buildSale } from '../../../../test/support/builders';
import { createTestDatabase, postVouchers } from '../../../../test/support/database';
import { createLine, createPayment } from '../../../domain';
import { reachesCashLimit } from './cashLimit';

const party = buildParty();
const database = createTestDatabase();

postVouchers(
  database,
  buildSale({
    party,
    lines: [createLine({ description: 'Goods', ratePaise: 30_000_000 })],
    payments: [createPayment('cash', 15_000_000), createPayment('upi', 15_000_000)],
  }),
);

it.each([
  ['₹50,000 on the same day', {}, true],
  ['₹49,999.99 on the same day', { cashPaise: 4_999_999 }, false],
  ['₹50,000 on the next day', { date: '2026-06-16' }, false],
  ['₹50,000 paid to the party', { direction: 'payment' }, false],
  ['₹50,000 from a walk-in', { partyId: null }, false],
  ['₹2,00,000 from a walk-in', { partyId: null, cashPaise: 20_000_000 }, true],
])('after ₹1,50,000 in cash from a party, checks %s against the limit', (_case, fields, expected) => {
  const entry = {
    direction: 'receipt',
    partyId: party.id,
    date: '2026-06-15',
    cashPaise: 5_000_000,
    ...fields,
  };

  expect(reachesCashLimit(database, entry)).toBe(expected);
});
