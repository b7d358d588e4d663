import {
  applyServerRecords,
  applyVouchers,
  discardPendingRecords,
  removePendingVouchers,
} from '../../database';
import { LIMITS, type Voucher } from '../../domain';
import { splitIntoBatches, splitIntoTransactions } from '../batches';
import type { BooksContext } from '../context';
import { getRecordKey, getRecords, getVouchers } from '../outbox/changes';
import type { PendingEntry } from '../outbox/entryStore';
import type { Outbox } from '../outbox/outbox';
import { redactForRole } from '../replica';
import { yieldToEventLoop } from '../../services/scheduler';
import type { Change } from '../types';
import { sendProfile, sendRecords, type RecordResult } from './sendEdits';
import { MAX_VOUCHER_BYTES_PER_CALL, sendVouchers, type VoucherResult } from './sendVouchers';
import { createEntryResult, settleEntries } from './settleEntries';

const VOUCHER_BATCHES_PER_STEP = 10;

/** Attachments have their own queue, so that a slow upload never delays a bill. */
function* iterateQueue(outbox: Outbox): Generator<PendingEntry> {
  for (const entry of outbox.pending.values()) {
    if (!outbox.pendingAttachments.has(entry.key)) yield entry;
  }
}

function listLeadingVoucherEntries(outbox: Outbox, maxCount: number): PendingEntry[] {
  const entries = [];
  for (const entry of iterateQueue(outbox)) {
    if (entry.change.kind !== 'voucher' || entries.length === maxCount) break;
    entries.push(entry);
  }
  return entries;
}

const selectRefused = (results: VoucherResult[]): Voucher[] =>
  results.filter(({ refusal }) => refusal).map(({ voucher }) => voucher);

function storeResults(context: BooksContext, recordResults: RecordResult[], voucherResults: VoucherResult[]) {
  const { replica, outbox, role } = context;
  const serverRecords = recordResults.flatMap(({ serverVersion }) => serverVersion ?? []);
  // A record keeps its pending version while a later edit of it is queued.
  const settledKeys = recordResults
    .map(({ edit }) => getRecordKey(edit))
    .filter((key) => outbox.countPendingEdits(key) === 1);
  const postedVouchers = voucherResults.filter(({ refusal }) => !refusal).map(({ voucher }) => voucher);
  const refusedIds = selectRefused(voucherResults).map((voucher) => voucher.id);

  return replica.runTransaction(function* (writer) {
    yield* applyServerRecords(writer, serverRecords);
    yield* discardPendingRecords(writer, settledKeys);
    yield* removePendingVouchers(writer, refusedIds);
    yield* applyVouchers(writer, redactForRole(role, postedVouchers));
  });
}

/** `voucherResults` has one result for each of `entries`, in order. */
async function settleVouchers(
  context: BooksContext,
  entries: PendingEntry[],
  voucherResults: VoucherResult[],
) {
  const unsettledEntries = [...entries];
  const resultBatches = splitIntoTransactions(voucherResults, ({ voucher }) => voucher);
  for (const resultBatch of resultBatches) {
    const entryResults = unsettledEntries
      .splice(0, resultBatch.length)
      .map((entry, index) => createEntryResult(entry, resultBatch[index]?.refusal ?? null));
    await settleEntries(context, entryResults, () => storeResults(context, [], resultBatch));
    if (unsettledEntries.length > 0) await yieldToEventLoop(context.scheduler);
  }
}

/** Makes one call at a time, and stores the results of each while the server works on the next. */
async function pushVouchers(context: BooksContext, batchSize: number) {
  const leadingEntries = listLeadingVoucherEntries(context.outbox, VOUCHER_BATCHES_PER_STEP * batchSize);
  const limits = { maxCount: batchSize, maxBytes: MAX_VOUCHER_BYTES_PER_CALL };
  let settlement = Promise.resolve();
  try {
    for (const entries of splitIntoBatches(leadingEntries, limits)) {
      const vouchers = entries.flatMap(({ change }) => getVouchers(change));
      const [voucherResults] = await Promise.all([sendVouchers(context, vouchers), settlement]);
      settlement = settleVouchers(context, entries, voucherResults);
    }
  } finally {
    await settlement;
  }
}

async function pushRecords(context: BooksContext, entry: PendingEntry) {
  const recordResults = await sendRecords(context, getRecords(entry.change));
  const voucherResults = await sendVouchers(context, getVouchers(entry.change));
  const reason = [...recordResults, ...voucherResults].find(({ refusal }) => refusal)?.refusal ?? null;
  const change: Change = {
    kind: 'records',
    records: recordResults.filter(({ refusal }) => refusal).map(({ edit }) => edit),
    vouchers: selectRefused(voucherResults),
  };
  await settleEntries(context, [{ entry, refusal: reason && { change, reason } }], () =>
    storeResults(context, recordResults, voucherResults),
  );
}

async function pushProfile(
  context: BooksContext,
  entry: PendingEntry,
  change: Extract<Change, { kind: 'profile' }>,
) {
  const { profileCache, publisher } = context;
  const { serverVersion, refusal } = await sendProfile(context, change);
  await settleEntries(context, [createEntryResult(entry, refusal)], () =>
    profileCache.updateProfile({ business: serverVersion ?? undefined }),
  );
  publisher.publishProfile(profileCache.getProfile());
}

export function hasChangesToPush(outbox: Outbox): boolean {
  return outbox.pending.size > outbox.pendingAttachments.size;
}

/** Sends the oldest pending change, or the consecutive vouchers from it, at most `batchSize` in a call. */
export async function pushNextBatch(
  context: BooksContext,
  batchSize: number = LIMITS.maxVouchersPerCall,
): Promise<void> {
  const [entry] = iterateQueue(context.outbox);
  if (entry?.change.kind === 'voucher') await pushVouchers(context, batchSize);
  else if (entry?.change.kind === 'records') await pushRecords(context, entry);
  else if (entry?.change.kind === 'profile') await pushProfile(context, entry, entry.change);
}
