import {
  createBounce,
  createItemLine,
  createMoneyVoucher,
  createPayment,
  createPurchase,
  createReturnNote,
  createReversal,
} from '../../../src/domain';
import { isRecord } from '../../../src/domain/recordSchemas';
import {
  buildContext,
  buildItem,
  buildParty,
  buildPendingVoucher,
  buildSale,
} from '../../../test/support/builders';
import { createLedger } from '../../../test/support/serverLedger';

const buildSaleOn = (date) => buildSale({}, buildContext({ date }));
const buildReversal = (original, keepsPaymentsAsAdvance = false) =>
  createReversal(buildContext(), original, { reason: 'Mistake', keepsPaymentsAsAdvance });
const buildReturn = (original) =>
  createReturnNote(buildContext(), {
    original: buildPendingVoucher(original),
    earlierNotes: [],
    returnedQtysMilli: [1000],
    payments: [],
    note: '',
  });
const buildPurchase = (item) =>
  createPurchase(buildContext(), {
    party: buildParty({ type: 'supplier' }),
    isGst: false,
    lines: [createItemLine(item, { ratePaise: 6000 })],
    billDiscountPaise: 0,
    payments: [],
    claimsInputCredit: false,
  });

describe('numbering', () => {
  it('counts each series separately', async () => {
    const outcomes = await createLedger().push([buildSale(), buildSale({ isGst: false }), buildSale()]);

    expect(outcomes).toEqual(['INV/2627/0001', 'INV/2627N0001', 'INV/2627/0002']);
  });

  it('assigns one sequence across series and calls', async () => {
    const ledger = createLedger();
    await ledger.push([buildSale(), buildSale({ isGst: false })]);
    await ledger.push([buildSale()]);

    expect([...ledger.documents.vouchers.values()].map((voucher) => voucher.sequence)).toEqual([1, 2, 3]);
  });

  it('continues the old financial year for a bill dated 31 March', async () => {
    const outcomes = await createLedger().push(['2026-03-30', '2026-04-01', '2026-03-31'].map(buildSaleOn));

    expect(outcomes).toEqual(['INV/2526/0001', 'INV/2627/0001', 'INV/2526/0002']);
  });

  it("starts an unused series at the owner's first number", async () => {
    const ledger = createLedger({ firstNumberSeries: 'INV/2627/', firstNumber: 501 });

    expect(await ledger.push([buildSale(), buildSale()])).toEqual(['INV/2627/0501', 'INV/2627/0502']);
  });

  it('ignores the first number of a series that is in use', async () => {
    const ledger = createLedger();
    await ledger.push([buildSale()]);
    Object.assign(ledger.state.business, { firstNumberSeries: 'INV/2627/', firstNumber: 501 });

    expect(await ledger.push([buildSale()])).toEqual(['INV/2627/0002']);
  });

  it("uses the server's current prefix", async () => {
    expect(await createLedger({ invoicePrefix: 'SS' }).push([buildSale()])).toEqual(['SS/2627/0001']);
  });

  it('assigns no number to a refused voucher', async () => {
    const outcomes = await createLedger().push([buildSale(), { ...buildSale(), lines: 'none' }, buildSale()]);

    expect(outcomes).toEqual(['INV/2627/0001', 'malformed', 'INV/2627/0002']);
  });
});

describe('idempotency', () => {
  it('returns the first number for a resent voucher', async () => {
    const ledger = createLedger();
    const sale = buildSale();
    await ledger.push([sale]);

    expect(await ledger.push([sale, buildSale()])).toEqual(['INV/2627/0001', 'INV/2627/0002']);
  });

  it('posts a voucher once when one call holds it twice', async () => {
    const sale = buildSale();

    expect(await createLedger().push([sale, sale])).toEqual(['INV/2627/0001', 'INV/2627/0001']);
  });

  it('keeps the posted content when a resend differs', async () => {
    const ledger = createLedger();
    const sale = buildSale();
    await ledger.push([sale]);
    await ledger.push([{ ...sale, note: 'Edited' }]);

    expect(ledger.documents.vouchers.get(sale.id).note).toBe('');
  });

  it('refuses an id that another member has posted', async () => {
    const ledger = createLedger();
    const sale = buildSale();
    await ledger.push([sale]);

    expect(await ledger.push([{ ...sale, createdBy: 'staff' }])).toEqual(['malformed']);
  });
});

describe.each([
  ['one call', async (drafts) => (await createLedger().push(drafts)).at(-1)],
  [
    'separate calls',
    async (drafts) => {
      const ledger = createLedger();
      for (const draft of drafts.slice(0, -1)) await ledger.push([draft]);
      return (await ledger.push(drafts.slice(-1)))[0];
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
    expect(await getLastOutcome([sale, buildReversal(sale), buildReturn(sale)])).toBe('originalCancelled');
  });

  it('refuses the cancellation of a bill with a note', async () => {
    expect(await getLastOutcome([sale, buildReturn(sale), buildReversal(sale)])).toBe('hasNotes');
  });

  it('cancels a bill whose note is cancelled', async () => {
    const note = buildReturn(sale);

    expect(await getLastOutcome([sale, note, buildReversal(note), buildReversal(sale)])).toBe(
      'REV/2627/0002',
    );
  });

  it('refuses the third return of one unit from a sale of two', async () => {
    const notes = [buildReturn(sale), buildReturn(sale), buildReturn(sale)];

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
      expect(await getLastOutcome([chequeSale, buildReversal(chequeSale, true), buildBounce()])).toBe(
        'PAY/2627/0001',
      );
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

describe('staff copies', () => {
  it("holds a purchase's quantity without its cost", async () => {
    const ledger = createLedger();
    const item = buildItem();
    const purchase = buildPurchase(item);
    await ledger.push([purchase]);

    expect(ledger.documents.staffVouchers.get(purchase.id)).toMatchObject({
      sequence: 1,
      party: null,
      lines: [],
      postings: [],
      stockMoves: [{ itemId: item.id, qtyMilli: 1000, costMicro: null }],
    });
  });

  it('omits an expense', async () => {
    const ledger = createLedger();
    const payments = [createPayment('cash', 5000)];
    await ledger.push([createMoneyVoucher(buildContext(), 'payment', { accountId: 'rent', payments })]);

    expect([ledger.documents.vouchers.size, ledger.documents.staffVouchers.size]).toEqual([1, 0]);
  });
});

describe('missing records', () => {
  it('creates a valid party from the snapshot', async () => {
    const ledger = createLedger();
    const party = buildParty();
    await ledger.push([buildSale({ party })]);

    expect(ledger.documents.parties.get(party.id)).toEqual({ ...party, updatedAt: 0 });
  });

  it('creates a valid item from the line', async () => {
    const ledger = createLedger();
    const item = buildItem();
    await ledger.push([buildSale({ lines: [createItemLine(item)] })]);

    expect(isRecord('items', ledger.documents.items.get(item.id))).toBe(true);
  });

  it('does not copy a purchase rate into the item, which staff read', async () => {
    const ledger = createLedger();
    const item = buildItem();
    await ledger.push([buildPurchase(item)]);

    expect(ledger.documents.items.get(item.id).saleRatePaise).toBe(0);
  });

  it('archives an item that a staff bill introduces', async () => {
    const ledger = createLedger();
    const item = buildItem();
    await ledger.push([buildSale({ lines: [createItemLine(item)] }, buildContext({ createdBy: 'staff' }))]);

    expect(ledger.documents.items.get(item.id)).toMatchObject({ deleted: true, createdBy: 'owner' });
  });

  it('leaves a stored item unchanged when a bill has another name and rate', async () => {
    const ledger = createLedger();
    const item = buildItem({ deleted: true });
    ledger.documents.items.set(item.id, item);

    const outcomes = await ledger.push([
      buildSale({ lines: [createItemLine(item, { description: 'Other', ratePaise: 1 })] }),
    ]);

    expect(outcomes).toEqual(['INV/2627/0001']);
    expect(ledger.documents.items.get(item.id)).toEqual(item);
  });
});
