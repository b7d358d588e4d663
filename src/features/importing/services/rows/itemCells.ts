import {
  codeRule,
  GST_RATES_BPS,
  hsnRule,
  parseDecimal,
  SCALE,
  type Unit,
  type ZeroRateKind,
} from '../../../../domain';
import type { ItemValues } from '../../../items/services/itemForm';
import { createKeywordLookup, toKeyword } from '../keywords';
import {
  createDigitsParser,
  createKeywordParser,
  createRuleParser,
  parseAmount,
  parseCode,
  parseQty,
  readName,
  toLatinDigits,
  toPlainDigits,
  type CellParser,
  type RowReader,
} from './cells';

type UnitValues = Pick<ItemValues, 'unit' | 'unitLabel'>;

const findStandardUnit = createKeywordLookup<Unit>([
  ['pcs', 'pcs, pc, piece, pieces, pieces (pcs), nos, no, numbers, numbers (nos), each, ea, नग, पीस'],
  ['kg', 'kg, kgs, kilo, kilogram, kilograms, kilograms (kg), kilograms (kgs), किलो, किग्रा'],
  ['ltr', 'ltr, ltrs, l, lt, litre, litres, liter, liters, litre (ltr), लीटर'],
  ['box', 'box, boxes, box (box), डिब्बा, बॉक्स'],
]);

const findZeroRateKind = createKeywordLookup<ZeroRateKind>([
  ['nil', 'nil, nil rated, none, शून्य'],
  ['exempt', 'exempt, exempted, tax free, कर मुक्त'],
  ['nonGst', 'non-gst'],
]);

const parseYesOrNo = createKeywordParser(
  createKeywordLookup([
    [true, 'yes, y, true, 1, inclusive, included, with tax, हाँ, हां'],
    [false, 'no, n, false, 0, exclusive, excluded, without tax, नहीं'],
  ]),
  'importing.problems.yesOrNo',
);

/** A figure and the unit that Tally writes after it: "10 Nos" or "120.00/kg". */
const FIGURE_WITH_UNIT = /^([^a-z]*\d)\s*\/?\s*([a-z\u0900-\u0965]+)\.?$/i;

const parseUnitLabel = createRuleParser(codeRule);
const parseHsnDigits = createDigitsParser(hsnRule);

const parseUnit: CellParser<UnitValues> = (text) => {
  const unit = findStandardUnit(text);
  if (unit) return { value: { unit, unitLabel: '' } };
  const result = parseUnitLabel(text);
  return 'value' in result ? { value: { unit: 'custom', unitLabel: result.value } } : result;
};

/** A code has an even number of digits, so an odd number means that Excel dropped its leading zero. */
const parseHsn: CellParser<string> = (text) =>
  parseHsnDigits(
    toPlainDigits(text)
      .replace(/^(\d{4})[ .](\d\d)(?:[ .](\d\d))?$/, '$1$2$3')
      .replace(/^[1-9](?:\d\d){1,3}$/, '0$&'),
  );

/** Accepts "18", "18%", "GST@18%", and the fraction 0.18. No rate is a hundredth of another. */
const parseGstRate: CellParser<{ gstRateBps: number; zeroRateKind?: ZeroRateKind }> = (cell) => {
  const zeroRateKind = findZeroRateKind(cell);
  if (zeroRateKind) return { value: { gstRateBps: 0, zeroRateKind } };

  const text = toLatinDigits(cell).replace(/^i?gst[\s@-]*|\s*i?gst$/i, '');
  const scales = text.endsWith('%') ? [SCALE.basisPoints] : [SCALE.basisPoints, SCALE.basisPoints + 2];
  const candidates = scales.map((scale) => parseDecimal(text, scale));
  const gstRateBps = GST_RATES_BPS.find((rateBps) => candidates.includes(rateBps));
  return gstRateBps === undefined ? { error: 'importing.problems.gstRate' } : { value: { gstRateBps } };
};

const toUnitKey = (text: string) => findStandardUnit(text) ?? toKeyword(text);

/** Without a unit column, a standard unit after the quantity is the item's unit. */
function getUnitText(reader: RowReader): string {
  const qtyUnit = FIGURE_WITH_UNIT.exec(reader.getText('openingQty'))?.[2] ?? '';
  return reader.getText('unit') || (qtyUnit && findStandardUnit(qtyUnit) ? qtyUnit : '');
}

/** Returns the values that the row gives. An empty or invalid cell gives undefined. */
export function readItemCells(reader: RowReader): Partial<ItemValues> {
  const unitText = getUnitText(reader);

  /** Any unit other than the item's stays in the text and fails the rule, so "5 dozen" is never 5 pieces. */
  function readFigure(
    field: 'saleRate' | 'purchaseRate' | 'openingQty' | 'openingCost' | 'reorderLevel',
    parseText: CellParser<string>,
  ) {
    const [, figure, suffix] = FIGURE_WITH_UNIT.exec(reader.getText(field)) ?? [];
    const hasItemUnit = suffix !== undefined && toUnitKey(suffix) === toUnitKey(unitText);
    return reader.readCell(field, parseText, hasItemUnit ? figure : undefined);
  }

  return {
    name: readName(reader),
    saleRate: readFigure('saleRate', parseAmount),
    purchaseRate: readFigure('purchaseRate', parseAmount),
    ...reader.readCell('gstRate', parseGstRate),
    hsn: reader.readCell('hsn', parseHsn),
    ...reader.readCell('unit', parseUnit, unitText),
    sku: reader.readCell('sku', parseCode),
    barcode: reader.readCell('barcode', parseCode),
    openingQty: readFigure('openingQty', parseQty),
    openingCost: readFigure('openingCost', parseAmount),
    reorderLevel: readFigure('reorderLevel', parseQty),
    isSaleTaxInclusive: reader.readCell('isSaleTaxInclusive', parseYesOrNo),
    isPurchaseTaxInclusive: reader.readCell('isPurchaseTaxInclusive', parseYesOrNo),
    tracksStock: reader.readCell('tracksStock', parseYesOrNo),
  };
}
