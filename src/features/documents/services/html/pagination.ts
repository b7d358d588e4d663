import type { Markup } from './markup';
import { layOutTable, type Block, type Table, type TableLayout } from './table';

/** A caller with a long table can lay it out in steps, and pass the `TableLayout`. */
export type Section = Block | Table | TableLayout;

/** Spreads `sections` over pages of `pageHeightPx`. A table repeats its column heads on each page. */
export function paginateSections(
  sections: readonly Section[],
  pageHeightPx: number,
  continuationHeader?: Block,
): Markup[][] {
  let page: Markup[] = [];
  let remainingPx = pageHeightPx;
  const pages = [page];

  function startPage() {
    page = continuationHeader ? [continuationHeader.markup] : [];
    remainingPx = pageHeightPx - (continuationHeader?.heightPx ?? 0);
    pages.push(page);
  }

  function addBlock(block: Block) {
    if (block.heightPx > remainingPx && page.length > 0) startPage();
    page.push(block.markup);
    remainingPx -= block.heightPx;
  }

  function addTable(layout: TableLayout) {
    let pageRows: Block[] = [];
    remainingPx -= layout.headHeightPx;
    for (const row of layout.rows) {
      if (row.heightPx > remainingPx) {
        if (pageRows.length > 0) page.push(layout.renderRows(pageRows));
        startPage();
        pageRows = [];
        remainingPx -= layout.headHeightPx;
      }
      pageRows.push(row);
      remainingPx -= row.heightPx;
    }
    page.push(layout.renderRows(pageRows));
  }

  for (const section of sections) {
    if ('renderRows' in section) addTable(section);
    else if ('columns' in section) addTable(layOutTable(section));
    else addBlock(section);
  }
  return pages;
}
