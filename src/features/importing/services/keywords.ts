import { normalizeText } from '../../../database/searchTerms';

/** Everything except Latin letters, digits and Devanagari. The nukta is often left out when typing. */
const IGNORED_CHARACTERS = /[^a-z0-9\u0900-\u093b\u093d-\u097f]/g;

/** Returns the form in which headings and keywords are compared: without case, spaces or punctuation. */
export function toKeyword(text: string): string {
  return normalizeText(text).replace(IGNORED_CHARACTERS, '');
}

export function splitKeywords(commaSeparatedText: string): string[] {
  return commaSeparatedText.split(',').map(toKeyword);
}

/** Each entry is a value and its spellings, separated by commas. */
export function createKeywordLookup<Value>(
  entries: readonly (readonly [Value, string])[],
): (text: string) => Value | undefined {
  const values = new Map(
    entries.flatMap(([value, spellings]) =>
      splitKeywords(spellings).map((keyword) => [keyword, value] as const),
    ),
  );
  return (text) => values.get(toKeyword(text));
}
