import { sumBy } from '../common/arrays';
import { flipBox, isVertical, type Box } from './image/Box';
import {
  rotateClockwise,
  rotateHalfTurn,
  type GrayImage,
} from './image/GrayImage';
import type { OcrEngine } from './OcrEngine';
import { PageReader } from './PageReader';
import { scoreRecognition } from './recognition/recognizeLine';

const MIN_SAMPLE_BOX_COUNT = 4;
const MAX_COMPARED_BOX_COUNT = 8;
const MIN_SAMPLE_ELONGATION = 3;
/** A fax machine prints its header upright in this margin, whichever way the sheet was fed. */
const FAX_HEADER_SHARE = 0.05;
const QUICK_CHECK_BOX_COUNT = 3;
const UPRIGHT_CONFIDENCE = 0.9;
/** In the units of `scoreRecognition`: about one clearly read word. */
const DECISIVE_LEAD = 4;

function getElongation({ width, height }: Box): number {
  return Math.max(width / height, height / width);
}

function isInsideSheet({ centerY }: Box, image: GrayImage): boolean {
  const margin = image.height * FAX_HEADER_SHARE;
  return centerY > margin && centerY < image.height - margin;
}

/** The boxes long enough to show a direction, longest first. */
function listSampleBoxes({ boxes, image }: PageReader): Box[] {
  return boxes
    .filter(box => isInsideSheet(box, image))
    .filter(box => getElongation(box) >= MIN_SAMPLE_ELONGATION)
    .sort((a, b) => getElongation(b) - getElongation(a));
}

async function openPage(
  engine: OcrEngine,
  image: GrayImage,
): Promise<PageReader> {
  const page = new PageReader(engine, image);
  while (
    page.detector.hasNextBand() &&
    listSampleBoxes(page).length < MIN_SAMPLE_BOX_COUNT
  ) {
    await page.detectNextBand();
  }
  return page;
}

function isSideways(page: PageReader): boolean {
  const verticalLead = sumBy(listSampleBoxes(page), box =>
    isVertical(box) ? getElongation(box) : -getElongation(box),
  );
  return verticalLead > 0;
}

/** Settles most pages with probes that the subject scan needs anyway. */
async function isClearlyUpright(page: PageReader): Promise<boolean> {
  const boxes = page
    .listMarginBoxes()
    .filter(box => isInsideSheet(box, page.image))
    .slice(0, QUICK_CHECK_BOX_COUNT);
  let confidenceSum = 0;
  for (const box of boxes) {
    const { text, confidence } = await page.recognizePrefix(box);
    // Digits prove nothing, because several of them are digits upside down too.
    confidenceSum += /[a-z]/i.test(text) ? confidence : 0;
  }
  return confidenceSum >= UPRIGHT_CONFIDENCE * QUICK_CHECK_BOX_COUNT;
}

async function isUpsideDown(page: PageReader): Promise<boolean> {
  if (await isClearlyUpright(page)) {
    return false;
  }
  let flippedLead = 0;
  for (const box of listSampleBoxes(page).slice(0, MAX_COMPARED_BOX_COUNT)) {
    const upright = await page.recognizePrefix(box);
    const flipped = await page.recognizePrefix(flipBox(box));
    flippedLead += scoreRecognition(flipped) - scoreRecognition(upright);
    if (Math.abs(flippedLead) >= DECISIVE_LEAD) {
      break;
    }
  }
  return flippedLead > 0;
}

/** Undoes a quarter turn by the shape of the lines, and a half turn by which way they read better. */
export async function openUprightPage(
  engine: OcrEngine,
  image: GrayImage,
): Promise<PageReader> {
  let page = await openPage(engine, image);
  if (isSideways(page)) {
    page = await openPage(engine, rotateClockwise(image));
  }
  return (await isUpsideDown(page))
    ? openPage(engine, rotateHalfTurn(page.image))
    : page;
}
