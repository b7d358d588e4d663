import { getStateTaxLabel, sumTaxAmounts, sumTaxes, type TaxAmounts } from '../../../domain';
import { type TFunction } from '../../../i18n';
import { getLocalizedStateName } from '../../../i18n/formatting';
import type { ReportColumn, ReportFigure } from '../model';
import type { ReportContext } from './context';
import { defineColumn, type ColumnDefinition } from './tables';

/** The taxable value, each tax, and the sum of the taxes. */
export function defineTaxColumns(
  { t, business }: ReportContext,
  summaryRole: ReportColumn['role'] = 'primary',
): ColumnDefinition<TaxAmounts>[] {
  const createColumn = defineColumn<TaxAmounts>;
  return [
    createColumn(t('reports.columns.taxable'), 'amount', summaryRole, (row) => row.taxablePaise),
    createColumn('IGST', 'amount', 'detail', (row) => row.igstPaise),
    createColumn('CGST', 'amount', 'detail', (row) => row.cgstPaise),
    createColumn(getStateTaxLabel(business.stateCode), 'amount', 'detail', (row) => row.sgstPaise),
    { ...createColumn('GST', 'amount', 'primary', sumTaxes), isSubtotal: true },
  ];
}

/** "27-Maharashtra", as the GST portal writes it. */
export function formatPlaceOfSupply(stateCode: string, t?: TFunction): string {
  return `${stateCode}-${getLocalizedStateName(stateCode, t)}`;
}

export function createTaxFigures({ t }: ReportContext, rows: readonly TaxAmounts[]): ReportFigure[] {
  const totals = sumTaxAmounts(rows);
  return [
    { label: t('reports.columns.taxable'), paise: totals.taxablePaise },
    { label: 'GST', paise: sumTaxes(totals) },
  ];
}
