import times from 'lodash/times';

import type { Random } from '../../dev/node/random';
import {
  getVoucher,
  getVoucherReferences,
  listOpenItems,
  listRecords,
  listVouchers,
} from '../../src/database';
import {
  addDays,
  createAdjustment,
  createEmptyDraft,
  createItemLine,
  createJournal,
  createLine,
  createMoneyVoucher,
  createOpeningBalance,
  createPayment,
  createPostings,
  createPurchase,
  createReturnNote,
  createReversal,
  getReturnableQtys,
  PAYMENT_METHODS,
  pricePurchase,
  priceReturn,
  type PartyType,
  type VoucherDraft,
  type VoucherType,
} from '../../src/domain';
import type { Books } from '../../src/sync/types';
import { buildSale } from '../support/builders';

const PAGE = { limit: 100 };

/** Returns a builder for each voucher type. A builder returns null when the books lack what it needs. */
export function createDraftBuilders(
  books: Books,
  random: Random,
): Record<VoucherType, () => VoucherDraft | null> {
  const { database } = books;
  const canBackdate = books.store.getState().member.role === 'owner';
  const date = addDays(
    books.getToday(),
    canBackdate && random.hasChance(0.25) ? -random.getInteger(1, 40) : 0,
  );
  const context = books.createVoucherContext({ date });

  const pickAmount = () => random.getInteger(1, 50_000);
  const pickPayment = (amountPaise: number) => createPayment(random.pickOne(PAYMENT_METHODS), amountPaise);
  const pickItem = () => random.pickOptional(listRecords(database, 'items', PAGE));
  const pickParty = (type: PartyType) =>
    random.pickOptional(listRecords(database, 'parties', PAGE).filter((party) => party.type === type)) ??
    null;

  function pickVoucher(types?: VoucherType[]) {
    const summary = random.pickOptional(listVouchers(database, { types, ...PAGE }));
    return summary ? getVoucher(database, summary.id) : null;
  }

  function pickLines() {
    return times(random.getInteger(1, 3), () => {
      const item = pickItem();
      const fields = { qtyMilli: random.getInteger(1, 8) * 500, ratePaise: random.getInteger(1000, 20_000) };
      return item ? createItemLine(item, fields) : createLine({ description: 'Goods', ...fields });
    });
  }

  function buildMoneyVoucher(type: 'receipt' | 'payment') {
    const party = pickParty(type === 'receipt' ? 'customer' : 'supplier');
    const amountPaise = pickAmount();
    const payments = [pickPayment(amountPaise)];
    if (!party)
      return createMoneyVoucher(context, type, {
        accountId: type === 'receipt' ? 'otherIncome' : 'rent',
        payments,
      });
    const bill = random.pickOptional(
      listOpenItems(database, party.id, { side: type === 'receipt' ? 'debit' : 'credit', ...PAGE }),
    );
    const allocations = bill && random.hasChance(0.5) ? [{ voucherId: bill.voucher.id, amountPaise }] : [];
    return createMoneyVoucher(context, type, { party, payments, allocations });
  }

  function buildNote(originalType: 'sale' | 'purchase') {
    const original = pickVoucher([originalType]);
    if (!original) return null;
    const probe = { ...createEmptyDraft(context, 'creditNote'), originalVoucherId: original.id };
    const earlierNotes = getVoucherReferences(database, probe).notes;
    const returnedQtysMilli = getReturnableQtys(original, earlierNotes).map((qtyMilli) =>
      Math.max(0, Math.min(qtyMilli, 1500)),
    );
    const input = { original, earlierNotes, returnedQtysMilli };
    const { totalPaise } = priceReturn(input, date).totals;
    const payments = original.party || totalPaise <= 0 ? [] : [pickPayment(totalPaise)];
    return createReturnNote(context, { ...input, payments, note: 'Returned' });
  }

  return {
    sale() {
      const party = random.hasChance(0.6) ? pickParty('customer') : null;
      const estimate = random.hasChance(0.3)
        ? random.pickOptional(listRecords(database, 'estimates', PAGE))
        : undefined;
      const settlement = party && random.hasChance(0.4) ? { payments: [pickPayment(400)] } : {};
      const fields = {
        party,
        lines: pickLines(),
        isGst: random.hasChance(0.7),
        convertedFromEstimateId: estimate?.id,
      };
      return buildSale({ ...fields, ...settlement }, context);
    },
    purchase() {
      const party = pickParty('supplier');
      const input = {
        party,
        lines: pickLines(),
        isGst: true,
        billDiscountPaise: 0,
        payments: [],
        claimsInputCredit: true,
      };
      if (party) return createPurchase(context, input);
      const { totalPaise } = pricePurchase(context.business, input).totals;
      return createPurchase(context, { ...input, payments: [pickPayment(totalPaise)] });
    },
    receipt: () => buildMoneyVoucher('receipt'),
    payment: () => buildMoneyVoucher('payment'),
    journal() {
      const amountPaise = pickAmount();
      const target = pickParty('customer') ?? { id: 'cash' };
      const postings = [
        ...createPostings(target, amountPaise),
        ...createPostings({ id: 'bank' }, -amountPaise),
      ];
      return createJournal(context, { postings, note: 'Correction' });
    },
    creditNote: () => buildNote('sale'),
    debitNote: () => buildNote('purchase'),
    adjustment() {
      const item = pickItem();
      const entry = { item, qtyMilli: random.pickOne([-2000, 3000]), ratePaise: random.pickOne([0, 7000]) };
      return item ? createAdjustment(context, [entry], 'Counted') : null;
    },
    opening: () => createOpeningBalance(context, { accountId: 'cash' }, pickAmount()),
    reversal() {
      const original = pickVoucher();
      const options = { reason: 'Mistake', keepsPaymentsAsAdvance: random.hasChance(0.5) };
      return original && createReversal(context, original, options);
    },
  };
}
