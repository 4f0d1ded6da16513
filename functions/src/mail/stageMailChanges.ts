import type { WriteBatch } from 'firebase-admin/firestore';
import { pickChangedFields } from '../../../domain/common/objects';
import { buildMailApprovalRow } from '../../../domain/mail/buildMailApprovalRow';
import type { MailChange } from '../../../domain/mail/MailChange';
import { MAIL_ITEMS, type MailItem } from '../../../domain/mail/MailItem';
import {
  buildMailSummary,
  MAIL_SUMMARIES,
} from '../../../domain/mail/MailSummary';
import { ROUTING_EVENTS } from '../../../domain/mail/RoutingEvent';
import { stagePendingApproval } from '../approvals/stagePendingApproval';
import { stageCorrespondent } from '../correspondents/stageCorrespondent';
import { stageStatistics } from '../dashboard/stageStatistics';
import { getDocumentRef } from '../runtime/collections';
import type { WorkContext } from '../runtime/Services';
import { stageSearchEntry } from '../search/stageSearchEntry';

function stageMailChange(
  { firestore, reader }: WorkContext,
  batch: WriteBatch,
  { before, after, events }: MailChange,
): void {
  const itemRef = getDocumentRef(firestore, MAIL_ITEMS, after.id);
  if (before) {
    // Firestore refuses an empty update, which a repeated indexing would be without `version`.
    batch.update(
      itemRef,
      { ...pickChangedFields(before, after), version: after.version },
      reader.getPrecondition(MAIL_ITEMS, after.id),
    );
  } else {
    batch.create(itemRef, after);
  }
  for (const event of events) {
    batch.create(getDocumentRef(firestore, ROUTING_EVENTS, event.id), event);
  }
  batch.set(
    getDocumentRef(firestore, MAIL_SUMMARIES, after.id),
    buildMailSummary(after),
  );
  stageSearchEntry(firestore, batch, before, after);
  stageStatistics(firestore, batch, before, after);
  if ((before?.approval ?? null) !== after.approval) {
    stagePendingApproval(
      firestore,
      batch,
      after.id,
      buildMailApprovalRow(after),
    );
  }
}

/**
 * Adds each item, its events and the documents derived from it to `batch`. An
 * existing item must have been read through `context.reader`: the commit fails if it has changed since.
 */
export function stageMailChanges(
  context: WorkContext,
  batch: WriteBatch,
  changes: MailChange[],
): void {
  for (const change of changes) {
    stageMailChange(context, batch, change);
    stageCorrespondent(context, batch, change.before, change.after);
  }
}

/** Removes an item that was read through `context.reader`, and the documents derived from it. */
export function stageMailDeletion(
  context: WorkContext,
  batch: WriteBatch,
  item: MailItem,
): void {
  const { firestore, reader } = context;
  batch.delete(
    getDocumentRef(firestore, MAIL_ITEMS, item.id),
    reader.getPrecondition(MAIL_ITEMS, item.id),
  );
  batch.delete(getDocumentRef(firestore, MAIL_SUMMARIES, item.id));
  stageSearchEntry(firestore, batch, item, null);
  stageStatistics(firestore, batch, item, null);
  stageCorrespondent(context, batch, item, null);
}
