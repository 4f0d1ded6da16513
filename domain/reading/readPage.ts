import { DomainError } from '../common/DomainError';
import { createTimeSlicer } from './createTimeSlicer';
import {
  NO_SUGGESTIONS,
  suggestFields,
  type Suggestions,
} from './fields/suggestFields';
import type { GrayImage } from './image/GrayImage';
import { joinLines } from './layout';
import { mergeSidewaysText } from './mergeSidewaysText';
import type { OcrEngine, RunModel } from './OcrEngine';
import { openUprightPage } from './openUprightPage';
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
/** The other fields are first suggested when this share of the lines is read. */
const HEADER_LINE_SHARE = 0.5;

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

  while (page.detector.hasNextBand()) {
    await page.detectNextBand();
  }
  const boxes = page.getRows().flat();
  for (const [index, { box }] of boxes.entries()) {
    await page.recognize(box);
    if (index === Math.floor(boxes.length * HEADER_LINE_SHARE)) {
      suggestions = suggestFields(page.getLines());
    }
    const lineShare = (index + 1) / boxes.length;
    onProgress?.({
      fraction: SUBJECT_SCAN_FRACTION + (1 - SUBJECT_SCAN_FRACTION) * lineShare,
      suggestions,
    });
  }

  await mergeSidewaysText(page);
  const lines = page.getLines();
  return { text: joinLines(lines), suggestions: suggestFields(lines) };
}
