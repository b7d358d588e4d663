import sortBy from 'lodash/sortBy';

import type { items } from '../schema';
import { itemSearch } from '../schema/search';
import { createSearchTerms, getItemDocid } from '../searchTerms';
import { defineDelete, defineInsert } from '../statements';
import type { WriteSteps } from '../types';
import { getOrInsert, type Batch, type Direction } from './batch';
import { mergeSegments } from './searchSegments';

type IndexedItem = Pick<typeof items.$inferSelect, 'key' | 'record' | 'saleCount' | 'isArchived'>;

const insertSearchRow = defineInsert(itemSearch);
const deleteSearchRow = defineDelete(itemSearch, itemSearch.docid);

const MERGE_STEP = { pageCount: 32, minSegmentCount: 2 };

/** Adds the item to the search index or removes it. `flushItemTerms` must follow. */
export function writeItemTerms(batch: Batch, row: IndexedItem, direction: Direction): void {
  const terms = createSearchTerms([row.record.name, row.record.sku]);
  const before = direction === 1 ? null : terms;
  const change = getOrInsert(batch.itemTerms, getItemDocid(row), { before, after: before });
  change.after = direction === 1 ? terms : null;
}

/**
 * A search reads every segment of the index, so this keeps them few: it writes in docid order, because
 * FTS4 starts a new segment whenever the docid decreases, and then merges about a page for each change.
 */
export function* flushItemTerms({ database, itemTerms }: Batch): WriteSteps {
  const changes = [...itemTerms].filter(([, { before, after }]) => before !== after);
  for (const [docid, { before, after }] of sortBy(changes, ([docid]) => docid)) {
    if (before !== null) deleteSearchRow(database, { docid });
    if (after !== null) insertSearchRow(database, { docid, terms: after });
    yield;
  }
  for (let pageCount = 0; pageCount < changes.length; pageCount += MERGE_STEP.pageCount) {
    mergeSegments(database, itemSearch, MERGE_STEP);
    yield;
  }
}
