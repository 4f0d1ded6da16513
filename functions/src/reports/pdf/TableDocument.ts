import type { Language } from '../../../../domain/common/Preferences';

export interface TableCell {
  text: string | null;
  style?: 'body' | 'strong' | 'muted' | 'heading';
  /** Defaults to 1. */
  columnSpan?: number;
}

export interface TableRow {
  cells: TableCell[];
  /** A heading stays on the same page as the row after it. */
  kind?: 'heading' | 'shaded';
}

/** The frame of a table on A4 pages. All of it repeats on each page. */
export interface TableDocument {
  orientation: 'portrait' | 'landscape';
  language: Language;
  organisationName: string;
  title: string;
  subtitle: string;
  footer: string;
  formatPageNumber(pageIndex: number): string;
  /** Each column's share of the table's width. */
  columnWeights: number[];
  columnTitles: string[] | null;
}
