import { getAccountName } from '../../src/features/accounts/services/accountNames';
import { buildReport } from '../../src/features/reports/builders';
import { formatCell } from '../../src/features/reports/formatting';
import type { Report, ReportName } from '../../src/features/reports/model';
import { runTask } from '../../src/features/tasks/runTask';
import { i18n } from '../../src/i18n';
import { buildBusiness } from './builders';

export const OWNER = { userId: 'owner', email: '', displayName: 'Owner', role: 'owner', removedAt: null };
export const STAFF = { ...OWNER, userId: 'staff', displayName: 'Counter 1', role: 'staff' };

/** Builds a report in English, as the owner of `buildBusiness()` unless `fields` say otherwise. */
export function buildTestReport(name: ReportName, database, range, fields = {}): Promise<Report> {
  const context = { database, range, business: buildBusiness(), member: OWNER, members: [OWNER, STAFF] };
  return runTask(buildReport(name, { ...context, t: i18n.t, getAccountName, ...fields }));
}

export const getTable = (report, tableId) => report.tables.find(({ id }) => id === tableId);

export const readTableRows = (report, tableId) => [...getTable(report, tableId).readPages()].flat();

/** Returns each row, then the total, as its printed cells and its flag joined by " | ". */
export function formatTable(report: Report, tableId: string): string[] {
  const { columns, total } = getTable(report, tableId);
  return [...readTableRows(report, tableId), ...(total ? [total] : [])].map(({ cells, flag }) =>
    [
      ...columns.map(({ kind, role }, index) => role !== 'csvOnly' && formatCell(cells[index], kind)),
      flag?.label,
    ]
      .filter(Boolean)
      .join(' | '),
  );
}

/** Returns the report's headline figures in rupees, by label. */
export function getFigures(report: Report): Record<string, number> {
  return Object.fromEntries(report.figures.map(({ label, paise }) => [label, paise / 100]));
}

export function getTotal(report: Report, tableId: string, columnLabel: string): number {
  const { columns, total } = getTable(report, tableId);
  return total.cells[columns.findIndex(({ label }) => label === columnLabel)];
}
