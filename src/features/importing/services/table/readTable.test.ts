import times from 'lodash/times';
import writeXlsxFile from 'write-excel-file/universal';

import { createCsv, createRawXlsx } from '../../../../../test/support/importing';
import { runTask } from '../../../tasks/runTask';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from './limits';
import { readTable } from './readTable';

const createXlsx = async (content) =>
  new Uint8Array(await (await writeXlsxFile(content).toBlob()).arrayBuffer());
const readItems = (bytes, sheetIndex?) => runTask(readTable(bytes, 'items', sheetIndex));
const readCells = async (bytes) => (await readItems(bytes)).rows.map((row) => row.cells);
const expectRefusal = (bytes, code) => expect(readItems(bytes)).rejects.toMatchObject({ code });
const createRows = (rowCount) =>
  createCsv('Name,Price', times(rowCount, (index) => `Item ${index},1`).join('\n'));

describe('CSV', () => {
  test.each([
    ['commas', 'Name,Price\nTea,"1,200"'],
    ['semicolons', 'Name;Price\nTea;1,200'],
    ['tabs', 'Name\tPrice\nTea\t1,200'],
    ['a byte order mark', '\ufeffName,Price\nTea,"1,200"'],
    ['mixed line endings', 'Name,Price\r\n\n\rTea,"1,200"\r'],
    ['a title with commas above semicolons', 'Sample Stores, Pune, 2026\n\nName;Price\nTea;1,200'],
    ['padding and empty rows', ',\n NAME , PRICE \n,\n Tea ,"1,200"\n,\n'],
  ])('reads a file with %s', async (_, text) => {
    expect(await readCells(createCsv(text))).toEqual([['Tea', '1,200']]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const table = await readItems(createCsv('Price list', '', 'Name,Price', '"Tea\nloose",1', '', 'Rice,2'));
    expect(table.rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  test('keeps Hindi, quotes and line breaks that straddle chunks', async () => {
    const expectedCells = times(5000, (index) => [`चाय "${index}",\nखुली`, '1']);
    const lines = times(5000, (index) => `"चाय ""${index}"",\r\nखुली",1\r`);
    const table = await readItems(createCsv('नाम,दाम', ...lines));
    expect(table.rows.map((row) => row.cells)).toEqual(expectedCells);
    expect(table.rows.at(-1).rowNumber).toBe(5001);
  });

  test('skips totals and repeated headers, but not a product named Total', async () => {
    const table = await readItems(
      createCsv('Name,Unit,Price', 'Total,pcs,90', 'Name,Unit,Price', 'Grand Total:,,"1,090"'),
    );
    expect(table.rows.map((row) => row.rowNumber)).toEqual([2]);
    expect(table.skippedRowNumbers).toEqual([3, 4]);
  });

  test('joins the two header rows of a Tally report', async () => {
    const table = await readItems(createCsv('Particulars,Closing Balance,', ',Quantity,Rate', 'Tea,2,50'));
    expect(table.headings).toEqual(['Particulars', 'Closing Balance Quantity', 'Closing Balance Rate']);
  });

  test('keeps the first row of a file without a header', async () => {
    expect(await readCells(createCsv('Tea,10', 'Rice,20'))).toHaveLength(2);
  });

  test.each([
    ['Windows-1252', Buffer.from('Name,Price\nCafé,1', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffName,Price\nTea,1', 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from('Name,Price\nTea,1', 'utf16le')],
  ])('refuses %s', (_, bytes) => expectRefusal(bytes, 'notUtf8'));

  test('names the row of an unclosed quote', async () => {
    await expect(readItems(createCsv('Name,Price', 'Tea,1', '"Rice,2', 'Oil,3'))).rejects.toMatchObject({
      code: 'unclosedQuote',
      details: { rowNumber: 3 },
    });
  });

  test.each(['', 'Name,Price\n'])('refuses %j, which has no rows', (text) =>
    expectRefusal(createCsv(text), 'noRows'),
  );

  test('accepts the maximum row count', async () => {
    expect((await readItems(createRows(MAX_ROW_COUNT))).rows.length).toBe(MAX_ROW_COUNT);
  });

  test('refuses one row more', () => expectRefusal(createRows(MAX_ROW_COUNT + 1), 'tooManyRows'));

  test('refuses a file above the size limit', () =>
    expectRefusal(new Uint8Array(MAX_FILE_BYTES + 1), 'tooLarge'));
});

describe('XLSX', () => {
  const HEADER_XML = '<row r="1"><c r="A1" t="inlineStr"><is><t>Name</t></is></c></row>';
  const createSheets = () =>
    createXlsx([
      { sheet: 'Notes', data: [['Read me'], ['Prices change on Monday']] },
      { sheet: 'Tea & rice', data: [['Name', 'SKU', 'Price'], [], ['चाय & <rice>', null, 99.5]] },
    ]);

  test('reads the first sheet that has known headings', async () => {
    expect(await readItems(await createSheets())).toMatchObject({
      sheets: { names: ['Notes', 'Tea & rice'], selectedIndex: 1 },
      rows: [{ rowNumber: 3, cells: ['चाय & <rice>', '', '99.5'] }],
    });
  });

  test('reads the sheet that the user selects', async () => {
    expect((await readItems(await createSheets(), 0)).headings).toEqual(['Read me']);
  });

  test('reads a sheet that spans many chunks', async () => {
    const expectedCells = times(3000, (index) => [`सामान & ${index}`, `${index}`]);
    const bytes = await createXlsx([['Name', 'Price'], ...expectedCells]);
    expect(await readCells(bytes)).toEqual(expectedCells);
  });

  test.each([
    ['0.18', '0%', '18%'],
    ['0.07', '0.00%', '7%'],
    ['18', '0"%"', '18'],
    ['99.900000000000006', 'General', '99.9'],
    ['84.745762711864', '#,##0.00', '84.75'],
    ['1.255', '0.00', '1.255'],
    ['8.90123456789E+12', '0.00E+00', '8901234567890'],
    ['12345678901234500', 'General', '1.23457E+16'],
    ['401', '0000', '0401'],
    ['500', '""0.00" Cr"', '500 Cr'],
    ['-500', '0.00" Dr";0.00" Cr"', '500 Cr'],
    ['46024', 'dd-mmm', '2026-01-02'],
  ])('reads the number %s in the format %s as %s', async (value, formatCode, expected) => {
    const rowXml = `<row r="2"><c r="A2" s="0"><f>B2*2</f><v>${value}</v></c></row>`;
    expect(await readCells(createRawXlsx(HEADER_XML + rowXml, { formatCodes: [formatCode] }))).toEqual([
      [expected],
    ]);
  });

  test('joins the runs of rich text and skips its phonetic guide', async () => {
    const stringsXml = '<si><r><t>Green </t></r><r><t>tea</t></r><rPh><t>x</t></rPh></si>';
    const bytes = createRawXlsx(`${HEADER_XML}<x:row><x:c t="s"><x:v>0</x:v></x:c></x:row>`, { stringsXml });
    expect((await readItems(bytes)).rows).toEqual([{ rowNumber: 2, cells: ['Green tea'] }]);
  });

  test('refuses a long sheet by its declared range', () =>
    expectRefusal(createRawXlsx(HEADER_XML, { range: 'A1:C90000' }), 'tooManyRows'));

  test('refuses a truncated file', async () => {
    const bytes = await createSheets();
    await expectRefusal(bytes.subarray(0, 200), 'unreadable');
  });

  test('refuses an XLS file', () => expectRefusal(Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'legacyExcel'));
});
