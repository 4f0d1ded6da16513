import type { Observer } from '../../../src/repositories/Observer';
import { createComparator } from '../../../src/repositories/paging/ordering';
import {
  PagedList,
  type LoadedRows,
} from '../../../src/repositories/paging/PagedList';
import type {
  RowEntry,
  RowRange,
  RowSource,
} from '../../../src/repositories/paging/RowSource';

export interface TestRow {
  id: string;
  rank: number;
  /** The queries that match the row. */
  queryIndexes: number[];
}

interface Listener {
  queryIndex: number;
  range: RowRange<TestRow>;
  observer: Observer<RowEntry<TestRow>[]>;
  deliveredEntries: RowEntry<TestRow>[];
}

const compare = createComparator<TestRow>([['rank', 'desc']]);

/** An in-memory collection that counts reads as Firestore bills them: one for each row that a listener gains. */
export class MemoryTable {
  readCount = 0;
  readonly listeners = new Set<Listener>();
  private readonly staleListeners = new Set<Listener>();
  private entries: RowEntry<TestRow>[] = [];

  constructor(rows: TestRow[]) {
    this.setRows(rows);
  }

  get rows(): TestRow[] {
    return this.entries.map(entry => entry.row);
  }

  /** A row without queries is as good as deleted. */
  putRow(row: TestRow): void {
    this.setRows([...this.rows.filter(({ id }) => id !== row.id), row]);
  }

  /** Delivers up to `maxCount` pending snapshots, including those of listeners that start meanwhile. */
  deliverSnapshots(maxCount = Infinity): void {
    let deliveredCount = 0;
    for (const listener of this.staleListeners) {
      if (deliveredCount++ >= maxCount) {
        return;
      }
      this.staleListeners.delete(listener);
      this.deliverSnapshot(listener);
    }
  }

  openList(queryCount: number, pageSize: number) {
    const emissions: LoadedRows<TestRow>[] = [];
    const sources = Array.from({ length: queryCount }, (_, index) =>
      this.createSource(index),
    );
    const list = new PagedList(
      { sources, compare, pageSize },
      {
        onData: loadedRows => emissions.push(loadedRows),
        onError: error => {
          throw error;
        },
      },
    );
    this.deliverSnapshots();
    return { list, emissions };
  }

  private setRows(rows: TestRow[]): void {
    this.entries = rows.map(row => ({ id: row.id, row })).sort(compare);
    this.listeners.forEach(listener => this.staleListeners.add(listener));
  }

  private createSource(queryIndex: number): RowSource<TestRow> {
    return (range, observer) => {
      const listener = { queryIndex, range, observer, deliveredEntries: [] };
      this.listeners.add(listener);
      this.staleListeners.add(listener);
      return () => {
        this.listeners.delete(listener);
        this.staleListeners.delete(listener);
      };
    };
  }

  private deliverSnapshot(listener: Listener): void {
    const { startAfter, endAt, limit } = listener.range;
    const entries = this.entries
      .filter(entry => entry.row.queryIndexes.includes(listener.queryIndex))
      .filter(entry => !startAfter || compare(entry, startAfter) > 0)
      .filter(entry => !endAt || compare(entry, endAt) <= 0)
      .slice(0, limit);
    const knownRows = new Set(
      listener.deliveredEntries.map(entry => entry.row),
    );
    this.readCount += entries.filter(entry => !knownRows.has(entry.row)).length;
    listener.deliveredEntries = entries;
    listener.observer.onData(entries);
  }
}
