import { DomainError } from '../../../domain/common/DomainError';
import { assertFileSize } from '../../../domain/files/assertFileSize';
import { ATTACHMENTS } from '../../../domain/files/Attachment';
import type {
  FileLocator,
  FileParentType,
} from '../../../domain/files/contracts';
import type { StoredFile } from '../../../domain/files/StoredFile';
import { loadReadableForm } from '../forms/formStore';
import { loadEntryFile } from '../intake/tray/entryStore';
import { loadReadableMail } from '../mail/loadReadableMail';
import type { CallContext } from '../runtime/Services';
import { checkDocument } from './checkDocument';
import { limitTransfers } from './limitTransfers';
import { getStagingKey } from './storageKeys';
import { buildStoredFile } from './storedFiles';

/** Throws unless the caller may read the file's parent. */
type FileLoader = (
  context: CallContext,
  locator: FileLocator,
) => Promise<StoredFile>;

function createAttachmentLoader(
  authorizeParent: (context: CallContext, parentId: string) => Promise<unknown>,
): FileLoader {
  return async (context, { parentType, parentId, fileId }) => {
    context.reader.prefetch(ATTACHMENTS, fileId);
    await authorizeParent(context, parentId);
    const attachment = await context.reader.get(ATTACHMENTS, fileId);
    if (
      attachment.parentType !== parentType ||
      attachment.parentId !== parentId
    ) {
      throw new DomainError('common.notFound');
    }
    return attachment;
  };
}

/** A staged file has no stored name, so errors carry its upload id as `fileName`. */
const loadOwnUpload: FileLoader = async (
  { caller, objectStore },
  { fileId },
) => {
  const storageKey = getStagingKey(caller.id, fileId);
  const sizeBytes = await objectStore.getObjectSize(storageKey);
  if (sizeBytes === null) {
    throw new DomainError('common.notFound');
  }
  assertFileSize({ fileName: fileId, sizeBytes }, 'attachment');
  const content = await objectStore.getObject(storageKey);
  if (!content) {
    throw new DomainError('common.notFound');
  }
  const source = { fileName: fileId, content };
  return {
    ...buildStoredFile(fileId, source, await checkDocument(source)),
    storageKey,
  };
};

const FILE_LOADERS: Record<FileParentType, FileLoader> = {
  mail: createAttachmentLoader(loadReadableMail),
  form: createAttachmentLoader(loadReadableForm),
  intake: loadEntryFile,
  upload: (context, locator) => limitTransfers(loadOwnUpload, context, locator),
};

/** The access check behind every file link and page link. */
export function loadReadableFile(
  context: CallContext,
  locator: FileLocator,
): Promise<StoredFile> {
  return FILE_LOADERS[locator.parentType](context, locator);
}
