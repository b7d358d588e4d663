import { and, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { normalizeMobileNumber } from '../domain';

// A term is a run of digits or a run of letters of any script, so "500ml" and "500 ml" match each other.
// The letter ranges leave out ASCII and general punctuation, the multiplication sign and the dandas.
const TERM_PATTERN = /\d+|[a-z\u00c0-\u00d6\u00d8-\u0963\u0966-\u1fff\u2c00-\ud7ff]+/g;

// Zero-width joiners and direction marks vary between keyboards, and an apostrophe is often not typed.
const IGNORED_CHARACTERS = /[\u200b-\u200f'’]/g;

const MAX_QUERY_TERMS = 12;
const MAX_INDEXED_QUERY_TERMS = 2;

/** Returns the form in which names and codes are compared and sorted. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** iOS reports an EAN-13 that starts with 0 as its other 12 digits. Both forms get the same key. */
export function normalizeBarcode(barcode: string): string {
  return normalizeText(barcode).replace(/^\d{12}$/, '0$&');
}

export function normalizePhone(phone: string): string {
  return normalizeMobileNumber(phone) ?? phone.replace(/\D/g, '');
}

function splitTerms(text: string): string[] {
  return uniq(normalizeText(text).replace(IGNORED_CHARACTERS, '').match(TERM_PATTERN) ?? []);
}

/** Returns the text to index for `texts`. A padded number such as 0412 is also indexed as 412. */
export function createSearchTerms(texts: readonly string[]): string {
  const terms = splitTerms(texts.join(' '));
  return uniq([...terms, ...terms.map((term) => term.replace(/^0+(?=\d)/, ''))]).join(' ');
}

// FTS matches only prefixes, so a suffix is indexed in reverse. No typed term can start with the marker.
const createSuffixTerm = (digits: string) => `№${[...digits].reverse().join('')}`;

/** Returns the terms by which each long number in `text`, such as an IMEI, is found from its last digits. */
export function listSuffixTerms(text: string): string[] {
  return (text.match(/\d{10,}/g) ?? []).map(createSuffixTerm);
}

const splitQueryTerms = (search: string) => splitTerms(search).slice(0, MAX_QUERY_TERMS);

const joinPrefixes = (terms: string[]) => terms.map((term) => `${term}*`).join(' ');

/** Returns the FTS query for rows that have each term of `search` as a prefix. '' matches no row. */
export function createPrefixQuery(search: string): string {
  return joinPrefixes(splitQueryTerms(search));
}

/** As `createPrefixQuery`, but a `search` of four or more digits also matches `listSuffixTerms`. */
export function createVoucherQuery(search: string): string {
  const text = normalizeText(search);
  return /^\d{4,}$/.test(text) ? `${text}* OR ${createSuffixTerm(text)}*` : createPrefixQuery(search);
}

/**
 * FTS4 walks the whole list of rows of each term, and a short prefix has the longest list. So only the
 * longest terms go into `prefixQuery`, and the few rows that it matches are checked for `otherTerms`.
 */
export function splitPrefixQuery(search: string): { prefixQuery: string; otherTerms: string[] } {
  const terms = sortBy(splitQueryTerms(search), (term) => -term.length);
  return {
    prefixQuery: joinPrefixes(terms.slice(0, MAX_INDEXED_QUERY_TERMS)),
    otherTerms: terms.slice(MAX_INDEXED_QUERY_TERMS),
  };
}

/** The equivalent of `createPrefixQuery` for a small table. Returns no condition for a blank `search`. */
export function matchSearchTerms(searchTerms: SQLiteColumn, search: string): SQL | undefined {
  if (search.trim() === '') return undefined;
  const conditions = splitQueryTerms(search).map(
    (term) => sql`instr(' ' || ${searchTerms}, ${` ${term}`}) > 0`,
  );
  return and(...conditions) ?? sql`false`;
}

/** An item's docid modulo this value is its `key`. */
export const ITEM_DOCID_STRIDE = 2 ** 32;

const UNSOLD_TIER = 64;

/**
 * FTS4 returns matches in docid order, so the docid starts with a popularity tier and a search can
 * stop at its limit. The tier changes each time `saleCount` doubles. Archived items come last.
 */
export function getItemDocid(item: { key: number; saleCount: number; isArchived: boolean }): number {
  const saleCountBits = 32 - Math.clz32(item.saleCount);
  const tier = item.isArchived ? UNSOLD_TIER + 1 : UNSOLD_TIER - saleCountBits;
  return tier * ITEM_DOCID_STRIDE + item.key;
}
