import { createJuneShop, JUNE } from '../../../test/support/reportMonth';
import { buildTestReport, formatTable, getFigures, STAFF } from '../../../test/support/reports';

// Every expected figure was worked out from the vouchers in reportMonth.ts, not copied from a report.

const { database, staffDatabase } = createJuneShop();
const JUNE_15 = { from: '2026-06-15', to: '2026-06-15' };
const buildJuneReport = (name, fields) => buildTestReport(name, database, JUNE, fields);
const buildStaffReport = (name, range, fields) =>
  buildTestReport(name, staffDatabase, range, { member: STAFF, ...fields });

describe('Day Book', () => {
  it('lists a day’s vouchers in order, with the cancelled bill flagged', async () => {
    expect(formatTable(await buildTestReport('day-book', database, JUNE_15), 'vouchers')).toEqual([
      '15 Jun 2026 | Sale | INV/2627/0005 | Walk-in | 354.00',
      '15 Jun 2026 | Sale | INV/2627N0001 | Walk-in | 100.00',
      '15 Jun 2026 | Sale | INV/2627/0006 | Walk-in | 118.00 | Cancelled',
      '15 Jun 2026 | Money in | RCT/2627/0001 | Corner Bakery | 300.00',
      '15 Jun 2026 | Money out | PAY/2627/0001 | Rent | 1,500.00',
      '15 Jun 2026 | Journal | JV/2627/0001 | Journal | 5,000.00',
    ]);
  });

  it('sums the month’s money in and out', async () => {
    expect(getFigures(await buildJuneReport('day-book'))).toEqual({
      'Money in': 119_007,
      'Money out': 62_500,
    });
  });
});

describe('Day close', () => {
  it('expects the balance of the Cash account', async () => {
    expect(formatTable(await buildTestReport('day-close', database, JUNE_15), 'cash')).toEqual([
      'Cash at the start | 10,236.00',
      'Cash received | 754.00',
      'Cash paid out | −1,500.00',
      'Money moved and other entries | −5,000.00',
      'Expected cash | 4,490.00',
    ]);
  });

  it('sums money by method', async () => {
    expect(formatTable(await buildJuneReport('day-close'), 'methods')).toEqual([
      'Cash | 754.00 | 1,500.00',
      'UPI | 253.00 | —',
      'Card | 1,18,000.00 | 59,000.00',
      'Net banking | — | 2,000.00',
      'Total | 1,19,007.00 | 62,500.00',
    ]);
  });

  it('sums money in by seller', async () => {
    expect(formatTable(await buildJuneReport('day-close'), 'sellers')).toEqual([
      'Owner | 100.00 | 253.00 | 1,18,000.00 | 1,18,353.00',
      'Counter 1 | 654.00 | — | — | 654.00',
      'Total | 754.00 | 253.00 | 1,18,000.00 | 1,19,007.00',
    ]);
  });

  it.each([
    [449_000, 'Counted ₹4,490. The cash matches.'],
    [440_000, 'Counted ₹4,400. The cash is ₹90 short.'],
    [450_000, 'Counted ₹4,500. The cash is ₹10 over.'],
  ])('compares countedCashPaise %d with the expected cash', async (countedCashPaise, message) => {
    const report = await buildTestReport('day-close', database, JUNE_15, { countedCashPaise });

    expect(report.conclusion.message).toBe(message);
  });

  it('shows staff only their own sales and cash, from a redacted replica', async () => {
    expect(getFigures(await buildStaffReport('day-close', JUNE_15))).toEqual({
      Sales: 354,
      'Expected cash': 654,
    });
  });
});

describe('Sales Executive Performance', () => {
  const STAFF_ROW = 'Counter 1 | 2 | 1,534.00 | 236.00 | 1,298.00 | 1,100.00';

  it('counts a return against the seller of the bill', async () => {
    expect(formatTable(await buildJuneReport('sales-executives'), 'sellers')).toEqual([
      'Owner | 3 | 1,19,353.00 | 59,000.00 | 60,353.00 | 51,300.00',
      STAFF_ROW,
      'Total | 5 | 1,20,887.00 | 59,236.00 | 61,651.00 | 52,400.00',
    ]);
  });

  it('averages the bills before returns', async () => {
    expect(getFigures(await buildJuneReport('sales-executives'))['Average bill']).toBe(24_177.4);
  });

  it('shows staff only their own row', async () => {
    const rows = formatTable(await buildStaffReport('sales-executives', JUNE), 'sellers');

    expect(rows.slice(0, -1)).toEqual([STAFF_ROW]);
  });
});

it('gives opening, in, out, closing, cost and value in the Stock Summary', async () => {
  expect(formatTable(await buildJuneReport('stock-summary'), 'items')).toEqual([
    'LED bulb | pcs | 8 | 14 | 13 | 9 | 65.00 | 585.00',
    'Milk | pcs | 0 | 0 | 5 | −5 | — | — | Below zero',
    'Rice | kg | 0 | 100 | 25 | 75 | 40.00 | 3,000.00',
    'Television | pcs | 2 | 1 | 2 | 1 | 40,000.00 | 40,000.00',
    'Total | 43,585.00',
  ]);
});

describe('Party Statement', () => {
  const BAKERY_ROWS = [
    '1 Jun 2026 | Balance brought forward | 500.00 Dr',
    '10 Jun 2026 | Sale | INV/2627/0003 | 1,253.00 | 253.00 | 1,500.00 Dr',
    '15 Jun 2026 | Payment received | RCT/2627/0001 | — | 300.00 | 1,200.00 Dr',
    'Total | 1,253.00 | 553.00 | 1,200.00 Dr',
  ];

  it('continues the running balance from the opening balance', async () => {
    expect(formatTable(await buildJuneReport('party-statement', { partyId: 'bakery' }), 'entries')).toEqual(
      BAKERY_ROWS,
    );
  });

  it('is the same from a staff replica', async () => {
    const report = await buildStaffReport('party-statement', JUNE, { partyId: 'bakery' });

    expect(formatTable(report, 'entries')).toEqual(BAKERY_ROWS);
  });

  it('says who owes whom', async () => {
    const report = await buildJuneReport('party-statement', { partyId: 'wholesaler' });

    expect(report.conclusion.message).toBe('Sample Stores owes City Wholesale ₹3,262.');
  });
});

describe('Dues by age', () => {
  it('ages what customers owe from each due date', async () => {
    expect(formatTable(await buildJuneReport('dues-by-age'), 'toCollect')).toEqual([
      'Corner Bakery | — | 1,000.00 | — | — | 200.00 | 1,200.00 | Over 90 days late',
      'Station Hotel | 944.00 | — | — | — | — | 944.00',
      'Total | 944.00 | 1,000.00 | — | — | 200.00 | 2,144.00',
    ]);
  });

  it('does not net what is owed to suppliers', async () => {
    expect(getFigures(await buildJuneReport('dues-by-age'))).toEqual({ 'To collect': 2144, 'To pay': 3262 });
  });

  it('ignores receipts and returns after the date', async () => {
    const report = await buildTestReport('dues-by-age', database, { from: '2026-06-10', to: '2026-06-10' });

    expect(formatTable(report, 'toCollect').at(-1)).toBe('Total | 2,180.00 | — | — | 500.00 | — | 2,680.00');
  });
});

it('gives opening, movement and closing in the Trial Balance', async () => {
  expect(formatTable(await buildJuneReport('trial-balance'), 'accounts')).toEqual([
    'Cash | 10,236.00 Dr | 872.00 | 6,618.00 | 4,490.00 | —',
    'Bank | 0.00 | 5,000.00 | 2,000.00 | 3,000.00 | —',
    'UPI | 0.00 | 253.00 | — | 253.00 | —',
    'Card | 0.00 | 1,18,000.00 | 59,000.00 | 59,000.00 | —',
    'Input CGST | 0.00 | 181.00 | — | 181.00 | —',
    'Input SGST | 0.00 | 181.00 | — | 181.00 | —',
    'Stock | 80,500.00 Dr | — | — | 80,500.00 | —',
    'Customers | 500.00 Dr | 1,79,433.00 | 1,77,789.00 | 2,144.00 | —',
    'Output CGST | 18.00 Cr | 9.00 | 62.25 | — | 71.25',
    'Output SGST | 18.00 Cr | 9.00 | 62.25 | — | 71.25',
    'Output IGST | 0.00 | 9,036.00 | 18,180.00 | — | 9,144.00',
    'Suppliers | 0.00 | 2,000.00 | 5,262.00 | — | 3,262.00',
    'Capital | 91,000.00 Cr | — | — | — | 91,000.00',
    'Sales | 200.00 Cr | 50,300.00 | 1,02,700.00 | — | 52,600.00',
    'Purchases | 0.00 | 4,900.00 | — | 4,900.00 | —',
    'Round-off | 0.00 | — | 0.50 | — | 0.50',
    'Rent | 0.00 | 1,500.00 | — | 1,500.00 | —',
    'Total | 0.00 | 3,71,674.00 | 3,71,674.00 | 1,56,149.00 | 1,56,149.00',
  ]);
});

describe('Profit and Loss', () => {
  it('takes the cost of goods sold from the stock values', async () => {
    expect(formatTable(await buildJuneReport('profit-and-loss'), 'goodsCost')).toEqual([
      'Opening stock | 80,400.00',
      'Purchases | 4,900.00',
      'Less closing stock | −43,585.00',
      'Total | 41,715.00',
    ]);
  });

  it('gives the gross and net profit', async () => {
    expect(getFigures(await buildJuneReport('profit-and-loss'))).toEqual({
      'Gross profit': 10_685,
      'Net profit': 9185.5,
    });
  });
});

describe('Balance Sheet', () => {
  it('shows May’s profit as Retained Earnings', async () => {
    expect(formatTable(await buildJuneReport('balance-sheet'), 'equity')).toEqual([
      'Capital | 91,000.00',
      'Retained Earnings | 100.00',
      'Profit in this period | 9,185.50',
      'Total | 1,00,285.50',
    ]);
  });

  it('has equal sides', async () => {
    expect(getFigures(await buildJuneReport('balance-sheet'))).toEqual({
      Assets: 112_834,
      'Liabilities and capital': 112_834,
    });
  });
});

describe('registers', () => {
  it('lists sales with returns negative and without the cancelled bill', async () => {
    const rows = formatTable(await buildJuneReport('sales-register'), 'bills');

    expect(rows.slice(-4)).toEqual([
      '15 Jun 2026 | INV/2627N0001 | Walk-in | 100.00 | — | — | — | — | 100.00 | Without GST',
      '20 Jun 2026 | CN/2627/0001 | Station Hotel | 29AAGCB7383J1Z4 | −200.00 | −36.00 | — | — | −36.00 | −236.00 | Return',
      '22 Jun 2026 | CN/2627/0002 | Beach Lodge | −50,000.00 | −9,000.00 | — | — | −9,000.00 | −59,000.00 | Return',
      'Total | 52,400.00 | 9,144.00 | 53.25 | 53.25 | 9,250.50 | 61,651.00',
    ]);
  });

  it('ignores another seller’s id in a staff member’s link', async () => {
    const report = await buildStaffReport('sales-register', JUNE, { sellerId: 'owner' });

    expect(getFigures(report)).toEqual({ Taxable: 1100, GST: 198 });
  });

  it('lists purchases with the supplier’s bill number', async () => {
    expect(formatTable(await buildJuneReport('purchase-register'), 'bills')[0]).toBe(
      '2 Jun 2026 | PUR/2627/0001 | City Wholesale | 27AAACR5055K1Z7 | CW-88 | 4,900.00 | — | 181.00 | 181.00 | 362.00 | 5,262.00',
    );
  });
});
