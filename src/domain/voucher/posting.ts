import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import { METHOD_ACCOUNT_IDS } from '../accounts';
import { negate } from '../decimal';
import type { PartyType } from '../records';
import type { Posting, VoucherDraft, VoucherLine } from './types';

/** The account that a posting names: a ledger account or a party. */
export interface PostingTarget {
  id: string;
  type?: PartyType;
}

/** Returns a debit for a positive `signedPaise`, a credit for a negative one, and nothing for zero. */
export function createPostings(target: PostingTarget, signedPaise: number): Posting[] {
  if (signedPaise === 0) return [];
  return [
    {
      accountId: target.id,
      partyType: target.type ?? null,
      debitPaise: Math.max(signedPaise, 0),
      creditPaise: Math.max(negate(signedPaise), 0),
    },
  ];
}

const createDebit = (accountId: string, paise: number) => createPostings({ id: accountId }, paise);
const createCredit = (accountId: string, paise: number) => createPostings({ id: accountId }, -paise);

export function reversePostings(postings: readonly Posting[]): Posting[] {
  return postings.map((posting) => ({
    ...posting,
    debitPaise: posting.creditPaise,
    creditPaise: posting.debitPaise,
  }));
}

/** Returns total debits less total credits. */
export function calculateImbalance(postings: readonly Posting[]): number {
  return sumBy(postings, (posting) => posting.debitPaise - posting.creditPaise);
}

export function sumAmounts(rows: readonly { amountPaise: number }[]): number {
  return sumBy(rows, (row) => row.amountPaise);
}

/** Tax that cannot be claimed as input credit is part of the cost. */
export function getLineCost(line: VoucherLine, claimsInputCredit: boolean): number {
  return claimsInputCredit ? line.taxablePaise : line.amountPaise;
}

/** Debits the party with the total, and moves each payment from the party to its method's account. */
function createSettlementPostings({ party, payments, totals }: VoucherDraft): Posting[] {
  return [
    ...(party ? createPostings(party, totals.totalPaise) : []),
    ...payments.flatMap((payment) => [
      ...createDebit(METHOD_ACCOUNT_IDS[payment.method], payment.amountPaise),
      ...(party ? createPostings(party, -payment.amountPaise) : []),
    ]),
  ];
}

function createSalePostings(voucher: VoucherDraft): Posting[] {
  const { totals } = voucher;
  return [
    ...createSettlementPostings(voucher),
    ...createCredit('sales', totals.taxablePaise),
    ...createCredit('outputCgst', totals.cgstPaise),
    ...createCredit('outputSgst', totals.sgstPaise),
    ...createCredit('outputIgst', totals.igstPaise),
    ...createCredit('roundOff', totals.roundOffPaise),
  ];
}

function createPurchasePostings(voucher: VoucherDraft): Posting[] {
  const { totals, claimsInputCredit } = voucher;
  const linesByAccount = groupBy(voucher.lines, (line) => line.accountId ?? 'purchases');
  const costPostings = Object.entries(linesByAccount).flatMap(([accountId, lines]) =>
    createDebit(
      accountId,
      sumBy(lines, (line) => getLineCost(line, claimsInputCredit)),
    ),
  );
  const taxPostings = [
    ...createDebit('inputCgst', totals.cgstPaise),
    ...createDebit('inputSgst', totals.sgstPaise),
    ...createDebit('inputIgst', totals.igstPaise),
  ];
  return [
    ...costPostings,
    ...(claimsInputCredit ? taxPostings : []),
    ...createDebit('roundOff', totals.roundOffPaise),
    ...reversePostings(createSettlementPostings(voucher)),
  ];
}

function createReceiptPostings({ party, accountId, payments, deductions, totals }: VoucherDraft): Posting[] {
  const payer = party ?? (accountId === null ? null : { id: accountId });
  return [
    ...payments.flatMap((payment) => createDebit(METHOD_ACCOUNT_IDS[payment.method], payment.amountPaise)),
    ...deductions.flatMap((deduction) => createDebit(deduction.accountId, deduction.amountPaise)),
    ...(payer ? createPostings(payer, -totals.totalPaise) : []),
  ];
}

/** Returns the postings that follow from a voucher's lines and payments. */
export function derivePostings(voucher: VoucherDraft): Posting[] {
  switch (voucher.type) {
    case 'sale':
      return createSalePostings(voucher);
    case 'creditNote':
      return reversePostings(createSalePostings(voucher));
    case 'purchase':
      return createPurchasePostings(voucher);
    case 'debitNote':
      return reversePostings(createPurchasePostings(voucher));
    case 'receipt':
      return createReceiptPostings(voucher);
    case 'payment':
      return reversePostings(createReceiptPostings(voucher));
    case 'adjustment':
      return [];
    // The postings of these types are their input.
    case 'journal':
    case 'opening':
    case 'reversal':
      return voucher.postings;
  }
}
