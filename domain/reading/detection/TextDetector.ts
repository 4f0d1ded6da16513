import { scaleBox, type Box } from '../image/Box';
import type { GrayImage } from '../image/GrayImage';
import { sampleBox } from '../image/sampleBox';
import type { OcrEngine } from '../OcrEngine';
import { findInkSpan, type Span } from './findInkSpan';
import { fitBoxes } from './fitBoxes';
import { mergeOverlappingBoxes } from './mergeOverlappingBoxes';
import { RegionFinder, type Region } from './RegionFinder';

/** In pixels of the detector's probability map. */
interface Band {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The page is scaled to a map of about this many pixels, whatever its shape. */
const MAP_AREA = 1_000_000;
const MAX_MAP_SIDE = 2048;
const MAX_ENLARGEMENT = 1.5;
/** The detector accepts only sides that are multiples of this. */
const SIDE_MULTIPLE = 32;
const STRIP_HEIGHT = 16;
const MAX_STRIP_COUNT = 14;
/** The least margin that the detector sees around a band's marks. */
const CONTEXT = 16;

function toInputLength(length: number): number {
  return Math.ceil((length + 2 * CONTEXT) / SIDE_MULTIPLE) * SIDE_MULTIPLE;
}

/** Finds the text lines of a page from the top, one horizontal band a call. Blank paper is skipped. */
export class TextDetector {
  private readonly regionFinder = new RegionFinder();
  private readonly mapBoxes: Box[] = [];
  /** Image pixels for each map pixel. */
  private readonly scale: number;
  private nextRow = 0;

  constructor(
    private readonly engine: OcrEngine,
    private readonly image: GrayImage,
  ) {
    const { width, height } = image;
    this.scale = Math.max(
      Math.sqrt((width * height) / MAP_AREA),
      Math.max(width, height) / MAX_MAP_SIDE,
      1 / MAX_ENLARGEMENT,
    );
  }

  /** True if part of the image above `y` has not been searched. */
  hasBandAbove(y: number): boolean {
    return this.nextRow * this.scale < Math.min(y, this.image.height);
  }

  hasNextBand(): boolean {
    return this.hasBandAbove(this.image.height);
  }

  /** Returns the boxes of the lines that end in the next band, in image pixels. */
  async detectNextBand(): Promise<Box[]> {
    const band = this.takeNextBand();
    const regions = band ? await this.findRegions(band) : [];
    if (this.findNextStripSpan() === null) {
      regions.push(...this.regionFinder.closeRegions());
    }
    const boxes = mergeOverlappingBoxes(fitBoxes(regions, this.mapBoxes));
    this.mapBoxes.push(...boxes);
    return boxes.map(box => scaleBox(box, this.scale));
  }

  private findNextStripSpan(): Span | null {
    return findInkSpan(
      this.image,
      Math.round(this.nextRow * this.scale),
      Math.round((this.nextRow + STRIP_HEIGHT) * this.scale),
    );
  }

  /** Advances over blank strips, then over the marked strips that make up the band. */
  private takeNextBand(): Band | null {
    const spans: Span[] = [];
    while (this.hasNextBand() && spans.length < MAX_STRIP_COUNT) {
      const span = this.findNextStripSpan();
      if (span) {
        spans.push(span);
      } else if (spans.length > 0) {
        break;
      }
      this.nextRow += STRIP_HEIGHT;
    }
    if (spans.length === 0) {
      return null;
    }
    const left = Math.min(...spans.map(span => span.left)) / this.scale;
    const right = Math.max(...spans.map(span => span.right)) / this.scale;
    const height = spans.length * STRIP_HEIGHT;
    return {
      left: Math.round(left) - CONTEXT,
      top: this.nextRow - height,
      width: toInputLength(right - left),
      height,
    };
  }

  private async findRegions({
    left,
    top,
    width,
    height,
  }: Band): Promise<Region[]> {
    const inputHeight = toInputLength(height);
    const inputBox = {
      centerX: left + width / 2,
      centerY: top + height / 2,
      width,
      height: inputHeight,
      angle: 0,
    };
    const probabilities = await this.engine.runDetector(
      sampleBox(this.image, scaleBox(inputBox, this.scale), width, inputHeight),
    );
    const contextRowCount = (inputHeight - height) / 2;
    const regions: Region[] = [];
    for (let row = 0; row < height; row += 1) {
      const offset = (contextRowCount + row) * width;
      const rowProbabilities = probabilities.subarray(offset, offset + width);
      regions.push(
        ...this.regionFinder.addRow(rowProbabilities, top + row, left),
      );
    }
    return regions;
  }
}
