import { and, eq } from 'drizzle-orm';

import type { Attachment } from '../domain';
import type { AttachmentRow } from './rows';
import { attachments } from './schema';
import { defineUpsert, isTrue, matchAny } from './statements';
import type { Database } from './types';

const writeAttachment = defineUpsert(attachments, [attachments.id]);

export function getAttachment(database: Database, id: string): AttachmentRow | null {
  return database.select().from(attachments).where(eq(attachments.id, id)).get() ?? null;
}

export function listAttachments(database: Database, voucherId: string): AttachmentRow[] {
  return database
    .select()
    .from(attachments)
    .where(eq(attachments.voucherId, voucherId))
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
