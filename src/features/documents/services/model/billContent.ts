import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import {
  calculateLineValue,
  createUpiLink,
  formatRupees,
  getStateName,
  getStateTaxLabel,
  sumTaxAmounts,
  type Bill,
  type BusinessProfile,
  type BusinessSnapshot,
  type PartySnapshot,
  type Totals,
  type VoucherLine,
} from '../../../../domain';
import { formatAmountInWords } from './amountInWords';
import type {
  AmountRow,
  DocumentLine,
  DocumentParty,
  LabelledText,
  PrintableDocument,
  TaxSummary,
  TaxSummaryRow,
} from './types';

const COMPOSITION_DECLARATION = 'Composition taxable person, not eligible to collect tax on supplies';

function formatState(stateCode: string): string {
  const name = getStateName(stateCode);
  return name && `${name} (${stateCode})`;
}

function createDocumentParty(source: BusinessSnapshot | PartySnapshot, isGst: boolean): DocumentParty {
  return {
    name: source.name,
    address: source.address,
    phone: source.phone,
    gstin: isGst ? source.gstin : '',
    state: isGst ? formatState(source.stateCode) : '',
  };
}

function createDocumentLine(line: VoucherLine, bill: Bill): DocumentLine {
  const discountedValuePaise = line.isTaxInclusive ? line.amountPaise : line.taxablePaise;
  const hasBillDiscount = bill.billDiscountPaise > 0;
  return {
    ...line,
    billDiscountSharePaise: hasBillDiscount ? calculateLineValue(line) - discountedValuePaise : 0,
  };
}

function summarizeByHsn(lines: readonly VoucherLine[]): TaxSummaryRow[] {
  const groups = Object.values(groupBy(lines, (line) => `${line.gstRateBps}/${line.hsn}`));
  const rows = groups.map((group) => ({
    gstRateBps: group[0]?.gstRateBps ?? 0,
    hsn: group[0]?.hsn ?? '',
    ...sumTaxAmounts(group),
  }));
  return sortBy(rows, ['gstRateBps', 'hsn']);
}

export function chargesTax(bill: Bill): boolean {
  return bill.lines.some((line) => line.gstRateBps > 0);
}

function createTaxSummary(bill: Bill): TaxSummary {
  return {
    isInterState: bill.isInterState,
    stateTaxLabel: getStateTaxLabel(bill.business.stateCode),
    byRate: summarizeByHsn(bill.lines.map((line) => ({ ...line, hsn: '' }))),
    byHsn: summarizeByHsn(bill.lines),
  };
}

function listTaxRows(totals: Totals, tax: TaxSummary): AmountRow[] {
  if (tax.isInterState) return [{ label: 'IGST', amountPaise: totals.igstPaise }];
  return [
    { label: 'CGST', amountPaise: totals.cgstPaise },
    { label: tax.stateTaxLabel, amountPaise: totals.sgstPaise },
  ];
}

function listTotalRows(totals: Totals, tax: TaxSummary | null): AmountRow[] {
  const adjustmentRows = [
    ...(tax ? listTaxRows(totals, tax) : []),
    ...(totals.roundOffPaise === 0 ? [] : [{ label: 'Round-off', amountPaise: totals.roundOffPaise }]),
  ];
  if (adjustmentRows.length === 0) return [];
  return [{ label: tax ? 'Taxable' : 'Subtotal', amountPaise: totals.taxablePaise }, ...adjustmentRows];
}

/** Returns the part of a document that vouchers and estimates share. */
export function createBillContent(bill: Bill, nameWithoutParty: string) {
  const tax = chargesTax(bill) ? createTaxSummary(bill) : null;
  return {
    business: createDocumentParty(bill.business, bill.isGst),
    party: bill.party
      ? createDocumentParty(bill.party, bill.isGst)
      : { name: nameWithoutParty, address: '', phone: '', gstin: '', state: '' },
    partyId: bill.party?.id ?? null,
    lines: bill.lines.map((line) => createDocumentLine(line, bill)),
    tax,
    totalRows: listTotalRows(bill.totals, tax),
    totalPaise: bill.totals.totalPaise,
    totalInWords: formatAmountInWords(bill.totals.totalPaise),
  } satisfies Partial<PrintableDocument>;
}

export function getDeclaration(bill: Bill): string {
  return bill.isGst && bill.business.registration === 'composition' ? COMPOSITION_DECLARATION : '';
}

/** Returns the details that follow from `bill`, then `otherDetails`. Those without a value are omitted. */
export function listDetails(bill: Bill, otherDetails: LabelledText[]): LabelledText[] {
  const { isGst, placeOfSupply, billDiscountPaise } = bill;
  return [
    { label: 'Place of supply', value: isGst ? formatState(placeOfSupply) : '' },
    { label: 'Reverse charge', value: chargesTax(bill) ? 'No' : '' },
    { label: 'Bill discount given', value: billDiscountPaise > 0 ? formatRupees(billDiscountPaise) : '' },
    ...otherDetails,
  ].filter((detail) => detail.value !== '');
}

export function createUpiRequest(
  business: BusinessProfile,
  amountPaise: number,
  documentNumber: string,
): PrintableDocument['upi'] {
  const { upiId, name } = business;
  if (upiId === '' || amountPaise === 0) return null;
  const link = createUpiLink({ upiId, payeeName: name, amountPaise, note: documentNumber });
  return { id: upiId, link, amountPaise };
}
