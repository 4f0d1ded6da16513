import type { WriteBatch } from 'firebase-admin/firestore';
import { listFileKeys } from '../../../domain/forms/FormInput';
import type { FormAttachment } from '../../../domain/forms/FormRequest';
import { removeAttachmentFiles } from '../files/removeAttachmentFiles';
import { stageRemovedAttachments } from '../mail/mailAttachments';
import { logFailure } from '../runtime/logFailure';
import type { WorkContext } from '../runtime/Services';

/** Splits `attachments` by whether `values` names them. */
export function partitionAttachments(
  attachments: FormAttachment[],
  values: Record<string, unknown>,
) {
  const fileKeys = listFileKeys(values);
  return {
    used: attachments.filter(({ fileKey }) => fileKeys.includes(fileKey)),
    unused: attachments.filter(({ fileKey }) => !fileKeys.includes(fileKey)),
    missingFileKeys: fileKeys.filter(key =>
      attachments.every(({ fileKey }) => fileKey !== key),
    ),
  };
}

/** Deletes attachments with a command's commit, and their stored files after it. */
export class AttachmentRemoval {
  private attachments: FormAttachment[] = [];

  constructor(private readonly context: WorkContext) {}

  stageDocuments(batch: WriteBatch, attachments: FormAttachment[]): void {
    this.attachments = attachments;
    stageRemovedAttachments(this.context, batch, attachments);
  }

  /** Never throws, because the command has already committed. */
  async removeFiles(): Promise<void> {
    await removeAttachmentFiles(this.context, this.attachments).catch(error =>
      logFailure(
        `Files not removed: attachmentIds=${this.attachments.map(({ id }) => id)}`,
        error,
      ),
    );
  }
}
