import { sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';

import type { items } from '../schema';
import { itemSearch } from '../schema/search';
import { createSearchTerms, getItemDocid } from '../searchTerms';
import { defineDelete, defineInsert } from '../statements';
import { getOrInsert, type Batch, type Direction } from './batch';

type IndexedItem = Pick<typeof items.$inferSelect, 'key' | 'record' | 'saleCount' | 'isArchived'>;

const insertSearchRow = defineInsert(itemSearch);
const deleteSearchRow = defineDelete(itemSearch, itemSearch.docid);

const BASE_MERGE_PAGE_COUNT = 32;
const MIN_MERGE_SEGMENT_COUNT = 2;

/** Adds the item to the search index or removes it. `flushItemTerms` must follow. */
export function writeItemTerms(batch: Batch, row: IndexedItem, direction: Direction): void {
  const terms = createSearchTerms([row.record.name, row.record.sku]);
  const before = direction === 1 ? null : terms;
  const change = getOrInsert(batch.itemTerms, getItemDocid(row), { before, after: before });
  change.after = direction === 1 ? terms : null;
}

/**
 * A search reads every segment of the index, so this keeps them few: it writes in docid order, because
 * FTS4 starts a new segment whenever the docid decreases, and then does a bounded amount of merging.
 */
export function flushItemTerms({ database, itemTerms }: Batch): void {
  const changes = [...itemTerms].filter(([, { before, after }]) => before !== after);
  if (changes.length === 0) return;

  for (const [docid, { before, after }] of sortBy(changes, ([docid]) => docid)) {
    if (before !== null) deleteSearchRow(database, { docid });
    if (after !== null) insertSearchRow(database, { docid, terms: after });
  }
  const command = `merge=${BASE_MERGE_PAGE_COUNT + changes.length},${MIN_MERGE_SEGMENT_COUNT}`;
  database.run(sql`insert into ${itemSearch} (${itemSearch}) values (${command})`);
}
