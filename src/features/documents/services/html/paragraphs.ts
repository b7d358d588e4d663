import compact from 'lodash/compact';

import { html, type Markup } from './markup';

/** Returns the lines of `text` that are not blank, trimmed. */
export function splitParagraphs(text: string): string[] {
  return compact(text.split('\n').map((line) => line.trim()));
}

export function renderParagraphs(paragraphs: readonly string[]): Markup[] {
  return paragraphs.map((text) => html`<p>${text}</p>`);
}
