import compact from 'lodash/compact';

import { formatDate } from '../../../../domain';
import { createLetterhead } from '../html/letterhead';
import { renderContinuousPage, renderPages, type PageContent } from '../html/page';
import type { Block } from '../html/table';
import type { PrintableDocument } from '../model/types';
import {
  createBanner,
  createClosingBlock,
  createContinuationHeader,
  createPartyBlock,
  createTextBlocks,
  createTotalsBlock,
} from './blocks';
import { INVOICE_STYLES } from './invoiceStyles';
import { createLinesTable, createTaxTable } from './tables';

function listBanners({ isCancelled, isProvisional, declaration }: PrintableDocument): Block[] {
  return [
    isCancelled && createBanner('CANCELLED', 'danger'),
    isProvisional && createBanner('PROVISIONAL – the final number will follow', 'warning'),
    declaration !== '' && createBanner(declaration, 'neutral'),
  ].filter((banner) => banner !== false);
}

function getWatermark({ isCancelled, isProvisional }: PrintableDocument): string | undefined {
  if (isCancelled) return 'Cancelled';
  return isProvisional ? 'Provisional' : undefined;
}

function createPageContent(
  document: PrintableDocument,
  logoDataUri: string | null,
  copyCaption = document.copyCaptions[0],
): PageContent {
  const { business, title, number, date, lines, tax } = document;
  return {
    title: `${title} ${number}`,
    header: createLetterhead({
      business,
      logoDataUri,
      title,
      details: compact([number, formatDate(date), copyCaption]),
    }),
    continuationHeader: createContinuationHeader(document),
    sections: [
      ...listBanners(document),
      createPartyBlock(document),
      ...(lines.length > 0 ? [createLinesTable(document)] : []),
      createTotalsBlock(document),
      ...(tax ? [createTaxTable(tax)] : []),
      ...createTextBlocks('Note', document.note),
      ...createTextBlocks('Bank details', document.bankDetails),
      ...createTextBlocks('Terms', document.terms),
      createClosingBlock(document),
    ],
    footerText: `${number} · ${business.name}`,
    watermark: getWatermark(document),
    styles: INVOICE_STYLES,
  };
}

export function renderPdfHtml(document: PrintableDocument, logoDataUri: string | null): string {
  return renderPages(createPageContent(document, logoDataUri));
}

/** Returns the original, then each further copy on its own pages. */
export function renderAllCopiesHtml(document: PrintableDocument, logoDataUri: string | null): string {
  const furtherCopies = document.copyCaptions
    .slice(1)
    .map((caption) => createPageContent(document, logoDataUri, caption));
  return renderPages(createPageContent(document, logoDataUri), ...furtherCopies);
}

export function renderPreviewHtml(document: PrintableDocument, logoDataUri: string | null): string {
  return renderContinuousPage(createPageContent(document, logoDataUri));
}
