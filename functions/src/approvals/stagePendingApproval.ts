import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import {
  PENDING_APPROVALS,
  type PendingApproval,
} from '../../../domain/approvals/PendingApproval';
import { getDocumentRef } from '../runtime/collections';

/** Writes the Approvals row of a letter or form, or removes it when `row` is null. */
export function stagePendingApproval(
  firestore: Firestore,
  batch: WriteBatch,
  subjectId: string,
  row: PendingApproval | null,
): void {
  const rowRef = getDocumentRef(firestore, PENDING_APPROVALS, subjectId);
  if (row) {
    batch.set(rowRef, row);
  } else {
    batch.delete(rowRef);
  }
}
