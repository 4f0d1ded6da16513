import { flipBox, isVertical, type Box } from './image/Box';
import {
  rotateClockwise,
  rotateHalfTurn,
  type GrayImage,
} from './image/GrayImage';
import type { OcrEngine } from './OcrEngine';
import { PageReader } from './PageReader';
import { scoreRecognition } from './recognition/recognizeLine';
import { sumBy } from './statistics';

const MIN_SAMPLE_BOX_COUNT = 4;
const MAX_COMPARED_BOX_COUNT = 8;
const MIN_SAMPLE_ELONGATION = 3;
/** A fax machine prints its header upright in this margin, whichever way the sheet was fed. */
const FAX_HEADER_SHARE = 0.05;
const UPRIGHT_CONFIDENCE = 0.95;

function getElongation({ width, height }: Box): number {
  return Math.max(width / height, height / width);
}

/** The boxes long enough to show a direction, longest first. */
function listSampleBoxes({ boxes, image }: PageReader): Box[] {
  const margin = image.height * FAX_HEADER_SHARE;
  return boxes
    .filter(
      ({ centerY }) => centerY > margin && centerY < image.height - margin,
    )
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

async function isUpsideDown(page: PageReader): Promise<boolean> {
  let flippedLead = 0;
  for (const box of listSampleBoxes(page).slice(0, MAX_COMPARED_BOX_COUNT)) {
    const upright = await page.recognizePrefix(box);
    // Digits prove nothing, because several of them are digits upside down too.
    if (
      upright.confidence >= UPRIGHT_CONFIDENCE &&
      /[a-z]{4}/i.test(upright.text)
    ) {
      return false;
    }
    const flipped = await page.recognizePrefix(flipBox(box));
    flippedLead += scoreRecognition(flipped) - scoreRecognition(upright);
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
