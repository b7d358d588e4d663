import { confirmAction } from '../../../components';
import { listPendingBills } from '../../../database/reports';
import { formatCount, type DateRange } from '../../../domain';
import { i18n } from '../../../i18n';
import { useServices } from '../../../services';
import type { Books } from '../../../sync/types';
import { readStoredLogo } from '../../documents/services/attachments/logo';
import { useBooks } from '../../session';
import { runTask } from '../../tasks/runTask';
import { buildReport, type ReportParameters } from '../builders';
import { TAX_REPORTS } from '../catalog';
import { createCsvChunks } from '../export/csv';
import { exceedsPdfLimit, MAX_PDF_ROW_COUNT, renderReportHtml } from '../export/pdf';
import { calculateGstr1 } from '../gst/gstr1';
import { createGstr1Json } from '../gst/gstr1Json';
import { countRows, type Report, type ReportName } from '../model';
import { createReportContext } from '../reportContext';
import { ExportRefusedError, useExportRunner } from './useExportRunner';

const MAX_ATTEMPT_COUNT = 3;

/** Sync continues during an export. Starting again after a write keeps the rows and their totals in agreement. */
async function readConsistently<Result>(books: Books, readResult: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const { revision } = books.store.getState();
    const result = await readResult();
    if (books.store.getState().revision === revision) return result;
  }
  throw new ExportRefusedError(i18n.t('reports.export.keptChanging'));
}

function getFileStem(name: ReportName, { from, to }: DateRange, t = i18n.t): string {
  return [t(`reports.names.${name}`), ...(from === to ? [to] : [from, to])].join(' ');
}

export function describePdfLimit(report: Report): string {
  return i18n.t('reports.export.tooLong', {
    rows: formatCount(countRows(report)),
    limit: formatCount(MAX_PDF_ROW_COUNT),
  });
}

export function useReportExport() {
  const books = useBooks();
  const services = useServices();
  const { runExport, exportFile, progressSheet } = useExportRunner();

  function exportCsv(name: ReportName, parameters: ReportParameters): Promise<void> {
    // A GST file goes to an accountant or to the portal, which expect English.
    const t = TAX_REPORTS.includes(name) ? i18n.getFixedT('en') : i18n.t;
    const file = { fileName: `${getFileStem(name, parameters.range, t)}.csv`, mimeType: 'text/csv' };
    return exportFile(file, (writeFile, options) =>
      readConsistently(books, async () => {
        const context = { ...createReportContext(books, parameters), t };
        const report = await runTask(buildReport(name, context), options);
        return writeFile(createCsvChunks(report, context.business.name));
      }),
    );
  }

  /** Resolves with null when no PDF was made. Past the row limit, it offers CSV instead. */
  async function preparePdf(name: ReportName, parameters: ReportParameters) {
    const result = await runExport(async (options) => {
      const logoDataUri = await readStoredLogo(services, books);
      return readConsistently(books, async () => {
        const context = createReportContext(books, parameters);
        const report = await runTask(buildReport(name, context), options);
        if (exceedsPdfLimit(report)) return { report, html: null };
        return {
          report,
          html: await runTask(renderReportHtml(report, context.business, logoDataUri), options),
        };
      });
    });
    if (!result) return null;
    const { report, html } = result;
    if (html !== null) return { report, html, fileName: getFileStem(name, parameters.range) };

    const acceptsCsv = await confirmAction({
      title: i18n.t('reports.export.tooLongTitle'),
      message: describePdfLimit(report),
      confirmLabel: i18n.t('reports.export.csv'),
    });
    if (acceptsCsv) await exportCsv(name, parameters);
    return null;
  }

  function exportGstr1Json(range: DateRange, returnPeriod: string): Promise<void> {
    const { database, store } = books;
    const { gstin } = store.getState().business;
    const file = { fileName: `GSTR1 ${gstin} ${returnPeriod}.json`, mimeType: 'application/json' };
    return exportFile(file, (writeFile, options) =>
      readConsistently(books, async () => {
        // A provisional number is not the bill's legal number, and is too long for the portal.
        const pendingBills = await runTask(listPendingBills(database, range), options);
        if (pendingBills.voucherCount > 0)
          throw new ExportRefusedError(i18n.t('reports.export.jsonNeedsSync'));
        const gstr1 = await runTask(calculateGstr1(database, { ...range, gstin }), options);
        const json = await runTask(createGstr1Json(gstr1, gstin, returnPeriod), options);
        return writeFile([{ text: JSON.stringify(json), doneCount: 1, totalCount: 1 }]);
      }),
    );
  }

  return { exportCsv, preparePdf, exportGstr1Json, progressSheet };
}
