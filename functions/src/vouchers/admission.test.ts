import { createLine, createMoneyVoucher, createPayment, createReversal, DAY_MS } from '../../../src/domain';
import { buildContext, buildParty, buildSale } from '../../../test/support/builders';
import { createLedger, NOW } from '../../../test/support/serverLedger';
import { resolveVoucher } from './resolveVoucher';

const FIRST_NUMBER = 'INV/2627/0001';
const payments = [createPayment('cash', 5000)];

const buildStaffContext = (fields = {}) => buildContext({ createdBy: 'staff', ...fields });
const buildStaffSale = (fields = {}, contextFields = {}) =>
  buildSale(fields, buildStaffContext(contextFields));
const parseIndiaTime = (text) => Date.parse(`${text}+05:30`);

describe('roles', () => {
  it.each([
    ['owner', FIRST_NUMBER],
    ['staff', FIRST_NUMBER],
    ['accountant', 'roleNotAllowed'],
    ['stranger', 'notMember'],
  ])('answers a sale by %s with %s', async (createdBy, expectedOutcome) => {
    expect(await createLedger().pushVouchers([buildSale({}, buildContext({ createdBy }))])).toEqual([
      expectedOutcome,
    ]);
  });

  it('posts a customer receipt by staff', async () => {
    const receipt = createMoneyVoucher(buildStaffContext(), 'receipt', { party: buildParty(), payments });

    expect(await createLedger().pushVouchers([receipt])).toEqual(['RCT/2627/0001']);
  });

  it.each([
    ['a payment', createMoneyVoucher(buildStaffContext(), 'payment', { party: buildParty(), payments })],
    [
      'a receipt on an account',
      createMoneyVoucher(buildStaffContext(), 'receipt', { accountId: 'bank', payments }),
    ],
    ['a sale to a supplier', buildStaffSale({ party: buildParty({ type: 'supplier' }) })],
    [
      'a cancellation',
      createReversal(buildStaffContext(), buildSale(), { reason: '', keepsPaymentsAsAdvance: false }),
    ],
  ])('refuses %s by staff', async (_description, draft) => {
    expect(await createLedger().pushVouchers([draft])).toEqual(['roleNotAllowed']);
  });

  it("refuses a voucher in another member's name", async () => {
    expect(await createLedger().pushVouchers([buildSale()], { userId: 'staff' })).toEqual(['malformed']);
  });
});

describe('content', () => {
  it.each([
    ['a supplier', 'wholesaler'],
    ['a system account', 'cash'],
    ["one of the owner's accounts", 'loan'],
  ])('refuses %s presented as a customer', async (_description, id) => {
    const ledger = createLedger();
    ledger.documents.parties.set('wholesaler', buildParty({ id: 'wholesaler', type: 'supplier' }));
    ledger.documents.accounts.set('loan', { id: 'loan' });

    expect(await ledger.pushVouchers([buildStaffSale({ party: buildParty({ id }) })])).toEqual(['malformed']);
  });

  it('refuses a customer presented as an account', async () => {
    const ledger = createLedger();
    ledger.documents.parties.set('bakery', buildParty({ id: 'bakery' }));
    const receipt = createMoneyVoucher(buildContext(), 'receipt', { accountId: 'bakery', payments });

    expect(await ledger.pushVouchers([receipt])).toEqual(['malformed']);
  });

  it('refuses unbalanced postings', async () => {
    const sale = buildSale();

    expect(await createLedger().pushVouchers([{ ...sale, postings: sale.postings.slice(1) }])).toEqual([
      'unbalanced',
    ]);
  });

  it('refuses balanced postings that do not follow from the lines', async () => {
    const sale = buildStaffSale();
    const postings = sale.postings.map((posting) => ({ ...posting, accountId: 'drawings' }));

    expect(await createLedger().pushVouchers([{ ...sale, postings }])).toEqual(['malformed']);
  });

  it('refuses a stock move that does not follow from the lines', async () => {
    const stockMoves = [{ itemId: 'bulb', qtyMilli: 1000, costMicro: 1 }];

    expect(await createLedger().pushVouchers([{ ...buildStaffSale(), stockMoves }])).toEqual(['malformed']);
  });

  it('refuses a sale line that names an account', async () => {
    const lines = [createLine({ description: 'Goods', ratePaise: 100, accountId: 'rent' })];

    expect(await createLedger().pushVouchers([buildStaffSale({ lines })])).toEqual(['malformed']);
  });
});

describe('dates', () => {
  it('posts a staff bill that arrives 40 days late', async () => {
    expect(await createLedger().pushVouchers([buildStaffSale()], { now: NOW + 40 * DAY_MS })).toEqual([
      FIRST_NUMBER,
    ]);
  });

  it('refuses a staff bill dated the day before its creation', async () => {
    expect(await createLedger().pushVouchers([buildStaffSale({}, { date: '2026-06-14' })])).toEqual([
      'roleNotAllowed',
    ]);
  });

  it("posts a staff bill created just after midnight with the earlier day's date", async () => {
    const sale = buildStaffSale({}, { date: '2026-06-14', createdAt: parseIndiaTime('2026-06-15T00:02') });

    expect(await createLedger().pushVouchers([sale])).toEqual([FIRST_NUMBER]);
  });

  it("posts the owner's backdated bill in a locked period", async () => {
    const ledger = createLedger({ booksLockedThrough: '2026-05-31' });

    expect(await ledger.pushVouchers([buildSale({}, buildContext({ date: '2026-05-01' }))])).toEqual([
      FIRST_NUMBER,
    ]);
  });

  it("refuses tomorrow's date in the morning", async () => {
    expect(await createLedger().pushVouchers([buildSale({}, buildContext({ date: '2026-06-16' }))])).toEqual([
      'futureDate',
    ]);
  });

  it("posts tomorrow's date from a clock that is one hour fast at 23:30", async () => {
    const sale = buildStaffSale({}, { date: '2026-06-16', createdAt: parseIndiaTime('2026-06-16T00:30') });

    expect(await createLedger().pushVouchers([sale], { now: parseIndiaTime('2026-06-15T23:30') })).toEqual([
      FIRST_NUMBER,
    ]);
  });
});

describe.each([
  ['removed', { removedAt: NOW }, 'notMember'],
  ['demoted', { role: 'accountant' }, 'roleNotAllowed'],
])('%s staff', (_description, memberFields, expectedRefusal) => {
  it('has a sale held for the owner', async () => {
    const ledger = createLedger();
    ledger.revokeStaff(memberFields);

    expect(await ledger.pushVouchers([buildStaffSale()], { now: NOW + 30 * DAY_MS })).toEqual([
      'awaitingOwner',
    ]);
    expect([ledger.documents.rejectedVouchers.size, ledger.documents.vouchers.size]).toEqual([1, 0]);
  });

  it('is refused after 30 days', async () => {
    const ledger = createLedger();
    ledger.revokeStaff(memberFields);

    expect(await ledger.pushVouchers([buildStaffSale()], { now: NOW + 31 * DAY_MS })).toEqual([
      expectedRefusal,
    ]);
  });

  it('is refused a voucher that staff never could create', async () => {
    const ledger = createLedger();
    ledger.revokeStaff(memberFields);
    const payment = createMoneyVoucher(buildStaffContext(), 'payment', { accountId: 'rent', payments });

    expect(await ledger.pushVouchers([payment])).toEqual([expectedRefusal]);
  });

  it('gets the number of a sale that was posted earlier', async () => {
    const ledger = createLedger();
    const sale = buildStaffSale();
    await ledger.pushVouchers([sale]);
    ledger.revokeStaff(memberFields);

    expect(await ledger.pushVouchers([sale])).toEqual([FIRST_NUMBER]);
  });
});

describe('a held voucher', () => {
  async function holdSale(fields = {}) {
    const ledger = createLedger();
    const sale = buildStaffSale(fields);
    ledger.revokeStaff({ removedAt: NOW });
    await ledger.pushVouchers([sale]);
    const resolveHeldSale = (action) =>
      resolveVoucher(ledger.store, { businessId: 'business', voucherId: sale.id, action, now: NOW });
    return { ledger, sale, resolveHeldSale };
  }

  it("is posted in its creator's name", async () => {
    const { ledger, sale, resolveHeldSale } = await holdSale();
    await resolveHeldSale('post');

    expect(ledger.documents.vouchers.get(sale.id)).toMatchObject({
      number: FIRST_NUMBER,
      createdBy: 'staff',
    });
    expect(ledger.documents.rejectedVouchers.size).toBe(0);
  });

  it('is posted once when the owner repeats the call', async () => {
    const { resolveHeldSale } = await holdSale();
    await resolveHeldSale('post');

    expect(await resolveHeldSale('post')).toMatchObject({ status: 'posted', sequence: 1 });
  });

  it('is deleted when the owner discards it', async () => {
    const { ledger, resolveHeldSale } = await holdSale();
    await resolveHeldSale('discard');

    expect([ledger.documents.rejectedVouchers.size, ledger.documents.vouchers.size]).toEqual([0, 0]);
  });

  it('is not held again when its creator resends it after a discard', async () => {
    const { ledger, sale, resolveHeldSale } = await holdSale();
    await resolveHeldSale('discard');

    expect(await ledger.pushVouchers([sale])).toEqual(['discardedByOwner']);
    expect(ledger.documents.rejectedVouchers.size).toBe(0);
  });

  it('is not posted when its reinstated creator resends it after a discard', async () => {
    const { ledger, sale, resolveHeldSale } = await holdSale();
    await resolveHeldSale('discard');
    ledger.documents.members.get('staff').removedAt = null;

    expect(await ledger.pushVouchers([sale])).toEqual(['discardedByOwner']);
    expect(ledger.documents.vouchers.size).toBe(0);
  });

  it('stays held when its estimate has been converted since', async () => {
    const { ledger, resolveHeldSale } = await holdSale({ convertedFromEstimateId: 'estimate' });
    await ledger.pushVouchers([buildSale({ convertedFromEstimateId: 'estimate' })]);

    expect(await resolveHeldSale('post')).toMatchObject({ status: 'refused', code: 'alreadyConverted' });
    expect(ledger.documents.rejectedVouchers.size).toBe(1);
  });

  it('leaves the held list when its reinstated creator resends it', async () => {
    const { ledger, sale } = await holdSale();
    ledger.documents.members.get('staff').removedAt = null;

    expect(await ledger.pushVouchers([sale])).toEqual([FIRST_NUMBER]);
    expect(ledger.documents.rejectedVouchers.size).toBe(0);
  });
});
