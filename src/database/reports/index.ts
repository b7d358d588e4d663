export { TAX_FIELDS } from './expressions';
export { sumGroups } from './groups';
export * from './gst/hsn';
export * from './gst/issuedSeries';
export type { GstPeriod } from './gst/period';
export * from './gst/purchases';
export * from './gst/supplies';
export * from './money';
export * from './partyBalances';
export * from './partyDues';
export { countLedgerEntries, readLedgerPages } from './partyLedger';
export * from './records';
export * from './sellers';
export * from './stock';

export * from './task';
export * from './voucherLists';
export { countVouchersInRange } from './windows';
