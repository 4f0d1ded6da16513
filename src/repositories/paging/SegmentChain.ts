import type { DomainError } from '../../../domain/common/DomainError';
import type { Unsubscribe } from '../Observer';
import type { Comparator, RowEntry, RowRange, RowSource } from './RowSource';

interface Segment<Row> {
  range: RowRange<Row>;
  /** Null until the first snapshot. */
  entries: RowEntry<Row>[] | null;
  unsubscribe: Unsubscribe;
}

/** The last row before a query's unread rows, and the segment that holds it. */
interface Frontier<Row> {
  entry: RowEntry<Row>;
  segment: Segment<Row>;
}

/** The first rows of a query, with none missing. */
interface Prefix<Row> {
  entries: RowEntry<Row>[];
  /** Null when `entries` is the whole result. */
  frontier: Frontier<Row> | null;
}

interface ChainListener {
  onChange(): void;
  onError(error: DomainError): void;
}

/**
 * Reads one query as consecutive segments with a listener each, so that loading
 * a page never reads an earlier page again. A segment starts at a fixed cursor.
 * A removal makes it overlap the next segment, and an insertion opens a gap.
 */
export class SegmentChain<Row> {
  private readonly segments: Segment<Row>[];

  constructor(
    private readonly source: RowSource<Row>,
    private readonly compare: Comparator<Row>,
    private readonly listener: ChainListener,
    initialLimit: number,
  ) {
    this.segments = [
      this.openSegment({ startAfter: null, endAt: null, limit: initialLimit }),
    ];
  }

  get segmentCount(): number {
    return this.segments.length;
  }

  get isLoading(): boolean {
    return this.segments.some(segment => segment.entries === null);
  }

  getPrefix(): Prefix<Row> {
    const entries: RowEntry<Row>[] = [];
    for (const [index, segment] of this.segments.entries()) {
      const segmentEntries = segment.entries ?? [];
      const end = this.getSegmentEnd(index);
      entries.push(
        ...segmentEntries.filter(
          entry => !end || this.compare(entry, end) <= 0,
        ),
      );
      const entryAtLimit = segmentEntries[segment.range.limit - 1];
      if (entryAtLimit && (!end || this.compare(entryAtLimit, end) < 0)) {
        return { entries, frontier: { entry: entryAtLimit, segment } };
      }
    }
    return { entries, frontier: null };
  }

  /** Reads up to `rowCount` rows past the frontier: in a new last segment, or by widening the segment before a gap. */
  extendPrefix({ entry, segment }: Frontier<Row>, rowCount: number): void {
    const index = this.segments.indexOf(segment);
    const endAt = this.getSegmentEnd(index);
    if (!endAt) {
      this.segments.push(
        this.openSegment({ startAfter: entry, endAt, limit: rowCount }),
      );
      return;
    }
    const { startAfter, limit } = segment.range;
    segment.unsubscribe();
    // At least doubling the limit keeps the total of repeated reads linear.
    this.segments[index] = this.openSegment({
      startAfter,
      endAt,
      limit: limit + Math.max(limit, rowCount),
    });
  }

  close(): void {
    this.segments.forEach(segment => segment.unsubscribe());
  }

  private getSegmentEnd(index: number): RowEntry<Row> | null {
    return this.segments[index + 1]?.range.startAfter ?? null;
  }

  private openSegment(range: RowRange<Row>): Segment<Row> {
    const segment: Segment<Row> = {
      range,
      entries: null,
      unsubscribe: this.source(range, {
        onData: entries => {
          segment.entries = entries;
          this.listener.onChange();
        },
        onError: this.listener.onError,
      }),
    };
    return segment;
  }
}
