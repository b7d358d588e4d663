import { useEffect, useState } from 'react';

import type { PrinterSearchResult, SearchableTransport } from '../../../services/printing';
import { applyTimeout } from '../services/timeout';

/** Includes the time that the user takes over a permission dialog. */
const SEARCH_TIMEOUT_MS = 60_000;

export type SearchState = PrinterSearchResult | { status: 'searching' } | { status: 'failed' };

/** Searches on mount, and again on each call of `restartSearch`. */
export function usePrinterSearch(transport: SearchableTransport) {
  const [search, setSearch] = useState<SearchState>({ status: 'searching' });
  const isSearching = search.status === 'searching';

  useEffect(() => {
    if (!isSearching) return;
    applyTimeout(transport.findPrinters(), SEARCH_TIMEOUT_MS).then(setSearch, () =>
      setSearch({ status: 'failed' }),
    );
  }, [transport, isSearching]);

  return { search, restartSearch: () => setSearch({ status: 'searching' }) };
}
