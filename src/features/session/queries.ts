import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { Database, Page } from '../../database';
import { useBooks, useBooksState } from './contexts';
import { createRowReader } from './createRowReader';

const PAGE_SIZE = 40;

/** The database's revision. It does not update on an unfocused screen, so that saving a bill queries nothing there. */
export function useRevision(): number {
  const isFocused = useIsFocused();
  const currentRevision = useBooksState((state) => (isFocused ? state.revision : null));
  const [lastRevision, setLastRevision] = useState(currentRevision ?? 0);
  if (currentRevision !== null && currentRevision !== lastRevision) setLastRevision(currentRevision);
  return currentRevision ?? lastRevision;
}

/**
 * Returns `query(database, ...parameters)`, and runs it again when the data or the parameters change.
 * `query` must be a module-level function, and `parameters` must be JSON values.
 */
export function useQuery<Parameters extends unknown[], Result>(
  query: (database: Database, ...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  const { database } = useBooks();
  const cacheKey = JSON.stringify([useRevision(), parameters]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- cacheKey compares parameters by value.
  return useMemo(() => query(database, ...parameters), [database, query, cacheKey]);
}

/** A row limit that grows by a page on `loadMore`, and starts again when `filter` changes. */
export function usePageLimit(filter: unknown): { limit: number; loadMore: () => void } {
  const filterKey = JSON.stringify(filter);
  const [page, setPage] = useState({ filterKey, limit: PAGE_SIZE });
  const limit = page.filterKey === filterKey ? page.limit : PAGE_SIZE;
  const loadMore = useCallback(() => setPage({ filterKey, limit: limit + PAGE_SIZE }), [filterKey, limit]);
  return { limit, loadMore };
}

/**
 * Runs a list query for `PagedList`, one page at a time. `loadMore` is undefined on the last page.
 * `query` must be a module-level function, and `filter` must hold JSON values.
 */
export function usePagedQuery<Filter extends Page, Row>(
  query: (database: Database, filter: Filter) => Row[],
  filter: Omit<Filter, keyof Page>,
): { rows: Row[]; loadMore: (() => void) | undefined } {
  const { database } = useBooks();
  const { limit, loadMore } = usePageLimit(filter);
  const cacheKey = JSON.stringify([useRevision(), filter]);
  const readRows = useMemo(
    () => createRowReader((page) => query(database, { ...filter, ...page } as Filter)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- cacheKey compares the filter by value.
    [database, query, cacheKey],
  );
  const rows = readRows(limit);
  return { rows, loadMore: rows.length >= limit ? loadMore : undefined };
}
