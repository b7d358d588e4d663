import { buildParty } from '../../../test/support/builders';
import { createTestDatabase, postVouchers, saveRecords } from '../../../test/support/database';
import { buildBill, buildReceipt, buildReversal } from '../../../test/support/databaseDrafts';
import { createPayment } from '../../domain';
import { countParties, findPartyBy, getAccount, getParty, listAccounts, listParties } from '..';

const bakery = buildParty({ name: 'Corner Bakery', phone: '+91 98765 43210' });
const canteen = buildParty({ name: 'Park Canteen' });
const hotel = buildParty({ name: 'Station Hotel', gstin: '29AAGCB7383J1Z4' });
const nursery = buildParty({ name: 'Green Nursery' });
const supplier = buildParty({ name: 'City Wholesale', type: 'supplier' });
const archived = buildParty({ name: 'Old Mill', deleted: true });
let database;

beforeEach(() => {
  database = createTestDatabase();
  saveRecords(database, { parties: [bakery, canteen, hotel, nursery, supplier, archived] });
  postVouchers(
    database,
    buildBill(bakery, 100, { date: '2026-05-01', dueDate: '2026-05-10' }),
    buildBill(bakery, 200, { date: '2026-06-01', dueDate: '2026-06-10' }),
    buildReceipt(bakery, 100),
    buildBill(hotel, 900, { dueDate: '2026-06-30' }),
    buildReceipt(canteen, 50),
  );
});

describe('parties', () => {
  it.each([
    [{}, [bakery, nursery, canteen, hotel]],
    [{ sort: 'highestDue' }, [hotel, bakery, canteen, nursery]],
    [{ sort: 'recent', limit: 2 }, [hotel, bakery]],
    [{ overdueOn: '2026-06-15' }, [bakery]],
    [{ search: 'BAK cor' }, [bakery]],
    [{ search: '3210' }, [bakery]],
    [{ search: '+91 98765-43210' }, [bakery]],
    [{ search: '29AAG' }, [hotel]],
    [{ search: '%' }, []],
    [{ type: 'supplier' }, [supplier]],
    [{ isArchived: true }, [archived]],
  ])('are listed for %j', (query, expected) => {
    const rows = listParties(database, { type: 'customer', limit: 10, ...query });
    expect(rows.map((row) => row.party)).toEqual(expected);
  });

  it('are overdue only after the due date', () => {
    expect(['2026-06-10', '2026-06-11'].map((overdueOn) => countParties(database, { overdueOn }))).toEqual([
      0, 1,
    ]);
  });

  it('have the due date of their earliest unsettled bill', () => {
    expect(getParty(database, bakery.id)).toEqual({
      party: bakery,
      balancePaise: 20_000,
      earliestDueDate: '2026-06-10',
      lastBillDate: '2026-06-01',
    });
  });

  it('have no due date from the advance that a cancelled bill left', () => {
    const bill = buildBill(nursery, 100, { dueDate: '2026-06-20', payments: [createPayment('cash', 4000)] });
    postVouchers(database, bill, buildReversal(bill, { keepsPaymentsAsAdvance: true }));
    expect(getParty(database, nursery.id)).toMatchObject({ balancePaise: -4000, earliestDueDate: null });
  });

  it('are found by a phone number in another format', () => {
    expect(findPartyBy(database, 'customer', 'phone', '09876543210').party).toEqual(bakery);
  });
});

describe('accounts', () => {
  it('include the system accounts before their records arrive', () => {
    expect(getAccount(database, 'cash')).toMatchObject({ account: { name: 'Cash' }, balancePaise: 15_000 });
  });

  it("list the owner's accounts after the system accounts", () => {
    const loan = {
      id: 'loan',
      name: 'Bank loan',
      group: 'liability',
      isSystem: false,
      createdBy: 'owner',
      updatedAt: 1,
      deleted: false,
    };
    saveRecords(database, { accounts: [loan] });
    const rows = listAccounts(database);
    expect([rows[0], rows.at(-1)]).toMatchObject([
      { balancePaise: 15_000 },
      { account: loan, balancePaise: 0 },
    ]);
  });
});
