import { sumBy } from '../../../domain/common/arrays';
import type { DomainError } from '../../../domain/common/DomainError';
import type { Observer } from '../Observer';
import { mergeEntries } from './ordering';
import type { Comparator, RowSource } from './RowSource';
import { SegmentChain } from './SegmentChain';

export const PAGE_SIZE = 25;

/** Firestore advises at most 100 listeners a client. From this count on, segments grow with the list. */
const LISTENER_SOFT_LIMIT = 80;
const SEGMENT_GROWTH_RATIO = 0.1;

export interface LoadedRows<Row> {
  rows: Row[];
  hasMore: boolean;
}

interface PagedListOptions<Row> {
  sources: RowSource<Row>[];
  compare: Comparator<Row>;
  pageSize: number;
}

/**
 * Merges ordered live queries into one list. Rows are complete up to the
 * earliest frontier of any query, so only that query is ever read further.
 */
export class PagedList<Row> {
  private readonly chains: SegmentChain<Row>[];
  private requestedRowCount: number;
  private canLoadMore = false;

  constructor(
    private readonly options: PagedListOptions<Row>,
    private readonly observer: Observer<LoadedRows<Row>>,
  ) {
    this.requestedRowCount = options.pageSize;
    const listener = {
      onChange: () => this.updateRows(),
      onError: (error: DomainError) => {
        this.close();
        observer.onError(error);
      },
    };
    const limit = this.getFirstPageLimit();
    this.chains = options.sources.map(
      source => new SegmentChain(source, options.compare, listener, limit),
    );
    this.updateRows();
  }

  /** Returns false, and does nothing, at the end of the list or while a page is loading. */
  loadMore(): boolean {
    if (!this.canLoadMore) {
      return false;
    }
    this.canLoadMore = false;
    this.requestedRowCount += this.options.pageSize;
    this.updateRows();
    return true;
  }

  close(): void {
    this.canLoadMore = false;
    this.chains.forEach(chain => chain.close());
  }

  /** The queries share the first page, plus one row that shows whether more follow. */
  private getFirstPageLimit(): number {
    return Math.ceil((this.options.pageSize + 1) / this.options.sources.length);
  }

  private getRefillLimit(): number {
    const { pageSize } = this.options;
    if (this.requestedRowCount === pageSize) {
      return this.getFirstPageLimit();
    }
    const listenerCount = sumBy(this.chains, chain => chain.segmentCount);
    return listenerCount < LISTENER_SOFT_LIMIT
      ? pageSize
      : pageSize + Math.ceil(this.requestedRowCount * SEGMENT_GROWTH_RATIO);
  }

  private updateRows(): void {
    if (this.chains.some(chain => chain.isLoading)) {
      return;
    }
    const { compare } = this.options;
    const prefixes = this.chains.map(chain => ({
      chain,
      ...chain.getPrefix(),
    }));
    const [earliest] = prefixes
      .flatMap(({ chain, frontier }) => (frontier ? { chain, frontier } : []))
      .sort((left, right) =>
        compare(left.frontier.entry, right.frontier.entry),
      );
    const entries = mergeEntries(
      prefixes.flatMap(prefix => prefix.entries),
      compare,
    ).filter(
      entry => !earliest || compare(entry, earliest.frontier.entry) <= 0,
    );

    const hasMore = entries.length > this.requestedRowCount;
    if (earliest && !hasMore) {
      earliest.chain.extendPrefix(earliest.frontier, this.getRefillLimit());
      return;
    }
    this.canLoadMore = hasMore;
    this.observer.onData({
      rows: entries.slice(0, this.requestedRowCount).map(entry => entry.row),
      hasMore,
    });
  }
}
