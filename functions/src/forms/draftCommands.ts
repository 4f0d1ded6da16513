import type { WriteBatch } from 'firebase-admin/firestore';
import { removeDuplicates } from '../../../domain/common/arrays';
import { DomainError } from '../../../domain/common/DomainError';
import {
  MAX_ATTACHMENT_COUNT,
  type StagedUpload,
} from '../../../domain/files/StagedUpload';
import {
  attachFormFilesContract,
  deleteFormDraftContract,
} from '../../../domain/forms/contracts';
import {
  FORM_ATTACHMENTS,
  FORM_REQUESTS,
  type FormAttachment,
} from '../../../domain/forms/FormRequest';
import { ROLES } from '../../../domain/organisation/User';
import { acceptUploads } from '../files/acceptUploads';
import { getDocumentRef } from '../runtime/collections';
import { defineCallable } from '../runtime/Endpoint';
import { runCommand } from '../runtime/runCommand';
import type { CallContext } from '../runtime/Services';
import { AttachmentRemoval, partitionAttachments } from './formAttachments';
import { loadOwnDraft, prefetchForm } from './formStore';

async function acceptFormUploads(
  context: CallContext,
  formId: string,
  uploads: (StagedUpload & { fileKey: string })[],
): Promise<FormAttachment[]> {
  const attachments = await Promise.all(
    uploads.map(async ({ fileKey, ...upload }) => {
      const accepted = await acceptUploads(
        context,
        { parentType: 'form', parentId: formId },
        [upload],
      );
      return accepted.map(attachment => ({
        ...attachment,
        fileKey,
        ocrText: null,
      }));
    }),
  );
  return attachments.flat();
}

export const attachFormFiles = defineCallable(
  attachFormFilesContract,
  { roles: ROLES, profile: 'transfer', prefetch: prefetchForm },
  async (callContext, { commandId, formId, uploads }) => {
    const removal = new AttachmentRemoval(callContext);
    await runCommand(callContext, commandId, async context => {
      const { firestore, reader } = context;
      const draft = await loadOwnDraft(context, formId);
      const { used, unused, missingFileKeys } = partitionAttachments(
        draft.files,
        draft.values,
      );
      const newUploads = removeDuplicates(missingFileKeys).flatMap(
        key => uploads.find(({ fileKey }) => fileKey === key) ?? [],
      );
      if (used.length + newUploads.length > MAX_ATTACHMENT_COUNT) {
        throw new DomainError('files.countExceeded');
      }
      const attachments = await acceptFormUploads(context, formId, newUploads);
      return {
        stage(batch: WriteBatch) {
          batch.update(
            getDocumentRef(firestore, FORM_REQUESTS, formId),
            { files: [...used, ...attachments] },
            reader.getPrecondition(FORM_REQUESTS, formId),
          );
          for (const attachment of attachments) {
            batch.create(
              getDocumentRef(firestore, FORM_ATTACHMENTS, attachment.id),
              attachment,
            );
          }
          removal.stageDocuments(batch, unused);
          return null;
        },
      };
    });
    await removal.removeFiles();
    return null;
  },
);

export const deleteFormDraft = defineCallable(
  deleteFormDraftContract,
  { roles: ROLES, prefetch: prefetchForm },
  async (callContext, { commandId, formId }) => {
    if (!(await callContext.reader.find(FORM_REQUESTS, formId))) {
      return null;
    }
    const removal = new AttachmentRemoval(callContext);
    await runCommand(callContext, commandId, async context => {
      const { files } = await loadOwnDraft(context, formId);
      return {
        stage(batch: WriteBatch) {
          batch.delete(
            getDocumentRef(context.firestore, FORM_REQUESTS, formId),
            context.reader.getPrecondition(FORM_REQUESTS, formId),
          );
          removal.stageDocuments(batch, files);
          return null;
        },
      };
    });
    await removal.removeFiles();
    return null;
  },
);
