import mapKeys from 'lodash/mapKeys';

import type { Task } from '../../../../database/reports';
import { BUILT_IN_FORMAT_CODES, createNumberFormatter, type NumberFormatter } from './numberFormats';
import { parseXmlEntry, removePrefix } from './xmlEntries';

/** The parts of an XLSX file that its sheets refer to. */
export interface Workbook {
  archive: Uint8Array;
  /** Hidden sheets are left out. */
  sheets: { name: string; path: string }[];
  sharedStrings: string[];
  /** By the style index of a cell. */
  numberFormatters: NumberFormatter[];
}

/** XLSX writes a control character as `_x000D_`. */
function unescapeText(text: string): string {
  return text.replace(/_x([0-9a-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

/** Joins the `t` and `v` elements of a string or a cell. It skips formulas and phonetic guides. */
export function createTextCollector() {
  let text = '';
  let isInValue = false;
  let isInPhoneticRun = false;
  return {
    onOpenTag(name: string) {
      if (name === 'rPh') isInPhoneticRun = true;
      isInValue = (name === 't' || name === 'v') && !isInPhoneticRun;
    },
    onCloseTag(name: string) {
      if (name === 'rPh') isInPhoneticRun = false;
      isInValue = false;
    },
    onText(part: string) {
      if (isInValue) text += part;
    },
    /** Returns the text collected since the previous call. */
    takeText(): string {
      const collectedText = text.includes('_x') ? unescapeText(text) : text;
      text = '';
      return collectedText;
    },
  };
}

function* readRelationships(archive: Uint8Array): Task<{ id: string; type: string; path: string }[]> {
  const relationships: { id: string; type: string; path: string }[] = [];
  yield* parseXmlEntry(archive, 'xl/_rels/workbook.xml.rels', {
    onOpenTag(name, getAttributes) {
      if (name !== 'Relationship') return;
      const { Id = '', Type = '', Target = '' } = getAttributes();
      relationships.push({
        id: Id,
        type: Type,
        path: Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`,
      });
    },
  });
  return relationships;
}

function* readVisibleSheets(archive: Uint8Array): Task<{ name: string; relationshipId?: string }[]> {
  const sheets: { name: string; relationshipId?: string }[] = [];
  yield* parseXmlEntry(archive, 'xl/workbook.xml', {
    onOpenTag(tagName, getAttributes, decode) {
      if (tagName !== 'sheet') return;
      const { name = '', id, state = 'visible' } = mapKeys(getAttributes(), (_, key) => removePrefix(key));
      if (state === 'visible') sheets.push({ name: decode(name), relationshipId: id });
    },
  });
  return sheets;
}

function* readSharedStrings(archive: Uint8Array, path: string): Task<string[]> {
  const strings: string[] = [];
  const collector = createTextCollector();
  yield* parseXmlEntry(archive, path, {
    ...collector,
    onCloseTag(name) {
      collector.onCloseTag(name);
      if (name === 'si') strings.push(collector.takeText());
    },
  });
  return strings;
}

function* readNumberFormatters(archive: Uint8Array, path: string): Task<NumberFormatter[]> {
  const formatCodes = { ...BUILT_IN_FORMAT_CODES };
  const formatters: NumberFormatter[] = [];
  let isInCellFormats = false;
  yield* parseXmlEntry(archive, path, {
    onOpenTag(name, getAttributes, decode) {
      const { numFmtId = '', formatCode = '' } = getAttributes();
      if (name === 'numFmt') formatCodes[numFmtId] = decode(formatCode);
      if (name === 'cellXfs') isInCellFormats = true;
      if (name === 'xf' && isInCellFormats)
        formatters.push(createNumberFormatter(formatCodes[numFmtId] ?? ''));
    },
    onCloseTag(name) {
      if (name === 'cellXfs') isInCellFormats = false;
    },
  });
  return formatters;
}

export function* readWorkbook(archive: Uint8Array): Task<Workbook> {
  const relationships = yield* readRelationships(archive);
  const findPath = (type: string) => relationships.find((entry) => entry.type.endsWith(`/${type}`))?.path;
  const sheets = (yield* readVisibleSheets(archive)).flatMap(({ name, relationshipId }) =>
    relationships.filter(({ id }) => id === relationshipId).map(({ path }) => ({ name, path })),
  );
  const stringsPath = findPath('sharedStrings');
  const stylesPath = findPath('styles');
  return {
    archive,
    sheets,
    sharedStrings: stringsPath ? yield* readSharedStrings(archive, stringsPath) : [],
    numberFormatters: stylesPath ? yield* readNumberFormatters(archive, stylesPath) : [],
  };
}
