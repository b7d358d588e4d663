import { ValidationError, type Schema } from 'yup';

import { amountRule, codeRule, nameRule, qtyRule, SCALE } from '../../../../domain';
import type { TranslationKey } from '../../../../i18n';
import type { ColumnMapping, Field } from '../fields';
import type { SheetRow } from '../table/sheetRows';
import type { RowProblem } from '../types';

export type CellResult<Value> = { value: Value } | { error: TranslationKey };
export type CellParser<Value> = (text: string) => CellResult<Value>;

/** Reads the cells of one row by field, and collects their problems. */
export interface RowReader {
  problems: RowProblem[];
  /** Returns '' for an empty cell, and for a field without a column. */
  getText(field: Field): string;
  /** Returns undefined for an empty or invalid cell. `text` replaces the content of the cell. */
  readCell<Value>(field: Field, parseText: CellParser<Value>, text?: string): Value | undefined;
  addProblem(field: Field, messageKey: TranslationKey): void;
}

const PLACEHOLDER = /^(?:[-–—]+|n\.?\/?a\.?|null)$/i;
/** CSV writers protect text from Excel as '=text, '0123 or ="0123". */
const PROTECTED_TEXT = /^'(?=\s*[=+\-@]|\d+$)([^]*)$|^="(.*)"$/;
const FORMULA_ERROR = /^#(?:N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|#+)$/;
/** Hindi or ₹ after a wrong encoding: question marks, U+FFFD, or UTF-8 read as Windows-1252. */
const GARBLED_TEXT = /\?{3}|^\?[?\s]*$|\ufffd|à[¤-·]|Ã[\u00a0-\u00bf]|â[€‚]/;
/** The second form is the first after Excel has opened and saved it again. */
const SHORTENED_NUMBER = /^\d(?:[.,]\d+)?e\+\d+$|^\d[.,]\d+e\d+$|^[1-9]\d{5}0{6,}$/i;
/** Empty text, or a line such as "=====". Question marks are left to `GARBLED_TEXT`. */
const PUNCTUATION_ONLY = /^[\s`~*_=.,:;|/\\-]*$/;
const DEVANAGARI_ZERO_CODE = 0x0966;

export function getCellText(row: SheetRow, columnIndex: number | undefined): string {
  const cell = columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
  if (cell === '' || PLACEHOLDER.test(cell)) return '';
  const match = PROTECTED_TEXT.exec(cell);
  return match ? (match[1] ?? match[2] ?? '').trim() : cell;
}

export function toLatinDigits(text: string): string {
  return text.replace(/[\u0966-\u096f]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO_CODE));
}

/** A number format on a column of codes writes 9876543210 as "9876543210.0" or "9,87,65,43,210". */
export function toPlainDigits(cell: string): string {
  const text = toLatinDigits(cell);
  const isFormattedNumber = /^[1-9][\d,]{2,}\.0+$|^[1-9][\d,]*,\d{3}$/.test(text);
  return isFormattedNumber ? text.replace(/,|\.0+$/g, '') : text;
}

/** Runs a form's rule, whose messages are translation keys. */
export function applyRule<Value>(validate: () => Value): CellResult<Value> {
  try {
    return { value: validate() };
  } catch (error) {
    if (error instanceof ValidationError) return { error: error.message as TranslationKey };
    throw error;
  }
}

export function createRuleParser(rule: Schema<string>): CellParser<string> {
  return (text) => applyRule(() => rule.validateSync(text, { disableStackTrace: true }));
}

/** For a column of digits, which Excel may have shortened to 8.90123E+12. */
export function createDigitsParser(rule: Schema<string>): CellParser<string> {
  const parseText = createRuleParser(rule);
  return (text) =>
    SHORTENED_NUMBER.test(text)
      ? { error: 'importing.problems.shortenedNumber' }
      : parseText(toPlainDigits(text));
}

function createDecimalParser(
  rule: Schema<string>,
  scale: number,
  decimalsError: TranslationKey,
): CellParser<string> {
  const parseText = createRuleParser(rule);
  return (cell) => {
    const text = toLatinDigits(cell).replace(/(?:₹|rs\.?|inr)$/i, '');
    if (text.endsWith('%')) return { error: 'importing.problems.percentage' };
    if (/^[\d.]+e\+\d+$/i.test(text)) return { error: 'importing.problems.shortenedNumber' };
    const decimalCount = /\d\.(\d*[1-9])0*$/.exec(text)?.[1]?.length ?? 0;
    return decimalCount > scale ? { error: decimalsError } : parseText(text);
  };
}

export function createKeywordParser<Value>(
  findValue: (text: string) => Value | undefined,
  error: TranslationKey,
): CellParser<Value> {
  return (text) => {
    const value = findValue(text);
    return value === undefined ? { error } : { value };
  };
}

export const parseAmount = createDecimalParser(amountRule, SCALE.paise, 'importing.problems.amountDecimals');
export const parseQty = createDecimalParser(qtyRule, SCALE.milli, 'importing.problems.qtyDecimals');
export const parseCode = createDigitsParser(codeRule);
const parseNameText = createRuleParser(nameRule);
/** A name is one line, even when its cell is wrapped. */
const parseName: CellParser<string> = (text) => parseNameText(text.replace(/\s+/g, ' '));

export function readName(reader: RowReader): string | undefined {
  if (!PUNCTUATION_ONLY.test(reader.getText('name'))) return reader.readCell('name', parseName);
  reader.addProblem('name', 'importing.problems.missingName');
  return undefined;
}

function parseCell<Value>(parseText: CellParser<Value>, text: string): CellResult<Value> {
  if (FORMULA_ERROR.test(text)) return { error: 'importing.problems.formulaError' };
  return GARBLED_TEXT.test(text) ? { error: 'importing.problems.garbledText' } : parseText(text);
}

/** Rules are slow and most columns repeat a few values, so the readers share their results. */
export function createRowReaderFactory(mapping: ColumnMapping): (row: SheetRow) => RowReader {
  const resultsByParser = new Map<CellParser<unknown>, Map<string, CellResult<unknown>>>();

  function parseOnce<Value>(parseText: CellParser<Value>, text: string): CellResult<Value> {
    const results = resultsByParser.get(parseText) ?? new Map<string, CellResult<unknown>>();
    const result = results.get(text) ?? parseCell(parseText, text);
    resultsByParser.set(parseText, results.set(text, result));
    return result as CellResult<Value>;
  }

  return (row) => {
    const problems: RowProblem[] = [];
    const getText = (field: Field) => getCellText(row, mapping[field]);
    const addProblem = (field: Field, messageKey: TranslationKey) =>
      void problems.push({ field, text: getText(field), messageKey });
    return {
      problems,
      getText,
      addProblem,
      readCell(field, parseText, text = getText(field)) {
        if (text === '') return undefined;
        const result = parseOnce(parseText, text);
        return 'value' in result ? result.value : addProblem(field, result.error);
      },
    };
  };
}
