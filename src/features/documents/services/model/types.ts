import type { CalendarDate, TaxAmounts, VoucherLine } from '../../../../domain';
import type { en } from '../../../../i18n/en';

// Printed tax documents are in English, so every label here is final text and not a translation key.

export type DocumentSource = { voucherId: string } | { estimateId: string };

export type DocumentKind =
  'sale' | 'purchase' | 'creditNote' | 'debitNote' | 'receipt' | 'payment' | 'estimate';

export interface DocumentParty {
  name: string;
  address: string;
  phone: string;
  /** '' on a non-GST bill. */
  gstin: string;
  /** "Karnataka (29)", or '' when unknown or on a non-GST bill. */
  state: string;
}

export interface DocumentLine extends VoucherLine {
  /** This line's share of the bill discount. Its taxable value and amount are already net of it. */
  billDiscountSharePaise: number;
}

export interface LabelledText {
  label: string;
  value: string;
}

export interface AmountRow {
  label: string;
  amountPaise: number;
}

export interface PaymentRow extends AmountRow {
  /** The cheque number and date, or the transaction reference. */
  reference: string;
}

export interface TaxSummaryRow extends TaxAmounts {
  gstRateBps: number;
  /** '' in the summary by rate, and for lines that have no HSN. */
  hsn: string;
}

export interface TaxSummary {
  isInterState: boolean;
  stateTaxLabel: 'SGST' | 'UTGST';
  byRate: TaxSummaryRow[];
  byHsn: TaxSummaryRow[];
}

/** Everything that the PDF, its preview and the thermal receipt print. Absent text is ''. */
export interface PrintableDocument {
  /** The id of the voucher or estimate. */
  id: string;
  kind: DocumentKind;
  /** "Tax Invoice", "Bill of Supply", "Credit Note" and so on. */
  title: keyof typeof en.documents.share.titles;
  /** The caption of each copy of a tax invoice, the original first. Empty on any other document. */
  copyCaptions: string[];
  number: string;
  date: CalendarDate;
  isProvisional: boolean;
  isCancelled: boolean;
  /** A statement that must be printed at the top, such as that of a composition dealer. */
  declaration: string;
  business: DocumentParty;
  /** "Bill to", "Supplier", "Received from" or "Paid to". */
  partyLabel: string;
  party: DocumentParty;
  /** Null for a walk-in customer, an unnamed supplier or an account. */
  partyId: string | null;
  deliveryAddress: string;
  /** Place of supply, reverse charge, due date, original bill, provisional reference and the like. */
  details: LabelledText[];
  /** Empty on a receipt or payment. */
  lines: DocumentLine[];
  /** Null when the document charges no tax. Its lines then have no GST column. */
  tax: TaxSummary | null;
  /** The rows that add up to the total: taxable value, each tax and round-off. Empty when none applies. */
  totalRows: AmountRow[];
  totalPaise: number;
  totalInWords: string;
  /** What settled the total: payments by method, deductions, and later receipts or returns. */
  payments: PaymentRow[];
  /** Null unless the document is a sale or purchase that is not cancelled. */
  balancePaise: number | null;
  /** Set when a customer has an amount to pay and the business has a UPI id. */
  upi: { id: string; link: string; amountPaise: number } | null;
  note: string;
  bankDetails: string;
  terms: string;
}
