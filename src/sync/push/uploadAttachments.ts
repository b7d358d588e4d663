import { applyServerAttachments, removePendingAttachments } from '../../database';
import type { Attachment } from '../../domain';
import type { BooksContext } from '../context';
import type { TransportError } from '../transport';
import type { AttachmentUpload, RefusalReason } from '../types';
import { sendIsolatingFailures } from './isolateFailures';
import { createEntryResult, settleEntries } from './settleEntries';

const UPLOAD_REFUSALS = ['notImage', 'fileTooLarge', 'tooManyAttachments', 'voucherMissing'] as const;

function getUploadRefusal({ kind, reason }: TransportError): RefusalReason {
  const refusal = UPLOAD_REFUSALS.find((uploadRefusal) => uploadRefusal === reason);
  return refusal ?? (kind === 'denied' ? 'roleNotAllowed' : 'serverError');
}

async function sendUpload(
  context: BooksContext,
  upload: AttachmentUpload,
): Promise<Attachment | RefusalReason> {
  const { attachmentId, voucherId, fileName } = upload;
  const uri = await context.files.findDocument(fileName);
  if (uri === null) return 'notImage';

  const request = { attachmentId, voucherId, base64: await context.files.readBase64(uri) };
  const [result = 'serverError'] = await sendIsolatingFailures<typeof request, Attachment | RefusalReason>(
    context,
    [request],
    async () => [await context.transport.uploadAttachment(request)],
    (_request, error) => getUploadRefusal(error),
  );
  return result;
}

/** Uploads the oldest attachment whose voucher has left the queue. Returns false when there is none. */
export async function uploadNextAttachment(context: BooksContext): Promise<boolean> {
  const { outbox, database } = context;
  for (const entry of outbox.pendingUploads.values()) {
    if (entry.change.kind !== 'attachment') continue;
    const { upload } = entry.change;
    if (upload.voucherId !== null && outbox.findPendingVoucher(upload.voucherId)) continue;

    const result = await sendUpload(context, upload);
    const isRefused = typeof result === 'string';
    await settleEntries(context, [createEntryResult(entry, isRefused ? result : null)], () =>
      database.transaction(() => {
        if (isRefused) removePendingAttachments(database, [upload.attachmentId]);
        else applyServerAttachments(database, [result]);
      }),
    );
    return true;
  }
  return false;
}
