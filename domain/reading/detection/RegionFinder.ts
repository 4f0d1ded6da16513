/** Consecutive text pixels of one row, from `start` up to but excluding `end`. */
export interface Run {
  row: number;
  start: number;
  end: number;
  probabilitySum: number;
}

/** A connected component of text pixels. */
export type Region = Run[];

interface OpenRegion {
  runs: Run[];
  /** Its runs in the last completed row. */
  edgeRuns: Run[];
}

const MIN_PIXEL_PROBABILITY = 0.3;

function findRuns(
  probabilities: Float32Array,
  row: number,
  left: number,
): Run[] {
  const runs: Run[] = [];
  let run: Run | null = null;
  const right = left + probabilities.length;
  for (let x = left; x < right; x += 1) {
    const probability = probabilities[x - left] ?? 0;
    if (probability < MIN_PIXEL_PROBABILITY) {
      run = null;
    } else if (run) {
      run.end = x + 1;
      run.probabilitySum += probability;
    } else {
      run = { row, start: x, end: x + 1, probabilitySum: probability };
      runs.push(run);
    }
  }
  return runs;
}

function isTouching(region: OpenRegion, run: Run): boolean {
  return region.edgeRuns.some(
    ({ start, end }) => start < run.end && run.start < end,
  );
}

/** Labels connected components row by row, so a region can span two detector calls. */
export class RegionFinder {
  private openRegions: OpenRegion[] = [];

  /** `probabilities` start at column `left`. Returns the regions that ended above `row`. */
  addRow(probabilities: Float32Array, row: number, left: number): Region[] {
    let regions = this.openRegions;
    for (const run of findRuns(probabilities, row, left)) {
      const touching = regions.filter(region => isTouching(region, run));
      regions = regions.filter(region => !touching.includes(region));
      regions.push({
        runs: [run].concat(...touching.map(({ runs }) => runs)),
        edgeRuns: touching.flatMap(({ edgeRuns }) => edgeRuns),
      });
    }
    for (const region of regions) {
      region.edgeRuns = region.runs.filter(run => run.row === row);
    }
    this.openRegions = regions.filter(({ edgeRuns }) => edgeRuns.length > 0);
    return regions
      .filter(({ edgeRuns }) => edgeRuns.length === 0)
      .map(({ runs }) => runs);
  }

  /** Returns the regions that reach the last row. */
  closeRegions(): Region[] {
    return this.openRegions.splice(0).map(({ runs }) => runs);
  }
}
