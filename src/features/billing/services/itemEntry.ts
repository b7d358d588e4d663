import { LIMITS, ONE_UNIT_MILLI, parseDecimal, SCALE } from '../../../domain';

/** A barcode must leave the camera's view for this long before it counts as a new scan. */
const RESCAN_GAP_MS = 1000;
const MIN_CODE_LENGTH = 6;
/** More letters narrow the search faster than scrolling does. */
export const MAX_SEARCH_RESULTS = 15;

/** Splits "3*milk" into a quantity and a search term. Other text is a term for one unit. */
export function parseSearch(text: string): { qtyMilli: number; term: string } {
  const [, qtyText = '', term = ''] = /^([\d.]+)\s*\*(.*)$/.exec(text.trim()) ?? [];
  const qtyMilli = parseDecimal(qtyText, SCALE.milli);
  if (!qtyMilli || qtyMilli > LIMITS.maxQtyMilli) return { qtyMilli: ONE_UNIT_MILLI, term: text.trim() };
  return { qtyMilli, term: term.trim() };
}

/** True for text that a scanner may have typed. Such text must never add a partial match. */
export function isCodeLike(term: string): boolean {
  return term.length >= MIN_CODE_LENGTH && /\d/.test(term) && !/\s/.test(term);
}

/** The camera reports a barcode on every frame. The returned function is true for the first only. */
export function createScanFilter(): (code: string, nowMs: number) => boolean {
  const lastSeenByCode = new Map<string, number>();
  return function isNewScan(code, nowMs) {
    const lastSeenMs = lastSeenByCode.get(code);
    lastSeenByCode.set(code, nowMs);
    return lastSeenMs === undefined || nowMs - lastSeenMs >= RESCAN_GAP_MS;
  };
}
