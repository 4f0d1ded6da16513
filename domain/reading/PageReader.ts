import { estimateTilt } from './detection/fitBoxes';
import { TextDetector } from './detection/TextDetector';
import { truncateBox, type Box } from './image/Box';
import type { GrayImage } from './image/GrayImage';
import { arrangeInRows, getBounds, type Bounds, type TextLine } from './layout';
import type { OcrEngine } from './OcrEngine';
import { recognizeLine, type Recognition } from './recognition/recognizeLine';

export interface PlacedBox extends Bounds {
  box: Box;
}

/** Bounds the time spent on a noisy picture. A dense table has about 400 lines. */
export const MAX_LINE_COUNT = 1000;
/** Below this a line is noise, handwriting or a script that the model can't read. */
const MIN_LINE_CONFIDENCE = 0.7;
/** Wide enough for about three letters. */
const PREFIX_ASPECT_RATIO = 2;
/** The share of the page's width in which a line at the left margin starts. */
const MARGIN_SHARE = 1 / 3;
/** A narrower box is a punched hole, a bullet or a speck. */
const MIN_WORD_ASPECT_RATIO = 1.3;

/** Detects and recognises the lines of one image on demand, and does no step twice. */
export class PageReader {
  boxes: Box[] = [];
  readonly detector: TextDetector;
  private readonly recognitions = new Map<Box, Recognition>();
  private readonly prefixRecognitions = new Map<Box, Recognition>();

  constructor(
    readonly engine: OcrEngine,
    readonly image: GrayImage,
  ) {
    this.detector = new TextDetector(engine, image);
  }

  async detectNextBand(): Promise<void> {
    const newBoxes = await this.detector.detectNextBand();
    this.boxes = this.boxes.concat(newBoxes).slice(0, MAX_LINE_COUNT);
  }

  replaceBoxes(oldBoxes: Box[], newBox: Box): void {
    this.boxes = this.boxes
      .filter(box => !oldBoxes.includes(box))
      .concat(newBox);
  }

  /** The boxes detected so far, in reading order. */
  getRows(): PlacedBox[][] {
    const tilt = estimateTilt(this.boxes);
    return arrangeInRows(
      this.boxes.map(box => ({ ...getBounds(box, tilt), box })),
    );
  }

  /** The first word or line of each row that starts at the left margin, from the top. */
  listMarginBoxes(): Box[] {
    const maxLeft = MARGIN_SHARE * this.image.width;
    return this.getRows().flatMap(row =>
      row
        .map(({ box }) => box)
        .filter(({ width, height }) => width >= height * MIN_WORD_ASPECT_RATIO)
        .filter(({ centerX, width }) => centerX - width / 2 < maxLeft)
        .slice(0, 1),
    );
  }

  /** The legible lines recognised so far, in reading order. */
  getLines(): TextLine[] {
    return this.getRows()
      .flat()
      .flatMap(({ box, ...bounds }) => {
        const recognition = this.recognitions.get(box);
        return recognition?.text &&
          recognition.confidence >= MIN_LINE_CONFIDENCE
          ? [{ ...bounds, text: recognition.text }]
          : [];
      });
  }

  async recognize(box: Box): Promise<Recognition> {
    const recognition =
      this.recognitions.get(box) ??
      (await recognizeLine(this.engine, this.image, box));
    this.recognitions.set(box, recognition);
    return recognition;
  }

  /** Reads only the start of a long line. The model's cost is proportional to the width. */
  async recognizePrefix(box: Box): Promise<Recognition> {
    const prefixBox = truncateBox(box, PREFIX_ASPECT_RATIO);
    if (prefixBox.width === box.width) {
      return this.recognize(box);
    }
    const recognition =
      this.prefixRecognitions.get(box) ??
      (await recognizeLine(this.engine, this.image, prefixBox));
    this.prefixRecognitions.set(box, recognition);
    return recognition;
  }
}
