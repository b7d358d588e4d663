import { applyVouchers } from '../../dev/node/writes';
import {
  createAdjustment,
  createItemLine,
  createMoneyVoucher,
  createOpeningBalance,
  createOpeningStock,
  createPayment,
  createPurchase,
  createReturnNote,
  createReversal,
  createTransfer,
  redactForStaff,
} from '../../src/domain';
import { buildContext, buildItem, buildParty, buildSale } from './builders';
import { createTestDatabase, postVouchers, saveRecords } from './database';

export const JUNE = { from: '2026-06-01', to: '2026-06-30' };

const bulb = buildItem({ id: 'bulb' });
const rice = buildItem({
  id: 'rice',
  name: 'Rice',
  unit: 'kg',
  unitLabel: 'kg',
  hsn: '1006',
  gstRateBps: 500,
  saleRatePaise: 5000,
});
const milk = buildItem({
  id: 'milk',
  name: 'Milk',
  hsn: '0401',
  gstRateBps: 0,
  zeroRateKind: 'exempt',
  saleRatePaise: 3000,
});
const television = buildItem({ id: 'television', name: 'Television', hsn: '8528', saleRatePaise: 5_000_000 });

const bakery = buildParty({ id: 'bakery' });
const hotel = buildParty({ id: 'hotel', name: 'Station Hotel', gstin: '29AAGCB7383J1Z4', stateCode: '29' });
const lodge = buildParty({ id: 'lodge', name: 'Beach Lodge', stateCode: '30' });
const wholesaler = buildParty({
  id: 'wholesaler',
  name: 'City Wholesale',
  type: 'supplier',
  gstin: '27AAACR5055K1Z7',
});

const buildOwnerContext = (day) => buildContext({ date: `2026-${day}` });
const buildStaffContext = (day) => ({
  ...buildOwnerContext(day),
  createdBy: 'staff',
  createdByName: 'Counter 1',
});
const buildLine = (item, qty, fields = {}) => createItemLine(item, { qtyMilli: qty * 1000, ...fields });
const buildPayments = (method, rupees) => [createPayment(method, rupees * 100)];

/** A shop in Maharashtra, with opening balances and one sale before June 2026, and that month's trade. */
export function createJuneShop() {
  const database = createTestDatabase();
  const items = [bulb, rice, milk, television];
  saveRecords(database, { items, parties: [bakery, hotel, lodge, wholesaler] });
  const vouchers = [];
  function postVoucher(draft) {
    vouchers.push(...postVouchers(database, draft));
    return vouchers.at(-1);
  }

  postVoucher(createOpeningBalance(buildOwnerContext('03-20'), { party: bakery }, 50_000));
  postVoucher(createOpeningBalance(buildOwnerContext('05-31'), { accountId: 'cash' }, 1_000_000));
  postVoucher(
    createOpeningStock(buildOwnerContext('05-31'), [
      { item: bulb, qtyMilli: 10_000, ratePaise: 5000 },
      { item: television, qtyMilli: 2000, ratePaise: 4_000_000 },
    ]),
  );
  // 200 + 18 + 18 = 236
  postVoucher(buildSale({ lines: [buildLine(bulb, 2)] }, buildOwnerContext('05-31')));

  // 900 + 4,000 + 181 + 181 = 5,262. Bulbs now average (8 × 50 + 900) ÷ 20 = 65.
  postVoucher(
    createPurchase(buildOwnerContext('06-02'), {
      party: wholesaler,
      isGst: true,
      lines: [buildLine(bulb, 12, { ratePaise: 7500 }), buildLine(rice, 100, { ratePaise: 4000 })],
      billDiscountPaise: 0,
      payments: buildPayments('netbanking', 2000),
      dueDate: '2026-06-17',
      claimsInputCredit: true,
      supplierBillNumber: 'CW-88',
    }),
  );
  // 1,000 + 180 = 1,180
  const hotelBill = postVoucher(
    buildSale(
      { party: hotel, placeOfSupply: '29', lines: [buildLine(bulb, 10)], dueDate: '2026-07-05' },
      buildStaffContext('06-05'),
    ),
  );
  // 1,050 + 150 + 26.25 + 26.25 + 0.50 round-off = 1,253
  postVoucher(
    buildSale(
      {
        party: bakery,
        lines: [buildLine(rice, 21), buildLine(milk, 5)],
        payments: buildPayments('upi', 253),
      },
      buildOwnerContext('06-10'),
    ),
  );
  // 1,00,000 + 18,000
  const lodgeBill = postVoucher(
    buildSale(
      {
        party: lodge,
        placeOfSupply: '30',
        lines: [buildLine(television, 2)],
        payments: buildPayments('card', 118_000),
      },
      buildOwnerContext('06-12'),
    ),
  );

  // 300 + 27 + 27 = 354, then 100 without GST, then a bill of 118 that is cancelled.
  postVoucher(buildSale({ lines: [buildLine(bulb, 3)] }, buildStaffContext('06-15')));
  postVoucher(buildSale({ isGst: false, lines: [buildLine(rice, 2)] }, buildOwnerContext('06-15')));
  const mistakenBill = postVoucher(buildSale({ lines: [buildLine(bulb, 1)] }, buildStaffContext('06-15')));
  postVoucher(
    createReversal(buildOwnerContext('06-15'), mistakenBill, {
      reason: 'Mistake',
      keepsPaymentsAsAdvance: false,
    }),
  );
  postVoucher(
    createMoneyVoucher(buildStaffContext('06-15'), 'receipt', {
      party: bakery,
      payments: buildPayments('cash', 300),
    }),
  );
  postVoucher(
    createMoneyVoucher(buildOwnerContext('06-15'), 'payment', {
      accountId: 'rent',
      payments: buildPayments('cash', 1500),
    }),
  );
  postVoucher(
    createTransfer(buildOwnerContext('06-15'), {
      fromAccountId: 'cash',
      toAccountId: 'bank',
      amountPaise: 500_000,
      feePaise: 0,
      note: '',
    }),
  );

  // 200 + 36 = 236, and 50,000 + 9,000 refunded to the card.
  const postReturn = (day, original, qty, payments) =>
    postVoucher(
      createReturnNote(buildOwnerContext(day), {
        original,
        earlierNotes: [],
        returnedQtysMilli: [qty * 1000],
        payments,
        note: '',
      }),
    );
  postReturn('06-20', hotelBill, 2, []);
  postReturn('06-22', lodgeBill, 1, buildPayments('card', 59_000));
  postVoucher(
    createAdjustment(buildOwnerContext('06-25'), [{ item: rice, qtyMilli: -2000, ratePaise: 0 }], 'Spilt'),
  );

  const staffDatabase = createTestDatabase();
  saveRecords(staffDatabase, { items, parties: [bakery, hotel, lodge] });
  staffDatabase.transaction(() => applyVouchers(staffDatabase, vouchers.map(redactForStaff).filter(Boolean)));
  return { database, staffDatabase };
}
