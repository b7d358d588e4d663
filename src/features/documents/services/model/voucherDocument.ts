import type { VoucherSummary } from '../../../../database/rows';
import {
  formatDate,
  getDisplayNumber,
  isGoodsLine,
  isNote,
  sumAmounts,
  type BusinessProfile,
  type CalendarDate,
  type Payment,
  type Voucher,
} from '../../../../domain';
import { chargesTax, createBillContent, createUpiRequest, getDeclaration, listDetails } from './billContent';
import type { LabelledText, PaymentRow, PrintableDocument } from './types';

const LABELS = {
  sale: { title: 'Invoice', party: 'Bill to', withoutParty: 'Walk-in' },
  purchase: { title: 'Purchase', party: 'Supplier', withoutParty: 'Cash purchase' },
  creditNote: { title: 'Credit Note', party: 'Issued to', withoutParty: 'Walk-in' },
  debitNote: { title: 'Debit Note', party: 'Supplier', withoutParty: 'Cash purchase' },
  receipt: { title: 'Receipt', party: 'Received from', withoutParty: 'Other' },
  payment: { title: 'Payment', party: 'Paid to', withoutParty: 'Other' },
} as const;

const METHOD_LABELS = { cash: 'Cash', upi: 'UPI', card: 'Card', netbanking: 'Net banking', cheque: 'Cheque' };
const DEDUCTION_LABELS = { discountAllowed: 'Discount', discountReceived: 'Discount', tdsReceivable: 'TDS' };

type PrintableType = keyof typeof LABELS;

export interface VoucherDocumentInput {
  voucher: Voucher;
  summary: Pick<VoucherSummary, 'isCancelled' | 'remainingPaise'>;
  /** The bill that a note returns. Its number may have become final since the note was made. */
  original?: Pick<VoucherSummary, 'number'> | null;
  /** The account of a receipt or payment that has no party. */
  accountName?: string;
}

export function isPrintableVoucher<Subject extends Pick<Voucher, 'type'>>(
  voucher: Subject,
): voucher is Subject & { type: PrintableType } {
  return Object.hasOwn(LABELS, voucher.type);
}

export function isTaxInvoice(voucher: Voucher): boolean {
  return voucher.type === 'sale' && voucher.business.gstin !== '' && chargesTax(voucher);
}

/** Rule 48 requires three copies of an invoice for goods, and two of one for services. */
function listCopyCaptions(voucher: Voucher): string[] {
  if (!isTaxInvoice(voucher)) return [];
  return voucher.lines.some(isGoodsLine)
    ? ['Original for recipient', 'Duplicate for transporter', 'Triplicate for supplier']
    : ['Original for recipient', 'Duplicate for supplier'];
}

function getSaleTitle(sale: Voucher): PrintableDocument['title'] {
  if (!sale.isGst || sale.business.gstin === '') return LABELS.sale.title;
  return chargesTax(sale) ? 'Tax Invoice' : 'Bill of Supply';
}

function getVoucherDeclaration(voucher: Voucher): string {
  if (voucher.type === 'creditNote' && !voucher.isGst && voucher.business.registration === 'regular') {
    return 'Commercial credit note. No GST is adjusted';
  }
  return voucher.type === 'sale' || voucher.type === 'creditNote' ? getDeclaration(voucher) : '';
}

function formatReference(number: string, date: CalendarDate | null): string {
  return [number, date && formatDate(date)].filter(Boolean).join(', ');
}

function listVoucherDetails({ voucher, summary, original }: VoucherDocumentInput): LabelledText[] {
  const originalBill = formatReference(original?.number ?? voucher.originalNumber, voucher.originalDate);
  const dueDate = summary.remainingPaise > 0 ? voucher.dueDate : null;
  return listDetails(voucher, [
    { label: 'Original bill', value: isNote(voucher) ? originalBill : '' },
    { label: 'Supplier bill', value: formatReference(voucher.supplierBillNumber, voucher.supplierBillDate) },
    { label: 'Due date', value: dueDate ? formatDate(dueDate) : '' },
    { label: 'Provisional ref.', value: voucher.number === null ? '' : voucher.provisionalNumber },
  ]);
}

function createPaymentRow(payment: Payment): PaymentRow {
  return {
    label: METHOD_LABELS[payment.method],
    amountPaise: payment.amountPaise,
    reference: formatReference(payment.chequeNo || payment.reference, payment.chequeDate),
  };
}

/** With a `balancePaise`, the rows and the balance add up to the total. */
function listPaymentRows(voucher: Voucher, balancePaise: number | null): PaymentRow[] {
  const rows = [
    ...voucher.payments.map(createPaymentRow),
    ...voucher.deductions.map(({ accountId, amountPaise }) => ({
      label: DEDUCTION_LABELS[accountId],
      amountPaise,
      reference: '',
    })),
  ];
  if (balancePaise === null) return rows;

  const otherPaise = voucher.totals.totalPaise - balancePaise - sumAmounts(rows);
  if (otherPaise === 0) return rows;
  const label = otherPaise > 0 ? 'Other payments and returns' : 'Returned or carried forward';
  return [...rows, { label, amountPaise: otherPaise, reference: '' }];
}

/** The parties come from the voucher's snapshots. `business` supplies the UPI id, bank details and terms. */
export function createVoucherDocument(
  input: VoucherDocumentInput,
  business: BusinessProfile,
): PrintableDocument {
  const { voucher, summary, accountName } = input;
  if (!isPrintableVoucher(voucher)) throw new Error(`voucher.type "${voucher.type}" has no document`);

  const labels = LABELS[voucher.type];
  const number = getDisplayNumber(voucher);
  const isSale = voucher.type === 'sale';
  const hasBalance = (isSale || voucher.type === 'purchase') && !summary.isCancelled;
  const balancePaise = hasBalance ? summary.remainingPaise : null;
  return {
    ...createBillContent(voucher, accountName ?? labels.withoutParty),
    id: voucher.id,
    kind: voucher.type,
    title: isSale ? getSaleTitle(voucher) : labels.title,
    copyCaptions: listCopyCaptions(voucher),
    number,
    date: voucher.date,
    isProvisional: voucher.number === null,
    isCancelled: summary.isCancelled,
    declaration: getVoucherDeclaration(voucher),
    partyLabel: labels.party,
    deliveryAddress: voucher.deliveryAddress,
    details: listVoucherDetails(input),
    payments: listPaymentRows(voucher, balancePaise),
    balancePaise,
    upi: isSale ? createUpiRequest(business, balancePaise ?? 0, number) : null,
    note: voucher.note,
    bankDetails: isSale ? business.bankDetails : '',
    terms: isSale ? business.terms : '',
  };
}
