import type { Account, AccountGroup } from './records';
import type { PaymentMethod } from './voucher/types';

/** The accounts that every business starts with, by their fixed ids. */
export const SYSTEM_ACCOUNTS = {
  cash: { name: 'Cash', group: 'asset' },
  bank: { name: 'Bank', group: 'asset' },
  upi: { name: 'UPI', group: 'asset' },
  card: { name: 'Card', group: 'asset' },
  sales: { name: 'Sales', group: 'income' },
  purchases: { name: 'Purchases', group: 'expense' },
  outputCgst: { name: 'Output CGST', group: 'liability' },
  outputSgst: { name: 'Output SGST', group: 'liability' },
  outputIgst: { name: 'Output IGST', group: 'liability' },
  inputCgst: { name: 'Input CGST', group: 'asset' },
  inputSgst: { name: 'Input SGST', group: 'asset' },
  inputIgst: { name: 'Input IGST', group: 'asset' },
  stock: { name: 'Stock', group: 'asset' },
  capital: { name: 'Capital', group: 'equity' },
  roundOff: { name: 'Round-off', group: 'expense' },
  discountAllowed: { name: 'Discount Allowed', group: 'expense' },
  discountReceived: { name: 'Discount Received', group: 'income' },
  tdsReceivable: { name: 'TDS Receivable', group: 'asset' },
  drawings: { name: 'Drawings', group: 'equity' },
  otherIncome: { name: 'Other Income', group: 'income' },
  bankCharges: { name: 'Bank Charges', group: 'expense' },
  rent: { name: 'Rent', group: 'expense' },
  salaries: { name: 'Salaries', group: 'expense' },
  electricity: { name: 'Electricity', group: 'expense' },
  otherExpenses: { name: 'Other Expenses', group: 'expense' },
} as const satisfies Record<string, { name: string; group: AccountGroup }>;

export type SystemAccountId = keyof typeof SYSTEM_ACCOUNTS;

export const METHOD_ACCOUNT_IDS = {
  cash: 'cash',
  upi: 'upi',
  card: 'card',
  netbanking: 'bank',
  cheque: 'bank',
} as const satisfies Record<PaymentMethod, SystemAccountId>;

export function isSystemAccountId(accountId: string): accountId is SystemAccountId {
  return Object.hasOwn(SYSTEM_ACCOUNTS, accountId);
}

export function createSystemAccounts(createdBy: string): Account[] {
  return Object.entries(SYSTEM_ACCOUNTS).map(([id, account]) => ({
    ...account,
    id,
    isSystem: true,
    createdBy,
    updatedAt: 0,
    deleted: false,
  }));
}
