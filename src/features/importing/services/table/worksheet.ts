import type { Task } from '../../../../database/reports';
import { ImportFileError, MAX_COLUMN_COUNT, MAX_SHEET_ROW_COUNT } from './limits';
import { formatGeneralNumber } from './numberFormats';
import { appendRow, parseColumnIndex, type SheetRow } from './sheetRows';
import { createTextCollector, type Workbook } from './workbook';
import { parseXmlEntry, type XmlAttributes } from './xmlEntries';

/** A sheet whose columns are formatted to the bottom declares one of these row counts. */
const FULL_GRID_ROW_COUNTS = [65_536, 1_048_576];

/** Refuses a long sheet by its declared `range`, such as "A1:K60000", before any row is parsed. */
function assertRowCount(range = ''): void {
  const rowCount = Number(/\d+$/.exec(range)?.[0]);
  if (rowCount > MAX_SHEET_ROW_COUNT && !FULL_GRID_ROW_COUNTS.includes(rowCount)) {
    throw new ImportFileError('tooManyRows');
  }
}

function formatCell(
  workbook: Workbook,
  { t: type = 'n', s: styleIndex }: XmlAttributes,
  text: string,
): string {
  if (text === '') return '';
  switch (type) {
    case 's':
      return workbook.sharedStrings[Number(text)] ?? '#REF!';
    case 'b':
      return text === '1' ? 'TRUE' : 'FALSE';
    case 'n':
      return (workbook.numberFormatters[Number(styleIndex)] ?? formatGeneralNumber)(Number(text));
    default:
      return text;
  }
}

export function* readWorksheetRows(workbook: Workbook, path: string): Task<SheetRow[]> {
  const rows: SheetRow[] = [];
  const collector = createTextCollector();
  let rowNumber = 0;
  let cells: string[] = [];
  let cellAttributes: XmlAttributes = {};

  function appendCell() {
    const columnIndex = cellAttributes.r ? parseColumnIndex(cellAttributes.r) : cells.length;
    const text = formatCell(workbook, cellAttributes, collector.takeText());
    if (columnIndex >= MAX_COLUMN_COUNT) return;
    while (cells.length < columnIndex) cells.push('');
    cells[columnIndex] = text;
  }

  yield* parseXmlEntry(workbook.archive, path, {
    onText: collector.onText,
    onOpenTag(name, getAttributes) {
      collector.onOpenTag(name);
      if (name === 'c') cellAttributes = getAttributes();
      else if (name === 'row') rowNumber = Number(getAttributes().r ?? rowNumber + 1);
      else if (name === 'dimension') assertRowCount(getAttributes().ref);
    },
    onCloseTag(name) {
      collector.onCloseTag(name);
      if (name === 'c') appendCell();
      if (name !== 'row') return;
      appendRow(rows, rowNumber, cells);
      cells = [];
    },
  });
  return rows;
}
