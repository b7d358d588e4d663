import memoize from 'lodash/memoize';
import sum from 'lodash/sum';

import type { PartyType } from '../../../domain';
import { matchColumns } from './columns';
import type { ColumnMapping, Field } from './fields';
import { parseBalance } from './rows/balances';
import { getCellText } from './rows/cells';
import { findPartyType } from './rows/partyCells';
import type { Table } from './table/readTable';
import type { ImportSettings } from './types';

const SAMPLE_ROW_COUNT = 100;

function getHeading(table: Table, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (table.headings[columnIndex] ?? '');
}

/** A shop owes most of its suppliers, so the sign that most of their balances have means a credit. */
function hasNegativeSupplierCredits(table: Table, mapping: ColumnMapping, defaultType: PartyType): boolean {
  if (mapping.balance === undefined) return false;
  if (/cr\s*-/i.test(getHeading(table, mapping.balance))) return true;

  const getType = memoize((text: string) => findPartyType(text) ?? defaultType);
  const signs: number[] = [];
  for (const { cells } of table.rows) {
    const balanceText = cells[mapping.balance];
    if (!balanceText || getType(cells[mapping.type ?? -1] ?? '') !== 'supplier') continue;
    const result = parseBalance(balanceText.replace(/^'/, ''));
    signs.push('value' in result && !result.value.side ? Math.sign(result.value.paise) : 0);
    if (signs.length === SAMPLE_ROW_COUNT) break;
  }
  return sum(signs) < 0;
}

/** Returns whether the heading of a rate column says that it includes GST, or null when it does not say. */
function findTaxInclusion(table: Table, columnIndex: number | undefined): boolean | null {
  const heading = getHeading(table, columnIndex);
  if (/excl|without/i.test(heading)) return false;
  return /mrp|incl|with /i.test(heading) ? true : null;
}

/** Applies `changes`, and suggests again the answers that depend on what they change. */
export function updateSettings(
  table: Table,
  settings: ImportSettings,
  changes: Partial<ImportSettings>,
): ImportSettings {
  const updated = { ...settings, ...changes };
  const { mapping, defaultPartyType } = updated;
  const isRemapped = (field: Field) => mapping[field] !== settings.mapping[field];

  if (isRemapped('saleRate')) updated.isSaleTaxInclusive = findTaxInclusion(table, mapping.saleRate);
  if (isRemapped('purchaseRate'))
    updated.isPurchaseTaxInclusive = findTaxInclusion(table, mapping.purchaseRate);
  if (defaultPartyType !== settings.defaultPartyType || isRemapped('balance') || isRemapped('type')) {
    updated.isSupplierCreditNegative = hasNegativeSupplierCredits(table, mapping, defaultPartyType);
  }
  return updated;
}

/** Returns the mapping and the answers that the headings imply. */
export function suggestSettings(table: Table): ImportSettings {
  const mapping = matchColumns(table.headings, table.kind);
  const defaultPartyType = /supplier|vendor|सप्लायर/i.test(getHeading(table, mapping.name))
    ? 'supplier'
    : 'customer';
  return {
    mapping,
    isSaleTaxInclusive: findTaxInclusion(table, mapping.saleRate),
    isPurchaseTaxInclusive: findTaxInclusion(table, mapping.purchaseRate),
    defaultGstRateBps: null,
    defaultPartyType,
    isSupplierCreditNegative: hasNegativeSupplierCredits(table, mapping, defaultPartyType),
  };
}

/** Returns the first value in the column, as an example of its content. */
export function findSampleText(table: Table, columnIndex: number): string {
  return (
    table.rows
      .slice(0, SAMPLE_ROW_COUNT)
      .map((row) => getCellText(row, columnIndex))
      .find(Boolean) ?? ''
  );
}

/** True when some row has no value in the column, or when there is no such column. */
export function hasEmptyCell(table: Table, columnIndex: number | undefined): boolean {
  return columnIndex === undefined || table.rows.some(({ cells }) => !cells[columnIndex]);
}
