import { strToU8, zipSync } from 'fflate';

import { listItems, listParties } from '../../src/database';
import { planImport } from '../../src/features/importing/services/plan';
import { savePlan } from '../../src/features/importing/services/savePlan';
import { suggestSettings } from '../../src/features/importing/services/settings';
import { readTable } from '../../src/features/importing/services/table/readTable';
import { runTask } from '../../src/features/tasks/runTask';
import { openSimulatedShop } from '../simulation/shop';

export const createCsv = (...lines: string[]) => Buffer.from(lines.join('\n'));

/** An XLSX file from the XML of its rows. Style index n has `formatCodes[n]`. */
export function createRawXlsx(rowsXml: string, { formatCodes = [], stringsXml = '', range = 'A1' } = {}) {
  const formats = formatCodes.map(
    (code, index) => `<numFmt numFmtId="${164 + index}" formatCode="${code.replaceAll('"', '&quot;')}"/>`,
  );
  const styles = formatCodes.map((_, index) => `<xf numFmtId="${164 + index}"/>`);
  const entries = {
    'xl/worksheets/sheet1.xml': `<worksheet><dimension ref="${range}"/><sheetData>${rowsXml}</sheetData></worksheet>`,
    'xl/workbook.xml': '<workbook><sheets><sheet name="Sheet1" r:id="a"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="a" Type="/worksheet" Target="/xl/worksheets/sheet1.xml"/>
      <Relationship Id="b" Type="/styles" Target="styles.xml"/>
      <Relationship Id="c" Type="/sharedStrings" Target="sharedStrings.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts>${formats.join('')}</numFmts><cellXfs>${styles.join('')}</cellXfs></styleSheet>`,
    'xl/sharedStrings.xml': `<sst>${stringsXml}</sst>`,
  };
  return zipSync(Object.fromEntries(Object.entries(entries).map(([path, xml]) => [path, strToU8(xml)])));
}

/** A GST-registered shop on the simulated server, with the import pipeline for `kind`. */
export async function openImportShop(kind) {
  const shop = await openSimulatedShop();
  const books = {
    ...shop.books,
    saveRecords: (records, vouchers) => shop.waitFor(shop.books.saveRecords(records, vouchers)),
  };

  async function planLines(lines: string[], settings = {}) {
    const table = await runTask(readTable(createCsv(...lines), kind));
    return runTask(planImport(books, table, { ...suggestSettings(table), ...settings }));
  }

  async function importLines(lines: string[], settings = {}) {
    const plan = await planLines(lines, settings);
    await savePlan(books, plan);
    return plan;
  }

  return {
    ...shop,
    books,
    planLines,
    importLines,
    listItemRows: () => listItems(books.database, { limit: 1000 }),
    listPartyRows: () => listParties(books.database, { sort: 'name', limit: 1000 }),
  };
}

/** Each problem as "row number, field, last part of the message key". */
export function listProblems(plan): string[] {
  return plan.rows.flatMap(({ rowNumber, problems }) =>
    problems.map(({ field, messageKey }) => `${rowNumber} ${field} ${messageKey.split('.').pop()}`),
  );
}
