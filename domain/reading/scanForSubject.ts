import { findLabelledSubject } from './fields/findSubject';
import {
  MAX_LINE_PITCH,
  MAX_ROW_OFFSET,
  getRowOffset,
} from './fields/neighbors';
import {
  hasSubjectLabel,
  hasTitleLabel,
  mayStartLabel,
} from './fields/subjectLabels';
import type { Box } from './image/Box';
import type { PageReader } from './PageReader';

interface Pass {
  /** The share of the page's height that is searched. */
  heightShare: number;
  isMarginOnly: boolean;
}

/** Labels are usually at the left margin near the top, so those boxes are probed first. */
const PASSES: Pass[] = [
  { heightShare: 0.5, isMarginOnly: true },
  { heightShare: 0.25, isMarginOnly: false },
  { heightShare: 0.75, isMarginOnly: true },
];
/** In line heights. */
const MAX_VALUE_DEPTH = 3.5;

/** The boxes that may hold the value of `labelBox`, the likeliest first. */
function listValueBoxes(page: PageReader, labelBox: Box): Box[] {
  const boxes = page.getRows().flat();
  const label = boxes.find(({ box }) => box === labelBox);
  if (!label) {
    return [];
  }
  const listBoxesBetween = (minOffset: number, maxOffset: number) =>
    boxes.filter(other => {
      const offset = getRowOffset(label, other);
      return (
        offset > minOffset && offset <= maxOffset && other.right > label.left
      );
    });
  return [
    ...listBoxesBetween(-MAX_ROW_OFFSET, MAX_ROW_OFFSET).sort(
      (a, b) => a.left - b.left,
    ),
    ...listBoxesBetween(MAX_ROW_OFFSET, MAX_LINE_PITCH),
    ...listBoxesBetween(-MAX_LINE_PITCH, -MAX_ROW_OFFSET),
    ...listBoxesBetween(MAX_LINE_PITCH, MAX_VALUE_DEPTH),
  ].map(({ box }) => box);
}

async function readValue(
  page: PageReader,
  labelBox: Box,
  onSubject: (subject: string) => void,
): Promise<void> {
  for (const box of listValueBoxes(page, labelBox)) {
    await page.recognize(box);
    const subject = findLabelledSubject(page.getLines());
    if (subject) {
      onSubject(subject);
    }
  }
  const bottom = labelBox.centerY + MAX_VALUE_DEPTH * labelBox.height;
  if (page.detector.hasBandAbove(bottom)) {
    await page.detectNextBand();
    await readValue(page, labelBox, onSubject);
  }
}

/** Detects no further down the page than it needs to. */
async function findNextBox(
  page: PageReader,
  pass: Pass,
  probedBoxes: Set<Box>,
): Promise<Box | null> {
  const bottom = pass.heightShare * page.image.height;
  const boxes = pass.isMarginOnly ? page.listMarginBoxes() : page.boxes;
  const nextBox = boxes.find(
    box => box.centerY < bottom && !probedBoxes.has(box),
  );
  if (nextBox || !page.detector.hasBandAbove(bottom)) {
    return nextBox ?? null;
  }
  await page.detectNextBand();
  return findNextBox(page, pass, probedBoxes);
}

/** Returns the empty string if the first letters of `box` rule out a label. */
async function readPossibleLabel(page: PageReader, box: Box): Promise<string> {
  const prefix = await page.recognizePrefix(box);
  return mayStartLabel(prefix.text) ? (await page.recognize(box)).text : '';
}

/**
 * The fast path to a labelled subject: reads only the first letters of each
 * box until a label, then the boxes around it. After a label such as Title the
 * scan goes on, because a subject label further down takes precedence.
 */
export async function scanForSubject(
  page: PageReader,
  onSubject: (subject: string) => void,
): Promise<void> {
  const probedBoxes = new Set<Box>();
  for (const pass of PASSES) {
    let box = await findNextBox(page, pass, probedBoxes);
    while (box) {
      probedBoxes.add(box);
      const text = await readPossibleLabel(page, box);
      if (hasSubjectLabel(text)) {
        return readValue(page, box, onSubject);
      }
      if (hasTitleLabel(text)) {
        await readValue(page, box, onSubject);
      }
      box = await findNextBox(page, pass, probedBoxes);
    }
  }
}
