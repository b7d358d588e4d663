import type { DocumentParty } from '../model/types';
import { html } from './markup';
import { estimateLineCount, estimateParagraphsHeight } from './metrics';
import { renderParagraphs, splitParagraphs } from './paragraphs';
import type { Block } from './table';

type ContactDetails = Pick<DocumentParty, 'name' | 'address' | 'phone' | 'gstin'>;

interface LetterheadContent {
  business: ContactDetails;
  logoDataUri: string | null;
  title: string;
  /** Lines below the title, such as the number and the date. */
  details: string[];
}

const ISSUER_WIDTH_PX = 330;
const CAPTION_WIDTH_PX = 260;
const LOGO_HEIGHT_PX = 56;
const RULE_HEIGHT_PX = 14;
const HEADING_LINE_HEIGHT_PX = 24;
const HEADING_FONT_SCALE = 1.6;

export function listContactLines({ address, phone, gstin }: ContactDetails): string[] {
  return [...splitParagraphs(address), phone && `Phone ${phone}`, gstin && `GSTIN ${gstin}`].filter(Boolean);
}

function estimateColumnHeight(heading: string, paragraphs: string[], widthPx: number): number {
  const headingPx = HEADING_LINE_HEIGHT_PX * estimateLineCount(heading, widthPx / HEADING_FONT_SCALE);
  return headingPx + estimateParagraphsHeight(paragraphs, widthPx);
}

/** The business on the left, and the document's title on the right. */
export function createLetterhead({ business, logoDataUri, title, details }: LetterheadContent): Block {
  const contactLines = listContactLines(business);
  const [initial] = business.name.trim().toUpperCase();
  const logo = logoDataUri
    ? html`<img src="${logoDataUri}" alt="" />`
    : html`<div class="monogram" aria-hidden="true">${initial}</div>`;
  return {
    markup: html`<header class="letterhead">
      ${logo}
      <div class="issuer">
        <h1>${business.name}</h1>
        ${renderParagraphs(contactLines)}
      </div>
      <div class="caption">
        <h2>${title}</h2>
        ${renderParagraphs(details)}
      </div>
    </header>`,
    heightPx:
      RULE_HEIGHT_PX +
      Math.max(
        LOGO_HEIGHT_PX,
        estimateColumnHeight(business.name, contactLines, ISSUER_WIDTH_PX),
        estimateColumnHeight(title.toUpperCase(), details, CAPTION_WIDTH_PX),
      ),
  };
}
