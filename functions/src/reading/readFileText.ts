import { MAX_OCR_TEXT_LENGTH } from '../../../domain/files/StagedUpload';
import {
  NO_SUGGESTIONS,
  suggestFields,
} from '../../../domain/reading/fields/suggestFields';
import { layOutPlainText } from '../../../domain/reading/layout';
import { MAX_LINE_COUNT } from '../../../domain/reading/PageReader';
import { readPage, type ReadingResult } from '../../../domain/reading/readPage';
import type { PagedDocument } from '../files/documents/PagedDocument';
import { withDocument } from '../files/documents/withDocument';
import { loadOcrEngine } from './loadOcrEngine';
import { renderGrayPage } from './renderGrayPage';

export interface ReadFileOptions {
  /** How many pages without a text layer are recognised. Later ones are skipped. */
  maxOcrPageCount?: number;
}

export const DEFAULT_MAX_OCR_PAGE_COUNT = 10;
/** A shorter text layer may be only a stamp or a fax header on a scanned page. */
const MIN_TEXT_LAYER_LETTER_COUNT = 100;
/** How many times more letters OCR must find to replace such a layer. */
const MIN_OCR_GAIN = 1.2;

function countLetters(text: string): number {
  return text.match(/\p{L}/gu)?.length ?? 0;
}

async function readTextLayer(
  document: PagedDocument,
  pageIndex: number,
): Promise<ReadingResult> {
  const lines = layOutPlainText(await document.readPageText(pageIndex));
  return {
    text: lines.map(({ text }) => text).join('\n'),
    suggestions: suggestFields(lines.slice(0, MAX_LINE_COUNT)),
  };
}

/** Keeps a short `textLayer`, which is exact, unless the page shows clearly more than it holds. */
async function recognizePage(
  document: PagedDocument,
  pageIndex: number,
  textLayer: ReadingResult,
): Promise<ReadingResult> {
  const recognized = await readPage(
    await loadOcrEngine(),
    await renderGrayPage(document, pageIndex),
  );
  return countLetters(recognized.text) >
    MIN_OCR_GAIN * countLetters(textLayer.text) || textLayer.text === ''
    ? recognized
    : textLayer;
}

async function readDocument(
  document: PagedDocument,
  maxOcrPageCount: number,
): Promise<ReadingResult> {
  const pages: ReadingResult[] = [];
  let textLength = 0;
  let ocrPageCount = 0;
  for (
    let pageIndex = 0;
    pageIndex < document.pageCount && textLength < MAX_OCR_TEXT_LENGTH;
    pageIndex += 1
  ) {
    let page = await readTextLayer(document, pageIndex);
    if (
      countLetters(page.text) < MIN_TEXT_LAYER_LETTER_COUNT &&
      ocrPageCount < maxOcrPageCount
    ) {
      page = await recognizePage(document, pageIndex, page);
      ocrPageCount += 1;
    }
    if (page.text !== '') {
      pages.push(page);
      textLength += page.text.length;
    }
  }
  return {
    text: pages
      .map(({ text }) => text)
      .join('\n\n')
      .slice(0, MAX_OCR_TEXT_LENGTH),
    suggestions: pages[0]?.suggestions ?? NO_SUGGESTIONS,
  };
}

/**
 * Reads a PDF or image: each page's text layer if it has one, else by OCR.
 * Suggestions come from the first page that has text. Throws as `withDocument` does.
 */
export function readFileText(
  content: Buffer,
  mime: string,
  { maxOcrPageCount = DEFAULT_MAX_OCR_PAGE_COUNT }: ReadFileOptions = {},
): Promise<ReadingResult> {
  return withDocument({ fileName: '', mime, content }, document =>
    readDocument(document, maxOcrPageCount),
  );
}
