import { formatDate, type BusinessProfile, type Estimate } from '../../../../domain';
import { createBillContent, createUpiRequest, getDeclaration, listDetails } from './billContent';
import type { PrintableDocument } from './types';

const TITLES = { quotation: 'Quotation', proforma: 'Proforma Invoice' } as const;

export function createEstimateDocument(estimate: Estimate, business: BusinessProfile): PrintableDocument {
  const requestsPayment = estimate.kind === 'proforma' && !estimate.isCancelled;
  return {
    ...createBillContent(estimate, 'Walk-in'),
    id: estimate.id,
    kind: 'estimate',
    title: TITLES[estimate.kind],
    copyCaptions: [],
    number: estimate.number,
    date: estimate.date,
    isProvisional: false,
    isCancelled: estimate.isCancelled,
    declaration: getDeclaration(estimate) || 'This is not a tax invoice',
    partyLabel: 'Prepared for',
    deliveryAddress: estimate.deliveryAddress ?? '',
    details: listDetails(estimate, [{ label: 'Valid until', value: formatDate(estimate.validUntil) }]),
    payments: [],
    balancePaise: null,
    upi: requestsPayment ? createUpiRequest(business, estimate.totals.totalPaise, estimate.number) : null,
    note: estimate.note,
    bankDetails: business.bankDetails,
    terms: business.terms,
  };
}
