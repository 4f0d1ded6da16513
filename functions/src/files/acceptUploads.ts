import type {
  Attachment,
  AttachmentParent,
  AttachmentPurpose,
} from '../../../domain/files/Attachment';
import type { StagedUpload } from '../../../domain/files/StagedUpload';
import type { StoredFile } from '../../../domain/files/StoredFile';
import type { CallContext } from '../runtime/Services';
import { checkDocument } from './checkDocument';
import { limitTransfers } from './limitTransfers';
import { markUnconfirmed } from './markUnconfirmed';
import { readStagedUpload } from './readStagedUpload';
import { buildStoredFile } from './storedFiles';

async function storeUpload(
  context: CallContext,
  parent: AttachmentParent,
  upload: StagedUpload,
): Promise<StoredFile> {
  const { caller, objectStore } = context;
  const content = await readStagedUpload(
    context,
    caller.id,
    upload,
    'attachment',
  );
  const source = { fileName: upload.fileName, content };
  const idSeed = [
    parent.parentType,
    parent.parentId,
    caller.id,
    upload.uploadId,
  ].join('/');
  const file = buildStoredFile(idSeed, source, await checkDocument(source));
  await Promise.all([
    markUnconfirmed(context, [file]),
    objectStore.putObject(file.storageKey, content, file.mime),
  ]);
  return file;
}

/**
 * Checks the caller's staged files and stores them as originals, in the order
 * of `uploads`. Idempotent. The caller commits the result to `attachments`:
 * the sweep deletes an original that has no document there.
 */
export function acceptUploads(
  context: CallContext,
  parent: AttachmentParent,
  uploads: StagedUpload[],
  purpose: AttachmentPurpose = 'document',
): Promise<Attachment[]> {
  return Promise.all(
    uploads.map(async (upload, index) => ({
      ...(await limitTransfers(storeUpload, context, parent, upload)),
      parentType: parent.parentType,
      parentId: parent.parentId,
      purpose,
      ocrText: upload.ocrText,
      uploadedBy: context.caller.id,
      uploadedAt: context.now + index,
    })),
  );
}
