import { getAccountBalance, getItem, getParty } from '../../src/database';
import {
  addDays,
  createItemLine,
  createMoneyVoucher,
  createPayment,
  createPurchase,
  createSale,
  createTransfer,
  getDefaultPlaceOfSupply,
  priceSale,
  roundToRupee,
  type CalendarDate,
  type Party,
  type Voucher,
} from '../../src/domain';
import type { Books } from '../../src/sync/types';
import type { Random } from '../node/random';
import { getCostPaise, type SampleRecords } from './records';

const RESTOCK_LEVEL_MILLI = 90_000;
const CASH_FLOAT_PAISE = 1_500_000;
const MONTHLY_EXPENSES_PAISE = { rent: 1_200_000, salaries: 1_400_000, electricity: 230_000 };

/** One day of a shop's trade. */
export interface TradingDay {
  books: Books;
  records: SampleRecords;
  random: Random;
  date: CalendarDate;
}

/** A walk-in pays at once. A customer buys more, on credit. */
export function saveSale(
  { books, records, random, date }: TradingDay,
  party: Party | null,
): Promise<Voucher> {
  const { business } = books.store.getState();
  const lines = random
    .pickSeveral(records.items, random.getInteger(party ? 4 : 2, 7))
    .map((item) => createItemLine(item, { qtyMilli: 1000 * random.getInteger(1, party ? 12 : 3) }));
  const bill = {
    party,
    isGst: true,
    lines,
    billDiscountPaise: 0,
    placeOfSupply: getDefaultPlaceOfSupply(business, party),
  };
  const payment = createPayment(
    random.pickOne(['cash', 'cash', 'upi', 'upi', 'card']),
    priceSale(business, bill).totals.totalPaise,
  );
  const settlement = party
    ? { payments: [], dueDate: addDays(date, party.creditDays ?? 0) }
    : { payments: [payment] };
  return books.saveVoucher(createSale(books.createVoucherContext({ date }), { ...bill, ...settlement }));
}

export async function restockItems({ books, records, random, date }: TradingDay): Promise<void> {
  for (const [supplierIndex, party] of records.suppliers.entries()) {
    const lines = records.items
      .filter((_item, itemIndex) => itemIndex % records.suppliers.length === supplierIndex)
      .map((item) => {
        const qtyMilli = RESTOCK_LEVEL_MILLI - (getItem(books.database, item.id)?.qtyMilli ?? 0);
        return createItemLine(item, {
          qtyMilli,
          ratePaise: getCostPaise(item) + 100 * random.getInteger(-1, 1),
        });
      })
      .filter((line) => line.qtyMilli > 0);
    if (lines.length === 0) continue;
    const purchase = createPurchase(books.createVoucherContext({ date }), {
      party,
      isGst: true,
      lines,
      billDiscountPaise: 0,
      payments: [],
      dueDate: addDays(date, 21),
      claimsInputCredit: true,
      supplierBillNumber: `B-${date.replaceAll('-', '')}`,
      supplierBillDate: date,
    });
    await books.saveVoucher(purchase);
  }
}

/** Settles most of what `party` owes or is owed. */
export async function settleDues({ books, random, date }: TradingDay, party: Party): Promise<void> {
  const balancePaise = Math.abs(getParty(books.database, party.id)?.balancePaise ?? 0);
  const amountPaise = roundToRupee(Math.floor(balancePaise * random.pickOne([0.6, 0.8, 1])));
  if (amountPaise === 0) return;
  const isCustomer = party.type === 'customer';
  const payments = [
    createPayment(isCustomer ? random.pickOne(['upi', 'netbanking']) : 'netbanking', amountPaise),
  ];
  await books.saveVoucher(
    createMoneyVoucher(books.createVoucherContext({ date }), isCustomer ? 'receipt' : 'payment', {
      party,
      payments,
    }),
  );
}

export async function depositBalances({ books, date }: TradingDay): Promise<void> {
  for (const fromAccountId of ['cash', 'upi', 'card']) {
    const amountPaise =
      getAccountBalance(books.database, fromAccountId) - (fromAccountId === 'cash' ? CASH_FLOAT_PAISE : 0);
    if (amountPaise <= 0) continue;
    const feePaise = fromAccountId === 'card' ? Math.round(amountPaise / 100) : 0;
    await books.saveVoucher(
      createTransfer(books.createVoucherContext({ date }), {
        fromAccountId,
        toAccountId: 'bank',
        amountPaise,
        feePaise,
        note: 'Weekly deposit',
      }),
    );
  }
}

export async function payMonthlyExpenses({ books, date }: TradingDay): Promise<void> {
  for (const [accountId, amountPaise] of Object.entries(MONTHLY_EXPENSES_PAISE)) {
    const payments = [createPayment('netbanking', amountPaise)];
    await books.saveVoucher(
      createMoneyVoucher(books.createVoucherContext({ date }), 'payment', { accountId, payments }),
    );
  }
}
