import {
  formatAmount,
  formatHalfRate,
  formatPercent,
  formatQty,
  joinDetails,
  sumTaxes,
} from '../../../../domain';
import type { Cell, Column, Table } from '../html/table';
import type { DocumentLine, PrintableDocument, TaxSummary, TaxSummaryRow } from '../model/types';

type ColumnOf<Row> = Column & { getCell(row: Row, index: number): Cell };

function createFigureColumn<Row>(
  label: string,
  widthPercent: number,
  getCell: (row: Row, index: number) => string,
): ColumnOf<Row> {
  return { label, widthPercent, isNumeric: true, getCell };
}

function listCells<Row>(columns: ColumnOf<Row>[], row: Row, index: number): Cell[] {
  return columns.map((column) => column.getCell(row, index));
}

function describeLine(line: DocumentLine): Cell {
  const details = [
    line.note,
    line.discountBps > 0 && `${formatPercent(line.discountBps)} off`,
    line.billDiscountSharePaise > 0 && `Bill discount ${formatAmount(line.billDiscountSharePaise)}`,
    line.isTaxInclusive && line.gstRateBps > 0 && 'Rate includes GST',
  ];
  return { text: line.description, detail: joinDetails(...details) };
}

function listLineColumns({ lines, tax }: PrintableDocument): ColumnOf<DocumentLine>[] {
  const createColumn = createFigureColumn<DocumentLine>;
  const hsnColumns = lines.some((line) => line.hsn) ? [createColumn('HSN', 8, (line) => line.hsn)] : [];
  const taxColumns = [
    createColumn('GST', 7, (line) => formatPercent(line.gstRateBps)),
    createColumn('Taxable', 11, (line) => formatAmount(line.taxablePaise)),
  ];
  return [
    { ...createColumn('#', 4, (_line, index) => String(index + 1)), isWideOnly: true },
    { label: 'Item', widthPercent: 40, getCell: describeLine },
    ...hsnColumns,
    createColumn('Qty', 9, (line) => `${formatQty(line.qtyMilli)} ${line.unitLabel}`),
    createColumn('Rate', 10, (line) => formatAmount(line.ratePaise)),
    ...(tax ? taxColumns : []),
    { ...createColumn('Amount', 11, (line) => formatAmount(line.amountPaise)), isWideOnly: tax !== null },
  ];
}

export function createLinesTable(document: PrintableDocument): Table {
  const columns = listLineColumns(document);
  return { columns, rows: document.lines.map((line, index) => ({ cells: listCells(columns, line, index) })) };
}

function listTaxColumns(tax: TaxSummary): ColumnOf<TaxSummaryRow>[] {
  const createColumn = createFigureColumn<TaxSummaryRow>;
  const interStateColumns = [
    createColumn('Rate', 12, (row) => formatPercent(row.gstRateBps)),
    createColumn('IGST', 18, (row) => formatAmount(row.igstPaise)),
  ];
  const halfRateColumn = createColumn('Rate', 9, (row) => formatHalfRate(row.gstRateBps));
  const intraStateColumns = [
    halfRateColumn,
    createColumn('CGST', 14, (row) => formatAmount(row.cgstPaise)),
    halfRateColumn,
    createColumn(tax.stateTaxLabel, 14, (row) => formatAmount(row.sgstPaise)),
    { ...createColumn('Total tax', 14, (row) => formatAmount(sumTaxes(row))), isWideOnly: true },
  ];
  return [
    { label: 'HSN', widthPercent: 22, getCell: (row) => row.hsn || '–' },
    createColumn('Taxable', 18, (row) => formatAmount(row.taxablePaise)),
    ...(tax.isInterState ? interStateColumns : intraStateColumns),
  ];
}

/** One row for each HSN and rate, and a subtotal for a rate that has several. */
export function createTaxTable(tax: TaxSummary): Table {
  const columns = listTaxColumns(tax);
  const rows = tax.byRate.flatMap((rateRow) => {
    const hsnRows = tax.byHsn
      .filter((row) => row.gstRateBps === rateRow.gstRateBps)
      .map((row, index) => ({ cells: listCells(columns, row, index) }));
    const subtotal = { ...rateRow, hsn: `All at ${formatPercent(rateRow.gstRateBps)}` };
    return hsnRows.length > 1
      ? [...hsnRows, { cells: listCells(columns, subtotal, 0), isTotal: true }]
      : hsnRows;
  });
  return { heading: 'Tax summary', columns, rows };
}
