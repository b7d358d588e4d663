import {
  applyServerRecords,
  applyVouchers,
  discardPendingRecords,
  removePendingVouchers,
} from '../../database';
import { LIMITS, type Voucher } from '../../domain';
import { splitIntoBatches, VOUCHER_TRANSACTION_LIMITS } from '../batches';
import type { BooksContext } from '../context';
import { getRecordKey, getRecords, getVouchers } from '../outbox/changes';
import type { PendingEntry } from '../outbox/entryStore';
import type { Outbox } from '../outbox/outbox';
import { redactForRole } from '../replica';
import { yieldToEventLoop } from '../runtime/scheduler';
import type { Change } from '../types';
import { sendProfile, sendRecords, type RecordResult } from './sendEdits';
import { MAX_VOUCHER_BYTES_PER_CALL, sendVouchers, type VoucherResult } from './sendVouchers';
import { createEntryResult, settleEntries } from './settleEntries';

/** Attachments have their own queue, so that a slow upload never delays a bill. */
function* iterateQueue(outbox: Outbox): Generator<PendingEntry> {
  for (const entry of outbox.pending.values()) {
    if (entry.change.kind !== 'attachment') yield entry;
  }
}

function* iterateLeadingVoucherEntries(outbox: Outbox): Generator<PendingEntry> {
  for (const entry of iterateQueue(outbox)) {
    if (entry.change.kind !== 'voucher') return;
    yield entry;
  }
}

const selectRefused = (results: VoucherResult[]): Voucher[] =>
  results.filter(({ refusal }) => refusal).map(({ voucher }) => voucher);

function storeResults(context: BooksContext, recordResults: RecordResult[], voucherResults: VoucherResult[]) {
  const { database, outbox, role } = context;
  const serverRecords = recordResults.flatMap(({ serverVersion }) => serverVersion ?? []);
  // A record keeps its pending version while a later edit of it is queued.
  const settledKeys = recordResults
    .map(({ edit }) => getRecordKey(edit))
    .filter((key) => outbox.countPendingEdits(key) === 1);
  const postedVouchers = voucherResults.filter(({ refusal }) => !refusal).map(({ voucher }) => voucher);
  const refusedIds = selectRefused(voucherResults).map((voucher) => voucher.id);

  database.transaction(() => {
    applyServerRecords(database, serverRecords);
    discardPendingRecords(database, settledKeys);
    removePendingVouchers(database, refusedIds);
    applyVouchers(database, redactForRole(role, postedVouchers));
  });
}

async function pushVoucherBatch(context: BooksContext, batchSize: number) {
  const limits = { maxCount: batchSize, maxBytes: MAX_VOUCHER_BYTES_PER_CALL };
  const [entries = []] = splitIntoBatches(iterateLeadingVoucherEntries(context.outbox), limits);
  const vouchers = entries.flatMap(({ change }) => getVouchers(change));
  const voucherResults = await sendVouchers(context, vouchers);
  for (const resultBatch of splitIntoBatches(voucherResults, VOUCHER_TRANSACTION_LIMITS)) {
    const entryResults = entries
      .splice(0, resultBatch.length)
      .map((entry, index) => createEntryResult(entry, resultBatch[index]?.refusal ?? null));
    await settleEntries(context, entryResults, () => storeResults(context, [], resultBatch));
    if (entries.length > 0) await yieldToEventLoop(context.scheduler);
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
  return outbox.pending.size > outbox.pendingUploads.size;
}

/** Sends the oldest pending change, or up to `batchSize` of them when they are consecutive vouchers. */
export async function pushNextBatch(
  context: BooksContext,
  batchSize: number = LIMITS.maxVouchersPerCall,
): Promise<void> {
  const [entry] = iterateQueue(context.outbox);
  if (entry?.change.kind === 'voucher') await pushVoucherBatch(context, batchSize);
  else if (entry?.change.kind === 'records') await pushRecords(context, entry);
  else if (entry?.change.kind === 'profile') await pushProfile(context, entry, entry.change);
}
