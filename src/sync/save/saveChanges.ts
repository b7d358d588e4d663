import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import {
  getAttachment,
  getHighestCounters,
  getRecord,
  getVoucher,
  isAttachmentRemoved,
} from '../../database';
import {
  canEditRecord,
  getFirstCounter,
  getSeries,
  VoucherError,
  type BusinessProfile,
  type CalendarDate,
  type CollectionRecord,
  type Voucher,
  type VoucherDraft,
} from '../../domain';
import { isBusinessProfile, PROFILE_FIELDS } from '../../domain/recordSchemas';
import type { BooksContext } from '../context';
import { formatRecordKey, getRecordKey, setMetadata } from '../outbox/changes';
import { createSliceTimer } from '../runtime/slices';
import type { AttachmentUpload, Change } from '../types';
import { assertPermission, assertValidRecord, assertValidVoucher } from './checks';
import { removeSupersededRejections } from './rejectedChanges';

// Every function of this module runs inside `Replica.runExclusive`.

const MAX_RECORDS_PER_CHANGE = 500;

/** The change is saved once the outbox holds it. */
async function enqueueChange(context: BooksContext, change: Change): Promise<void> {
  const { outbox, replica, publisher, clock } = context;
  const savedAt = clock.getNow();
  await outbox.addChange(change, savedAt);

  let itemIds: string[] = [];
  try {
    itemIds = await replica.applyChange(change, savedAt);
  } catch (error) {
    // Reporting a failure here would make the user bill again. The repair applies the change later.
    replica.markForRepair();
    context.logError(error);
  }
  publisher.publishPendingChanges();
  publisher.increaseRevision();
  // During a first sync, an item's quantity lacks the pulled vouchers.
  const isStockKnown = publisher.store.getState().status.historyProgress === null;
  if (isStockKnown && itemIds.length > 0) publisher.emitEvent({ type: 'lowStock', itemIds });
}

export function findSavedVoucher({ database, outbox }: BooksContext, voucherId: string): Voucher | null {
  return getVoucher(database, voucherId) ?? outbox.findPendingVoucher(voucherId);
}

/** Validates every draft before it reserves a number, so a refused save uses none. */
async function createPendingVouchers(context: BooksContext, drafts: VoucherDraft[]): Promise<Voucher[]> {
  const { business } = context.publisher.store.getState();
  const vouchers = drafts.map((draft): Voucher => ({
    ...draft,
    provisionalNumber: '',
    number: null,
    sequence: null,
    postedAt: null,
  }));
  vouchers.forEach((voucher) => assertValidVoucher(context, voucher));

  const vouchersBySeries = groupBy(vouchers, (voucher) => getSeries(voucher, business));
  for (const [series, seriesVouchers] of Object.entries(vouchersBySeries)) {
    const { finalCounter } = getHighestCounters(context.database, series);
    const minCounter = finalCounter > 0 ? finalCounter + 1 : getFirstCounter(series, business);
    const formatNumber = await context.provisionalNumbers.reserveNumbers(
      series,
      minCounter,
      seriesVouchers.length,
    );
    seriesVouchers.forEach((voucher, index) => (voucher.provisionalNumber = formatNumber(index)));
  }
  return vouchers;
}

export async function saveVoucher(context: BooksContext, draft: VoucherDraft): Promise<Voucher> {
  const savedVoucher = findSavedVoucher(context, draft.id);
  if (savedVoucher) return savedVoucher;

  const [voucher] = (await createPendingVouchers(context, [draft])) as [Voucher];
  await enqueueChange(context, { kind: 'voucher', voucher });
  // The voucher is saved even if this fails, and pulling it removes the rejected copy.
  await removeSupersededRejections(context, [voucher.id]).catch(context.logError);
  return voucher;
}

export async function saveRecords(
  context: BooksContext,
  entries: CollectionRecord[],
  openingDrafts: VoucherDraft[],
): Promise<void> {
  if (entries.length > MAX_RECORDS_PER_CHANGE) {
    throw new RangeError(`records.length is ${entries.length}, above the limit of ${MAX_RECORDS_PER_CHANGE}`);
  }
  const now = context.clock.getNow();
  const lastEntries = uniqBy([...entries].reverse(), (entry) =>
    formatRecordKey(getRecordKey(entry)),
  ).reverse();
  const timer = createSliceTimer(context.scheduler);
  const records: CollectionRecord[] = [];
  for (const entry of lastEntries) {
    const previous = getRecord(context.database, entry.collection, entry.record.id);
    const createdBy = previous?.createdBy ?? context.userId;
    const updatedAt = Math.max(now, (previous?.updatedAt ?? 0) + 1);
    const record = setMetadata(entry, { createdBy, updatedAt });
    assertValidRecord(context, record);
    records.push(record);
    if (timer.isSliceUsed()) await timer.endSlice();
  }

  const newDrafts = openingDrafts.filter((draft) => !findSavedVoucher(context, draft.id));
  const vouchers = await createPendingVouchers(context, newDrafts);
  if (records.length + vouchers.length > 0)
    await enqueueChange(context, { kind: 'records', records, vouchers });
}

export async function saveProfile(context: BooksContext, fields: Partial<BusinessProfile>): Promise<void> {
  const { publisher, profileCache } = context;
  assertPermission(context, 'manage');
  const { business } = publisher.store.getState();
  if (!isBusinessProfile({ ...pick(business, PROFILE_FIELDS), ...fields })) {
    throw new VoucherError(
      'malformed',
      `fields has an invalid value among ${Object.keys(fields).join(', ')}`,
    );
  }
  if (Object.keys(fields).length === 0) return;
  await enqueueChange(context, { kind: 'profile', fields });
  publisher.publishProfile(profileCache.getProfile());
}

export async function saveAttachment(context: BooksContext, upload: AttachmentUpload): Promise<void> {
  assertPermission(context, upload.voucherId === null ? 'manage' : 'sell');
  if (getAttachment(context.database, upload.attachmentId)) return;
  await enqueueChange(context, { kind: 'attachment', upload });
}

export async function removeAttachment(context: BooksContext, attachmentId: string): Promise<void> {
  const attachment = getAttachment(context.database, attachmentId);
  if (!attachment || isAttachmentRemoved(context.database, attachmentId)) return;
  if (!canEditRecord(context, attachment)) {
    throw new VoucherError('roleNotAllowed', `attachmentId "${attachmentId}" belongs to another member`);
  }
  await enqueueChange(context, { kind: 'attachmentRemoval', attachmentId });
}

export async function reserveEstimateNumber(context: BooksContext, date: CalendarDate): Promise<string> {
  const { business } = context.publisher.store.getState();
  const series = getSeries({ type: 'estimate', date, isGst: false }, business);
  const { provisionalCounter } = getHighestCounters(context.database, series);
  const formatNumber = await context.provisionalNumbers.reserveNumbers(series, provisionalCounter + 1, 1);
  return formatNumber(0);
}
