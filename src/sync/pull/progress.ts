import { getCursor, setCursor } from '../../database';
import type { Database } from '../../database/types';
import type { PullCursor, PulledCollection } from '../transport';

export interface CollectionProgress {
  cursor: PullCursor | null;
  /** Writes from this server time on may have committed behind `cursor`, and are read once more. */
  overlapStartMicros: number | null;
}

/** How far this replica has pulled. It is stored in the replica, and commits with the pulled data. */
interface PullProgress extends Record<PulledCollection, CollectionProgress> {
  voucherSequence: number;
  hasRecords: boolean;
  hasHistory: boolean;
  lastSyncedAt: number;
}

export function readProgress<Name extends keyof PullProgress>(
  database: Database,
  name: Name,
): PullProgress[Name] | null {
  const json = getCursor(database, name);
  return json === null ? null : JSON.parse(json);
}

export function writeProgress<Name extends keyof PullProgress>(
  database: Database,
  name: Name,
  value: PullProgress[Name],
): void {
  setCursor(database, name, JSON.stringify(value));
}
