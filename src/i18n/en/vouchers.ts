export const vouchers = {};
