import path from 'node:path';
import { splitIntoChunks } from '../../../../domain/common/arrays';
import {
  DomainError,
  toErrorDetails,
} from '../../../../domain/common/DomainError';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
} from '../../../../domain/files/StagedUpload';
import type {
  BatchLetter,
  LetterPage,
} from '../../../../domain/intake/batchLayout';
import {
  completeEntry,
  truncateText,
} from '../../../../domain/intake/describeEntry';
import {
  createEmptyDraft,
  createEmptyEntry,
  type IntakeEntry,
} from '../../../../domain/intake/IntakeEntry';
import type { ScanBatch } from '../../../../domain/intake/ScanBatch';
import type { NamedContent } from '../../files/documents/PagedDocument';
import {
  readStoredFile,
  storeDocument,
  type StorageServices,
} from '../../files/storedFiles';
import { createPageExtractor, type PageExtractor } from './createPageExtractor';

const MAX_STEM_LENGTH = 200;

function getFileName({ file }: ScanBatch, pages: LetterPage[]): string {
  const stem = truncateText(path.parse(file.fileName).name, MAX_STEM_LENGTH);
  const pageNumbers = pages.map(page => page.pageIndex + 1);
  const range = new Set([pageNumbers[0], pageNumbers.at(-1)]);
  return `${stem} (${[...range].join('-')}).pdf`;
}

/** Spreads the pages over several PDFs if one would pass the attachment limit. */
async function extractFiles(
  batch: ScanBatch,
  extractPages: PageExtractor,
  pages: LetterPage[],
): Promise<NamedContent[]> {
  const content = await extractPages(pages);
  const fileCount = Math.ceil(content.length / MAX_ATTACHMENT_BYTES);
  if (fileCount === 1 || pages.length === 1) {
    return [{ fileName: getFileName(batch, pages), content }];
  }
  const files: NamedContent[] = [];
  for (const chunk of splitIntoChunks(
    pages,
    Math.ceil(pages.length / fileCount),
  )) {
    files.push(...(await extractFiles(batch, extractPages, chunk)));
  }
  return files;
}

function isWholeFile({ file }: ScanBatch, letter: BatchLetter): boolean {
  return (
    letter.length === file.pageCount &&
    letter.every(page => page.quarterTurns === 0) &&
    file.sizeBytes <= MAX_ATTACHMENT_BYTES
  );
}

function createLetterEntry(
  batch: ScanBatch,
  entryId: string,
  letter: BatchLetter,
): IntakeEntry {
  return {
    ...createEmptyEntry({ ...batch, id: entryId }, createEmptyDraft('paper')),
    scan: {
      batchId: batch.id,
      unitId: letter.find(page => page.kind === 'content')?.unitId ?? null,
      blankPageCount: letter.filter(page => page.kind === 'blank').length,
    },
  };
}

/** Returns a function that stores a letter's files and builds its entry. A letter that can't be extracted gets a `problem`. */
export async function createLetterBuilder(
  services: StorageServices,
  batch: ScanBatch,
) {
  const source = await readStoredFile(services, batch.file);
  const extractPages = await createPageExtractor(source, batch.file.pageCount);

  async function storeFiles(entryId: string, letter: BatchLetter) {
    const files = isWholeFile(batch, letter)
      ? [source]
      : await extractFiles(batch, extractPages, letter).catch(() => {
          throw new DomainError('files.damaged', { fileName: source.fileName });
        });
    if (files.length > MAX_ATTACHMENT_COUNT) {
      throw new DomainError('intake.letterTooLarge');
    }
    return Promise.all(
      files.map((file, index) =>
        storeDocument(services, `${entryId}/${index}`, file),
      ),
    );
  }

  return async (entryId: string, letter: BatchLetter): Promise<IntakeEntry> => {
    const entry = createLetterEntry(batch, entryId, letter);
    try {
      return completeEntry({
        ...entry,
        files: await storeFiles(entryId, letter),
      });
    } catch (error) {
      if (!(error instanceof DomainError) || error.kind === 'unavailable') {
        throw error;
      }
      return { ...entry, problem: toErrorDetails(error) };
    }
  };
}
