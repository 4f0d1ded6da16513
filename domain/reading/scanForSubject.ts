import { findLabelledSubject, hasSubjectLabel } from './fields/findSubject';
import { isNextLine } from './fields/neighbors';
import type { PageReader, PlacedBox } from './PageReader';

/** The share of the page's height in which a subject label is looked for. */
const MAX_SEARCHED_SHARE = 0.6;
const MAX_FOLLOWING_ROW_COUNT = 2;

async function findLabelBox(page: PageReader): Promise<PlacedBox | null> {
  for (const [first] of page.getRows()) {
    if (
      first &&
      hasSubjectLabel((await page.recognizePrefix(first.box)).text)
    ) {
      return first;
    }
  }
  if (page.detector.getProgress() >= MAX_SEARCHED_SHARE) {
    return null;
  }
  await page.detectNextBand();
  return findLabelBox(page);
}

function listRowsFrom(page: PageReader, label: PlacedBox): PlacedBox[][] {
  const rows = page.getRows();
  return rows.slice(
    rows.findIndex(row => row.some(({ box }) => box === label.box)),
  );
}

async function recognizeAll(page: PageReader, boxes: PlacedBox[]) {
  for (const { box } of boxes) {
    await page.recognize(box);
  }
}

/**
 * The fast path to a labelled subject: reads only the first words of each row,
 * from the top, then the label's row and the lines that may continue it.
 */
export async function scanForSubject(
  page: PageReader,
  onSubject: (subject: string) => void,
): Promise<void> {
  const label = await findLabelBox(page);
  if (!label) {
    return;
  }
  if (listRowsFrom(page, label).length === 1 && page.detector.hasNextBand()) {
    await page.detectNextBand();
  }
  let subject: string | null = null;
  let previousRow: PlacedBox[] = [];
  for (const row of listRowsFrom(page, label).slice(
    0,
    1 + MAX_FOLLOWING_ROW_COUNT,
  )) {
    const canContinue = row.some(box =>
      previousRow.some(above => isNextLine(above, box)),
    );
    if (subject && !canContinue) {
      return;
    }
    await recognizeAll(page, row);
    subject = findLabelledSubject(page.getLines());
    if (subject) {
      onSubject(subject);
    }
    previousRow = row;
  }
}
