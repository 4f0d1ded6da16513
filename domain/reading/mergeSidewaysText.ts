import { findGlyphColumns } from './detection/findGlyphColumns';
import type { PageReader } from './PageReader';

/** Replaces a column of small boxes with one vertical line, where that reads better. */
export async function mergeSidewaysText(page: PageReader): Promise<void> {
  for (const { parts, box } of findGlyphColumns(page.boxes)) {
    let confidenceSum = 0;
    for (const part of parts) {
      confidenceSum += (await page.recognize(part)).confidence;
    }
    const { text, confidence } = await page.recognize(box);
    if (
      confidence > confidenceSum / parts.length &&
      text.length >= parts.length
    ) {
      page.replaceBoxes(parts, box);
    }
  }
}
