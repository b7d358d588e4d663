import { createItemLine, createMoneyVoucher, createPayment, createPurchase } from '../../../src/domain';
import { isRecord } from '../../../src/domain/recordSchemas';
import { buildContext, buildItem, buildParty, buildSale } from '../../../test/support/builders';
import { createLedger } from '../../../test/support/serverLedger';

const buildSaleOn = (date) => buildSale({}, buildContext({ date }));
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
    const outcomes = await createLedger().pushVouchers([
      buildSale(),
      buildSale({ isGst: false }),
      buildSale(),
    ]);

    expect(outcomes).toEqual(['INV/2627/0001', 'INV/2627N0001', 'INV/2627/0002']);
  });

  it('assigns one sequence across series and calls', async () => {
    const ledger = createLedger();
    await ledger.pushVouchers([buildSale(), buildSale({ isGst: false })]);
    await ledger.pushVouchers([buildSale()]);

    expect([...ledger.documents.vouchers.values()].map((voucher) => voucher.sequence)).toEqual([1, 2, 3]);
  });

  it('continues the old financial year for a bill dated 31 March', async () => {
    const outcomes = await createLedger().pushVouchers(
      ['2026-03-30', '2026-04-01', '2026-03-31'].map(buildSaleOn),
    );

    expect(outcomes).toEqual(['INV/2526/0001', 'INV/2627/0001', 'INV/2526/0002']);
  });

  it("starts an unused series at the owner's first number", async () => {
    const ledger = createLedger({ firstNumberSeries: 'INV/2627/', firstNumber: 501 });

    expect(await ledger.pushVouchers([buildSale(), buildSale()])).toEqual(['INV/2627/0501', 'INV/2627/0502']);
  });

  it('ignores the first number of a series that is in use', async () => {
    const ledger = createLedger();
    await ledger.pushVouchers([buildSale()]);
    Object.assign(ledger.state.business, { firstNumberSeries: 'INV/2627/', firstNumber: 501 });

    expect(await ledger.pushVouchers([buildSale()])).toEqual(['INV/2627/0002']);
  });

  it("uses the server's current prefix", async () => {
    expect(await createLedger({ invoicePrefix: 'SS' }).pushVouchers([buildSale()])).toEqual(['SS/2627/0001']);
  });

  it('assigns no number to a refused voucher', async () => {
    const outcomes = await createLedger().pushVouchers([
      buildSale(),
      { ...buildSale(), lines: 'none' },
      buildSale(),
    ]);

    expect(outcomes).toEqual(['INV/2627/0001', 'malformed', 'INV/2627/0002']);
  });
});

describe('idempotency', () => {
  it('returns the first number for a resent voucher', async () => {
    const ledger = createLedger();
    const sale = buildSale();
    await ledger.pushVouchers([sale]);

    expect(await ledger.pushVouchers([sale, buildSale()])).toEqual(['INV/2627/0001', 'INV/2627/0002']);
  });

  it('posts a voucher once when one call holds it twice', async () => {
    const sale = buildSale();

    expect(await createLedger().pushVouchers([sale, sale])).toEqual(['INV/2627/0001', 'INV/2627/0001']);
  });

  it('keeps the posted content when a resend differs', async () => {
    const ledger = createLedger();
    const sale = buildSale();
    await ledger.pushVouchers([sale]);
    await ledger.pushVouchers([{ ...sale, note: 'Edited' }]);

    expect(ledger.documents.vouchers.get(sale.id).note).toBe('');
  });

  it('refuses an id that another member has posted', async () => {
    const ledger = createLedger();
    const sale = buildSale();
    await ledger.pushVouchers([sale]);

    expect(await ledger.pushVouchers([{ ...sale, createdBy: 'staff' }])).toEqual(['malformed']);
  });
});

describe('staff copies', () => {
  it("holds a purchase's quantity without its cost", async () => {
    const ledger = createLedger();
    const item = buildItem();
    const purchase = buildPurchase(item);
    await ledger.pushVouchers([purchase]);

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
    await ledger.pushVouchers([
      createMoneyVoucher(buildContext(), 'payment', { accountId: 'rent', payments }),
    ]);

    expect([ledger.documents.vouchers.size, ledger.documents.staffVouchers.size]).toEqual([1, 0]);
  });
});

describe('missing records', () => {
  it('creates a valid party from the snapshot', async () => {
    const ledger = createLedger();
    const party = buildParty();
    await ledger.pushVouchers([buildSale({ party })]);

    expect(ledger.documents.parties.get(party.id)).toEqual({ ...party, updatedAt: 0 });
  });

  it('creates a valid item from the line', async () => {
    const ledger = createLedger();
    const item = buildItem();
    await ledger.pushVouchers([buildSale({ lines: [createItemLine(item)] })]);

    expect(isRecord('items', ledger.documents.items.get(item.id))).toBe(true);
  });

  it('does not copy a purchase rate into the item, which staff read', async () => {
    const ledger = createLedger();
    const item = buildItem();
    await ledger.pushVouchers([buildPurchase(item)]);

    expect(ledger.documents.items.get(item.id).saleRatePaise).toBe(0);
  });

  it('archives an item that a staff bill introduces', async () => {
    const ledger = createLedger();
    const item = buildItem();
    await ledger.pushVouchers([
      buildSale({ lines: [createItemLine(item)] }, buildContext({ createdBy: 'staff' })),
    ]);

    expect(ledger.documents.items.get(item.id)).toMatchObject({ deleted: true, createdBy: 'owner' });
  });

  it('leaves a stored item unchanged when a bill has another name and rate', async () => {
    const ledger = createLedger();
    const item = buildItem({ deleted: true });
    ledger.documents.items.set(item.id, item);

    const outcomes = await ledger.pushVouchers([
      buildSale({ lines: [createItemLine(item, { description: 'Other', ratePaise: 1 })] }),
    ]);

    expect(outcomes).toEqual(['INV/2627/0001']);
    expect(ledger.documents.items.get(item.id)).toEqual(item);
  });
});
