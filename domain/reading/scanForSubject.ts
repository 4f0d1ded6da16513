import {
  findLabelledSubject,
  hasSubjectLabel,
  mayStartSubjectLabel,
} from './fields/findSubject';
import { isNextLine } from './fields/neighbors';
import type { PageReader, PlacedBox } from './PageReader';

/** The share of the page's height in which a subject label is looked for. */
const MAX_SEARCHED_SHARE = 0.45;
/** A punched hole or an item number may come before the label. */
const MAX_PROBED_BOX_COUNT = 2;
const MAX_SUBJECT_ROW_COUNT = 3;

/** Returns the first box of `row` that has letters, if it starts with a subject label. */
async function findLabelInRow(
  page: PageReader,
  row: PlacedBox[],
): Promise<PlacedBox | null> {
  for (const placedBox of row.slice(0, MAX_PROBED_BOX_COUNT)) {
    const { text } = await page.recognizePrefix(placedBox.box);
    if (/[a-z]{2}/i.test(text)) {
      const isLabel =
        mayStartSubjectLabel(text) &&
        hasSubjectLabel((await page.recognize(placedBox.box)).text);
      return isLabel ? placedBox : null;
    }
  }
  return null;
}

async function findLabelBox(page: PageReader): Promise<PlacedBox | null> {
  for (const row of page.getRows()) {
    const label = await findLabelInRow(page, row);
    if (label) {
      return label;
    }
  }
  if (page.detector.getProgress() >= MAX_SEARCHED_SHARE) {
    return null;
  }
  await page.detectNextBand();
  return findLabelBox(page);
}

function listSubjectRows(page: PageReader, label: PlacedBox): PlacedBox[][] {
  const rows = page.getRows();
  const index = rows.findIndex(row => row.some(({ box }) => box === label.box));
  return rows.slice(index, index + MAX_SUBJECT_ROW_COUNT);
}

/**
 * The fast path to a labelled subject: reads only the first letters of each
 * row, from the top, then the label's row and the lines that may continue it.
 */
export async function scanForSubject(
  page: PageReader,
  onSubject: (subject: string) => void,
): Promise<void> {
  const label = await findLabelBox(page);
  if (!label) {
    return;
  }
  if (
    listSubjectRows(page, label).length === 1 &&
    page.detector.isInsideBlock()
  ) {
    await page.detectNextBand();
  }
  let subject: string | null = null;
  let previousRow: PlacedBox[] = [];
  for (const row of listSubjectRows(page, label)) {
    if (
      subject &&
      !row.some(box => previousRow.some(above => isNextLine(above, box)))
    ) {
      return;
    }
    for (const { box } of row) {
      await page.recognize(box);
    }
    const previousSubject: string | null = subject;
    subject = findLabelledSubject(page.getLines());
    if (subject && subject === previousSubject) {
      return;
    }
    if (subject) {
      onSubject(subject);
    }
    previousRow = row;
  }
}
