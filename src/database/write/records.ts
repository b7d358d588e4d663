import { sql } from 'drizzle-orm';
import mapValues from 'lodash/mapValues';

import type { CollectionRecord, Estimate, Party } from '../../domain';
import { getRecord, RECORD_TABLES } from '../queries/records';
import type { RecordKey } from '../rows';
import { accounts, estimates, itemCosts, parties, pendingRecords } from '../schema';
import { createSearchTerms, normalizePhone, normalizeText } from '../searchTerms';
import {
  defineDelete,
  defineInsert,
  defineStatement,
  defineUpsert,
  LIMIT_PARAMETER,
  matchColumns,
} from '../statements';
import type { Database, WriteSteps } from '../types';
import { createBatch, type Batch } from './batch';
import { flushBatch } from './flush';
import { deleteItem, writeItem } from './items';
import { raiseSeriesCounter } from './totals';

const writeItemCost = defineUpsert(itemCosts, [itemCosts.id]);
const writeAccount = defineUpsert(accounts, [accounts.id]);
const writeParty = defineUpsert(parties, [parties.id]);
const writeEstimate = defineUpsert(estimates, [estimates.id]);
const ROW_DELETES = mapValues(RECORD_TABLES, (table) => defineDelete(table, table.id));

const insertMarker = defineInsert(pendingRecords);
const writeMarker = defineUpsert(pendingRecords, [pendingRecords.collection, pendingRecords.id]);
const deleteMarker = defineDelete(pendingRecords, pendingRecords.collection, pendingRecords.id);
const selectMarker = defineStatement((database) =>
  database.select().from(pendingRecords).where(matchColumns(pendingRecords.collection, pendingRecords.id)),
);

function createPartyRow(party: Party): typeof parties.$inferSelect {
  return {
    ...party,
    record: party,
    nameKey: normalizeText(party.name),
    phoneKey: normalizePhone(party.phone),
    gstinKey: normalizeText(party.gstin),
    searchTerms: createSearchTerms([party.name]),
    isArchived: party.deleted,
  };
}

function createEstimateRow(estimate: Estimate): typeof estimates.$inferSelect {
  return {
    ...estimate,
    record: estimate,
    searchTerms: createSearchTerms([estimate.number, estimate.party?.name ?? '', estimate.note]),
    isArchived: estimate.deleted,
  };
}

function* writeRecord(batch: Batch, { collection, record }: CollectionRecord): WriteSteps {
  const { database } = batch;
  switch (collection) {
    case 'items':
      return yield* writeItem(batch, record);
    case 'itemCosts':
      return writeItemCost(database, { id: record.id, record });
    case 'accounts':
      return writeAccount(database, { id: record.id, record });
    case 'parties':
      return writeParty(database, createPartyRow(record));
    case 'estimates':
      raiseSeriesCounter(database, record.number, false);
      return writeEstimate(database, createEstimateRow(record));
  }
}

function deleteRecord(batch: Batch, { collection, id }: RecordKey): void {
  if (collection === 'items') deleteItem(batch, id);
  else ROW_DELETES[collection](batch.database, { id });
}

function getStoredVersion(database: Database, { collection, id }: RecordKey): CollectionRecord | null {
  const record = getRecord(database, collection, id);
  return record && ({ collection, record } as CollectionRecord);
}

function isOlder(version: CollectionRecord, otherVersion: CollectionRecord | null): boolean {
  return otherVersion !== null && version.record.updatedAt < otherVersion.record.updatedAt;
}

/** Stores local edits, and remembers the server's version of each. Call it inside a transaction. */
export function* applyPendingRecords(database: Database, records: readonly CollectionRecord[]): WriteSteps {
  const batch = createBatch(database);
  for (const version of records) {
    yield;
    const key = { collection: version.collection, id: version.record.id };
    if (!selectMarker(database).get(key)) {
      insertMarker(database, { ...key, serverVersion: getStoredVersion(database, key) });
    }
    yield* writeRecord(batch, version);
  }
  yield* flushBatch(batch);
}

/** Stores the server's versions. A later local edit stays in place. Call it inside a transaction. */
export function* applyServerRecords(database: Database, records: readonly CollectionRecord[]): WriteSteps {
  const batch = createBatch(database);
  for (const version of records) {
    yield;
    const key = { collection: version.collection, id: version.record.id };
    const marker = selectMarker(database).get(key);
    if (marker && isOlder(version, marker.serverVersion)) continue;

    if (!isOlder(version, getStoredVersion(database, key))) {
      yield* writeRecord(batch, version);
      if (marker) deleteMarker(database, key);
    } else if (marker) {
      writeMarker(database, { ...key, serverVersion: version });
    }
  }
  yield* flushBatch(batch);
}

/** Replaces local edits with the server's versions, or with nothing. Call it inside a transaction. */
export function* discardPendingRecords(database: Database, keys: readonly RecordKey[]): WriteSteps {
  const batch = createBatch(database);
  for (const key of keys) {
    yield;
    const marker = selectMarker(database).get({ ...key });
    if (!marker) continue;
    if (marker.serverVersion) yield* writeRecord(batch, marker.serverVersion);
    else deleteRecord(batch, key);
    deleteMarker(database, marker);
  }
  yield* flushBatch(batch);
}

const MARKERS_PER_PAGE = 500;

const selectMarkerPage = defineStatement((database) => {
  const { collection, id } = pendingRecords;
  return database
    .select({ collection, id })
    .from(pendingRecords)
    .where(sql`(${collection}, ${id}) > (${sql.placeholder('collection')}, ${sql.placeholder('id')})`)
    .orderBy(collection, id)
    .limit(LIMIT_PARAMETER);
});

/** Reads in pages, because an import can leave 100,000 records pending. No statement stays open. */
export function* iteratePendingRecordKeys(database: Database): Generator<RecordKey> {
  let cursor: { collection: string; id: string } | undefined = { collection: '', id: '' };
  while (cursor) {
    const keys: RecordKey[] = selectMarkerPage(database).all({ ...cursor, limit: MARKERS_PER_PAGE });
    yield* keys;
    cursor = keys[MARKERS_PER_PAGE - 1];
  }
}
