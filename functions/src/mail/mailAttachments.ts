import type { WriteBatch } from 'firebase-admin/firestore';
import { ATTACHMENTS, type Attachment } from '../../../domain/files/Attachment';
import { stageReadAttachmentsJob } from '../reading/readAttachmentsJob';
import {
  getCollection,
  getDocumentRef,
  listDocuments,
} from '../runtime/collections';
import type { Services, WorkContext } from '../runtime/Services';

/** In the order in which they were added. */
export async function listMailAttachments(
  { firestore }: Services,
  mailId: string,
): Promise<Attachment[]> {
  const attachments = await listDocuments(
    getCollection(firestore, ATTACHMENTS)
      .where('parentType', '==', 'mail')
      .where('parentId', '==', mailId),
  );
  return attachments.sort(
    (first, second) => first.uploadedAt - second.uploadedAt,
  );
}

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

export function stageRemovedAttachments(
  { firestore }: WorkContext,
  batch: WriteBatch,
  attachments: Attachment[],
): void {
  for (const attachment of attachments) {
    batch.delete(getDocumentRef(firestore, ATTACHMENTS, attachment.id));
  }
}
