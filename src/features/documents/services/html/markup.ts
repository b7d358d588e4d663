import escape from 'lodash/escape';

/** HTML in which every interpolated value is escaped. Only `html` creates it. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type { Markup };

export type MarkupValue = Markup | string | number | false | null | undefined | readonly MarkupValue[];

function renderValue(value: MarkupValue): string {
  if (value instanceof Markup) return value.toString();
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return escape(String(value));
}

/** Template tag that escapes text, nests `Markup` and arrays, and omits false, null and undefined. */
export function html(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return new Markup(strings.map((text, index) => text + renderValue(values[index])).join(''));
}
