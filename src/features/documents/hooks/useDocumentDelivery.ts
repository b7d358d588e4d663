import { getRecord } from '../../../database';
import { useServices } from '../../../services';
import { usePrintReceipt } from '../../printing/hooks/usePrintReceipt';
import { useBooks } from '../../session';
import { readStoredLogo } from '../services/attachments/logo';
import { getDocument } from '../services/model/queries';
import type { DocumentSource, PrintableDocument } from '../services/model/types';
import { useSharePdf, type PdfRequest } from './useSharePdf';
import { renderAllCopiesHtml, renderPdfHtml } from '../services/invoice/invoiceHtml';
import { createShareMessage } from '../services/invoice/shareMessage';
import { useProvisionalDelivery } from './useProvisionalDelivery';

const FINAL_NUMBER_TIMEOUT_MS = 3000;

type Deliver = (document: PrintableDocument, logoDataUri: string | null) => Promise<boolean>;

/** The actions that print or share a document. Each resolves with true on success. */
export function useDocumentDelivery(source: DocumentSource) {
  const services = useServices();
  const books = useBooks();
  const { printReceipt } = usePrintReceipt();
  const { openPdf, sharePdf } = useSharePdf();
  const documentId = 'voucherId' in source ? source.voucherId : source.estimateId;
  const { hasProvisionalCopy, recordProvisionalCopy, clearProvisionalCopy } =
    useProvisionalDelivery(documentId);

  async function deliverDocument(deliver: Deliver): Promise<boolean> {
    if ('voucherId' in source) await books.waitForFinalNumber(source.voucherId, FINAL_NUMBER_TIMEOUT_MS);
    const document = getDocument(books.database, source, books.store.getState().business);
    if (!document) return false;
    const isDelivered = await deliver(document, await readStoredLogo(services, books));
    if (isDelivered) await recordProvisionalCopy(document);
    return isDelivered;
  }

  function createPdfRequest(
    document: PrintableDocument,
    logoDataUri: string | null,
    renderHtml = renderPdfHtml,
  ): PdfRequest {
    // The party's record has the current number, which may be newer than the one on the bill.
    const party = document.partyId === null ? null : getRecord(books.database, 'parties', document.partyId);
    return {
      fileName: `${document.title} ${document.number}`,
      html: renderHtml(document, logoDataUri),
      message: createShareMessage(document),
      recipient: { phone: party?.phone ?? document.party.phone, email: party?.email },
    };
  }

  async function sendToParty(document: PrintableDocument, logoDataUri: string | null): Promise<boolean> {
    const isSent = await sharePdf(createPdfRequest(document, logoDataUri));
    if (isSent && !document.isProvisional) await clearProvisionalCopy();
    return isSent;
  }

  return {
    hasProvisionalCopy,
    printDocument: () => deliverDocument(printReceipt),
    openDocument: () => deliverDocument((document, logo) => openPdf(createPdfRequest(document, logo))),
    openAllCopies: () =>
      deliverDocument((document, logo) => openPdf(createPdfRequest(document, logo, renderAllCopiesHtml))),
    shareDocument: () => deliverDocument(sendToParty),
  };
}
