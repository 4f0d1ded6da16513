import { randomUUID } from 'node:crypto';
import type { WriteBatch } from 'firebase-admin/firestore';
import { JOBS } from '../../../../domain/common/Job';
import {
  INTAKE_ENTRIES,
  type StoredIntakeEntry,
} from '../../../../domain/intake/IntakeEntry';
import { buildJob } from '../../jobs/buildJob';
import { getDocumentRef } from '../../runtime/collections';
import type { WorkContext } from '../../runtime/Services';
import { readEntriesJob } from './readEntriesJob';

/** Creates the entries, with a job that reads their files. The commit fails if any of them exists. */
export function stageNewEntries(
  { firestore, now }: WorkContext,
  batch: WriteBatch,
  entries: StoredIntakeEntry[],
): void {
  for (const entry of entries) {
    batch.create(getDocumentRef(firestore, INTAKE_ENTRIES, entry.id), entry);
  }
  const entryIds = entries
    .filter(entry => entry.status !== 'closed' && entry.isAwaitingText)
    .map(entry => entry.id);
  if (entryIds.length > 0) {
    const job = buildJob(readEntriesJob, {
      id: randomUUID(),
      input: { entryIds },
      createdBy: null,
      createdAt: now,
    });
    batch.create(getDocumentRef(firestore, JOBS, job.id), job);
  }
}
