import type { RecordKey } from '../../database/rows';
import type { CollectionRecord, RecordMetadata, Voucher } from '../../domain';
import type { Change } from '../types';

export function getVouchers(change: Change): Voucher[] {
  if (change.kind === 'voucher') return [change.voucher];
  return change.kind === 'records' ? change.vouchers : [];
}

export function getRecords(change: Change): CollectionRecord[] {
  return change.kind === 'records' ? change.records : [];
}

export function getUploadIds(change: Change): string[] {
  return change.kind === 'attachment' ? [change.upload.attachmentId] : [];
}

export function getRemovalIds(change: Change): string[] {
  return change.kind === 'attachmentRemoval' ? [change.attachmentId] : [];
}

export function getRecordKey({ collection, record }: CollectionRecord): RecordKey {
  return { collection, id: record.id };
}

export function formatRecordKey({ collection, id }: RecordKey): string {
  return `${collection}/${id}`;
}

/** Returns a copy of `entry` whose record has `fields`. */
export function setMetadata<Entry extends CollectionRecord>(
  entry: Entry,
  fields: Partial<RecordMetadata>,
): Entry {
  return { ...entry, record: { ...entry.record, ...fields } };
}
