import { formatAmount, formatDate, formatRupees, formatRupeesWithPaise } from '../../../../domain';
import { listContactLines } from '../html/letterhead';
import { html, type Markup } from '../html/markup';
import {
  estimateParagraphsHeight,
  HEADING_HEIGHT_PX,
  LINE_HEIGHT_PX,
  PAGE_WIDTH_PX,
  SECTION_MARGIN_PX,
} from '../html/metrics';
import { renderParagraphs, splitParagraphs } from '../html/paragraphs';
import type { Block } from '../html/table';
import type { PaymentRow, PrintableDocument } from '../model/types';
import { renderQrCode } from './qrCode';

// These match invoiceStyles.ts.
const HALF_WIDTH_PX = PAGE_WIDTH_PX / 2 - 12;
const AMOUNT_ROW_HEIGHT_PX = 19;
const GRAND_TOTAL_HEIGHT_PX = 32;
const BANNER_HEIGHT_PX = 39;
const QR_CODE_HEIGHT_PX = 120;
const SIGNATURE_SPACE_PX = 48;

function createColumnsBlock(left: Block, right: Block, className = ''): Block {
  return {
    markup: html`<section class="columns ${className}">
      <div>${left.markup}</div>
      <div>${right.markup}</div>
    </section>`,
    heightPx: SECTION_MARGIN_PX + Math.max(left.heightPx, right.heightPx),
  };
}

export function createBanner(text: string, tone: 'neutral' | 'warning' | 'danger'): Block {
  return { markup: html`<p class="banner ${tone}">${text}</p>`, heightPx: BANNER_HEIGHT_PX };
}

export function createContinuationHeader({ title, number, date }: PrintableDocument): Block {
  return {
    markup: html`<p class="continuation"><b>${title} ${number}</b> · ${formatDate(date)} · continued</p>`,
    heightPx: LINE_HEIGHT_PX,
  };
}

export function createPartyBlock({ party, partyLabel, deliveryAddress, details }: PrintableDocument): Block {
  const deliveryLines = deliveryAddress ? splitParagraphs(`Deliver to: ${deliveryAddress}`) : [];
  const partyLines = [...listContactLines(party), party.state, ...deliveryLines].filter(Boolean);
  const detailLines = details.map(({ label, value }) => `${label} ${value}`);
  return createColumnsBlock(
    {
      markup: html`<p><span class="muted">${partyLabel}</span> <b>${party.name}</b></p>
        ${renderParagraphs(partyLines)}`,
      heightPx: estimateParagraphsHeight([`${partyLabel} ${party.name}`, ...partyLines], HALF_WIDTH_PX),
    },
    {
      markup: html`${details.map(
        ({ label, value }) => html`<p class="detail"><span class="muted">${label}</span> <b>${value}</b></p>`,
      )}`,
      heightPx: estimateParagraphsHeight(detailLines, HALF_WIDTH_PX),
    },
    'parties',
  );
}

function renderAmountRow(label: string, amount: string, rowClass = ''): Markup {
  return html`<tr class="${rowClass}">
    <td>${label}</td>
    <td class="numeric">${amount}</td>
  </tr>`;
}

function describePayment({ label, reference, amountPaise }: PaymentRow): string {
  return `${label}${reference && ` (${reference})`} ${formatRupees(amountPaise)}`;
}

function getPaymentsLabel({ kind }: PrintableDocument): string {
  if (kind === 'creditNote' || kind === 'debitNote') return 'Refunded';
  return kind === 'receipt' ? 'Received' : 'Paid';
}

export function createTotalsBlock(document: PrintableDocument): Block {
  const { totalRows, totalPaise, totalInWords, payments, balancePaise } = document;
  const paymentsText = `${getPaymentsLabel(document)}: ${payments.map(describePayment).join(', ')}`;
  const paragraphs = payments.length > 0 ? [totalInWords, paymentsText] : [totalInWords];
  const balanceRows = balancePaise
    ? [renderAmountRow('Balance due', formatRupeesWithPaise(balancePaise), 'balance')]
    : [];
  return createColumnsBlock(
    {
      markup: html`<div class="remarks">${renderParagraphs(paragraphs)}</div>`,
      heightPx: estimateParagraphsHeight(paragraphs, HALF_WIDTH_PX) + SECTION_MARGIN_PX,
    },
    {
      markup: html`<table class="amounts">
        ${totalRows.map((row) => renderAmountRow(row.label, formatAmount(row.amountPaise)))}
        ${renderAmountRow('Total', formatRupeesWithPaise(totalPaise), 'grand-total')} ${balanceRows}
      </table>`,
      heightPx: AMOUNT_ROW_HEIGHT_PX * (totalRows.length + balanceRows.length) + GRAND_TOTAL_HEIGHT_PX,
    },
  );
}

/** One block a paragraph, so that long terms can continue on the next page. */
export function createTextBlocks(heading: string, text: string): Block[] {
  return splitParagraphs(text).map((paragraph, index) => {
    const markup = html`<p>${paragraph}</p>`;
    const heightPx = estimateParagraphsHeight([paragraph], PAGE_WIDTH_PX);
    if (index > 0) return { markup, heightPx };
    return {
      markup: html`<section>
        <h3>${heading}</h3>
        ${markup}
      </section>`,
      heightPx: SECTION_MARGIN_PX + HEADING_HEIGHT_PX + heightPx,
    };
  });
}

function createUpiBlock(upi: PrintableDocument['upi']): Block {
  if (!upi) return { markup: html``, heightPx: 0 };
  return {
    markup: html`<div class="upi">
      ${renderQrCode(upi.link)}
      <div>
        <p><b>Scan to pay ${formatRupees(upi.amountPaise)}</b></p>
        <p>UPI ${upi.id}</p>
      </div>
    </div>`,
    heightPx: QR_CODE_HEIGHT_PX,
  };
}

export function createClosingBlock({ upi, business }: PrintableDocument): Block {
  const paragraphs = [`For ${business.name}`, 'Authorised signatory'];
  return createColumnsBlock(createUpiBlock(upi), {
    markup: html`<div class="signature">${renderParagraphs(paragraphs)}</div>`,
    heightPx: estimateParagraphsHeight(paragraphs, HALF_WIDTH_PX) + SIGNATURE_SPACE_PX,
  });
}
