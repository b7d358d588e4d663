import { getItem } from '../../src/database';
import {
  addDays,
  createAdjustment,
  createItemLine,
  createReturnNote,
  createReversal,
  getDefaultPlaceOfSupply,
  priceSale,
} from '../../src/domain';
import { saveSale, type TradingDay } from './trade';

const LOW_STOCK_QTYS_MILLI = [4000, 12_000, 0];

async function saveReturnAndCancellation(day: TradingDay): Promise<void> {
  const { books, records, random } = day;
  const original = await saveSale(day, random.pickOne(records.customers));
  await books.saveVoucher(
    createReturnNote(books.createVoucherContext(), {
      original,
      earlierNotes: [],
      returnedQtysMilli: [1000],
      payments: [],
      note: 'Torn packet',
    }),
  );
  const mistake = await saveSale(day, null);
  await books.saveVoucher(
    createReversal(books.createVoucherContext(), mistake, {
      reason: 'Billed twice',
      keepsPaymentsAsAdvance: false,
    }),
  );
}

async function saveStockCount({ books, records }: TradingDay): Promise<void> {
  const entries = records.items.slice(-LOW_STOCK_QTYS_MILLI.length).map((item, index) => ({
    item,
    qtyMilli: (LOW_STOCK_QTYS_MILLI[index] ?? 0) - (getItem(books.database, item.id)?.qtyMilli ?? 0),
    ratePaise: 0,
  }));
  const changedEntries = entries.filter((entry) => entry.qtyMilli !== 0);
  await books.saveVoucher(createAdjustment(books.createVoucherContext(), changedEntries, 'Stock count'));
}

async function saveEstimates({ books, records, random, date }: TradingDay): Promise<void> {
  const { business } = books.store.getState();
  for (const [index, party] of records.customers.slice(0, 3).entries()) {
    const estimateDate = addDays(date, -10 * index);
    const lines = random
      .pickSeveral(records.items, 4)
      .map((item) => createItemLine(item, { qtyMilli: 10_000 }));
    const record = {
      ...books.createRecordMetadata(),
      ...priceSale(business, {
        party,
        isGst: true,
        lines,
        billDiscountPaise: 0,
        placeOfSupply: getDefaultPlaceOfSupply(business, party),
      }),
      number: await books.reserveEstimateNumber({ date: estimateDate }),
      kind: index === 1 ? ('proforma' as const) : ('quotation' as const),
      date: estimateDate,
      validUntil: addDays(estimateDate, 15),
      note: '',
      isCancelled: false,
    };
    await books.saveRecords([{ collection: 'estimates', record }]);
  }
}

/** Adds one of each rarer entry, so that every screen has something to show. */
export async function saveRecentEvents(day: TradingDay): Promise<void> {
  await saveReturnAndCancellation(day);
  await saveStockCount(day);
  await saveEstimates(day);
}
