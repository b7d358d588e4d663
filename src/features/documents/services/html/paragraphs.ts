import { html, type Markup } from './markup';

/** Returns the lines of `text` that are not blank. */
export function splitParagraphs(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
}

export function renderParagraphs(paragraphs: readonly string[]): Markup[] {
  return paragraphs.map((text) => html`<p>${text}</p>`);
}
