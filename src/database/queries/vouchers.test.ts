import { applyVouchers } from '../../../dev/node/writes';
import { buildContext, buildItem, buildParty, buildSale } from '../../../test/support/builders';
import { createTestDatabase, postVouchers, saveRecords } from '../../../test/support/database';
import {
  buildBill,
  buildItemPurchase,
  buildItemSale,
  buildReturn,
  buildReversal,
} from '../../../test/support/databaseDrafts';
import { createItemLine, createLine, createPayment, priceSale, redactForStaff } from '../../domain';
import {
  findPurchaseBySupplierBill,
  getDaySales,
  getEstimate,
  getLastVoucherKey,
  getVoucherReferences,
  iterateVouchers,
  listDailyRevenue,
  listEstimates,
  listMonthlyTrade,
  listVouchers,
} from '..';

const TODAY = '2026-06-15';
const item = buildItem();
const customer = buildParty({ name: 'Corner Bakery' });
const supplier = buildParty({ name: 'City Wholesale', type: 'supplier' });
let database;

beforeEach(() => {
  database = createTestDatabase();
  saveRecords(database, { parties: [customer, supplier] });
});

const getIds = (rows) => rows.map((row) => row.id);

describe('vouchers', () => {
  const overdue = buildBill(customer, 100, { date: '2026-05-01', dueDate: '2026-05-10' });
  const partial = buildBill(customer, 100, { payments: [createPayment('cash', 4000)] });
  const paid = buildSale({
    lines: [createLine({ description: 'Phone', ratePaise: 500, note: 'IMEI 356938035643809' })],
  });
  const cancelled = buildBill(null, 100);
  const purchase = buildItemPurchase(item, 1, 50, { party: supplier, supplierBillNumber: 'CW/77' });
  const reversal = buildReversal(cancelled);
  let postedVouchers;

  beforeEach(() => {
    postedVouchers = postVouchers(database, partial, paid, cancelled, purchase, overdue, reversal);
  });

  const listIds = (query) => getIds(listVouchers(database, { limit: 10, ...query }));

  it.each([
    [{}, [purchase, cancelled, paid, partial, overdue]],
    [{ limit: 2, offset: 1 }, [cancelled, paid]],
    [{ types: ['purchase', 'reversal'] }, [reversal, purchase]],
    [{ range: { from: '2026-05-01', to: '2026-05-01' } }, [overdue]],
    [{ status: 'unpaid' }, [purchase, overdue]],
    [{ status: 'partial' }, [partial]],
    [{ status: 'paid' }, [paid]],
    [{ partyId: customer.id }, [partial, overdue]],
    [{ status: 'cancelled' }, [cancelled]],
    [{ overdueOn: TODAY }, [overdue]],
    [{ search: 'inv/2627/0002' }, [paid]],
    [{ search: 'INV/2627/0003-K3F' }, [cancelled]],
    [{ search: 'inv 4' }, [overdue]],
    [{ search: 'bakery' }, [partial, overdue]],
    [{ search: '35693803' }, [paid]],
    [{ search: '3809' }, [paid]],
    [{ search: '643809' }, [paid]],
    [{ search: '%' }, []],
  ])('are listed for %j', (query, expected) => {
    expect(listIds(query)).toEqual(getIds(expected));
  });

  it('are found by the current name of a renamed party', () => {
    saveRecords(database, { parties: [{ ...supplier, name: 'Metro (Traders)', updatedAt: 2 }] });
    expect(listVouchers(database, { search: 'traders', limit: 10 })).toMatchObject([
      { id: purchase.id, partyName: 'Metro (Traders)' },
    ]);
  });

  it('are listed without the blank copies in a staff replica', () => {
    database = createTestDatabase();
    applyVouchers(database, postedVouchers.map(redactForStaff));
    expect(listIds({})).toEqual(getIds([cancelled, paid, partial, overdue]));
  });

  it("are found by the same supplier's bill number in any case", () => {
    expect(findPurchaseBySupplierBill(database, supplier.id, 'cw/77 ').id).toBe(purchase.id);
    expect(findPurchaseBySupplierBill(database, customer.id, 'CW/77')).toBeNull();
  });

  it('are iterated, each once', () => {
    expect(getIds([...iterateVouchers(database, getLastVoucherKey(database))]).sort()).toEqual(
      getIds([overdue, partial, paid, cancelled, purchase, reversal]).sort(),
    );
  });
});

describe('estimates', () => {
  const context = buildContext();
  const estimate = {
    ...priceSale(context.business, {
      party: customer,
      isGst: true,
      placeOfSupply: '27',
      lines: [createItemLine(item)],
      billDiscountPaise: 0,
    }),
    id: 'estimate',
    number: 'EST/2627/0001-K3F',
    kind: 'quotation',
    date: TODAY,
    validUntil: '2026-06-30',
    note: '',
    isCancelled: false,
    createdBy: 'owner',
    updatedAt: 1,
    deleted: false,
  };
  const buildConversion = () => buildBill(customer, 100, { convertedFromEstimateId: estimate.id });

  it.each([
    ['open', '2026-06-30', false],
    ['expired', '2026-07-01', false],
    ['cancelled', '2026-07-01', true],
  ])('are %s on %s when isCancelled is %s', (status, today, isCancelled) => {
    saveRecords(database, { estimates: [{ ...estimate, isCancelled }] });
    expect(listEstimates(database, { today, status, search: 'corner', limit: 10 })).toMatchObject([
      { status },
    ]);
  });

  it('are converted by the first sale that names them', () => {
    saveRecords(database, { estimates: [estimate] });
    const [sale] = postVouchers(database, buildConversion(), buildConversion());
    expect(getEstimate(database, estimate.id, TODAY)).toEqual({
      estimate,
      status: 'converted',
      saleId: sale.id,
      saleNumber: sale.number,
    });
  });

  it('count as converted for any sale but the converting one', () => {
    const [sale] = postVouchers(database, buildConversion());
    const isConverted = (draft) => getVoucherReferences(database, draft).isEstimateConverted;
    expect([isConverted(sale), isConverted(buildConversion())]).toEqual([false, true]);
  });
});

describe('dashboard figures', () => {
  it("count a day's sales without the cancelled ones", () => {
    const cancelled = buildBill(null, 900);
    postVouchers(
      database,
      buildBill(null, 100),
      buildBill(customer, 200),
      cancelled,
      buildReversal(cancelled),
    );
    expect(getDaySales(database, TODAY)).toEqual({ totalPaise: 30_000, billCount: 2 });
  });

  it("count one seller's sales", () => {
    postVouchers(database, buildBill(null, 100), buildSale({}, buildContext({ createdBy: 'staff' })));
    expect(getDaySales(database, TODAY, 'staff')).toEqual({ totalPaise: 100_000, billCount: 1 });
  });

  it('list every month, with zeros for a month without trade', () => {
    postVouchers(database, buildItemSale(item, 1), buildItemPurchase(item, 1, 50, { date: '2026-04-30' }));
    expect(listMonthlyTrade(database, TODAY, 3)).toEqual([
      { month: '2026-04', salesPaise: 0, purchasesPaise: 5000 },
      { month: '2026-05', salesPaise: 0, purchasesPaise: 0 },
      { month: '2026-06', salesPaise: 10_000, purchasesPaise: 0 },
    ]);
  });

  it('give revenue without tax and net of credit notes', () => {
    const [sale] = postVouchers(
      database,
      buildSale({ party: customer, lines: [createItemLine(item, { qtyMilli: 3000 })] }),
    );
    postVouchers(database, buildReturn(sale, 1));
    expect(listDailyRevenue(database, { from: '2026-06-14', to: TODAY })).toEqual([
      { date: '2026-06-14', revenuePaise: 0 },
      { date: TODAY, revenuePaise: 20_000 },
    ]);
  });
});
