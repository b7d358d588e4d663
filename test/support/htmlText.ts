import unescape from 'lodash/unescape';

/** Returns one string for each paragraph, heading or table row of `html`. Cells are joined by a space. */
export function listTextLines(html: string): string[] {
  return html
    .replace(/<head>[^]*<\/head>/, '')
    .split(/<\/(?:p|h\d|tr|div)>/)
    .map((fragment) =>
      unescape(fragment.replace(/<[^>]*>/g, ' '))
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}
