import compact from 'lodash/compact';

import {
  formatAmount,
  formatDate,
  formatHalfRate,
  formatPercent,
  formatQty,
  formatRupeesWithPaise,
} from '../../../../domain';
import { listContactLines } from '../../../documents/services/html/letterhead';
import { splitParagraphs } from '../../../documents/services/html/paragraphs';
import type { DocumentLine, PrintableDocument, TaxSummary } from '../../../documents/services/model/types';
import { createCenteredRow, createTextRow, RULE_ROW, type ReceiptRow, type TextRow } from './rows';
const createParagraphRows = (text: string) => splitParagraphs(text).map((line) => createTextRow(line));

function createAmountRow(label: string, amountPaise: number, emphasis?: TextRow['emphasis']): TextRow {
  return createTextRow(label, formatAmount(amountPaise), emphasis);
}

function createLetterheadRows({ business }: PrintableDocument, logoDataUri: string | null): ReceiptRow[] {
  return compact([
    logoDataUri !== null && { kind: 'image', dataUri: logoDataUri },
    createCenteredRow(business.name, 'large'),
    ...listContactLines(business).map((line) => createCenteredRow(line)),
  ]);
}

function createTitleRows(document: PrintableDocument): ReceiptRow[] {
  const { party } = document;
  return compact([
    createCenteredRow(document.title.toUpperCase(), 'bold'),
    document.copyCaptions[0] && createCenteredRow(document.copyCaptions[0]),
    document.isCancelled && createCenteredRow('CANCELLED', 'large'),
    document.isProvisional && createCenteredRow('** PROVISIONAL **', 'bold'),
    document.declaration && createCenteredRow(document.declaration),
    createTextRow(`No. ${document.number}`, formatDate(document.date), 'bold'),
    party.name && createTextRow(`${document.partyLabel}: ${party.name}`),
    ...listContactLines(party).map((line) => createTextRow(line)),
    document.partyId !== null && party.state && createTextRow('State', party.state),
    ...(document.deliveryAddress ? createParagraphRows(`Deliver to: ${document.deliveryAddress}`) : []),
    ...document.details.map(({ label, value }) => createTextRow(label, value)),
  ]);
}

function createLineRows(line: DocumentLine, hasTax: boolean, amountPaise: number): ReceiptRow[] {
  const details = compact([
    line.hsn && `HSN ${line.hsn}`,
    hasTax && `GST ${formatPercent(line.gstRateBps)}${line.isTaxInclusive ? ' incl.' : ''}`,
    line.discountBps > 0 && `${formatPercent(line.discountBps)} off`,
    line.billDiscountSharePaise > 0 && `bill discount ${formatAmount(line.billDiscountSharePaise)}`,
  ]);
  const price = `${formatQty(line.qtyMilli)} ${line.unitLabel} x ${formatAmount(line.ratePaise)}`;
  return compact([
    createTextRow(line.description, '', 'bold'),
    ...createParagraphRows(line.note),
    details.length > 0 && createTextRow(details.join(', ')),
    createAmountRow(price, amountPaise),
  ]);
}

function createItemRows({ lines, tax }: PrintableDocument): ReceiptRow[] {
  if (lines.length === 0) return [];
  // When every price includes its tax, customers expect to see the shelf prices in the column.
  const listsTaxableValues = lines.some((line) => line.gstRateBps > 0 && !line.isTaxInclusive);
  return [
    createTextRow(`Items: ${lines.length}`, listsTaxableValues ? 'Taxable' : 'Amount'),
    RULE_ROW,
    ...lines.flatMap((line) =>
      createLineRows(line, tax !== null, listsTaxableValues ? line.taxablePaise : line.amountPaise),
    ),
  ];
}

function createTotalRows({ totalRows, totalPaise }: PrintableDocument): ReceiptRow[] {
  return [
    ...totalRows.map(({ label, amountPaise }) => createAmountRow(label, amountPaise)),
    createTextRow('TOTAL', formatRupeesWithPaise(totalPaise), 'large'),
  ];
}

function createPaymentRows({ payments, balancePaise }: PrintableDocument): ReceiptRow[] {
  return compact([
    ...payments.flatMap(({ label, amountPaise, reference }) => [
      createAmountRow(label, amountPaise),
      ...createParagraphRows(reference),
    ]),
    balancePaise !== null && balancePaise > 0 && createAmountRow('Balance due', balancePaise, 'bold'),
  ]);
}

function createTaxRows({ byRate, isInterState, stateTaxLabel }: TaxSummary): ReceiptRow[] {
  const rateRows = byRate.flatMap(({ gstRateBps, taxablePaise, cgstPaise, sgstPaise, igstPaise }) => {
    const rate = formatPercent(gstRateBps);
    const taxableRow = createAmountRow(`Taxable at ${rate}`, taxablePaise);
    if (gstRateBps === 0) return [taxableRow];
    if (isInterState) return [taxableRow, createAmountRow(`IGST ${rate}`, igstPaise)];
    const halfRate = formatHalfRate(gstRateBps);
    return [
      taxableRow,
      createAmountRow(`CGST ${halfRate}`, cgstPaise),
      createAmountRow(`${stateTaxLabel} ${halfRate}`, sgstPaise),
    ];
  });
  return [createTextRow('Tax summary', '', 'bold'), ...rateRows];
}

function createUpiRows({ upi }: PrintableDocument): ReceiptRow[] {
  if (!upi) return [];
  return [
    createCenteredRow(`Scan to pay ${formatRupeesWithPaise(upi.amountPaise)}`, 'bold'),
    { kind: 'qrCode', content: upi.link },
    createCenteredRow(upi.id),
  ];
}

function createFooterRows(document: PrintableDocument): ReceiptRow[] {
  const { kind, isCancelled, balancePaise, bankDetails, note, terms } = document;
  return compact([
    ...createParagraphRows(balancePaise ? bankDetails : ''),
    ...createParagraphRows(note),
    ...createParagraphRows(terms),
    kind === 'sale' && !isCancelled && createCenteredRow('Thank you'),
  ]);
}

export function createDocumentRows(document: PrintableDocument, logoDataUri: string | null): ReceiptRow[] {
  const sections = [
    createLetterheadRows(document, logoDataUri),
    createTitleRows(document),
    createItemRows(document),
    createTotalRows(document),
    createPaymentRows(document),
    document.tax ? createTaxRows(document.tax) : [],
    createUpiRows(document),
    createFooterRows(document),
  ];
  return sections
    .filter((rows) => rows.length > 0)
    .flatMap((rows, index) => (index === 0 ? rows : [RULE_ROW, ...rows]));
}
