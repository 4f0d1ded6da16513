import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyInitialLayout,
  applyPageEdits,
  buildInitialPages,
  listLetters,
  type BatchLayout,
} from '../../../domain/intake/batchLayout';
import {
  applyPageAction,
  dropBlankPages,
  type PageAction,
} from '../../../domain/intake/pageActions';
import type { PageAnalysis, ScanBatch } from '../../../domain/intake/ScanBatch';

const SEED = 5;
const ANALYSES_BY_SYMBOL: Record<string, PageAnalysis> = {
  c: { kind: 'content', unitId: null },
  _: { kind: 'blank', unitId: null },
  '|': { kind: 'separator', unitId: null },
  U: { kind: 'separator', unitId: 'legal' },
};

/** One symbol of ANALYSES_BY_SYMBOL for each page. */
function buildBatch(symbols: string): ScanBatch {
  return applyInitialLayout({
    id: 'batch',
    siteId: 'site',
    receivedAt: 0,
    sourceId: null,
    sourceName: 'post.pdf',
    state: 'analysing',
    version: 0,
    registeredEntryIds: [],
    pages: buildInitialPages(
      [...symbols].flatMap(symbol => ANALYSES_BY_SYMBOL[symbol] ?? []),
    ),
    file: {
      id: 'file',
      fileName: 'post.pdf',
      mime: 'application/pdf',
      sizeBytes: 1,
      sha256: '',
      storageKey: '',
      pageCount: symbols.length,
      previewError: null,
    },
  });
}

function listPageIndexes(layout: BatchLayout): number[][] {
  return listLetters(layout).map(letter => letter.map(page => page.pageIndex));
}

function editBatch(
  batch: ScanBatch,
  pageIndex: number,
  action: PageAction,
): ScanBatch {
  return applyPageEdits(batch, applyPageAction(batch.pages, pageIndex, action));
}

function registerLetterAt(batch: ScanBatch, pageIndex: number): ScanBatch {
  return {
    ...batch,
    registeredEntryIds: [String(batch.pages[pageIndex]?.entryId)],
  };
}

describe('the first layout', () => {
  test.each([
    ['cc', [[0, 1]]],
    ['c||c', [[0], [3]]],
    ['|c|', [[1]]],
    [
      'c_|_|_c_',
      [
        [0, 1],
        [3, 5, 6, 7],
      ],
    ],
    ['c|_', [[0, 2]]],
    ['||', [[0, 1]]],
  ])('of %s has the letters %j', (symbols, expected) => {
    expect(listPageIndexes(buildBatch(symbols))).toEqual(expected);
  });

  test('a separator’s unit applies to the next letter only', () => {
    const letters = listLetters(buildBatch('cU|c|c'));

    expect(letters.map(([page]) => page.unitId)).toEqual([null, 'legal', null]);
  });

  const batchWithContent = fc
    .string({
      unit: fc.constantFrom(...Object.keys(ANALYSES_BY_SYMBOL)),
      maxLength: 20,
    })
    .filter(symbols => symbols.includes('c'))
    .map(buildBatch);

  test('keeps every page but the separators, once and in order', () => {
    fc.assert(
      fc.property(batchWithContent, batch => {
        const expected = batch.pages.flatMap(({ kind }, index) =>
          kind === 'separator' ? [] : index,
        );
        expect(listPageIndexes(batch).flat()).toEqual(expected);
      }),
      { seed: SEED },
    );
  });

  test('has no letter without content', () => {
    fc.assert(
      fc.property(batchWithContent, batch => {
        for (const letter of listLetters(batch)) {
          expect(letter.map(page => page.kind)).toContain('content');
        }
      }),
      { seed: SEED },
    );
  });
});

describe('editing', () => {
  test.each([
    ['ccc', 1, 'split', [[0], [1, 2]]],
    ['c||c', 3, 'join', [[0, 3]]],
    ['c|cc', 2, 'drop', [[0], [3]]],
    ['c|c', 1, 'keep', [[0], [1, 2]]],
  ] as const)(
    '%s at page index %i: %s',
    (symbols, pageIndex, action, expected) => {
      expect(
        listPageIndexes(editBatch(buildBatch(symbols), pageIndex, action)),
      ).toEqual(expected);
    },
  );

  test('dropping the blank pages leaves the content', () => {
    const batch = buildBatch('c_|_c_');

    expect(listPageIndexes({ ...batch, pages: dropBlankPages(batch) })).toEqual(
      [[0], [4]],
    );
  });

  test('only a changed letter gets a new entry id', () => {
    const letters = listLetters(editBatch(buildBatch('c|c'), 2, 'rotate'));

    expect(letters.map(([page]) => page.entryId)).toEqual([
      'batch-000-1',
      'batch-002-2',
    ]);
  });

  test('a registered letter’s pages ignore edits', () => {
    const batch = registerLetterAt(buildBatch('cc|c'), 0);

    expect(editBatch(batch, 1, 'split').pages).toEqual(batch.pages);
  });

  test('letters can’t be joined across a registered one', () => {
    const batch = registerLetterAt(buildBatch('c|c|c'), 2);

    expect(listPageIndexes(editBatch(batch, 4, 'join'))).toEqual([[0], [4]]);
  });

  test('the last kept page can’t be dropped', () => {
    expect(() => editBatch(buildBatch('c'), 0, 'drop')).toThrow(
      'intake.noPagesKept',
    );
  });
});
