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

export function removePendingAttachments(database: Database, ids: readonly string[]): void {
  database
    .delete(attachments)
    .where(and(matchAny(attachments.id, ids), isTrue(attachments.isPending)))
    .run();
}

export function listPendingAttachmentIds(database: Database): string[] {
  return database
    .select({ id: attachments.id })
    .from(attachments)
    .where(isTrue(attachments.isPending))
    .all()
    .map((row) => row.id);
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

export function discardPendingRemovals(database: Database, ids: readonly string[]): void {
  database
    .delete(attachmentRemovals)
    .where(and(matchAny(attachmentRemovals.id, ids), isTrue(attachmentRemovals.isPending)))
    .run();
}

export function listPendingRemovalIds(database: Database): string[] {
  return database
    .select({ id: attachmentRemovals.id })
    .from(attachmentRemovals)
    .where(isTrue(attachmentRemovals.isPending))
    .all()
    .map((row) => row.id);
}
