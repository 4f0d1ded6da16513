import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import { isPresent } from '../../../domain/common/arrays';
import { ATTACHMENTS, type Attachment } from '../../../domain/files/Attachment';
import type { MailChange } from '../../../domain/mail/MailChange';
import { MAIL_ITEMS, type MailItem } from '../../../domain/mail/MailItem';
import type { MailTarget } from '../../../domain/mail/MailTarget';
import { indexMailChange } from '../../../domain/search/SearchEntry';
import { stageReadAttachmentsJob } from '../reading/readAttachmentsJob';
import { getDocumentRef } from '../runtime/collections';
import type { DocumentReader } from '../runtime/DocumentReader';
import type { WorkContext } from '../runtime/Services';

export function prefetchAttachments(
  reader: DocumentReader,
  { readHints }: MailTarget,
): void {
  readHints?.attachmentIds.forEach(id => reader.prefetch(ATTACHMENTS, id));
}

/** In the order in which they were added. One removed since `item` was read is left out. */
export async function listMailAttachments(
  { reader }: WorkContext,
  item: MailItem,
): Promise<Attachment[]> {
  const attachments = await Promise.all(
    item.attachmentIds.map(id => reader.find(ATTACHMENTS, id)),
  );
  return attachments.filter(isPresent);
}

/** Makes `attachments` the item's complete list, and indexes their text. */
export function setAttachments(
  change: MailChange,
  attachments: Attachment[],
): MailChange {
  const after = {
    ...change.after,
    attachmentIds: attachments.map(({ id }) => id),
  };
  return indexMailChange({ ...change, after }, attachments);
}

/** The same batch must list them on their item, through `setAttachments`. */
export function stageNewAttachments(
  context: WorkContext,
  batch: WriteBatch,
  attachments: Attachment[],
): void {
  for (const attachment of attachments) {
    batch.set(
      getDocumentRef(context.firestore, ATTACHMENTS, attachment.id),
      attachment,
    );
  }
  stageReadAttachmentsJob(context, batch, attachments);
}

/** Adds attachments that have no text to index to an existing item. Its version stays. */
export function stageAppendedAttachments(
  context: WorkContext,
  batch: WriteBatch,
  attachments: Attachment[],
): void {
  stageNewAttachments(context, batch, attachments);
  for (const { id, parentId } of attachments) {
    batch.update(getDocumentRef(context.firestore, MAIL_ITEMS, parentId), {
      attachmentIds: FieldValue.arrayUnion(id),
    });
  }
}

export function stageRemovedAttachments(
  { firestore }: WorkContext,
  batch: WriteBatch,
  attachments: Attachment[],
): void {
  for (const attachment of attachments) {
    batch.delete(getDocumentRef(firestore, ATTACHMENTS, attachment.id));
  }
}
