import type { CollectionRecord, Item, Party, PartyType, StockEntry } from '../../../domain';
import type { TranslationKey } from '../../../i18n';
import type { ColumnMapping, Field, ImportKind } from './fields';

/** The user's answers about a file. */
export interface ImportSettings {
  mapping: ColumnMapping;
  /** For each sale rate in the file. With null, a stored item keeps its flag and a new one takes the business's. */
  isSaleTaxInclusive: boolean | null;
  /** The same for each purchase rate. */
  isPurchaseTaxInclusive: boolean | null;
  /** For a new item whose row has no rate. Null makes such a row invalid. */
  defaultGstRateBps: number | null;
  /** For a row that does not name its type. */
  defaultPartyType: PartyType;
  /** True when the file writes what the shop owes a supplier as a negative amount. */
  isSupplierCreditNegative: boolean;
}

export interface RowProblem {
  /** Null when the problem concerns the whole row. */
  field: Field | null;
  /** The content of the cell, or '' when it is empty or not the cause. */
  text: string;
  messageKey: TranslationKey;
  parameters?: Record<string, string | number>;
}

export const ROW_STATUSES = ['new', 'updated', 'unchanged', 'invalid'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

export type Opening = { stock: StockEntry } | { party: Party; signedPaise: number };

/** What one valid row does to the books. */
export interface RowChange {
  /** The record after the import, and the stored one that it replaces. */
  subject: { item: Item; previous: Item | null } | { party: Party; previous: Party | null };
  /** Only the records that are new or differ from the stored ones. */
  records: CollectionRecord[];
  changedFields: Field[];
  opening: Opening | null;
  /** True when the row has an opening figure, but the books already hold one or track no stock. */
  isOpeningSkipped: boolean;
}

export interface PlannedRow {
  rowNumber: number;
  name: string;
  status: RowStatus;
  problems: RowProblem[];
  /** Null for an invalid row. */
  change: RowChange | null;
}

export interface ImportPlan {
  kind: ImportKind;
  rows: PlannedRow[];
  counts: Record<RowStatus, number>;
  openingTotals: { stockPaise: number; debitPaise: number; creditPaise: number };
  skippedOpeningCount: number;
  /** True when the plan has opening figures that an incomplete history may already hold. */
  isWaitingForHistory: boolean;
}
