export { TAX_FIELDS } from './expressions';
export * from './gst';
export * from './parties';
export * from './records';
export * from './stock';
export * from './takings';
export * from './task';
export * from './voucherLists';
export { addToGroup, countVouchersInRange } from './windows';
