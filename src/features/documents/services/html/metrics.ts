import sumBy from 'lodash/sumBy';

// An A4 page is 794 × 1123 CSS pixels in Android's WebView and about 744 × 1052 in iOS's.
// These sizes fit the smaller one, less the margins and the footer.
export const PAGE_WIDTH_PX = 672;
export const PAGE_HEIGHT_PX = 950;
export const LINE_HEIGHT_PX = 15;

// These match `section` and `h3` in pageStyles.ts.
export const SECTION_MARGIN_PX = 12;
export const HEADING_HEIGHT_PX = 20;

const NARROW_CHARACTER_PATTERN = /[ .,:;'()/fijlrt-]/;
const MEDIUM_CHARACTER_PATTERN = /[0-9a-ln-vx-z]/;

function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTER_PATTERN.test(character)) return 4.5;
  return MEDIUM_CHARACTER_PATTERN.test(character) ? 7 : 9;
}

/** Overestimates, because the device's fonts cannot be measured in JavaScript. */
export function estimateTextWidth(text: string): number {
  return sumBy([...text], estimateCharacterWidth);
}

/** Returns the number of lines that `text` wraps to in the body font. */
export function estimateLineCount(text: string, widthPx: number): number {
  let lineCount = 0;
  let remainingPx = 0;
  for (const word of text.match(/\S+/g) ?? []) {
    const wordPx = estimateTextWidth(word);
    if (wordPx > remainingPx) {
      const addedLineCount = Math.ceil(wordPx / widthPx);
      lineCount += addedLineCount;
      remainingPx = addedLineCount * widthPx;
    }
    remainingPx -= wordPx + estimateTextWidth(' ');
  }
  return lineCount;
}

export function estimateParagraphsHeight(paragraphs: readonly string[], widthPx: number): number {
  return LINE_HEIGHT_PX * sumBy(paragraphs, (text) => estimateLineCount(text, widthPx));
}
