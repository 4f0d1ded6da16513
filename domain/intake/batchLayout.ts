import { DomainError } from '../common/DomainError';
import type { BatchPage, PageAnalysis, PageEdit, ScanBatch } from './ScanBatch';

export type BatchLayout = Pick<ScanBatch, 'pages' | 'registeredEntryIds'>;

export interface LetterPage extends BatchPage {
  pageIndex: number;
}

/** The kept pages of one letter, in order. */
export type BatchLetter = [LetterPage, ...LetterPage[]];

/** A page of a registered letter can't be seen or changed through its batch. */
export function isPageLocked(layout: BatchLayout, page: BatchPage): boolean {
  return (
    page.entryId !== null && layout.registeredEntryIds.includes(page.entryId)
  );
}

/** Drops separators and keeps blank pages. A letter starts only where content lies on both sides. */
export function buildInitialPages(analyses: PageAnalysis[]): BatchPage[] {
  const lastContentIndex = analyses
    .map(page => page.kind)
    .lastIndexOf('content');
  let isAfterContent = false;
  let unitId: string | null = null;
  return analyses.map(({ kind, unitId: namedUnitId }, pageIndex) => {
    const isSeparator = kind === 'separator';
    const startsLetter =
      isSeparator && isAfterContent && pageIndex < lastContentIndex;
    if (isSeparator) {
      unitId = isAfterContent ? namedUnitId : (namedUnitId ?? unitId);
    }
    if (kind !== 'blank') {
      isAfterContent = !isSeparator;
    }
    return {
      kind,
      unitId,
      quarterTurns: 0,
      isDropped: isSeparator,
      startsLetter,
      entryId: null,
    };
  });
}

/** The letters that aren't registered yet. */
export function listLetters(layout: BatchLayout): BatchLetter[] {
  const letters: BatchLetter[] = [];
  let openLetter: BatchLetter | null = null;
  for (const [pageIndex, page] of layout.pages.entries()) {
    const isLocked = isPageLocked(layout, page);
    if (page.startsLetter || isLocked) {
      openLetter = null;
    }
    if (page.isDropped || isLocked) {
      continue;
    }
    if (openLetter) {
      openLetter.push({ ...page, pageIndex });
    } else {
      openLetter = [{ ...page, pageIndex }];
      letters.push(openLetter);
    }
  }
  return letters;
}

function getLetterSignature(letter: BatchLetter): string {
  return letter.map(page => `${page.pageIndex}:${page.quarterTurns}`).join();
}

/** Padded, so that the letters of a batch sort in the order in which they were scanned. */
function buildEntryId(batchId: string, letter: BatchLetter, version: number) {
  return `${batchId}-${String(letter[0].pageIndex).padStart(3, '0')}-${version}`;
}

/** A letter whose pages didn't change keeps its entry. Any other gets a new id. */
function assignEntryIds(before: ScanBatch, after: ScanBatch): BatchPage[] {
  const entryIdsBySignature = new Map(
    listLetters(before).map(letter => [
      getLetterSignature(letter),
      letter[0].entryId,
    ]),
  );
  const entryIdsByFirstPage = new Map(
    listLetters(after).map(letter => [
      letter[0].pageIndex,
      entryIdsBySignature.get(getLetterSignature(letter)) ??
        buildEntryId(after.id, letter, after.version),
    ]),
  );
  let entryId: string | null = null;
  return after.pages.map((page, pageIndex) => {
    const isLocked = isPageLocked(after, page);
    entryId = isLocked ? null : (entryIdsByFirstPage.get(pageIndex) ?? entryId);
    return isLocked ? page : { ...page, entryId };
  });
}

/** Returns the batch's next version, ready to be split. Edits to locked pages are ignored. */
export function applyPageEdits(batch: ScanBatch, edits: PageEdit[]): ScanBatch {
  if (edits.length !== batch.pages.length) {
    throw new DomainError('common.invalidInput', { field: 'pages' });
  }
  const edited: ScanBatch = {
    ...batch,
    state: 'splitting',
    version: batch.version + 1,
    pages: batch.pages.map((page, pageIndex) =>
      isPageLocked(batch, page) ? page : { ...page, ...edits[pageIndex] },
    ),
  };
  if (listLetters(edited).length === 0) {
    throw new DomainError('intake.noPagesKept');
  }
  return { ...edited, pages: assignEntryIds(batch, edited) };
}

/** The first layout of a batch whose pages are all examined. A batch of separators alone is kept as one letter, so that it shows in the tray. */
export function applyInitialLayout(batch: ScanBatch): ScanBatch {
  const hasLetters = listLetters(batch).length > 0;
  return applyPageEdits(
    batch,
    batch.pages.map(page => ({
      ...page,
      isDropped: page.isDropped && hasLetters,
    })),
  );
}
