import { createBounce, createItemLine, createPayment } from '../../../src/domain';
import { buildContext, buildItem, buildParty, buildSale } from '../../../test/support/builders';
import { buildReturn, buildReversal } from '../../../test/support/databaseDrafts';
import { createLedger } from '../../../test/support/serverLedger';

describe.each([
  ['one call', async (drafts) => (await createLedger().pushVouchers(drafts)).at(-1)],
  [
    'separate calls',
    async (drafts) => {
      const ledger = createLedger();
      for (const draft of drafts.slice(0, -1)) await ledger.pushVouchers([draft]);
      return (await ledger.pushVouchers(drafts.slice(-1)))[0];
    },
  ],
])('references across %s', (_description, getLastOutcome) => {
  const sale = buildSale({ party: buildParty(), lines: [createItemLine(buildItem(), { qtyMilli: 2000 })] });

  it('refuses the cancellation of a missing voucher', async () => {
    expect(await getLastOutcome([buildReversal(sale)])).toBe('originalMissing');
  });

  it('refuses a second cancellation', async () => {
    expect(await getLastOutcome([sale, buildReversal(sale), buildReversal(sale)])).toBe('originalCancelled');
  });

  it('refuses a note on a cancelled bill', async () => {
    expect(await getLastOutcome([sale, buildReversal(sale), buildReturn(sale, 1)])).toBe('originalCancelled');
  });

  it('refuses the cancellation of a bill with a note', async () => {
    expect(await getLastOutcome([sale, buildReturn(sale, 1), buildReversal(sale)])).toBe('hasNotes');
  });

  it('cancels a bill whose note is cancelled', async () => {
    const note = buildReturn(sale, 1);

    expect(await getLastOutcome([sale, note, buildReversal(note), buildReversal(sale)])).toBe(
      'REV/2627/0002',
    );
  });

  it('refuses the third return of one unit from a sale of two', async () => {
    const notes = [buildReturn(sale, 1), buildReturn(sale, 1), buildReturn(sale, 1)];

    expect(await getLastOutcome([sale, ...notes])).toBe('returnExceedsOriginal');
  });

  describe('a cheque', () => {
    const cheques = ['000001', '000002'].map((chequeNo) => ({
      ...createPayment('cheque', 50_000),
      chequeNo,
    }));
    const chequeSale = buildSale({ party: buildParty(), payments: cheques });
    const buildBounce = (cheque = cheques[0]) =>
      createBounce(buildContext(), chequeSale, { cheque, party: null, note: '' });

    it('cannot bounce twice', async () => {
      expect(await getLastOutcome([chequeSale, buildBounce(), buildBounce()])).toBe('alreadyBounced');
    });

    it('can bounce after another cheque of the bill', async () => {
      expect(await getLastOutcome([chequeSale, buildBounce(), buildBounce(cheques[1])])).toBe(
        'PAY/2627/0002',
      );
    });

    it('can bounce again once its bounce is cancelled', async () => {
      const bounce = buildBounce();

      expect(await getLastOutcome([chequeSale, bounce, buildReversal(bounce), buildBounce()])).toBe(
        'PAY/2627/0002',
      );
    });

    it('cannot bounce on a cancelled bill', async () => {
      expect(await getLastOutcome([chequeSale, buildReversal(chequeSale), buildBounce()])).toBe(
        'originalCancelled',
      );
    });

    it('can bounce after it is kept as an advance', async () => {
      expect(
        await getLastOutcome([
          chequeSale,
          buildReversal(chequeSale, { keepsPaymentsAsAdvance: true }),
          buildBounce(),
        ]),
      ).toBe('PAY/2627/0001');
    });

    it('blocks the cancellation of its bill after it bounces', async () => {
      expect(await getLastOutcome([chequeSale, buildBounce(), buildReversal(chequeSale)])).toBe('hasBounces');
    });

    it('cannot bounce for another amount', async () => {
      expect(await getLastOutcome([chequeSale, buildBounce({ ...cheques[0], amountPaise: 1 })])).toBe(
        'malformed',
      );
    });
  });

  it('refuses a second conversion of an estimate', async () => {
    const buildConversion = () => buildSale({ convertedFromEstimateId: 'estimate' });

    expect(await getLastOutcome([buildConversion(), buildConversion()])).toBe('alreadyConverted');
  });
});
