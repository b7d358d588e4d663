import { applyServerAttachments, applyServerRecords, applyServerRemovals } from '../../database';
import type { Database, WriteSteps } from '../../database/types';
import { isAttachment, isAttachmentTombstone } from '../../domain/recordSchemas';
import { deleteAttachmentFiles } from '../booksFiles';
import type { BooksContext } from '../context';
import { parseRecord } from '../parseRecord';
import type { PullCursor, PulledCollection, PulledDocument } from '../transport';
import { readProgress, writeProgress, type CollectionProgress } from './progress';

/** A write commits within this time of its server timestamp. */
export const OVERLAP_MS = 10 * 60_000;
export const DOCUMENTS_PER_PAGE = 200;

function readCollectionProgress(database: Database, collection: PulledCollection): CollectionProgress {
  return readProgress(database, collection) ?? { cursor: null, overlapStartMicros: null };
}

/** Returns the server time before which every write has committed. */
function getCommittedTimeMicros({ clock }: BooksContext): number {
  return Math.max((clock.getLastServerTime() ?? 0) - OVERLAP_MS, 0) * 1000;
}

/**
 * The overlap is read once, when nothing more can commit behind the cursor. Reading it on every pull
 * would download a large import again after each edit and each start.
 */
function rewindIfOverlapIsDue(progress: CollectionProgress, committedMicros: number): CollectionProgress {
  const { cursor, overlapStartMicros } = progress;
  if (cursor === null || overlapStartMicros === null || cursor.timeMicros >= committedMicros) return progress;
  return { cursor: { timeMicros: overlapStartMicros, id: null }, overlapStartMicros: null };
}

function advanceProgress(
  progress: CollectionProgress,
  { timeMicros, id }: PullCursor,
  committedMicros: number,
): CollectionProgress {
  const isRecent = timeMicros >= committedMicros;
  return {
    cursor: { timeMicros, id },
    overlapStartMicros: progress.overlapStartMicros ?? (isRecent ? committedMicros : null),
  };
}

export function hasUnreadOverlap(database: Database, collection: PulledCollection): boolean {
  return readCollectionProgress(database, collection).overlapStartMicros !== null;
}

function listRemovedIds(collection: PulledCollection, documents: PulledDocument[]): string[] {
  if (collection !== 'attachments') return [];
  return documents.filter(({ data }) => isAttachmentTombstone(data)).map(({ id }) => id);
}

/** Skips malformed documents, which must not block the ones after them. */
function* applyDocuments(
  database: Database,
  collection: PulledCollection,
  documents: PulledDocument[],
): WriteSteps {
  if (collection === 'attachments') {
    applyServerAttachments(database, documents.map(({ data }) => data).filter(isAttachment));
    applyServerRemovals(database, listRemovedIds(collection, documents));
  } else {
    yield* applyServerRecords(
      database,
      documents.flatMap(({ data }) => parseRecord(collection, data) ?? []),
    );
  }
}

function isAfterCursor({ timeMicros, id }: PulledDocument, cursor: PullCursor | null): boolean {
  if (cursor === null) return true;
  return timeMicros === cursor.timeMicros ? id > (cursor.id ?? '') : timeMicros > cursor.timeMicros;
}

/** Stores documents from the live listener. Returns true when the cursor is behind one of them. */
export function storeLiveDocuments(
  { database, replica }: BooksContext,
  collection: PulledCollection,
  documents: PulledDocument[],
): Promise<boolean> {
  return replica.runExclusive(async () => {
    await replica.runTransaction((writer) => applyDocuments(writer, collection, documents));
    const { cursor } = readCollectionProgress(database, collection);
    return documents.some((document) => isAfterCursor(document, cursor));
  });
}

/** Pulls and stores the next page of `collection`. Returns its document count. */
export async function pullDocumentPage(context: BooksContext, collection: PulledCollection): Promise<number> {
  const { database, replica, transport } = context;
  const committedMicros = getCommittedTimeMicros(context);
  const progress = rewindIfOverlapIsDue(readCollectionProgress(database, collection), committedMicros);
  const page = await transport.getDocuments(collection, progress.cursor, DOCUMENTS_PER_PAGE);
  await deleteAttachmentFiles(context, listRemovedIds(collection, page));
  if (page.length === 0) return 0;

  const nextProgress = page.reduce(
    (last, document) => advanceProgress(last, document, committedMicros),
    progress,
  );
  await replica.runExclusive(() =>
    replica.runTransaction((writer) => {
      writeProgress(writer, collection, nextProgress);
      return applyDocuments(writer, collection, page);
    }),
  );
  return page.length;
}
