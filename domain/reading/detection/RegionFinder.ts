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

function findRuns(probabilities: Float32Array, row: number): Run[] {
  const runs: Run[] = [];
  let run: Run | null = null;
  for (let x = 0; x < probabilities.length; x += 1) {
    const probability = probabilities[x] ?? 0;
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
  private row = 0;

  /** Returns the regions that ended above this row. */
  addRow(probabilities: Float32Array): Region[] {
    let regions = this.openRegions;
    for (const run of findRuns(probabilities, this.row)) {
      const touching = regions.filter(region => isTouching(region, run));
      regions = regions.filter(region => !touching.includes(region));
      regions.push({
        runs: [run].concat(...touching.map(({ runs }) => runs)),
        edgeRuns: touching.flatMap(({ edgeRuns }) => edgeRuns),
      });
    }
    for (const region of regions) {
      region.edgeRuns = region.runs.filter(({ row }) => row === this.row);
    }
    this.row += 1;
    this.openRegions = regions.filter(({ edgeRuns }) => edgeRuns.length > 0);
    return regions
      .filter(({ edgeRuns }) => edgeRuns.length === 0)
      .map(({ runs }) => runs);
  }

  /** Returns the regions that reach the last row. */
  closeRegions(): Region[] {
    return this.addRow(new Float32Array(0));
  }
}
