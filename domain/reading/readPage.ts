import { DomainError } from '../common/DomainError';
import { createTimeSlicer } from './createTimeSlicer';
import { findLabelledSubject } from './fields/findSubject';
import {
  NO_SUGGESTIONS,
  suggestFields,
  type Suggestions,
} from './fields/suggestFields';
import type { Box } from './image/Box';
import type { GrayImage } from './image/GrayImage';
import { joinLines } from './layout';
import { mergeSidewaysText } from './mergeSidewaysText';
import type { OcrEngine, RunModel } from './OcrEngine';
import { openUprightPage } from './openUprightPage';
import type { PageReader } from './PageReader';
import { scanForSubject } from './scanForSubject';

export interface ReadingResult {
  text: string;
  suggestions: Suggestions;
}

export interface ReadingProgress {
  /** From 0 to 1. */
  fraction: number;
  /** What has been found so far. A later report may revise it. */
  suggestions: Suggestions;
}

export interface ReadPageOptions {
  /** Once aborted, reading rejects with `reading.cancelled` before the next model call. */
  signal?: { aborted: boolean };
  onProgress?(progress: ReadingProgress): void;
}

const SUBJECT_SCAN_FRACTION = 0.15;
/** The other fields are first suggested when this share of the page's height is read. */
const HEADER_SHARE = 0.4;

function makeInterruptible(
  engine: OcrEngine,
  signal: ReadPageOptions['signal'],
): OcrEngine {
  const yieldIfDue = createTimeSlicer();
  function wrapModel(runModel: RunModel): RunModel {
    return async input => {
      await yieldIfDue();
      if (signal?.aborted) {
        throw new DomainError('reading.cancelled');
      }
      return runModel(input);
    };
  }
  return {
    ...engine,
    runDetector: wrapModel(engine.runDetector),
    runRecognizer: wrapModel(engine.runRecognizer),
  };
}

/** Reads every line from the top, and calls `onRow` with the share of the page's height that is done. */
async function readRows(
  page: PageReader,
  onRow: (share: number) => void,
): Promise<void> {
  const readBoxes = new Set<Box>();
  let share = 0;
  while (readBoxes.size < page.boxes.length || page.detector.hasNextBand()) {
    const row = page
      .getRows()
      .find(boxes => boxes.some(({ box }) => !readBoxes.has(box)));
    if (!row) {
      await page.detectNextBand();
      continue;
    }
    for (const { box } of row) {
      await page.recognize(box);
      readBoxes.add(box);
      share = Math.max(share, Math.min(box.centerY / page.image.height, 1));
    }
    onRow(share);
  }
}

/** Reads a page that may be tilted or turned. A labelled subject is reported first. */
export async function readPage(
  engine: OcrEngine,
  image: GrayImage,
  { signal, onProgress }: ReadPageOptions = {},
): Promise<ReadingResult> {
  const page = await openUprightPage(makeInterruptible(engine, signal), image);
  let suggestions = NO_SUGGESTIONS;
  if (onProgress) {
    await scanForSubject(page, subject => {
      suggestions = { ...suggestions, subject };
      onProgress({ fraction: SUBJECT_SCAN_FRACTION, suggestions });
    });
  }

  let isInHeader = true;
  await readRows(page, share => {
    if (isInHeader && share >= HEADER_SHARE) {
      isInHeader = false;
      suggestions = suggestFields(page.getLines());
    } else if (isInHeader && !suggestions.subject) {
      suggestions = {
        ...suggestions,
        subject: findLabelledSubject(page.getLines()),
      };
    }
    onProgress?.({
      fraction: SUBJECT_SCAN_FRACTION + (1 - SUBJECT_SCAN_FRACTION) * share,
      suggestions,
    });
  });

  await mergeSidewaysText(page);
  const lines = page.getLines();
  return { text: joinLines(lines), suggestions: suggestFields(lines) };
}
