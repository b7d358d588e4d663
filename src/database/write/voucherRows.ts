import uniq from 'lodash/uniq';

import { getDisplayNumber, isPosted, parseNumber, type Posting, type Voucher } from '../../domain';
import { postings, voucherDocuments, voucherLines, voucherPayments, vouchers } from '../schema';
import { voucherSearch } from '../schema/search';
import { createSearchTerms, listSuffixTerms } from '../searchTerms';
import { defineDelete, defineInsert } from '../statements';
import type { Database, WriteSteps } from '../types';
import { getOrInsert, type StoredVoucher } from './batch';

export interface VoucherRow extends StoredVoucher {
  key: number;
  isCancelled: boolean;
}

const insertHeader = defineInsert(vouchers);
const insertDocument = defineInsert(voucherDocuments);
const insertLine = defineInsert(voucherLines);
const insertPayment = defineInsert(voucherPayments);
const insertPosting = defineInsert(postings);
const insertSearchRow = defineInsert(voucherSearch);

const deletePosting = defineDelete(postings, postings.accountId, postings.sortKey);
const ROW_DELETES = [
  defineDelete(vouchers, vouchers.key),
  defineDelete(voucherDocuments, voucherDocuments.key),
  defineDelete(voucherLines, voucherLines.voucherKey),
  defineDelete(voucherPayments, voucherPayments.voucherKey),
  defineDelete(voucherSearch, voucherSearch.docid),
];

/** `redactForStaff` blanks the creator of the vouchers that staff may not read. */
export function isRedacted(voucher: Voucher): boolean {
  return voucher.createdBy === '';
}

/** Returns one posting for each account. Both of its amounts can be positive. */
export function sumPostingsByAccount(voucher: Voucher): Posting[] {
  const sums = new Map<string, Posting>();
  for (const posting of voucher.postings) {
    const sum = getOrInsert(sums, posting.accountId, { ...posting, debitPaise: 0, creditPaise: 0 });
    sum.debitPaise += posting.debitPaise;
    sum.creditPaise += posting.creditPaise;
  }
  return [...sums.values()];
}

function createHeader({ voucher, ...storage }: VoucherRow): typeof vouchers.$inferSelect {
  const number = getDisplayNumber(voucher);
  const parsedNumber = parseNumber(number);
  return {
    ...voucher,
    ...voucher.totals,
    ...storage,
    number,
    series: parsedNumber?.series ?? null,
    counter: parsedNumber?.counter ?? null,
    isPending: !isPosted(voucher),
    isRedacted: isRedacted(voucher),
    partyId: voucher.party?.id ?? null,
    partyName: voucher.party?.name ?? '',
    partyGstin: voucher.party?.gstin ?? '',
    businessGstin: voucher.business.gstin,
    registration: voucher.business.registration,
    paymentMethods: uniq(voucher.payments.map((payment) => payment.method)),
  };
}

function createVoucherTerms(voucher: Voucher): string {
  const lineNotes = voucher.lines.map((line) => line.note);
  const terms = createSearchTerms([
    voucher.number ?? '',
    voucher.provisionalNumber,
    voucher.party?.name ?? '',
    voucher.supplierBillNumber,
    voucher.note,
    ...lineNotes,
    ...voucher.payments.flatMap((payment) => [payment.chequeNo, payment.reference]),
  ]);
  return [terms, ...lineNotes.flatMap(listSuffixTerms)].join(' ');
}

/** Inserts the rows that copy the voucher's own content. */
export function* insertVoucherRows(database: Database, row: VoucherRow): WriteSteps {
  const { voucher, key, sortKey } = row;
  insertHeader(database, createHeader(row));
  insertDocument(database, { key, voucher });
  insertSearchRow(database, { docid: key, terms: createVoucherTerms(voucher) });
  for (const [lineIndex, line] of voucher.lines.entries()) {
    insertLine(database, { voucherKey: key, lineIndex, ...line });
    yield;
  }
  voucher.payments.forEach((payment, paymentIndex) =>
    insertPayment(database, { voucherKey: key, paymentIndex, ...payment }),
  );
  for (const posting of sumPostingsByAccount(voucher))
    insertPosting(database, { voucherId: voucher.id, sortKey, ...posting });
}

export function deleteVoucherRows(database: Database, { voucher, key, sortKey }: VoucherRow): void {
  for (const deleteRows of ROW_DELETES) deleteRows(database, { key, docid: key, voucherKey: key });
  for (const { accountId } of voucher.postings) deletePosting(database, { accountId, sortKey });
}
