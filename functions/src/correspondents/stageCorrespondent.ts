import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import {
  buildListing,
  combineContacts,
  CONTACT_FIELDS,
  CORRESPONDENTS,
  getMailAliasId,
} from '../../../domain/correspondents/Correspondent';
import { JOBS } from '../../../domain/common/Job';
import type { MailItem } from '../../../domain/mail/MailItem';
import { buildJob } from '../jobs/buildJob';
import { getDocumentRef } from '../runtime/collections';
import type { WorkContext } from '../runtime/Services';
import { rebuildCorrespondentJob } from './rebuildCorrespondentJob';

const SOURCE_FIELDS = [...CONTACT_FIELDS, 'siteId', 'confidentiality'] as const;

/** Details that `item` lacks keep their stored values. */
function stageAddition(
  { firestore }: WorkContext,
  batch: WriteBatch,
  item: MailItem,
): void {
  const id = getMailAliasId(item);
  if (!id) {
    return;
  }
  const { contact, ...listing } = buildListing(combineContacts(item));
  const knownDetails = Object.entries(contact).filter(([, value]) => value);
  batch.set(
    getDocumentRef(firestore, CORRESPONDENTS, id),
    {
      ...listing,
      id,
      siteId: item.siteId,
      contact: Object.fromEntries(knownDetails),
      survivorCount: FieldValue.increment(0),
    },
    { merge: true },
  );
}

/** Any stored detail may come from `item`, so this erases them all. A job restores those of other mail. */
function stageRemoval(
  { firestore, now }: WorkContext,
  batch: WriteBatch,
  item: MailItem,
): void {
  const id = getMailAliasId(item);
  if (!id) {
    return;
  }
  batch.set(
    getDocumentRef(firestore, CORRESPONDENTS, id),
    {
      id,
      siteId: item.siteId,
      contact: null,
      isListed: false,
      sortName: '',
      nameTokens: [],
      survivorCount: FieldValue.increment(0),
    },
    { merge: true },
  );
  const job = buildJob(rebuildCorrespondentJob, {
    id: `${rebuildCorrespondentJob.kind}-${item.id}-${item.version}`,
    input: { aliasId: id },
    createdBy: null,
    createdAt: now,
  });
  batch.set(getDocumentRef(firestore, JOBS, job.id), job);
}

/** Keeps the directory in step with an item, without a read. `before` is null for a new item, and `after` for a deleted one. */
export function stageCorrespondent(
  context: WorkContext,
  batch: WriteBatch,
  before: MailItem | null,
  after: MailItem | null,
): void {
  if (SOURCE_FIELDS.every(field => before?.[field] === after?.[field])) {
    return;
  }
  if (before) {
    stageRemoval(context, batch, before);
  }
  if (after) {
    stageAddition(context, batch, after);
  }
}
