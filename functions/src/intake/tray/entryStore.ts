import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import { defineCollection } from '../../../../domain/common/collection';
import { DomainError } from '../../../../domain/common/DomainError';
import type { FileLocator } from '../../../../domain/files/contracts';
import type { StoredFile } from '../../../../domain/files/StoredFile';
import {
  closeEntry,
  getClosedEntryError,
  INTAKE_ENTRIES,
  type IntakeEntry,
} from '../../../../domain/intake/IntakeEntry';
import { SCAN_BATCHES } from '../../../../domain/intake/ScanBatch';
import { hasRole } from '../../../../domain/organisation/User';
import { getDocumentRef } from '../../runtime/collections';
import type { CallContext, WorkContext } from '../../runtime/Services';
import { assertAtSite } from '../assertAtSite';

/** Each registered entry as it last was, under its item's id. No client can read these. */
export const REGISTERED_ENTRIES = defineCollection<IntakeEntry>(
  'registeredIntakeEntries',
);

/** Throws unless the caller is a clerk of the entry's site, and the entry is still in the tray. */
export async function loadOpenEntry(
  context: CallContext,
  entryId: string,
): Promise<IntakeEntry> {
  if (!hasRole(context.caller, 'clerk')) {
    throw new DomainError('common.forbidden');
  }
  const entry = await context.reader.get(INTAKE_ENTRIES, entryId);
  assertAtSite(context, entry.siteId);
  if (entry.status === 'closed') {
    throw getClosedEntryError(entry);
  }
  return entry;
}

export async function loadEntryFile(
  context: CallContext,
  { parentId, fileId }: FileLocator,
): Promise<StoredFile> {
  const { files, originalMessage } = await loadOpenEntry(context, parentId);
  const file = [...files, originalMessage].find(item => item?.id === fileId);
  if (!file) {
    throw new DomainError('common.notFound');
  }
  return file;
}

/** Removes the entry's content. The commit fails if the entry changed after `context.reader` read it. */
export function stageClosedEntry(
  { firestore, reader }: WorkContext,
  batch: WriteBatch,
  entry: IntakeEntry,
  reference: string | null,
): void {
  const entryRef = getDocumentRef(firestore, INTAKE_ENTRIES, entry.id);
  // `set` takes no precondition, so a delete in the same commit carries it.
  batch.delete(entryRef, reader.getPrecondition(INTAKE_ENTRIES, entry.id));
  batch.set(entryRef, closeEntry(entry, reference));
}

/** Hides a scanned letter's pages in the batch editor, or shows them again. */
export function stagePageLock(
  { firestore }: WorkContext,
  batch: WriteBatch,
  { id, scan }: IntakeEntry,
  isLocked: boolean,
): void {
  if (scan) {
    batch.update(getDocumentRef(firestore, SCAN_BATCHES, scan.batchId), {
      registeredEntryIds: isLocked
        ? FieldValue.arrayUnion(id)
        : FieldValue.arrayRemove(id),
    });
  }
}
