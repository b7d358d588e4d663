import times from 'lodash/times';

import { createItemLine, createOpeningStock, createReversal, linkOpening } from '../../../src/domain';
import { buildContext, buildItem, buildSale } from '../../../test/support/builders';
import { createLedger } from '../../../test/support/serverLedger';
import { VOUCHERS_PER_UPGRADE_PAGE } from './openingStocks';

const POSTED = expect.stringMatching(/\/2627\/\d{4}$/);
const [sugar, rice, tea] = times(3, () => buildItem());

function buildStock(...items) {
  const entries = items.map((item) => ({ item, qtyMilli: 10_000, ratePaise: 5000 }));
  return linkOpening(createOpeningStock(buildContext(), entries));
}

const buildReversal = (original) =>
  createReversal(buildContext(), original, { reason: 'Mistake', keepsPaymentsAsAdvance: false });

async function pushSeparately(ledger, drafts) {
  const outcomes = [];
  for (const draft of drafts) outcomes.push(...(await ledger.pushVouchers([draft])));
  return outcomes;
}

describe.each([
  ['in one call', (drafts) => createLedger().pushVouchers(drafts)],
  ['in separate calls', (drafts) => pushSeparately(createLedger(), drafts)],
])('opening stocks %s', (_name, pushVouchers) => {
  it.each([
    ['the last item of both', [sugar, tea], [rice, tea]],
    ['the only item of the first', [tea], [rice, tea]],
    ['the only item of the second', [rice, tea], [tea]],
  ])('refuses the second when they share %s', async (_case, firstItems, secondItems) => {
    const outcomes = await pushVouchers([buildStock(...firstItems), buildStock(...secondItems)]);

    expect(outcomes).toEqual([POSTED, 'openingChanged']);
  });

  it('refuses a repeated item on a voucher without a link', async () => {
    const unlinkedStock = { ...buildStock(tea), originalVoucherId: null };

    expect(await pushVouchers([buildStock(tea), unlinkedStock])).toEqual([POSTED, 'openingChanged']);
  });

  it('posts the other items of a refused voucher', async () => {
    const outcomes = await pushVouchers([buildStock(sugar, tea), buildStock(rice, tea), buildStock(rice)]);

    expect(outcomes).toEqual([POSTED, 'openingChanged', POSTED]);
  });

  it('posts the items of a cancelled voucher again', async () => {
    const first = buildStock(sugar, tea);

    const outcomes = await pushVouchers([first, buildReversal(first), buildStock(rice, tea, sugar)]);

    expect(outcomes).toEqual([POSTED, POSTED, POSTED]);
  });

  it('refuses an item that got a new opening stock after a cancellation', async () => {
    const first = buildStock(sugar, tea);

    const outcomes = await pushVouchers([
      first,
      buildReversal(first),
      buildStock(rice, tea),
      buildStock(tea),
    ]);

    expect(outcomes).toEqual([POSTED, POSTED, POSTED, 'openingChanged']);
  });
});

it('returns the same number when an opening stock is sent again', async () => {
  const stock = buildStock(sugar, tea);

  expect(await pushSeparately(createLedger(), [stock, stock])).toEqual(['OPN/2627/0001', 'OPN/2627/0001']);
});

describe('a business whose opening vouchers are not indexed', () => {
  async function createUnindexedLedger(drafts) {
    const ledger = createLedger();
    await ledger.pushVouchers(drafts);
    ledger.documents.openingStocks.clear();
    ledger.documents.upgrades.clear();
    return ledger;
  }

  it('refuses an item of each stored voucher, over several pages', async () => {
    const items = times(VOUCHERS_PER_UPGRADE_PAGE + 1, () => buildItem());
    const ledger = await createUnindexedLedger(items.map((item) => buildStock(buildItem(), item)));

    const outcomes = await ledger.pushVouchers(items.map((item) => buildStock(item)));

    expect(outcomes).toEqual(items.map(() => 'openingChanged'));
  });

  it('posts an item of a stored voucher that is cancelled', async () => {
    const first = buildStock(sugar, tea);
    const ledger = await createUnindexedLedger([first, buildReversal(first)]);

    expect(await ledger.pushVouchers([buildStock(tea)])).toEqual([POSTED]);
  });

  it('is not indexed for a sale', async () => {
    const ledger = await createUnindexedLedger([buildStock(sugar, tea)]);

    await ledger.pushVouchers([buildSale({ lines: [createItemLine(tea)] })]);

    expect(ledger.documents.openingStocks.size).toBe(0);
  });

  it('is not indexed for a user who is not a member', async () => {
    const ledger = await createUnindexedLedger([buildStock(sugar, tea)]);

    await ledger.pushVouchers([buildStock(rice)], { userId: 'nonMember' });

    expect(ledger.documents.openingStocks.size).toBe(0);
  });
});
