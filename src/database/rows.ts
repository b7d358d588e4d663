import type {
  Account,
  Attachment,
  CalendarDate,
  Estimate,
  Item,
  ItemCost,
  Party,
  PartyType,
  PaymentMethod,
  PayStatus,
  RecordCollection,
  StockChange,
  StockLevel,
  Voucher,
  VoucherType,
} from '../domain';

// Balances are signed: a debit balance is positive.

export interface Page {
  limit: number;
  offset?: number;
}

export interface RecordKey {
  collection: RecordCollection;
  id: string;
}

/** The ids under which account totals roll up the parties of each type. */
export const PARTY_GROUP_IDS = {
  customer: 'customers',
  supplier: 'suppliers',
} as const satisfies Record<PartyType, string>;

/** In a staff replica `cost` is null, and the average cost and the value are 0. */
export interface ItemRow extends StockLevel {
  item: Item;
  valuePaise: number;
  isLowStock: boolean;
  cost: ItemCost | null;
}

export interface ItemTotals {
  /** Excludes archived items, as do the low-stock and out-of-stock counts. */
  itemCount: number;
  archivedCount: number;
  lowStockCount: number;
  outOfStockCount: number;
  /** Includes archived items, because their stock is still in the books. */
  stockValuePaise: number;
}

export interface ItemMoveRow extends StockChange {
  id: string;
  voucher: VoucherSummary;
  runningQtyMilli: number;
}

export interface StockLevelRow extends StockLevel {
  itemId: string;
  valuePaise: number;
}

export interface PartyRow {
  party: Party;
  balancePaise: number;
  /** The earliest due date of the party's unsettled bills. */
  earliestDueDate: CalendarDate | null;
  lastBillDate: CalendarDate | null;
}

export interface AccountRow {
  account: Account;
  balancePaise: number;
}

export interface PeriodTotals {
  openingPaise: number;
  debitPaise: number;
  creditPaise: number;
  closingPaise: number;
}

export interface AccountTotalsRow extends PeriodTotals {
  accountId: string;
}

export interface LedgerEntry {
  voucher: VoucherSummary;
  debitPaise: number;
  creditPaise: number;
  /** The balance after this entry. */
  balancePaise: number;
}

export interface Ledger extends PeriodTotals {
  entries: LedgerEntry[];
}

/** The first item of opening stock or of an adjustment, and its item count. '' and 0 for other vouchers. */
export interface StockItems {
  stockItemName: string;
  stockItemCount: number;
}

export interface VoucherSummary extends StockItems {
  id: string;
  type: VoucherType;
  date: CalendarDate;
  dueDate: CalendarDate | null;
  /** The final number, or the provisional one while `isPending`. */
  number: string;
  isPending: boolean;
  isCancelled: boolean;
  /** True for the blank copy that staff receive of a voucher that they may not read. */
  isRedacted: boolean;
  partyId: string | null;
  /** The party's current name, or '' without a party. */
  partyName: string;
  accountId: string | null;
  totalPaise: number;
  paymentMethods: PaymentMethod[];
  note: string;
  originalVoucherId: string | null;
  createdAt: number;
  createdBy: string;
  createdByName: string;
  /** Unsigned: the amount due on a bill, or the advance left of a receipt or payment. */
  remainingPaise: number;
  /** Null unless the voucher is a sale or purchase that is not cancelled. */
  payStatus: PayStatus | null;
}

export interface OpenItemRow {
  voucher: VoucherSummary;
  /** Unsigned. */
  remainingPaise: number;
}

export interface Settlement {
  voucher: VoucherSummary;
  amountPaise: number;
}

export interface VoucherDetail {
  voucher: Voucher;
  summary: VoucherSummary;

  original: VoucherSummary | null;
  reversal: Voucher | null;
  /** Excludes cancelled notes. */
  notes: Voucher[];
  /** Excludes cancelled bounces. */
  bounces: VoucherSummary[];
  /** The other vouchers that this one is matched with, by allocation or oldest first. */
  settlements: Settlement[];
}

export type EstimateStatus = 'open' | 'converted' | 'expired' | 'cancelled';

export interface EstimateRow {
  estimate: Estimate;
  status: EstimateStatus;
  saleId: string | null;
  saleNumber: string | null;
}

export interface AttachmentRow extends Attachment {
  isPending: boolean;
}
