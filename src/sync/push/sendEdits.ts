import chunk from 'lodash/chunk';

import { hasPermission, type Business, type CollectionRecord } from '../../domain';
import type { BooksContext } from '../context';
import { setMetadata } from '../outbox/changes';
import { parseRecord } from '../parseRecord';
import { TransportError } from '../transport';
import type { Change, RefusalReason } from '../types';
import { sendIsolatingFailures } from './isolateFailures';

// An edit must still be later than the version that it replaces, which a device with a slightly faster clock
// may have written. The rules accept up to 5 minutes.
const MAX_CLOCK_LEAD_MS = 60_000;
// The rules are evaluated for each document, and the SDK processes a batch without yielding.
const RECORDS_PER_WRITE = 100;

export interface EditResult<Version> {
  /** The version that the server holds: the edit, a newer one, or null when it is unknown. */
  serverVersion: Version | null;
  refusal: RefusalReason | null;
}

export type RecordResult = EditResult<CollectionRecord> & { edit: CollectionRecord };

function clampUpdatedAt({ clock }: BooksContext, updatedAt: number): number {
  return Math.min(updatedAt, clock.getNow() + MAX_CLOCK_LEAD_MS);
}

/** The rules deny a stale edit like a forbidden one. Only the server's version distinguishes them. */
function findRefusal(
  context: BooksContext,
  error: TransportError,
  updatedAt: number,
  serverUpdatedAt = 0,
): RefusalReason | null {
  if (error.kind !== 'denied') return 'serverError';
  if (serverUpdatedAt >= clampUpdatedAt(context, updatedAt)) return null;
  return hasPermission(context.role, 'manage') ? 'malformed' : 'roleNotAllowed';
}

/** Returns null when the user may not read the document. Any other failure leaves the edit queued. */
async function readIfPermitted<Value>(read: () => Promise<Value>): Promise<Value | null> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof TransportError && error.kind === 'denied') return null;
    throw error;
  }
}

export async function sendRecords(context: BooksContext, edits: CollectionRecord[]): Promise<RecordResult[]> {
  const { transport } = context;

  async function writeBatch(batch: CollectionRecord[]): Promise<RecordResult[]> {
    const results = batch.map((edit) => {
      const updatedAt = clampUpdatedAt(context, edit.record.updatedAt);
      return { edit, serverVersion: setMetadata(edit, { updatedAt }), refusal: null };
    });
    await transport.writeRecords(results.map((result) => result.serverVersion));
    return results;
  }

  async function resolveFailure(edit: CollectionRecord, error: TransportError): Promise<RecordResult> {
    const { collection, record } = edit;
    const data = await readIfPermitted(() => transport.getRecord(collection, record.id));
    const serverVersion = parseRecord(collection, data);
    const refusal = findRefusal(context, error, record.updatedAt, serverVersion?.record.updatedAt);
    return { edit, serverVersion, refusal };
  }

  const recordResults: RecordResult[] = [];
  for (const batch of chunk(edits, RECORDS_PER_WRITE)) {
    recordResults.push(...(await sendIsolatingFailures(context, batch, writeBatch, resolveFailure)));
  }
  return recordResults;
}

/** An edit of the profile is never stale: of two edits of one field, the one sent last wins. */
export async function sendProfile(
  context: BooksContext,
  change: Extract<Change, { kind: 'profile' }>,
): Promise<EditResult<Business>> {
  const { transport, clock } = context;

  async function writeProfile(): Promise<(RefusalReason | null)[]> {
    const { updatedAt } = await transport.getBusiness();
    await transport.writeProfile(change.fields, Math.max(clock.getNow(), updatedAt + 1));
    return [null];
  }

  const [refusal = null] = await sendIsolatingFailures(context, [change], writeProfile, (_change, error) =>
    error.kind === 'denied' ? 'malformed' : 'serverError',
  );
  return { serverVersion: await readIfPermitted(() => transport.getBusiness()), refusal };
}
