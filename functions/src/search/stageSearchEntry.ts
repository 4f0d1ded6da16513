import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import type { MailItem } from '../../../domain/mail/MailItem';
import {
  buildSearchEntry,
  buildSearchEntryState,
  SEARCH_ENTRIES,
} from '../../../domain/search/SearchEntry';
import { getCollection } from '../runtime/collections';

/** `before` is null for a new item, and `after` for a deleted one. Unchanged tokens aren't sent again. */
export function stageSearchEntry(
  firestore: Firestore,
  batch: WriteBatch,
  before: MailItem | null,
  after: MailItem | null,
): void {
  const entries = getCollection(firestore, SEARCH_ENTRIES);
  if (before && before.searchEntryId !== after?.searchEntryId) {
    batch.delete(entries.doc(before.searchEntryId));
  }
  if (!after) {
    return;
  }
  const wasIndexedAgain = before?.searchTokens !== after.searchTokens;
  if (wasIndexedAgain) {
    batch.set(entries.doc(after.searchEntryId), buildSearchEntry(after));
  } else {
    batch.update(entries.doc(after.searchEntryId), {
      ...buildSearchEntryState(after),
    });
  }
}
