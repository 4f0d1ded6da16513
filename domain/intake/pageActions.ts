import {
  isPageLocked,
  listLetters,
  type BatchLayout,
  type LetterPage,
} from './batchLayout';
import type { BatchPage } from './ScanBatch';

export type PageAction = 'split' | 'join' | 'rotate' | 'drop' | 'keep';

function editPage(page: BatchPage, action: PageAction): BatchPage {
  switch (action) {
    case 'split':
    case 'join':
      return { ...page, startsLetter: action === 'split' };
    case 'drop':
    case 'keep':
      return { ...page, isDropped: action === 'drop' };
    case 'rotate':
      return { ...page, quarterTurns: (page.quarterTurns + 1) % 4 };
  }
}

/** Joining also clears the dropped pages just before `pageIndex`, since a separator among them starts the letter. */
export function applyPageAction(
  pages: BatchPage[],
  pageIndex: number,
  action: PageAction,
): BatchPage[] {
  let firstIndex = pageIndex;
  while (action === 'join' && pages[firstIndex - 1]?.isDropped) {
    firstIndex -= 1;
  }
  return pages.map((page, index) =>
    firstIndex <= index && index <= pageIndex ? editPage(page, action) : page,
  );
}

export function listKeptBlankPages(layout: BatchLayout): LetterPage[] {
  return listLetters(layout)
    .flat()
    .filter(page => page.kind === 'blank');
}

export function dropBlankPages(layout: BatchLayout): BatchPage[] {
  return layout.pages.map(page =>
    page.kind === 'blank' && !isPageLocked(layout, page)
      ? editPage(page, 'drop')
      : page,
  );
}
