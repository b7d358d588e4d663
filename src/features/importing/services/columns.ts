import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import once from 'lodash/once';

import type { ColumnMapping, Field, ImportKind } from './fields';
import { ITEM_HEADINGS, PARTY_HEADINGS } from './headings';
import { splitKeywords, toKeyword } from './keywords';

/** A remark in brackets, a currency, or a remark on tax: "Price (Rs)", "Rate in INR", "Rate incl. GST". */
const QUALIFIERS =
  /\(.*?\)|\[.*?\]|\b(?:in )?(?:rs|inr)\b|\b(?:incl|including|excl|excluding|with|without)\.? (?:gst|tax)\b/gi;
const MAX_HEADING_LENGTH = 100;

const getKeywords = once(() => ({
  items: mapValues(ITEM_HEADINGS, splitKeywords),
  parties: mapValues(PARTY_HEADINGS, splitKeywords),
}));

/** Matches each field with the column that has its most preferred heading. */
export function matchColumns(headings: string[], kind: ImportKind): ColumnMapping {
  const columnKeywords = headings.map((heading) =>
    toKeyword(heading.slice(0, MAX_HEADING_LENGTH).replace(QUALIFIERS, '')),
  );
  const mapping: ColumnMapping = {};
  for (const [field, keywords] of Object.entries(getKeywords()[kind])) {
    const keyword = keywords.find((candidate) => columnKeywords.includes(candidate));
    if (keyword) mapping[field as Field] = columnKeywords.indexOf(keyword);
  }
  return mapping;
}

export function countHeadings(cells: string[], kind: ImportKind): number {
  return Object.keys(matchColumns(cells, kind)).length;
}

/** Takes `columnIndex` from any other field. A null `columnIndex` leaves `field` without a column. */
export function assignColumn(
  mapping: ColumnMapping,
  field: Field,
  columnIndex: number | null,
): ColumnMapping {
  const otherFields = omitBy(mapping, (index, otherField) => index === columnIndex || otherField === field);
  return columnIndex === null ? otherFields : { ...otherFields, [field]: columnIndex };
}
