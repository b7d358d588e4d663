import { createOpeningBalance, createOpeningStock, createReversal, linkOpening } from '../../../src/domain';
import { buildContext, buildItem, buildParty } from '../../../test/support/builders';
import { createLedger } from '../../../test/support/serverLedger';

const party = buildParty();
const POSTED = expect.stringMatching(/\/2627\/\d{4}$/);

const buildOpening = (signedPaise, lastOpening) =>
  linkOpening(createOpeningBalance(buildContext(), { party }, signedPaise), lastOpening?.id);
const buildReversal = (original) =>
  createReversal(buildContext(), original, { reason: 'Mistake', keepsPaymentsAsAdvance: false });

it('refuses a second first opening balance of a party', async () => {
  const ledger = createLedger();
  await ledger.pushVouchers([buildOpening(50_000)]);

  expect(await ledger.pushVouchers([buildOpening(50_000)])).toEqual(['openingChanged']);
});

it('refuses a second opening stock of an item', async () => {
  const entries = [{ item: buildItem(), qtyMilli: 10_000, ratePaise: 5000 }];
  const buildStock = () => linkOpening(createOpeningStock(buildContext(), entries));

  expect(await createLedger().pushVouchers([buildStock(), buildStock()])).toEqual([POSTED, 'openingChanged']);
});

it('posts only the first of two corrections of one opening balance', async () => {
  const first = buildOpening(50_000);

  const outcomes = await createLedger().pushVouchers([
    first,
    buildOpening(100, first),
    buildOpening(200, first),
  ]);

  expect(outcomes).toEqual([POSTED, POSTED, 'openingChanged']);
});

it('refuses a correction of a refused opening balance', async () => {
  const second = buildOpening(50_000);

  const outcomes = await createLedger().pushVouchers([
    buildOpening(70_000),
    second,
    buildOpening(100, second),
  ]);

  expect(outcomes).toEqual([POSTED, 'openingChanged', 'openingChanged']);
});

it('refuses a correction of a cancelled opening balance', async () => {
  const first = buildOpening(50_000);

  const outcomes = await createLedger().pushVouchers([first, buildReversal(first), buildOpening(100, first)]);

  expect(outcomes[2]).toBe('openingChanged');
});

it('posts a new opening balance after the first is cancelled', async () => {
  const first = buildOpening(50_000);

  const outcomes = await createLedger().pushVouchers([first, buildReversal(first), buildOpening(60_000)]);

  expect(outcomes[2]).toEqual(POSTED);
});
