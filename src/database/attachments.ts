import { and, eq, notInArray } from 'drizzle-orm';

import type { Attachment } from '../domain';
import type { AttachmentRow } from './rows';
import { attachmentRemovals, attachments } from './schema';
import { defineUpsert, isTrue, matchAny } from './statements';
import type { Database } from './types';

const writeAttachment = defineUpsert(attachments, [attachments.id]);
const writeRemoval = defineUpsert(attachmentRemovals, [attachmentRemovals.id]);

export function getAttachment(database: Database, id: string): AttachmentRow | null {
  return database.select().from(attachments).where(eq(attachments.id, id)).get() ?? null;
}

/** Leaves out removed attachments. */
export function listAttachments(database: Database, voucherId: string): AttachmentRow[] {
  const removedIds = database.select({ id: attachmentRemovals.id }).from(attachmentRemovals);
  return database
    .select()
    .from(attachments)
    .where(and(eq(attachments.voucherId, voucherId), notInArray(attachments.id, removedIds)))
    .orderBy(attachments.createdAt, attachments.id)
    .all();
}

/** Does nothing when an attachment with the same id is already stored. */
export function applyPendingAttachment(database: Database, attachment: Attachment): void {
  if (!getAttachment(database, attachment.id)) writeAttachment(database, { ...attachment, isPending: true });
}

export function applyServerAttachments(database: Database, serverAttachments: readonly Attachment[]): void {
  for (const attachment of serverAttachments) writeAttachment(database, { ...attachment, isPending: false });
}

export function isAttachmentRemoved(database: Database, id: string): boolean {
  return database.select().from(attachmentRemovals).where(eq(attachmentRemovals.id, id)).get() !== undefined;
}

export function applyPendingRemoval(database: Database, id: string): void {
  if (!isAttachmentRemoved(database, id)) writeRemoval(database, { id, isPending: true });
}

export function applyServerRemovals(database: Database, ids: readonly string[]): void {
  for (const id of ids) writeRemoval(database, { id, isPending: false });
}

type PendingTable = typeof attachments | typeof attachmentRemovals;

function deletePendingRows(database: Database, table: PendingTable, ids: readonly string[]): void {
  database
    .delete(table)
    .where(and(matchAny(table.id, ids), isTrue(table.isPending)))
    .run();
}

function listPendingIds(database: Database, table: PendingTable): string[] {
  return database
    .select({ id: table.id })
    .from(table)
    .where(isTrue(table.isPending))
    .all()
    .map((row) => row.id);
}

export const removePendingAttachments = (database: Database, ids: readonly string[]) =>
  deletePendingRows(database, attachments, ids);
export const discardPendingRemovals = (database: Database, ids: readonly string[]) =>
  deletePendingRows(database, attachmentRemovals, ids);
export const listPendingAttachmentIds = (database: Database) => listPendingIds(database, attachments);
export const listPendingRemovalIds = (database: Database) => listPendingIds(database, attachmentRemovals);
