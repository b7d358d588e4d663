export * from './derived';
export * from './records';
export * from './vouchers';
