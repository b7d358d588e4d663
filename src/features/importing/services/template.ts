import { unparse } from 'papaparse';

import { i18n } from '../../../i18n';
import { FIELDS, type Field, type ImportKind } from './fields';

/** These columns are read from other apps' files, but the template omits them as redundant. */
const OMITTED_FIELDS: Field[] = [
  'openingCost',
  'isSaleTaxInclusive',
  'isPurchaseTaxInclusive',
  'tracksStock',
  'balanceSide',
  'debitBalance',
  'creditBalance',
];

/** Returns a CSV file of headings. It has no example rows, because they would be imported by mistake. */
export function createTemplate(kind: ImportKind): string {
  const fields = FIELDS[kind].filter((field) => !OMITTED_FIELDS.includes(field));
  // The byte order mark makes Excel open and save the file as UTF-8.
  return `\ufeff${unparse([fields.map((field) => i18n.t(`importing.fields.${field}`))])}\r\n`;
}
