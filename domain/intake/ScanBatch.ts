import { z } from 'zod';
import { defineCollection } from '../common/collection';
import type { StoredFile } from '../files/StoredFile';
import type { EntryOrigin } from './IntakeEntry';

export const MAX_BATCH_PAGE_COUNT = 500;
export const BATCH_MIMES = ['application/pdf', 'image/tiff'];

/** What a clerk can change about a page. */
export const pageEditSchema = z.object({
  /** Clockwise. */
  quarterTurns: z.int().min(0).max(3),
  isDropped: z.boolean(),
  /** On a dropped page, it applies to the next page that is kept. */
  startsLetter: z.boolean(),
});
export type PageEdit = z.output<typeof pageEditSchema>;

export interface PageAnalysis {
  kind: 'content' | 'blank' | 'separator';
  /** The unit that this separator, or the separator before this page, names. */
  unitId: string | null;
}

export interface BatchPage extends PageAnalysis, PageEdit {
  /** The tray entry of the page's letter. A dropped page follows the page before it. */
  entryId: string | null;
}

/** A scanned stack of letters. `file` is never altered, and never served whole: one letter in it may be restricted. */
export interface ScanBatch extends EntryOrigin {
  state: 'analysing' | 'splitting' | 'ready';
  file: StoredFile;
  /** While `state` is `analysing`, only the pages examined so far. */
  pages: BatchPage[];
  registeredEntryIds: string[];
  /** Rises with each new layout of `pages`. */
  version: number;
}

export const SCAN_BATCHES = defineCollection<ScanBatch>('scanBatches');
