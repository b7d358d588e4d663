import {
  applyServerAttachments,
  applyServerRemovals,
  discardPendingRemovals,
  isAttachmentRemoved,
  removePendingAttachments,
} from '../../database';
import type { Attachment } from '../../domain';
import { deleteAttachmentFiles } from '../booksFiles';
import type { BooksContext } from '../context';
import type { PendingEntry } from '../outbox/entryStore';
import type { TransportError } from '../transport';
import type { AttachmentUpload, RefusalReason } from '../types';
import { sendIsolatingFailures } from './isolateFailures';
import { createEntryResult, settleEntries } from './settleEntries';

const UPLOAD_REFUSALS = ['notImage', 'fileTooLarge', 'tooManyAttachments', 'voucherMissing'] as const;

/** Null when the attachment has been removed, and so needs no upload. */
type UploadResult = Attachment | RefusalReason | null;

function getRefusal({ kind, reason }: TransportError): RefusalReason {
  const refusal = UPLOAD_REFUSALS.find((uploadRefusal) => uploadRefusal === reason);
  return refusal ?? (kind === 'denied' ? 'roleNotAllowed' : 'serverError');
}

async function sendUpload(context: BooksContext, upload: AttachmentUpload): Promise<UploadResult> {
  const { attachmentId, voucherId, fileName } = upload;
  if (isAttachmentRemoved(context.database, attachmentId)) return null;
  const uri = await context.files.findDocument(fileName);
  if (uri === null) return 'notImage';

  const request = { attachmentId, voucherId, base64: await context.files.readBase64(uri) };
  const [result = 'serverError'] = await sendIsolatingFailures<typeof request, UploadResult>(
    context,
    [request],
    async () => [await context.transport.uploadAttachment(request)],
    (_request, error) => (error.reason === 'attachmentRemoved' ? null : getRefusal(error)),
  );
  return result;
}

async function pushUpload(context: BooksContext, entry: PendingEntry, upload: AttachmentUpload) {
  const { files } = context;
  const { writer } = context.replica;
  const result = await sendUpload(context, upload);
  if (result === null) await files.deleteDocument(upload.fileName);
  const isRefused = typeof result === 'string';
  await settleEntries(context, [createEntryResult(entry, isRefused ? result : null)], () =>
    writer.transaction(() => {
      if (result === null || isRefused) removePendingAttachments(writer, [upload.attachmentId]);
      else applyServerAttachments(writer, [result]);
    }),
  );
}

async function pushRemoval(context: BooksContext, entry: PendingEntry, attachmentId: string) {
  const { transport } = context;
  const { writer } = context.replica;
  const [refusal = null] = await sendIsolatingFailures<string, RefusalReason | null>(
    context,
    [attachmentId],
    () => transport.removeAttachment(attachmentId).then(() => [null]),
    (_attachmentId, error) => getRefusal(error),
  );
  if (!refusal) await deleteAttachmentFiles(context, [attachmentId]);
  await settleEntries(context, [createEntryResult(entry, refusal)], () =>
    writer.transaction(() => {
      if (refusal) discardPendingRemovals(writer, [attachmentId]);
      else applyServerRemovals(writer, [attachmentId]);
    }),
  );
}

/** Sends the oldest removal, or upload whose voucher has left the queue. Returns false when there is none. */
export async function pushNextAttachment(context: BooksContext): Promise<boolean> {
  const { outbox } = context;
  const waitsForVoucher = ({ voucherId }: AttachmentUpload) =>
    voucherId !== null && outbox.findPendingVoucher(voucherId) !== null;

  for (const entry of outbox.pendingAttachments.values()) {
    const { change } = entry;
    if (change.kind === 'attachmentRemoval') {
      await pushRemoval(context, entry, change.attachmentId);
      return true;
    }
    if (change.kind === 'attachment' && !waitsForVoucher(change.upload)) {
      await pushUpload(context, entry, change.upload);
      return true;
    }
  }
  return false;
}
