import { useServices } from '../../../services';
import type { FileMessage, SharedFile, Sharing } from '../../../services/documents';
import { attemptSharing } from '../services/sharing/attemptSharing';
import { requestDestination, type Destination, type Recipient } from '../services/sharing/destinations';
import { sanitizeFileName } from '../services/sharing/fileNames';

export interface PdfRequest {
  /** Without an extension. It is also the subject of an e-mail. */
  fileName: string;
  html: string;
  message?: string;
  recipient?: Recipient;
}

async function sendDirectly(sharing: Sharing, { channel, address }: Destination, message: FileMessage) {
  switch (channel) {
    case 'whatsApp':
      return sharing.sendFileByWhatsApp(address, message);
    case 'sms':
      return sharing.sendFileBySms(address, message);
    case 'email':
      return sharing.sendFileByEmail(address, message);
    case 'other':
      return false;
  }
}

/** Each function resolves with false when the user cancels or after it has shown a failure. */
export function useSharePdf() {
  const { feedback, pdf, sharing } = useServices();

  async function createFile(request: PdfRequest): Promise<SharedFile> {
    const fileName = sanitizeFileName(`${request.fileName}.pdf`);
    return { uri: await pdf.createFile(request.html, fileName), fileName, mimeType: 'application/pdf' };
  }

  /** Opens the system share sheet when the device lacks the app for `destination`. */
  function sendPdf(request: PdfRequest, destination: Destination): Promise<boolean> {
    return attemptSharing(feedback, async () => {
      const file = await createFile(request);
      const message = { file, subject: request.fileName, text: request.message ?? '' };
      if (!(await sendDirectly(sharing, destination, message))) await sharing.shareFile(file);
    });
  }

  return {
    sendPdf,
    /** Asks where to send the PDF. */
    async sharePdf(request: PdfRequest): Promise<boolean> {
      const destination = await requestDestination(request.recipient ?? {});
      return destination !== null && sendPdf(request, destination);
    },
    exportPdf: (request: PdfRequest) => sendPdf(request, { channel: 'other', address: '' }),
    openPdf: (request: PdfRequest) =>
      attemptSharing(feedback, async () => pdf.showPreview((await createFile(request)).uri)),
  };
}
