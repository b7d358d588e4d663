import {
  createOpeningBalance,
  createOpeningStock,
  type CalendarDate,
  type CollectionRecord,
  type Item,
  type Party,
} from '../../src/domain';
import type { Books } from '../../src/sync/types';
import { SAMPLE_ITEMS, SAMPLE_PARTIES } from './catalog';

export interface SampleRecords {
  items: Item[];
  customers: Party[];
  suppliers: Party[];
}

const COST_TO_PRICE_RATIO = 0.74;

export const getCostPaise = (item: Item) =>
  Math.round((item.saleRatePaise * COST_TO_PRICE_RATIO) / 100) * 100;

/** Saves the items and parties, with opening stock and cash on `openingDate`. */
export async function saveSampleRecords(books: Books, openingDate: CalendarDate): Promise<SampleRecords> {
  const items = SAMPLE_ITEMS.map(([name, sku, unit, saleRupees, gstPercent, hsn], index): Item => ({
    ...books.createRecordMetadata(),
    name,
    sku,
    barcode: String(2_000_000_000_000 + index),
    unit,
    unitLabel: unit,
    saleRatePaise: saleRupees * 100,
    isSaleTaxInclusive: false,
    gstRateBps: gstPercent * 100,
    zeroRateKind: 'exempt',
    hsn,
    tracksStock: true,
    reorderLevelMilli: 20_000,
  }));
  // The parties have no phone numbers, so that a reminder cannot reach a real person.
  const parties = SAMPLE_PARTIES.map(([type, name, stateCode, gstin]): Party => ({
    ...books.createRecordMetadata(),
    type,
    name,
    stateCode,
    gstin,
    phone: '',
    email: '',
    address: '',
    creditDays: 15,
  }));
  const records: CollectionRecord[] = [
    ...items.flatMap((item): CollectionRecord[] => [
      { collection: 'items', record: item },
      {
        collection: 'itemCosts',
        record: {
          ...books.createRecordMetadata(item.id),
          purchaseRatePaise: getCostPaise(item),
          isPurchaseTaxInclusive: false,
        },
      },
    ]),
    ...parties.map((party): CollectionRecord => ({ collection: 'parties', record: party })),
  ];

  const createContext = () => books.createVoucherContext({ date: openingDate });
  await books.saveRecords(records, [
    createOpeningStock(
      createContext(),
      items.map((item) => ({ item, qtyMilli: 60_000, ratePaise: getCostPaise(item) })),
    ),
    createOpeningBalance(createContext(), { accountId: 'cash' }, 2_500_000),
    createOpeningBalance(createContext(), { accountId: 'bank' }, 25_000_000),
  ]);

  return {
    items,
    customers: parties.filter((party) => party.type === 'customer'),
    suppliers: parties.filter((party) => party.type === 'supplier'),
  };
}
