import {
  isPageLocked,
  listLetters,
  type BatchLayout,
  type LetterPage,
} from '../../../../domain/intake/batchLayout';

export type GridRow = { key: string } & (
  | { kind: 'letter'; letterNumber: number; pageCount: number }
  | { kind: 'registered' }
  | { kind: 'pages'; pages: LetterPage[] }
);

/** Flattens a batch into headings and rows of at most `columnCount` pages, for a virtualised list. */
export function buildGridRows(
  layout: BatchLayout,
  columnCount: number,
): GridRow[] {
  const { pages } = layout;
  const headingsByPageIndex = new Map<number, GridRow>();
  listLetters(layout).forEach((letter, letterIndex) => {
    // A letter's heading goes above the separators that introduce it.
    let pageIndex = letter[0].pageIndex;
    while (isDroppedSeparator(layout, pageIndex - 1)) {
      pageIndex -= 1;
    }
    headingsByPageIndex.set(pageIndex, {
      key: `letter-${pageIndex}`,
      kind: 'letter',
      letterNumber: letterIndex + 1,
      pageCount: letter.length,
    });
  });

  const rows: GridRow[] = [];
  pages.forEach((page, pageIndex) => {
    const heading = headingsByPageIndex.get(pageIndex);
    if (heading) {
      rows.push(heading);
    }
    const lastRow = rows.at(-1);
    if (isPageLocked(layout, page)) {
      if (lastRow?.kind !== 'registered') {
        rows.push({ key: `registered-${pageIndex}`, kind: 'registered' });
      }
    } else if (
      lastRow?.kind === 'pages' &&
      lastRow.pages.length < columnCount
    ) {
      lastRow.pages.push({ ...page, pageIndex });
    } else {
      rows.push({
        key: `pages-${pageIndex}`,
        kind: 'pages',
        pages: [{ ...page, pageIndex }],
      });
    }
  });
  return rows;
}

function isDroppedSeparator(layout: BatchLayout, pageIndex: number): boolean {
  const page = layout.pages[pageIndex];
  return (
    page?.kind === 'separator' && page.isDropped && !isPageLocked(layout, page)
  );
}
