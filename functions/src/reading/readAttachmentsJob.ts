import type { WriteBatch } from 'firebase-admin/firestore';
import { JOBS } from '../../../domain/common/Job';
import type { Attachment } from '../../../domain/files/Attachment';
import { buildJob } from '../jobs/buildJob';
import { getDocumentRef } from '../runtime/collections';
import { defineJob } from '../runtime/Endpoint';
import type { WorkContext } from '../runtime/Services';

interface ReadAttachmentsInput {
  attachmentIds: string[];
}

/** Reads one attachment a step. The cursor is the index of the next. */
export const readAttachmentsJob = defineJob<ReadAttachmentsInput, number, null>(
  'readAttachments',
  async (context, { input: { attachmentIds }, cursor }) => {
    const index = cursor ?? 0;
    const attachmentId = attachmentIds[index];
    if (!attachmentId) {
      return { isDone: true, result: null };
    }
    const { readAttachmentText } = await import('./readAttachmentText');
    await readAttachmentText(context, attachmentId);
    return {
      isDone: false,
      cursor: index + 1,
      doneCount: index + 1,
      totalCount: attachmentIds.length,
    };
  },
);

/** A device reads only the first page, so its text is complete only for a one-page file. */
function needsReading({
  parentType,
  purpose,
  pageCount,
  ocrText,
}: Attachment): boolean {
  const readPageCount = ocrText === null ? 0 : 1;
  return (
    parentType === 'mail' && purpose === 'document' && pageCount > readPageCount
  );
}

/** Adds to `batch` a job that makes the text of new mail attachments searchable, if any needs it. */
export function stageReadAttachmentsJob(
  { firestore, now }: WorkContext,
  batch: WriteBatch,
  attachments: Attachment[],
): void {
  const attachmentIds = attachments.filter(needsReading).map(({ id }) => id);
  if (attachmentIds.length === 0) {
    return;
  }
  const job = buildJob(readAttachmentsJob, {
    id: `readAttachments-${attachmentIds[0]}`,
    input: { attachmentIds },
    createdBy: null,
    createdAt: now,
  });
  batch.set(getDocumentRef(firestore, JOBS, job.id), job);
}
