import { html, type Markup } from './markup';
import { PAGE_HEIGHT_PX } from './metrics';
import { PAGE_STYLES } from './pageStyles';
import { paginateSections, type Section } from './pagination';
import type { Block } from './table';

export interface PageContent {
  title: string;
  header: Block;
  /** Tops every page after the first. */
  continuationHeader?: Block;
  sections: readonly Section[];
  /** Printed beside the page number. */
  footerText?: string;
  watermark?: string;
  /** A `<style>` element. */
  styles?: Markup;
}

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

function renderPage(content: PageContent, body: Markup[], footer: Markup | null): Markup {
  const watermark = content.watermark && html`<div class="watermark" data-text="${content.watermark}"></div>`;
  return html`<article class="page">${watermark}${body}${footer}</article>`;
}

function renderHtmlDocument(content: PageContent, bodyClass: string, pages: Markup[]): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no, address=no, email=no, date=no" />
        <title>${content.title}</title>
        ${PAGE_STYLES}${content.styles}
      </head>
      <body class="${bodyClass}">
        ${pages}
      </body>
    </html>`.toString();
}

function renderNumberedPages(content: PageContent): Markup[] {
  const { header, sections, continuationHeader, footerText } = content;
  const bodies = paginateSections([header, ...sections], PAGE_HEIGHT_PX, continuationHeader);
  return bodies.map((body, index) => {
    const pageNumber = `Page ${index + 1} of ${bodies.length}`;
    return renderPage(
      content,
      body,
      html`<footer>
        <p>${footerText}</p>
        <p>${pageNumber}</p>
      </footer>`,
    );
  });
}

/**
 * Returns numbered A4 pages. They are split here because iOS does not reliably repeat a `<thead>`.
 * Each of `furtherCopies` starts again at page 1, and uses the title and styles of `content`.
 */
export function renderPages(content: PageContent, ...furtherCopies: PageContent[]): string {
  return renderHtmlDocument(content, 'paged', [content, ...furtherCopies].flatMap(renderNumberedPages));
}

/** Returns the same content as one page of any length and width, for a screen. */
export function renderContinuousPage(content: PageContent): string {
  const body = paginateSections([content.header, ...content.sections], Infinity).flat();
  return renderHtmlDocument(content, 'continuous', [renderPage(content, body, null)]);
}
