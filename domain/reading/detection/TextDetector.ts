import { scaleBox, type Box } from '../image/Box';
import type { GrayImage } from '../image/GrayImage';
import { sampleBox } from '../image/sampleBox';
import type { OcrEngine } from '../OcrEngine';
import { fitBoxes } from './fitBoxes';
import { RegionFinder, type Region } from './RegionFinder';

/** The page is scaled to about this many pixels, whatever its shape. */
const MAP_AREA = 1_000_000;
const MAX_MAP_SIDE = 2048;
const MAX_ENLARGEMENT = 2;
/** The detector accepts only sides that are multiples of this. */
const SIDE_MULTIPLE = 32;
const BAND_HEIGHT = 224;
/** Rows above and below a band that the detector sees but does not report. */
const BAND_CONTEXT = 16;

/** Finds the text lines of a page from the top, one horizontal band a call. */
export class TextDetector {
  private readonly regionFinder = new RegionFinder();
  /** Image pixels for each pixel of the detector's probability map. */
  private readonly scale: number;
  private readonly mapWidth: number;
  private readonly mapHeight: number;
  private nextRow = 0;

  constructor(
    private readonly engine: OcrEngine,
    readonly image: GrayImage,
  ) {
    const { width, height } = image;
    this.scale = Math.max(
      Math.sqrt((width * height) / MAP_AREA),
      Math.max(width, height) / MAX_MAP_SIDE,
      1 / MAX_ENLARGEMENT,
    );
    this.mapWidth = this.toMapLength(width);
    this.mapHeight = this.toMapLength(height);
  }

  /** The share of the page's height that has been searched, from 0 to 1. */
  getProgress(): number {
    return this.nextRow / this.mapHeight;
  }

  hasNextBand(): boolean {
    return this.nextRow < this.mapHeight;
  }

  /** Returns the boxes of the lines that end in the next band. */
  async detectNextBand(): Promise<Box[]> {
    const { mapWidth, scale } = this;
    const rowCount = Math.min(BAND_HEIGHT, this.mapHeight - this.nextRow);
    const inputHeight = rowCount + 2 * BAND_CONTEXT;
    const band = scaleBox(
      {
        centerX: mapWidth / 2,
        centerY: this.nextRow + rowCount / 2,
        width: mapWidth,
        height: inputHeight,
        angle: 0,
      },
      scale,
    );
    const probabilities = await this.engine.runDetector(
      sampleBox(this.image, band, mapWidth, inputHeight),
    );

    const regions: Region[] = [];
    for (let row = BAND_CONTEXT; row < BAND_CONTEXT + rowCount; row += 1) {
      regions.push(
        ...this.regionFinder.addRow(
          probabilities.subarray(row * mapWidth, (row + 1) * mapWidth),
        ),
      );
    }
    this.nextRow += rowCount;
    if (!this.hasNextBand()) {
      regions.push(...this.regionFinder.closeRegions());
    }
    return fitBoxes(regions).map(box => scaleBox(box, scale));
  }

  private toMapLength(imageLength: number): number {
    return Math.ceil(imageLength / this.scale / SIDE_MULTIPLE) * SIDE_MULTIPLE;
  }
}
