// The migrations add WITHOUT ROWID, which drizzle-kit cannot, to accountTotals, costedMoves, postings,
// stockMoves, voucherLines and voucherPayments. Their rows are then stored once, in primary key order.

export * from './derived';
export * from './records';
export * from './vouchers';
