import type { CollectionRecord, RecordCollection } from '../domain';
import { isRecord } from '../domain/recordSchemas';

/** Returns null unless `data` is a well-formed record of `collection`. */
export function parseRecord(collection: RecordCollection, data: unknown): CollectionRecord | null {
  return isRecord(collection, data) ? ({ collection, record: data } as CollectionRecord) : null;
}
