import * as logger from 'firebase-functions/logger';
import { DomainError } from '../../../domain/common/DomainError';
import { ATTACHMENTS } from '../../../domain/files/Attachment';
import { readStoredFile } from '../files/storedFiles';
import { getDocumentRef } from '../runtime/collections';
import type { WorkContext } from '../runtime/Services';
import { indexMailItem } from '../search/indexMailItem';
import { readFileText } from './readFileText';

async function storeText(
  context: WorkContext,
  attachmentId: string,
): Promise<void> {
  const attachment = await context.reader.get(ATTACHMENTS, attachmentId);
  const { content, mime } = await readStoredFile(context, attachment);
  const { text } = await readFileText(content, mime);
  if (text.length > (attachment.ocrText?.length ?? 0)) {
    await getDocumentRef(context.firestore, ATTACHMENTS, attachmentId).update({
      ocrText: text,
    });
  }
  if (text !== '') {
    await indexMailItem(context, attachment.parentId);
  }
}

/** Stores and indexes an attachment's text. A deleted or unreadable file is skipped, so that it holds up no other. */
export async function readAttachmentText(
  context: WorkContext,
  attachmentId: string,
): Promise<void> {
  try {
    await storeText(context, attachmentId);
  } catch (error) {
    if (!(error instanceof DomainError) || error.kind === 'unavailable') {
      throw error;
    }
    logger.warn(
      `Attachment not read: attachmentId=${attachmentId} code=${error.code}`,
    );
  }
}
