import type { Observer, Unsubscribe } from '../Observer';

/** A row with its document id. It also serves as a cursor. */
export interface RowEntry<Row> {
  id: string;
  row: Row;
}

export type Comparator<Row> = (
  left: RowEntry<Row>,
  right: RowEntry<Row>,
) => number;

export interface RowRange<Row> {
  startAfter: RowEntry<Row> | null;
  endAt: RowEntry<Row> | null;
  limit: number;
}

/** Listens to a range of one ordered query. It must emit asynchronously. */
export type RowSource<Row> = (
  range: RowRange<Row>,
  observer: Observer<RowEntry<Row>[]>,
) => Unsubscribe;
